import { expect, type Locator } from '@playwright/test';

import { find, untilTouchable } from './actions';
import { withTimeStopped } from './device';

/** Taps, and checks the toast that follows while time stands still, so that it cannot go first. */
export async function tapForToast(target: Locator, words: string) {
  const page = target.page();
  await target.waitFor();
  await untilTouchable(page);
  await withTimeStopped(page, async () => {
    await target.tap();
    await expect(find(page, 'toast')).toContainText(words);
    await expect(find(page, 'toast')).toHaveCSS('pointer-events', 'none');
  });
}
