import type { Page } from '@playwright/test';

import { inventClass } from '@/dev/sample/pupils';
import { SCORER_TYPES } from '@/rules/scorers';

import {
  chooseInMenu,
  expectToRead,
  find,
  heading,
  pick,
  press,
  pressEach,
  tap,
  typePin,
} from './support/actions';
import { PHONE, TABLET } from './support/chromium';
import { expect, test } from './support/fixtures';
import { launch, PIN, type School } from './support/launch';
import { unlock } from './support/pin';
import { expectRows, row } from './support/rows';
import { hitsOutOf } from './support/scores';

const SHEET = '/progress?view=class';

/** A class of 28, some of whom have a level in every scorer. */
function markedClass(marked: number): School {
  const players = inventClass('4B', 28);
  return {
    players,
    saved: players
      .slice(0, marked)
      .flatMap(({ name }) =>
        SCORER_TYPES.map((scorer) => ({ player: name, scorer, balls: hitsOutOf(8, 20) })),
      ),
    prepare: ({ classes }) =>
      SCORER_TYPES.forEach((scorer) => classes.saveThresholds('4B', scorer, [20, 35, 55])),
  };
}

async function expectWhollyInView(page: Page, pupils: number) {
  for (const scorer of SCORER_TYPES)
    for (const line of [0, pupils - 1])
      await expect(find(page, `cell-${scorer}`).nth(line)).toBeInViewport({ ratio: 0.99 });
}

async function deleteSession(page: Page) {
  await chooseInMenu(page, 'This session', 'delete-session');
  await press(page, 'confirm');
}

test("from Home, a table's four marks take 2 touches and a PIN, and the others fold into a line", async ({
  page,
}) => {
  await launch(page, '/', { ...markedClass(4), pin: PIN });
  await pressEach(page, 'tab-progress', 'view-class');
  await typePin(page, PIN);
  await expect(find(page, 'sheet-row')).toHaveCount(4);
  await expectWhollyInView(page, 4);
  await expectRows(page, 'unscored', ['24 pupils not scored on this device']);

  await press(page, 'unscored');
  await expect(find(page, 'unscored')).toContainText(inventClass('4B', 28)[27]!.name);
});

