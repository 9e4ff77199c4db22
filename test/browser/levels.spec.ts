import type { Page } from '@playwright/test';

import { defaultConfig } from '@/rules/zones';
import type { Services } from '@/services/services';

import { button, expectToRead, find, pick, press, pressEach, tap, text } from './support/actions';
import { TABLET } from './support/chromium';
import { untilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { launch, type School } from './support/launch';
import { expectRows } from './support/rows';
import { hitsOutOf } from './support/scores';
import { MIDDLE, times } from './support/spots';

test.use({ viewport: TABLET });

const TABLE = ['Adam', 'Hugo', 'Lina', 'Zoé'];

function setThresholds({ classes }: Services) {
  classes.saveThresholds('4B', 'rear', [20, 35, 55]);
  classes.saveThresholds('4B', 'exchanges', [20, 35, 55]);
}

const openSheet = (page: Page, school: School) =>
  launch(page, '/progress?view=class', {
    players: TABLE.map((name) => ({ name, className: '4B' })),
    ...school,
  });

const flaggedCells = (page: Page) => page.getByRole('button', { name: 'another zone size' });

test('levels show once three rising thresholds are set, and need 20 balls', async ({ page }) => {
  await openSheet(page, {
    saved: [{ player: 'Hugo', balls: hitsOutOf(17, 17) }, { balls: hitsOutOf(14, 21) }],
  });
  await pressEach(page, 'levels', 'levels-rear');
  await find(page, 'threshold-fragile').fill('33.33');
  await find(page, 'threshold-satisfactory').fill('20');
  await press(page, 'thresholds-save');
  await expect(page.getByRole('alert')).toHaveText([
    'It must be higher than the one above.',
    'Type a percentage above 0, up to 100.',
  ]);

  await find(page, 'threshold-satisfactory').fill('55 %');
  await find(page, 'threshold-veryGood').fill('66,67');
  await press(page, 'thresholds-save');
  await expectRows(page, 'sheet-row', ['Hugo 100.0 % 17 balls', 'Zoé 66.7 % 4 · Very good']);
  const whyNoLevel = page.getByText('thresholds that you set');
  await expect(whyNoLevel).toBeHidden();

  await untilStored(page, '66.67');
  await page.reload();
  await pressEach(page, 'levels', 'levels-rear');
  await expect(find(page, 'threshold-veryGood')).toHaveValue('66.67');
  await tap(button(page, 'Stop showing levels'));
  await expectRows(page, 'sheet-row', [/^Hugo/, 'Zoé 66.7 %']);
  await expect(whyNoLevel).toBeVisible();
});

test('an Exchanges level counts the misses, which the ratio leaves out', async ({ page }) => {
  await openSheet(page, {
    saved: [{ scorer: 'exchanges', balls: [...hitsOutOf(12, 42), ...times(8, MIDDLE)] }],
    prepare: setThresholds,
  });
  await expectRows(page, 'sheet-row', ['Zoé 24.0 % 2 · Fragile']);
  await press(page, 'cell-exchanges');
  await expectRows(page, 'counted-row', [/12 of 50$/]);
  await expect(text(page, 'misses included')).toBeVisible();
  await press(page, 'counted-row');
  await expectToRead(page, { 'result-ratio': '60.0 %' });
});

test('a session on another zone size is flagged and moves no level, until that size is chosen', async ({
  page,
}) => {
  await openSheet(page, {
    saved: [
      ...TABLE.flatMap((player) => times(3, { player, balls: hitsOutOf(6, 10) })),
      { balls: hitsOutOf(2, 20), zones: { rearDepthPct: 10 } },
    ],
    prepare: setThresholds,
  });
  await expectRows(page, 'cell-rear', times(4, '60.0 % 4 · Very good'));
  await expect(flaggedCells(page)).toHaveCount(1);
  await tap(flaggedCells(page));
  await expectRows(page, 'counted-row', times(3, /Rear 30 % 6 of 10$/));
  await expectRows(page, 'stray-row', [/Rear 10 % 2 of 20$/]);

  await press(page, 'back');
  await pick(page, 'target', 'Rear 10');
  await expectRows(page, 'sheet-row', [
    'Adam —',
    'Hugo —',
    'Lina —',
    'Zoé 10.0 % 1 · Insufficient',
  ]);
});

test('a new bonus and a session with no balls change nothing', async ({ page }) => {
  const zones = { ...defaultConfig('rear'), zoneBonuses: { rear: 5 } };
  await openSheet(page, {
    saved: [
      { daysAgo: 7, balls: hitsOutOf(4, 10) },
      { daysAgo: 7, balls: hitsOutOf(6, 10) },
      { zones },
    ],
    prepare(services) {
      setThresholds(services);
      services.classes.saveZones('4B', zones, 'allClasses');
    },
  });
  await expectRows(page, 'sheet-row', ['Zoé 50.0 % 3 · Satisfactory']);
  await expect(flaggedCells(page)).toHaveCount(0);
  await press(page, 'period-choice');
  await expectRows(page, 'period-option', ['Last 3 sessions', /^Thursday 5 March/]);

  await pressEach(page, 'cancel', 'sheet-pupil');
  await expectToRead(page, { 'trend-first': '12', 'trend-latest': '18', 'trend-best': '18' });
});

test('everyone keeps their figure when one pupil saves another duration', async ({ page }) => {
  await openSheet(page, {
    saved: [
      ...[4, 6].flatMap((hits) => TABLE.map((player) => ({ player, balls: hitsOutOf(hits, 10) }))),
      { balls: hitsOutOf(8, 10), durationSec: 210 },
    ],
  });
  await expectToRead(page, { 'mark-rear': [...times(3, '50.0 %'), '60.0 %'] });
  await press(page, 'column-rear');
  await expectRows(page, 'ranking-row', times(4, /From 12 to 18 \(\+6\)/));
});
