import type { Page } from '@playwright/test';

import { partKey } from '@/services/storage/keys';

import { expectToRead, find, press, pressEach, typePin } from './support/actions';
import { untilStored, visitAnotherApp } from './support/device';
import { expect, test } from './support/fixtures';
import { launch, PIN } from './support/launch';
import { expectLocked } from './support/pin';
import { expectRows } from './support/rows';
import { DEEP } from './support/spots';
import { CUT_SHORT, launchDamaged } from './support/store-faults';

const LOCKED_BY_A_PUPIL = { pin: '9999', saved: [{ balls: [DEEP] }] };

const expectWholeWait = (page: Page) => expectToRead(page, { 'removal-wait': /^(3:00|2:59):/ });

async function startWaiting(page: Page) {
  await pressEach(page, 'forgot-pin', 'no-code');
  await expectWholeWait(page);
}

async function waitTwoHours(page: Page) {
  await page.clock.fastForward('02:00:00');
  await expectToRead(page, { 'removal-wait': /^(1:00|59):/ });
}

test('three hours on the waiting screen remove the PIN, and Home says so until one is set', async ({
  page,
}) => {
  await launch(page, '/settings', LOCKED_BY_A_PUPIL);
  await startWaiting(page);
  await page.clock.fastForward('02:58:00');
  await expectLocked(find(page, 'sound'));
  await page.clock.fastForward('02:00');
  await expect(find(page, 'sound')).toBeVisible();

  await untilStored(page, '"isSet":false');
  await page.goto('/');
  await expect(find(page, 'pin-removed')).toContainText('removed after a three-hour wait');
  await expectRows(page, 'latest-row', [/^Zoé.*3 pts$/]);

  await press(page, 'step-pin');
  await typePin(page, PIN + PIN);
  await press(page, 'confirm');
  await expect(find(page, 'pin-removed')).toBeHidden();
});

test('the wait starts again after another tab or app, and a new date does not shorten it', async ({
  page,
}) => {
  await launch(page, '/settings', LOCKED_BY_A_PUPIL);
  await startWaiting(page);
  await waitTwoHours(page);
  await pressEach(page, 'tab-home', 'tab-settings');
  await startWaiting(page);

  await waitTwoHours(page);
  await visitAnotherApp(page, 4 * 3600);
  await expectWholeWait(page);

  await page.clock.setSystemTime('2031-01-01');
  await waitTwoHours(page);
});

test('the wait also gets past a damaged PIN', async ({ page }) => {
  await launchDamaged(page, '/progress?view=class', LOCKED_BY_A_PUPIL, {
    [partKey('pin', 0)]: CUT_SHORT,
  });
  await expectLocked(find(page, 'sheet-row'));
  await startWaiting(page);
  await page.clock.fastForward('03:00:00');
  await expectRows(page, 'sheet-row', [/^Zoé 100.0 %/]);
});
