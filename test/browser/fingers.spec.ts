import type { Page } from '@playwright/test';

import {
  button,
  centreOf,
  expectToRead,
  find,
  press,
  resume,
  startSession,
  tableOnScreen,
} from './support/actions';
import { withHand, type Hand } from './support/fingers';
import { expect, test } from './support/fixtures';
import { launch, type School } from './support/launch';
import { DEEP, MIDDLE, times, TOO_LONG, TOO_WIDE } from './support/spots';

async function takeTheTablet(
  page: Page,
  open: School['open'],
  story: (hand: Hand) => Promise<void>,
) {
  await launch(page, '/', { open });
  await resume(page);
  await withHand(page, story);
}

test('ten taps a second all count, on the table and on a button', async ({ page }) => {
  await takeTheTablet(page, {}, ({ index }) =>
    index.tap(...times(5, TOO_WIDE), ...times(10, DEEP), ...times(5, 'kind-out')),
  );
  await expectToRead(page, { score: '30', ratio: '50.0 %', 'ball-count': 'Ball 20: out' });
});

const RESTING_PLACES = { margin: TOO_WIDE, clock: 'clock', 'End button': 'end' };

for (const [name, place] of Object.entries(RESTING_PLACES)) {
  test(`a thumb resting on the ${name} does nothing, and blocks no tap`, async ({ page }) => {
    await takeTheTablet(page, {}, async ({ thumb, index }) => {
      await thumb.rest(place);
      await index.tap(TOO_LONG, DEEP, DEEP, 'kind-out', 'kind-out', 'undo', 'pause', DEEP, 'pause');
      await thumb.up();
      await index.tap(MIDDLE);
    });
    await expectToRead(page, { score: '7', 'ball-count': 'Ball 5: on the table' });
  });
}

test('End works under a resting thumb, and so does Save once it lifts', async ({ page }) => {
  await takeTheTablet(page, {}, async ({ thumb, index }) => {
    await thumb.rest(TOO_WIDE);
    await index.tap(DEEP, 'end');
    await thumb.up();
  });
  await expectToRead(page, { 'result-score': '3', 'result-ratio': '100.0 %' });
  await press(page, 'save');
  await expect(find(page, 'latest-row')).toHaveCount(1);
});

test('Out and a ball that lands before it lifts both count, in that order', async ({ page }) => {
  await takeTheTablet(page, {}, async ({ thumb, index }) => {
    await thumb.down('kind-out');
    await index.down(DEEP);
    await thumb.up();
    await index.up();
  });
  await expectToRead(page, { score: '3', ratio: '50.0 %', 'ball-count': 'Ball 2: on the table' });
});

test('a kind names the ball before it, not the one that lands meanwhile', async ({ page }) => {
  await takeTheTablet(page, { scorer: 'exchanges' }, async ({ thumb, index }) => {
    await index.tap(DEEP);
    await thumb.down('kind-winner');
    await index.tap(MIDDLE);
    await thumb.up();
  });
  await expectToRead(page, { score: '7', 'ball-count': 'Ball 2: exchange' });
});

test('Out, reached before the finger has left the margin, names that ball', async ({ page }) => {
  await takeTheTablet(page, { balls: [DEEP] }, async ({ thumb, index }) => {
    await index.down(TOO_LONG);
    await thumb.down('kind-out');
    await index.up();
    await thumb.up();
  });
  await expectToRead(page, { 'ball-count': 'Ball 2: out', 'kind-out': 'Out adds a miss' });
});

test('two fingers that land on Won together are one press', async ({ page }) => {
  await takeTheTablet(page, { scorer: 'smash' }, async ({ thumb, index }) => {
    const { x, y } = await centreOf(find(page, 'kind-smashWon'));
    await index.tap(DEEP);
    await index.down({ x: x - 20, y });
    await thumb.down({ x: x + 20, y });
    await index.up();
    await thumb.up();
  });
  await expectToRead(page, { 'ball-count': 'Ball 1: smash won' });
});

test('Undo counts while the thumb takes a new grip', async ({ page }) => {
  await takeTheTablet(page, { balls: [DEEP, MIDDLE] }, async ({ thumb, index }) => {
    await thumb.rest(TOO_WIDE);
    await index.down('undo');
    await thumb.up();
    await thumb.down(TOO_WIDE);
    await index.up();
    await page.clock.runFor(1500);
    await thumb.up();
  });
  await expectToRead(page, { score: '3', 'ball-count': 'Ball 1: on the table' });
});

test('a slow press of Out is a miss, under a resting thumb', async ({ page }) => {
  await takeTheTablet(page, {}, async ({ thumb, index }) => {
    await thumb.rest(TOO_WIDE);
    await index.down('kind-out', 800);
    await index.up();
    await thumb.up();
  });
  await expectToRead(page, { 'ball-count': 'Ball 1: out' });
});

test('a finger that slides off End does nothing, under a resting thumb', async ({ page }) => {
  await takeTheTablet(page, {}, async ({ thumb, index }) => {
    await thumb.rest(TOO_WIDE);
    await index.down('end');
    await index.slide(MIDDLE);
    await index.up();
    await thumb.up();
  });
  await expectToRead(page, { 'ball-count': '0 balls' });
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a thumb that lands as the question closes blocks neither Resume nor the table', async ({
  page,
}) => {
  await launch(page);
  await startSession(page);
  const margin = (await tableOnScreen(page))(...TOO_WIDE);
  await page.goBack();
  const stay = await centreOf(button(page, 'Stay here'));

  await withHand(page, async ({ thumb, index }) => {
    await index.tap(stay);
    await expect(page.getByRole('dialog')).toBeHidden();
    await thumb.rest(margin);
    await index.tap('pause', DEEP);
    await thumb.up();
  });
  await expectToRead(page, { score: '3', 'ball-count': 'Ball 1: on the table' });
});
