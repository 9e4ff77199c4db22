import { button, expectToRead, find, press, pressEach, tap, text, tile } from './support/actions';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { expectRows } from './support/rows';
import {
  DEEP,
  IN_THE_NET,
  LEFT,
  MIDDLE,
  RIGHT,
  times,
  TOO_LONG,
  TOO_WIDE,
  type Spot,
} from './support/spots';

const SIXTY_BALLS = [
  ...times(15, DEEP),
  ...times(30, MIDDLE),
  ...times(5, LEFT),
  ...times(6, TOO_LONG),
  ...times(2, IN_THE_NET),
  TOO_WIDE,
  // The first press names the wide ball, and the second adds a miss with no position.
  ...times(2, 'out' as const),
];

test('sixty balls give a grid, misses by direction and two sentences', async ({ page }) => {
  await launch(page, '/session/s1', { saved: [{ balls: SIXTY_BALLS }] });
  await expectRows(page, 'advice', [
    '6 of the 10 misses went long. ' +
      '30 of the 50 balls on the table landed at mid-length: aim a little longer.',
  ]);
  await expectToRead(page, {
    'miss-total': '10',
    'miss-net': '2 in the net',
    'miss-long': '6 too long',
    'miss-wide': '1 too wide',
    'miss-notTapped': '1 not tapped',
  });
  await expect(find(page, 'ball-map')).toHaveAccessibleName(
    'Map of the balls. On the table: 50. In the zone: 15. Off the table: 9.',
  );

  await press(page, 'map-view');
  await expect(find(page, 'placement-grid')).toHaveAccessibleName(
    /short left 10\s%.*middle centre 60\s%.*long centre 30\s%/,
  );
});

test('no balls or three give no advice, and 500 are all counted', async ({ page }) => {
  await launch(page, '/session/s1', {
    saved: [{}, { balls: [MIDDLE, MIDDLE, TOO_LONG] }, { scorer: 'side', balls: times(500, LEFT) }],
  });
  await press(page, 'map-view');
  await expect(find(page, 'placement-grid')).toHaveAccessibleName(/^\D*long right —\.$/);

  await page.goto('/session/s2');
  await expectRows(page, 'total-landed', ['On the table · 2 2 pts']);
  await expect(find(page, 'advice')).toBeHidden();

  await page.goto('/session/s3');
  await expect(text(page, '500 of the 500 balls on the table went to the left')).toBeVisible();
});

test('advice in a length drill neither speaks of the centre nor repeats the ratio', async ({
  page,
}) => {
  const balls = times(20, DEEP);
  await launch(page, '/session/s1', { saved: [{ balls }, { balls, scorer: 'side' }] });
  await expectToRead(page, { 'result-ratio': '100.0 %' });
  await expect(find(page, 'advice')).toBeHidden();

  await page.goto('/session/s2');
  await expect(find(page, 'advice')).toContainText('went down the centre');
});

test('two sessions stand side by side, with what makes the comparison unfair', async ({ page }) => {
  const balls: Spot[] = [DEEP, [0.5, 0.6], [0.5, 0.6], TOO_LONG];
  await launch(page, '/session/s3', {
    saved: [
      { balls, zones: { rearDepthPct: 50 } },
      { balls: [DEEP], player: 'Hugo' },
      { balls },
      { balls, scorer: 'side' },
    ],
  });
  await pressEach(page, 'compare', 'compare-row');
  await expectRows(page, 'compare-score', ['Bonus score 9 5 −4']);
  await expectRows(page, 'compare-ratio', ['Ratio 75.0 % 25.0 % −50 percentage points']);
  await expectRows(page, 'compare-balls', ['Balls 4 4']);
  await expect(text(page, 'Zones: Rear 50 %, then Rear 30 %')).toBeVisible();
  await expect(find(page, 'ball-map')).toHaveCount(2);

  await tap(button(page, 'Pick another session'));
  await press(page, 'choose-player');
  await tap(tile(page, 'Hugo'));
  await press(page, 'compare-row');
  await expectRows(page, 'compare-score', ['Bonus score 3 5 +2']);
  await expect(text(page, 'this is a fair comparison')).toBeVisible();
});

test("the grid sums a pupil's plotted sessions, or those behind a class's marks", async ({
  page,
}) => {
  await launch(page, '/progress', {
    saved: [
      { balls: [...times(8, RIGHT), TOO_WIDE], durationSec: 60 },
      { balls: [DEEP, LEFT, IN_THE_NET] },
      { balls: [DEEP, DEEP, IN_THE_NET] },
      { balls: [...times(4, LEFT), IN_THE_NET], player: 'Hugo' },
    ],
  });
  const grid = find(page, 'placement-grid');
  await tap(tile(page, 'Zoé'));
  await press(page, 'show-placement');
  await expect(grid).toHaveAccessibleName(/short left 25\s%.*long centre 75\s%/);
  await expectToRead(page, { 'miss-net': '2 in the net', 'miss-wide': [] });

  await pressEach(page, 'cancel', 'view-class', 'column-rear');
  await expect(grid).toHaveAccessibleName(/short left 31\s%.*short right 50\s%.*long centre 19\s%/);
  await expectToRead(page, { 'miss-net': '3 in the net', 'miss-wide': '1 too wide' });
});

test('six smashes lost on the table and four in the net are ten lost on every screen', async ({
  page,
}) => {
  const lost = [...times(6, [MIDDLE, 'smashLost'] as const).flat(), ...times(4, IN_THE_NET)];
  await launch(page, '/session/s2', {
    saved: [
      { scorer: 'smash', balls: [DEEP] },
      { scorer: 'smash', balls: lost },
    ],
  });
  await expectToRead(page, {
    'miss-total': '10',
    'miss-net': '4 in the net',
    'miss-lostOnTable': '6 lost on the table',
  });
  await pressEach(page, 'compare', 'compare-row');
  await expectRows(page, 'compare-misses', ['Misses 0 10 +10']);

  await page.goto('/marks/smash');
  await expectToRead(page, { 'miss-total': '10' });
  await pressEach(page, 'ranking-row', 'show-placement');
  await expectToRead(page, { 'miss-total': '10' });
});

for (const { scorer, kind, presses, misses } of [
  { scorer: 'smash', kind: 'smashWon', presses: 3, misses: 0 },
  { scorer: 'rear', kind: 'out', presses: 7, misses: 7 },
] as const) {
  test(`${presses} presses of ${kind} with no tap make ${misses} misses`, async ({ page }) => {
    await launch(page, '/', { open: { scorer } });
    await pressEach(page, 'pause', ...times(presses, `kind-${kind}`), 'end');
    await expect(find(page, `total-${kind}`)).toContainText(`· ${presses}`);
    await expectToRead(page, { 'miss-total': String(misses) });
  });
}
