import { classNamed, conditionsFor, resolveDrill, withChoices } from '@/rules/classes';
import { defaultSetup, type Setup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';

const zonesOfDepth = (rearDepthPct: number) => ({ ...defaultConfig('rear'), rearDepthPct });

const series: Setup = { ...defaultSetup('rear'), mode: 'ratio', ratioLimit: 'balls', goal: 6 };

describe("a class's drill", () => {
  const defaults = { zones: zonesOfDepth(40), setup: series, thresholds: [20, 40, 60] } as const;

  it('is the one built in, with no levels, while nothing is set', () => {
    expect(resolveDrill('smash')).toEqual({
      zones: defaultConfig('smash'),
      setup: defaultSetup('smash'),
    });
  });

  it("follows the scorer's default until the class has its own", () => {
    expect(resolveDrill('rear', undefined, defaults)).toEqual(defaults);
  });

  it.each([
    ['zones', { zones: zonesOfDepth(15) }],
    ['setup', { setup: defaultSetup('rear') }],
    ['thresholds', { thresholds: [10, 30, 50] }],
  ] as const)('keeps its own %s, and follows the default for the rest', (_, own) => {
    expect(resolveDrill('rear', own, defaults)).toEqual({ ...defaults, ...own });
  });

  it('can go without levels though the default has thresholds', () => {
    expect(resolveDrill('rear', { thresholds: null }, defaults).thresholds).toBeUndefined();
  });

  it('gives a session its conditions', () => {
    expect(conditionsFor(defaults, 1)).toEqual({
      scorerType: 'rear',
      mode: 'ratio',
      limit: { kind: 'balls', balls: 10, goal: 6 },
      layers: [],
      configSnapshot: zonesOfDepth(40),
    });
    expect(conditionsFor(defaults, 2).limit).toEqual({ kind: 'time', durationSec: 240 });
  });
});

describe("a class's record", () => {
  const drills = { rear: { zones: zonesOfDepth(15) }, side: { thresholds: null } };
  const fourB = { id: '4B', drills, table: ['Zoé', 'Hugo'] };

  it('is found by its name, and is blank until something is set', () => {
    expect(classNamed([fourB], '4B')).toBe(fourB);
    expect(classNamed([fourB], '3A')).toEqual({ id: '3A', drills: {}, table: [] });
  });

  it('takes a choice, and keeps its other choices and its table', () => {
    expect(withChoices(fourB, 'rear', { setup: series })).toEqual({
      ...fourB,
      drills: { ...drills, rear: { zones: zonesOfDepth(15), setup: series } },
    });
  });
});
