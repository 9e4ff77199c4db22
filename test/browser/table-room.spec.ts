import { expectToRead, find, press, resume, tableOnScreen, text } from './support/actions';
import { PHONE, TABLET } from './support/chromium';
import { withHand } from './support/fingers';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { buttonsWhereTheTableWas, tableAt } from './support/room';
import { DEEP } from './support/spots';

/** 360×720 and 393×852, less their system bars. */
const SMALL_PHONE = { width: 360, height: 648 };
const LARGE_PHONE = { width: 393, height: 759 };
const ON_ITS_SIDE = { width: 844, height: 390 };

for (const language of ['en', 'fr'] as const) {
  test(`the Exchanges table is 250 and 285 points wide on phones, in ${language}`, async ({
    page,
  }) => {
    await launch(page, '/', {
      open: { scorer: 'exchanges', opponent: 'Hugo' },
      settings: { language },
    });
    expect((await tableAt(page, SMALL_PHONE)).width).toBeGreaterThanOrEqual(250);
    expect((await tableAt(page, LARGE_PHONE)).width).toBeGreaterThanOrEqual(285);
  });
}

test('the halves are stacked and 190 wide on a phone, abreast and 340 on a tablet', async ({
  page,
}) => {
  await launch(page, '/', { open: { scorer: 'exchanges', opponent: 'Hugo', opponentBalls: [] } });
  const [top, bottom] = [
    await tableAt(page, PHONE, 'table-a'),
    await tableAt(page, PHONE, 'table-b'),
  ];
  expect(bottom.y).toBeGreaterThan(top.y + top.height);
  expect(Math.min(top.width, bottom.width)).toBeGreaterThanOrEqual(190);

  const [left, right] = [
    await tableAt(page, TABLET, 'table-a'),
    await tableAt(page, TABLET, 'table-b'),
  ];
  expect(right.x).toBeGreaterThan(left.x + left.width);
  expect(Math.min(left.width, right.width)).toBeGreaterThanOrEqual(340);
});

for (const [who, opponentBalls] of Object.entries({ 'one player': undefined, both: [] })) {
  test(`Save and Discard do not lie where the table was, for ${who}`, async ({ page }) => {
    await launch(page, '/', { open: { opponent: 'Hugo', opponentBalls }, table: ['Zoé', 'Hugo'] });
    expect(await buttonsWhereTheTableWas(page, [SMALL_PHONE, ON_ITS_SIDE, TABLET])).toEqual([]);
  });
}

test('on a phone on its side, taps 1.2 s after time-up leave Results as it is', async ({
  page,
}) => {
  await page.setViewportSize(ON_ITS_SIDE);
  await launch(page, '/', { open: { balls: [DEEP] } });
  await resume(page);
  const toScreen = await tableOnScreen(page);

  await withHand(page, async ({ index }) => {
    await page.clock.fastForward('04:00');
    await expect(text(page, 'Time is up!')).toBeVisible();
    await page.clock.runFor(1200);
    await index.tap(...[0, 0.5, 1].flatMap((x) => [toScreen(x, -0.07), toScreen(x, 0.1)]));
  });
  await press(page, 'map-view');
  await expectToRead(page, { 'result-score': '3' });
  await expect(find(page, 'save')).toBeEnabled();
});
