import { snap } from '@/rules/numbers';
import type { ScorerType } from '@/rules/scorers';
import {
  BONUS_RANGE,
  COEFFICIENT_RANGE,
  defaultConfig,
  sizeOf,
  zoneAt,
  zonesOf,
  type ZoneConfig,
} from '@/rules/zones';

const from = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, n) => first + n);

const config = (scorer: ScorerType, changes?: Partial<ZoneConfig>) => ({
  ...defaultConfig(scorer),
  ...changes,
});

it.each([
  ['rear', ['rear'], 30, 41],
  ['side', ['left', 'right'], 20, 31],
  ['exchanges', ['deep'], 30, 41],
  ['smash', ['half'], undefined, undefined],
] as const)(
  'gives the %s scorer the targets %j, of %p percent or %p cm',
  (scorer, zones, pct, cm) => {
    const size = sizeOf(config(scorer));
    expect([zonesOf(config(scorer)), size?.pct, size?.cm]).toEqual([zones, pct, cm]);
  },
);

it.each([
  ['rear', 'rear'],
  ['exchanges', 'deep'],
  ['smash', 'deep'],
] as const)(
  "takes the %s scorer's line as in at every depth, and a thousandth short as not",
  (scorer, zone) => {
    for (const rearDepthPct of from(10, 50)) {
      const zones = config(scorer, { rearDepthPct, deepZoneOn: true });
      const line = 1000 - rearDepthPct * 10;
      const found = [line - 1, line].map((y) => zoneAt(zones, { x: 0.5, y: y / 1000 }));
      expect([rearDepthPct, ...found]).toEqual([rearDepthPct, undefined, zone]);
    }
  },
);

it('takes both side lines as in at every width, and a thousandth further in as not', () => {
  for (const sideWidthPct of from(10, 40)) {
    const line = sideWidthPct * 10;
    const found = [line, line + 1, 999 - line, 1000 - line].map((x) =>
      zoneAt(config('side', { sideWidthPct }), { x: x / 1000, y: 0.5 }),
    );
    expect([sideWidthPct, ...found]).toEqual([sideWidthPct, 'left', undefined, undefined, 'right']);
  }
});

it.each([
  ['rear', 0, 1, 'rear'],
  ['rear', 1, 1, 'rear'],
  ['side', 0, 0, 'left'],
  ['side', 1, 1, 'right'],
  ['smash', 0, 0, 'half'],
  ['rear', 0.5, 1.001, undefined],
  ['rear', -0.001, 0.9, undefined],
  ['side', 1.001, 0.5, undefined],
  ['smash', 0.5, -0.001, undefined],
] as const)("ends the %s zones at the table's edge: (%p, %p) is in %p", (scorer, x, y, zone) => {
  expect(zoneAt(config(scorer), { x, y })).toBe(zone);
});

it.each([
  ['depth', sizeOf(config('rear'))!.range, [0, 33.4, 80], [10, 33, 50]],
  ['width', sizeOf(config('side'))!.range, [0, 25.5, 60], [10, 26, 40]],
  ['bonus', BONUS_RANGE, [-1, 2.4, 11], [0, 2, 10]],
  ['coefficient', COEFFICIENT_RANGE, [0, 2.4, 6], [0.5, 2.5, 5]],
])('keeps a %s on its steps and within its limits', (_, range, wanted, allowed) => {
  expect(wanted.map((value) => snap(value, range))).toEqual(allowed);
});
