import { scoreParts } from '@/rules/score-parts';
import { DEEP, LEFT, LONG, MIDDLE, RIGHT, running } from '@/test/unit/support/play';

function partsOf(...play: Parameters<typeof running>) {
  const { configSnapshot, balls } = running(...play);
  return scoreParts(configSnapshot, balls);
}

it('gathers the balls that scored alike, the best first', () => {
  expect(partsOf('side', [LONG, LEFT, MIDDLE, RIGHT, 'out'])).toEqual([
    { outcome: 'inZone', bonus: 3, count: 2 },
    { outcome: 'elsewhere', count: 1 },
    { outcome: 'out', count: 2 },
  ]);
});

it('keeps apart zones with different bonuses', () => {
  const zones = { zoneBonuses: { left: 5, right: 2 } };
  expect(partsOf('side', [LEFT, RIGHT, RIGHT], { zones })).toEqual([
    { outcome: 'inZone', bonus: 5, count: 1 },
    { outcome: 'inZone', bonus: 2, count: 2 },
  ]);
});

it('sorts smashes into won and lost, wherever they landed', () => {
  expect(partsOf('smash', [DEEP, 'smashLost', LONG, MIDDLE])).toEqual([
    { outcome: 'won', count: 1 },
    { outcome: 'lost', count: 2 },
  ]);
});
