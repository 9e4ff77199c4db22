import type { Page } from '@playwright/test';

import { button, expectToRead, find, heading, option, press, text } from './support/actions';
import { expect, test } from './support/fixtures';
import { launch, type School } from './support/launch';
import { DEEP, MIDDLE, times } from './support/spots';

async function openProgress(page: Page, saved: School['saved']) {
  await launch(page, '/players', { saved });
  await find(page, 'player-row').filter({ hasText: 'Zoé' }).tap();
}

test('three sessions are plotted in date order, and a point opens its own', async ({ page }) => {
  await openProgress(page, [
    { daysAgo: 7, balls: times(4, DEEP) },
    { daysAgo: 0, balls: [DEEP, DEEP, DEEP, MIDDLE] },
    { daysAgo: 14, balls: [DEEP, MIDDLE] },
  ]);
  await expectToRead(page, {
    'trend-first': '4',
    'trend-latest': '10',
    'trend-best': '12',
    'progress-row': [/^Today.*10 pts$/s, /^5 Mar.*12 pts$/s, /^26 Feb.*4 pts$/s],
  });
  await expect(text(page, '+6 since first')).toBeVisible();
  const points = find(page, 'chart-point');
  await expect(points).toHaveText(['4', '12', '10']);
  const lefts = await points.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().x));
  expect(lefts).toEqual([...lefts].sort((a, b) => a - b));

  await option(page, 'Ratio').tap();
  await expect(points).toHaveText(['50', '100', '75']);

  await points.nth(1).locator('rect').tap();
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

  await option(page, 'Bonus · 2:00 (1)').tap();
  await expect(find(page, 'chart-point-hollow')).toHaveText(['3', '6']);
  await expectToRead(page, { 'trend-best': '15' });
});

test('an early end and changed settings are marked, and back no claim', async ({ page }) => {
  await openProgress(page, [
    { balls: times(9, DEEP), zones: { rearDepthPct: 50 } },
    { balls: times(2, DEEP) },
    { balls: [], endedAtSec: 12 },
    { balls: times(3, DEEP) },
  ]);
  await expectToRead(page, {
    'progress-row': [/zone\s9 pts/, /ended at 0:12/, /settings changed/, /zone\s27 pts/],
    'trend-first': '6',
    'trend-best': '9',
  });
  await expect(text(page, 'Ended early')).toBeVisible();
  await expect(text(page, 'Leaves out 2 sessions')).toBeVisible();

  // A session with no balls has no ratio, which is not a ratio of zero.
  await option(page, 'Ratio').tap();
  await expect(find(page, 'chart-point')).toHaveText(['100', '100', '100']);
});

test('a hundred sessions all reach the chart, and a scorer with none leads to Setup', async ({
  page,
}) => {
  await openProgress(page, times(100, { balls: [DEEP], daysAgo: 1 }));
  await expect(find(page, 'chart-point')).toHaveCount(100);

  await option(page, 'Sides').tap();
  await button(page, 'Start a session').tap();
  await expect(heading(page, 'Side zones')).toBeVisible();
});
