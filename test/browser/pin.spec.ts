import type { Page } from '@playwright/test';

import {
  button,
  expectToRead,
  find,
  heading,
  press,
  pressEach,
  text,
  typePin,
} from './support/actions';
import { storedText, visitAnotherApp, withTimeStopped } from './support/device';
import { expect, test } from './support/fixtures';
import { launch, PIN } from './support/launch';
import { DEEP } from './support/spots';

const WRONG = '0000';

const settings = (page: Page) => heading(page, 'Language');

/** Opens Settings behind a PIN, and gives the recovery code. */
async function launchLocked(page: Page) {
  let code: string | undefined;
  await launch(page, '/settings', { prepare: async ({ pin }) => (code = await pin.choose(PIN)) });
  return code!;
}

async function recover(page: Page, code: string) {
  await page.getByLabel('Recovery code').fill(code);
  await button(page, 'Remove PIN').tap();
}

test('a new PIN is typed twice, and its recovery code removes it and loses nothing', async ({
  page,
}) => {
  await launch(page, '/settings', { saved: [{ balls: [DEEP] }] });
  await press(page, 'choose-pin');
  await typePin(page, PIN + WRONG);
  await expect(text(page, 'The two PINs differ.')).toBeVisible();
  await typePin(page, PIN + PIN);
  const code = await find(page, 'recovery-code').innerText();

  await visitAnotherApp(page);
  await button(page, 'I have written it down').tap();
  expect(await storedText(page)).not.toMatch(
    new RegExp(`\\b${PIN}\\b|${code.replaceAll(' ', ' ?')}`),
  );

  await button(page, 'Forgot the PIN?').tap();
  await recover(page, '1111 2222 3333');
  await expect(text(page, 'This is not the recovery code.')).toBeVisible();
  await recover(page, code);
  await expect(button(page, 'Set a PIN')).toBeVisible();
  await press(page, 'tab-history');
  await expectToRead(page, { 'session-row': [/^Zoé.*3 pts$/s] });
});

test('the PIN can be changed, then removed', async ({ page }) => {
  await launchLocked(page);
  await typePin(page, PIN);
  await button(page, 'Change PIN').tap();
  await typePin(page, '13571357');
  await button(page, 'I have written it down').tap();

  await pressEach(page, 'tab-home', 'tab-settings');
  await typePin(page, PIN);
  await expect(text(page, 'Wrong PIN. Try again.')).toBeVisible();
  await typePin(page, '139');
  await button(page, 'Erase the last digit').tap();
  await typePin(page, '57');
  await pressEach(page, 'remove-pin', 'confirm');
  await expect(button(page, 'Set a PIN')).toBeVisible();

  await page.reload();
  await expect(settings(page)).toBeVisible();
});

test('five wrong tries start a wait that grows, and outlives a restart and a new date', async ({
  page,
}) => {
  await launchLocked(page);
  await typePin(page, WRONG.repeat(5));
  await expect(page.getByRole('alert')).toHaveText(/Too many wrong tries. Wait 0:[0-3]\d/);

  await page.clock.setSystemTime('2031-01-01');
  await page.reload();
  await expect(find(page, 'key-1')).toBeDisabled();

  await page.clock.runFor('00:30');
  await withTimeStopped(page, async () => {
    await typePin(page, WRONG);
    await expect(page.getByRole('alert')).toHaveText('Too many wrong tries. Wait 1:00.');
    await page.clock.runFor('01:00');
  });
  await typePin(page, PIN);
  await expect(settings(page)).toBeVisible();
});

test('a PIN that the device has lost keeps pupils out, but not the teacher', async ({ page }) => {
  const code = await launchLocked(page);
  await page.evaluate(() => localStorage.removeItem('rebond.pin'));
  await page.reload();
  await typePin(page, PIN);
  await expect(text(page, 'secure store cannot give back the PIN')).toBeVisible();

  await button(page, 'Forgot the PIN?').tap();
  await recover(page, code);
  await expect(settings(page)).toBeVisible();
});
