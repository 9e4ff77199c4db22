import type { Page } from '@playwright/test';

import type { Point } from '@/rules/table';

import {
  centreOf,
  expectToRead,
  find,
  press,
  startSession,
  tableOnScreen,
} from './support/actions';
import { withTimeStopped } from './support/device';
import { hand } from './support/fingers';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP, MIDDLE, times, TOO_LONG, TOO_WIDE, type Spot } from './support/spots';

/** A running session, and a hand whose taps last 40 ms and come ten a second. */
async function takeTheTablet(page: Page) {
  await launch(page);
  await startSession(page);
  const toScreen = await tableOnScreen(page);
  const { thumb, index } = await hand(page);

  async function tap(...targets: (Spot | string)[]) {
    for (const target of targets) {
      await index.down(await locate(target));
      await page.clock.runFor(40);
      await index.up();
      await page.clock.runFor(60);
    }
  }

  async function locate(target: Spot | string): Promise<Point> {
    return typeof target === 'string' ? centreOf(find(page, target)) : toScreen(...target);
  }

  async function withThumbOn(target: Spot | string, meanwhile: () => Promise<void>) {
    await thumb.down(await locate(target));
    await page.clock.runFor(1500);
    await meanwhile();
    await thumb.up();
  }

  return { tap, withThumbOn };
}

test('ten taps a second all count, on the table and on a button', async ({ page }) => {
  const { tap } = await takeTheTablet(page);
  await withTimeStopped(page, () =>
    tap(...times(5, TOO_WIDE), ...times(10, DEEP), ...times(5, 'kind-out')),
  );
  await expectToRead(page, { score: '30', ratio: '50.0 %', 'ball-count': 'Ball 20: out' });
});

for (const [place, target] of Object.entries({
  margin: TOO_WIDE,
  clock: 'clock',
  'End button': 'end',
})) {
  test(`a thumb resting on the ${place} does nothing, and blocks no tap`, async ({ page }) => {
    const { tap, withThumbOn } = await takeTheTablet(page);
    await withTimeStopped(page, async () => {
      await withThumbOn(target, () =>
        tap(TOO_LONG, ...times(6, DEEP), 'kind-out', 'kind-out', 'undo', 'pause', DEEP, 'pause'),
      );
      await tap(MIDDLE);
    });
    await expectToRead(page, { score: '19', 'ball-count': 'Ball 9: on the table' });
  });
}

test('End works under a resting thumb, and so does Save once it lifts', async ({ page }) => {
  const { tap, withThumbOn } = await takeTheTablet(page);
  await withTimeStopped(page, () => withThumbOn(TOO_WIDE, () => tap(DEEP, 'end')));
  await expectToRead(page, { 'result-score': '3', 'result-ratio': '100.0 %' });
  await press(page, 'save');
  await expect(find(page, 'latest-row')).toHaveCount(1);
});
