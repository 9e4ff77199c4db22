import type { Page } from '@playwright/test';

import {
  button,
  expectToRead,
  find,
  heading,
  pick,
  press,
  pressEach,
  startSession,
  tap,
  tapBalls,
  text,
  tile,
} from './support/actions';
import { visitAnotherApp } from './support/device';
import { expect, test } from './support/fixtures';
import { launch, type School } from './support/launch';
import { expectRows, row } from './support/rows';
import { DEEP, MIDDLE, times } from './support/spots';

async function openProgress(page: Page, saved: School['saved']) {
  await launch(page, '/players', { saved });
  await tap(row(page, 'player-row', 'Zoé'));
}

test('acceptance check 8: three saved sessions of 4:00 are plotted in date order', async ({
  page,
}) => {
  await launch(page);
  for (const hits of [1, 3, 2]) {
    await startSession(page);
    await tapBalls(page, ...times(hits, DEEP));
    await page.clock.fastForward('04:00');
    await expect(find(page, 'save')).toBeVisible();
    await visitAnotherApp(page, 24 * 3600);
    await press(page, 'save');
  }
  await press(page, 'tab-progress');
  await tap(tile(page, 'Zoé'));

  const points = find(page, 'chart-point');
  await expect(points).toHaveText(['3', '9', '6']);
  await expect(find(page, 'chart')).toContainText(/12 Mar.*13 Mar.*14 Mar/);
  const lefts = await points.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().x));
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
});

test('the page gives first, latest, best and a dated change, and a point opens its session', async ({
  page,
}) => {
  await openProgress(page, [
    { daysAgo: 14, balls: [DEEP, MIDDLE] },
    { daysAgo: 7, balls: times(4, DEEP) },
    { daysAgo: 0, balls: [DEEP, DEEP, DEEP, MIDDLE] },
  ]);
  await expectToRead(page, {
    'trend-first': '4',
    'trend-latest': '10',
    'trend-best': '12',
    change: '+6 since 26 Feb',
  });
  await expectRows(page, 'progress-row', [/^Today.*10 pts$/, /^5 Mar.*12 pts$/, /^26 Feb.*4 pts$/]);
  await expect(find(page, 'counted-line')).toHaveAttribute('d', /^M.+L.+L/);

  const points = find(page, 'chart-point');
  await pick(page, 'line', 'Ratio · 4 min');
  await expect(points).toHaveText(['50', '100', '75']);

  await tap(points.nth(1).locator('rect'));
  await expectToRead(page, { 'result-score': '12' });
  await press(page, 'back');
  await points.first().locator('rect').click();
  await expectToRead(page, { 'result-score': '4' });
});

test('another duration is hollow and flagged, until it is chosen for the line', async ({
  page,
}) => {
  await openProgress(page, [
    { balls: [DEEP] },
    { balls: times(2, DEEP) },
    { balls: times(5, DEEP), durationSec: 120 },
  ]);
  await expect(find(page, 'chart-point')).toHaveText(['3', '6']);
  await expect(find(page, 'chart-point-hollow')).toHaveText(['15']);
  await expect(find(page, 'progress-row').first()).toContainText('not comparable');
  await expectToRead(page, { 'trend-best': '6' });

  await pick(page, 'line', 'Bonus score · 2 min');
  await expect(find(page, 'chart-point')).toHaveText(['15']);
  await expect(find(page, 'chart-point-hollow')).toHaveText(['3', '6']);
  // First, latest and best would all repeat the single session.
  await expect(find(page, 'trend-best')).toBeHidden();
});

test('an early end and changed settings are marked, and back no claim', async ({ page }) => {
  await openProgress(page, [
    { balls: times(9, DEEP), zones: { rearDepthPct: 50 } },
    { balls: times(2, DEEP) },
    { balls: [], endedAtSec: 12 },
    { balls: times(3, DEEP) },
  ]);
  await expectRows(page, 'progress-row', [
    /4 min 9 pts$/,
    /ended at 0:12 not counted: no balls/,
    /settings changed/,
    /not counted: other settings 27 pts$/,
  ]);
  await expectToRead(page, { 'trend-first': '6', 'trend-best': '9' });
  await expect(text(page, '2 sessions not counted: other settings, no balls')).toBeVisible();
  // No two neighbours both count, so no stretch of the line is solid.
  await expect(page.getByTestId('counted-line')).not.toHaveAttribute('d', /L/);

  // A session with no balls has no ratio, which is not a ratio of zero.
  await pick(page, 'line', 'Ratio · 4 min');
  await expect(find(page, 'chart-point')).toHaveText(['100', '100', '100']);
});

test('a hundred sessions all reach the chart, and a scorer with none leads to Setup', async ({
  page,
}) => {
  await openProgress(page, [...times(99, { balls: [DEEP], daysAgo: 1 }), { balls: [DEEP] }]);
  await expect(find(page, 'chart-point')).toHaveCount(100);
  await expect(find(page, 'chart')).toContainText('12 Mar');

  await press(page, 'progress-side');
  await tap(button(page, 'Start a session'));
  await expect(heading(page, 'Side zones')).toBeVisible();
  await expect(find(page, 'start')).toContainText('Zoé');
});

test('another pupil opens on their own scorer and largest group', async ({ page }) => {
  await openProgress(page, [
    ...times(2, { balls: [DEEP] }),
    { balls: [MIDDLE], durationSec: 60 },
    { player: 'Hugo', balls: [MIDDLE], durationSec: 60 },
    ...times(2, { player: 'Hugo', balls: [DEEP, DEEP] }),
    { player: 'Inès', scorer: 'smash', balls: times(4, DEEP) },
  ]);
  await pick(page, 'line', 'Bonus score · 1 min');
  await expect(find(page, 'chart-point')).toHaveText(['1']);
  await press(page, 'choose-player');
  await tap(tile(page, 'Hugo'));
  await expect(find(page, 'chart-point')).toHaveText(['6', '6']);

  await pressEach(page, 'progress-side', 'tab-players');
  await tap(row(page, 'player-row', 'Inès'));
  await expect(find(page, 'progress-smash')).toBeChecked();
  await expect(find(page, 'chart-point')).toHaveText(['4']);
});

test('a pupil brings their class into view, and choosing another class clears them', async ({
  page,
}) => {
  await openProgress(page, []);
  await press(page, 'choose-player');
  await tap(tile(page, 'Inès'));
  await expectRows(page, 'choose-player', ['Inès · 3A']);
  await press(page, 'view-class');
  await expectRows(page, 'class-choice', ['3A']);

  await pick(page, 'class', '4B');
  await press(page, 'view-pupil');
  await expect(heading(page, 'Choose a player')).toBeVisible();
  await expectRows(page, 'class-choice', ['4B']);

  await tap(tile(page, 'Zoé'));
  await press(page, 'tab-home');
  await pick(page, 'class', '3A');
  await press(page, 'tab-progress');
  await expect(heading(page, 'Choose a player')).toBeVisible();
});