for (const [viewport, pupils] of [
  [TABLET, 10],
  [PHONE, 8],
] as const) {
  test(`${pupils} pupils show without scrolling at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    const school = markedClass(12);
    await page.setViewportSize(viewport);
    await launch(page, SHEET, {
      ...school,
      players: [...school.players!, { name: 'Inès', className: '3A' }],
    });
    await expectWhollyInView(page, pupils);
  });
}

test('a cell opens its sessions, and Back returns to the same place with no second PIN', async ({
  page,
}) => {
  await launch(page, SHEET, { ...markedClass(20), pin: PIN });
  await unlock(find(page, 'levels'));
  await expect(find(page, 'sheet-row')).toHaveCount(20);
  const cell = find(page, 'cell-rear').last();
  await cell.scrollIntoViewIfNeeded();
  await expect(find(page, 'sheet-row').first()).not.toBeInViewport();
  const place = await cell.boundingBox();

  await tap(cell);
  await expectToRead(page, { 'mark-percent': '40.0 %' });
  await press(page, 'counted-row');
  await expectToRead(page, { 'result-score': '24' });
  await pressEach(page, 'back', 'back');
  await expect.poll(() => cell.boundingBox()).toEqual(place);

  await tap(find(page, 'sheet-pupil').last());
  await expect(find(page, 'chart')).toBeVisible();
  await page.goBack();
  await expect.poll(() => cell.boundingBox()).toEqual(place);
});

test('the list opens in the sliver of a window that a keyboard can leave', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 90 });
  await launch(page, SHEET, markedClass(4));
  await expect(page.getByTestId('levels')).toBeAttached();
  await page.setViewportSize(PHONE);
  await expectWhollyInView(page, 4);
});

test('the sheet has a column for each scorer that the class in view has played', async ({
  page,
}) => {
  await launch(page, SHEET, {
    saved: [
      { balls: hitsOutOf(1, 2) },
      { player: 'Hugo', scorer: 'smash', balls: hitsOutOf(3, 4) },
      { player: 'Inès', scorer: 'exchanges', balls: hitsOutOf(1, 4) },
    ],
  });
  await expectRows(page, 'sheet-row', ['Hugo — 75.0 % 4 balls', 'Zoé 50.0 % 2 balls —']);
  await pick(page, 'class', '3A');
  await expectRows(page, 'sheet-row', ['Inès 25.0 % 4 balls']);
});

test('the period is the last three sessions, or one day', async ({ page }) => {
  await launch(page, SHEET, {
    saved: [
      { daysAgo: 14, balls: hitsOutOf(0, 10) },
      { daysAgo: 7, balls: hitsOutOf(2, 10) },
      { daysAgo: 7, balls: hitsOutOf(4, 10) },
      { daysAgo: 7, balls: hitsOutOf(1, 10), player: 'Hugo' },
      { balls: hitsOutOf(9, 10) },
    ],
  });
  await expectToRead(page, { 'mark-rear': ['10.0 %', '50.0 %'] });
  await pick(page, 'period', '5 March');
  await expectToRead(page, { 'mark-rear': ['10.0 %', '30.0 %'] });

  await pick(page, 'period', 'Today');
  await expectRows(page, 'unscored', ['1 pupil not scored here that day']);
  await press(page, 'cell-rear');
  await expectRows(page, 'counted-row', [/^Today.* 9 of 10$/]);
  await pressEach(page, 'back', 'column-rear');
  await expectRows(page, 'ranking-row', [/^Zoé .*90\.0 % 10 balls$/]);
});

test('a day whose only session is deleted gives way to the last three sessions', async ({
  page,
}) => {
  await launch(page, SHEET, {
    saved: [{ daysAgo: 7, balls: hitsOutOf(2, 10) }, { balls: hitsOutOf(9, 10) }],
  });
  await pick(page, 'period', 'Today');
  await pressEach(page, 'cell-rear', 'counted-row');
  await deleteSession(page);
  await expect(find(page, 'period-choice')).toContainText('Last 3 sessions');
  await expectToRead(page, { 'mark-rear': ['20.0 %'] });
});

test('a column whose only session is deleted leads back to the sheet', async ({ page }) => {
  await launch(page, SHEET, { saved: [{ balls: hitsOutOf(9, 10) }] });
  await pressEach(page, 'column-rear', 'ranking-row', 'progress-row');
  await deleteSession(page);
  await expect(heading(page, 'No sessions with this scorer')).toBeVisible();
  await press(page, 'back');
  await expect(heading(page, 'No marks yet')).toBeVisible();
});

test("a column's heading orders the class by result, progress or name", async ({ page }) => {
  await launch(page, SHEET, {
    players: ['Adam', 'Hugo', 'Zoé'].map((name) => ({ name, className: '4B' })),
    saved: [
      { player: 'Adam', balls: hitsOutOf(1, 4), durationSec: 120 },
      { player: 'Zoé', balls: hitsOutOf(4, 10) },
      { player: 'Hugo', balls: hitsOutOf(9, 9) },
      { player: 'Zoé', balls: hitsOutOf(7, 10) },
      { player: 'Hugo', balls: hitsOutOf(8, 8) },
    ],
  });
  await press(page, 'column-rear');
  await expectRows(page, 'ranking-row', [
    'Hugo From 27 to 24 (−3) 100.0 % 17 balls',
    'Zoé From 12 to 21 (+9) 55.0 %',
    'Adam 25.0 % 4 balls',
  ]);
  await expectToRead(page, { 'miss-long': '12 too long' });
  await press(page, 'order-name');
  await expectRows(page, 'ranking-row', [/^Adam/, /^Hugo/, /^Zoé/]);

  await press(page, 'order-progress');
  await tap(row(page, 'ranking-row', 'Zoé'));
  await expect(find(page, 'chart-point')).toHaveText(['12', '21']);
  await press(page, 'back');
  await expectRows(page, 'ranking-row', [/^Zoé/, /^Hugo/, /^Adam/]);

  await pick(page, 'line', 'Ratio · 4 min');
  await expect(row(page, 'ranking-row', 'Zoé')).toContainText('+30 percentage points');
});

test('the space bar opens the sheet, and the focus stays on the control', async ({ page }) => {
  await launch(page, '/progress');
  await find(page, 'view-class').press('Space');
  await expect(heading(page, 'No marks yet')).toBeVisible();
  await expect(find(page, 'view-class')).toBeFocused();
});
