import { expect, type Locator, type Page } from '@playwright/test';

import { button, find, tap, typePin } from './actions';
import { launch, PIN, type School } from './launch';

/** Opens the app with a PIN set, and gives its recovery code. */
export async function launchLocked(page: Page, path: string, school: School = {}) {
  let code: string | undefined;
  await launch(page, path, {
    ...school,
    prepare: async ({ pin }) => (code = await pin.choose(PIN)),
  });
  return code!;
}

export async function expectLocked(guarded: Locator) {
  await expect(find(guarded.page(), 'forgot-pin')).toBeVisible();
  await expect(guarded).toBeHidden();
}

export async function unlock(guarded: Locator) {
  await expectLocked(guarded);
  await typePin(guarded.page(), PIN);
  await expect(guarded).toBeVisible();
}

export async function typeRecoveryCode(page: Page, code: string) {
  await page.getByLabel('Recovery code').fill(code);
  await tap(button(page, 'Remove PIN'));
}
