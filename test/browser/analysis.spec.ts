import {
  button,
  expectToRead,
  find,
  option,
  press,
  pressEach,
  text,
  tile,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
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
  ...times(30, DEEP),
  ...times(15, MIDDLE),
  ...times(5, LEFT),
  ...times(6, TOO_LONG),
  ...times(2, IN_THE_NET),
  TOO_WIDE,
  // The first press names the wide ball, and the second adds a miss with no position.
  ...times(2, 'out' as const),
];

test('sixty balls give a grid, misses by direction and two sentences', async ({ page }) => {
  await launch(page, '/session/s1', { saved: [{ balls: SIXTY_BALLS }] });
  await expect(text(page, ' of your ')).toHaveText([
    '6 of your 10 misses went long.',
    '30 of your 50 balls on the table landed long.',
  ]);
  await expectToRead(page, {
    'miss-net': '2',
    'miss-long': '6',
    'miss-wide': '1',
    unplaced: '1 ball with no position',
  });
  await expect(find(page, 'ball-map')).toHaveAccessibleName(
    'Map of the balls. On the table: 50. In the zone: 30. Off the table: 9.',
  );

  await option(page, 'Grid').tap();
  await expect(find(page, 'placement-grid')).toHaveAccessibleName(
    /short left 10\s%.*middle centre 30\s%.*long centre 60\s%/,
  );
});

test('no balls or three give no claim, and 500 are all counted', async ({ page }) => {
  await launch(page, '/session/s1', {
    saved: [{}, { balls: [DEEP, DEEP, TOO_LONG] }, { scorer: 'side', balls: times(500, LEFT) }],
  });
  await option(page, 'Grid').tap();
  await expect(find(page, 'placement-grid')).toHaveAccessibleName(/^\D*long right —\.$/);

  await page.goto('/session/s2');
  await expectToRead(page, { 'total-landed': 'On the table 2 6 pts' });
  await expect(text(page, ' of your ')).toHaveCount(0);

  await page.goto('/session/s3');
  await expect(text(page, '500 of your 500 balls on the table went to the left.')).toBeVisible();
});

test('the change and the personal best rest on the same conditions only', async ({ page }) => {
  await launch(page, '/', {
    saved: [
      { balls: times(3, DEEP) },
      { balls: times(2, DEEP) },
      { balls: times(20, DEEP), zones: { rearDepthPct: 50 } },
      { balls: times(20, DEEP), durationSec: 600 },
    ],
    open: { balls: times(4, DEEP) },
  });
  await button(page, 'Resume').tap();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('04:00');
  await expect(text(page, '+6 on last time')).toBeVisible();
  await expect(text(page, 'Personal best!')).toBeVisible();

  await pressEach(page, 'save', 'tab-history');
  await find(page, 'session-row').filter({ hasText: '09:01' }).tap();
  await expect(text(page, '−3 on last time')).toBeVisible();
  await expect(text(page, 'Personal best!')).toBeHidden();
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
  await expectToRead(page, {
    'compare-score': 'Bonus score 9 5 −4',
    'compare-ratio': 'Ratio 75.0 % 25.0 % −50 %',
    'compare-balls': 'Balls 4 4 0',
  });
  await expect(text(page, 'Zones: Rear 50 % (A), Rear 30 % (B)')).toBeVisible();
  await expect(find(page, 'ball-map')).toHaveCount(2);

  await button(page, 'Pick another session').tap();
  await press(page, 'choose-player');
  await tile(page, 'Hugo').tap();
  await press(page, 'compare-row');
  await expectToRead(page, { 'compare-score': 'Bonus score 3 5 +2' });
  await expect(text(page, 'this is a fair comparison')).toBeVisible();
});

test("Progress sums the placement of a pupil's plotted sessions, and of a class", async ({
  page,
}) => {
  await launch(page, '/progress', {
    saved: [
      { balls: [...times(9, RIGHT), TOO_WIDE], durationSec: 60 },
      { balls: [DEEP, LEFT, IN_THE_NET] },
      { balls: [DEEP, DEEP, IN_THE_NET] },
      { balls: [...times(4, LEFT), IN_THE_NET], player: 'Hugo' },
    ],
  });
  const grid = find(page, 'placement-grid');
  await tile(page, 'Zoé').tap();
  await expect(grid).toHaveAccessibleName(/short left 25\s%.*long centre 75\s%/);
  await expectToRead(page, { 'miss-net': '2', 'miss-wide': '0' });

  await option(page, 'Class').tap();
  await expect(grid).toHaveAccessibleName(/short left 63\s%.*long centre 38\s%/);
  await expectToRead(page, { 'miss-net': '3' });
});
