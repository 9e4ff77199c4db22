import type { Page } from '@playwright/test';

import { partKey } from '@/services/storage/keys';

import { button, find, press, pressEach, tap, text, typePin } from './support/actions';
import { storedText, untilStored, visitAnotherApp, withTimeStopped } from './support/device';
import { expect, test } from './support/fixtures';
import { launch, PIN } from './support/launch';
import { launchLocked, typeRecoveryCode, unlock } from './support/pin';
import { expectRows } from './support/rows';
import { storeInBrowser } from './support/seed';
import { DEEP } from './support/spots';
import { refuseWrites } from './support/store-faults';
import { tapForToast } from './support/toast';

const WRONG = '0000';
const NEW_PIN = '1357';

const settings = (page: Page) => find(page, 'sound');
const oldCodeIsVoid = (page: Page) => text(page, 'The old recovery code no longer works.');

test('a new PIN is typed twice, and its recovery code removes it and loses nothing', async ({
  page,
}) => {
  await launch(page, '/settings', { saved: [{ balls: [DEEP] }] });
  await press(page, 'choose-pin');
  await typePin(page, PIN + WRONG);
  await expect(text(page, 'The two PINs differ.')).toBeVisible();
  await typePin(page, PIN + PIN);
  const code = await find(page, 'recovery-code').innerText();
  await expect(oldCodeIsVoid(page)).toBeHidden();

  await visitAnotherApp(page);
  await tap(button(page, 'I have written it down'));
  expect(await storedText(page)).not.toMatch(
    new RegExp(`\\b${PIN}\\b|${code.replaceAll(' ', ' ?')}`),
  );

  await press(page, 'forgot-pin');
  await typeRecoveryCode(page, '1111 2222 3333');
  await expect(text(page, 'This is not the recovery code.')).toBeVisible();
  await typeRecoveryCode(page, code);
  await expect(button(page, 'Set a PIN')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('The recovery code removed the PIN.');
  await press(page, 'tab-history');
  await expectRows(page, 'session-row', [/^Zoé.*3 pts$/]);
});

test('a recovery code says that it removed the PIN, wherever it is typed', async ({ page }) => {
  const code = await launchLocked(page, '/zones/rear');
  await press(page, 'forgot-pin');
  await page.getByLabel('Recovery code').fill(code);
  await tapForToast(button(page, 'Remove PIN'), 'The recovery code removed the PIN.');
  await expect(find(page, 'zones-save')).toBeVisible();
});

test('a changed PIN voids the old one and its code, and can be removed', async ({ page }) => {
  const oldCode = await launchLocked(page, '/settings');
  await unlock(settings(page));
  await tap(button(page, 'Change PIN'));
  await typePin(page, NEW_PIN + NEW_PIN);
  await expect(oldCodeIsVoid(page)).toBeVisible();

  await pressEach(page, 'confirm', 'tab-home', 'tab-settings', 'forgot-pin');
  await typeRecoveryCode(page, oldCode);
  await expect(text(page, 'This is not the recovery code.')).toBeVisible();
  await tap(button(page, 'Back to the keypad'));
  await typePin(page, PIN);
  await expect(text(page, 'Wrong PIN. Try again.')).toBeVisible();
  await typePin(page, '139');
  await tap(button(page, 'Erase the last digit'));
  await typePin(page, '57');
  await pressEach(page, 'remove-pin', 'confirm');
  await expect(button(page, 'Set a PIN')).toBeVisible();

  await untilStored(page, '"isSet":false');
  await page.reload();
  await expect(settings(page)).toBeVisible();
});

test('a change that cannot be stored shows no code, and the old PIN and code hold', async ({
  page,
}) => {
  const code = await launchLocked(page, '/settings');
  await unlock(settings(page));
  await refuseWrites(page, partKey('pin', 0));
  await press(page, 'choose-pin');
  await typePin(page, NEW_PIN + NEW_PIN);
  await expect(text(page, 'The PIN could not be stored. Nothing has changed.')).toBeVisible();
  await expect(find(page, 'recovery-code')).toBeHidden();

  await page.reload();
  await typePin(page, NEW_PIN);
  await expect(text(page, 'Wrong PIN. Try again.')).toBeVisible();
  await unlock(settings(page));
  await visitAnotherApp(page);
  await press(page, 'forgot-pin');
  await typeRecoveryCode(page, code);
  await expect(button(page, 'Set a PIN')).toBeVisible();
});

test('five wrong tries start a wait that grows, and outlives a restart and a new date', async ({
  page,
}) => {
  await launch(page, '/settings', { pin: PIN });
  await typePin(page, WRONG.repeat(5));
  await expect(page.getByRole('alert')).toHaveText(/Too many wrong tries. Wait 0:[0-3]\d/);

  await untilStored(page, '"wrongTries":5');
  await page.clock.setSystemTime('2031-01-01');
  await page.reload();
  await expect(find(page, 'key-1')).toBeDisabled();

  await page.clock.runFor('00:30');
  await withTimeStopped(page, async () => {
    await typePin(page, WRONG);
    await expect(page.getByRole('alert')).toHaveText('Too many wrong tries. Wait 1:00.');
    await page.clock.runFor('01:00');
  });
  await unlock(settings(page));
});

test('a PIN that the device has lost keeps pupils out, but not the teacher', async ({ page }) => {
  const code = await launchLocked(page, '/empty');
  await storeInBrowser(page, [['rebond.pin', '']]);
  await page.goto('/settings');
  await typePin(page, PIN);
  await expect(text(page, 'secure store cannot give back the PIN')).toBeVisible();

  await press(page, 'forgot-pin');
  await typeRecoveryCode(page, code);
  await expect(settings(page)).toBeVisible();
});
