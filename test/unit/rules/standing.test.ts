import { standingOf } from '@/rules/claims';
import {
  lasting,
  MIDDLE,
  onDay,
  played,
  result,
  times,
  type Outcome,
} from '@/test/unit/support/play';

/** A Rear session with this bonus score. */
const score = (points: number, outcome?: Outcome) => played('rear', times(points, MIDDLE), outcome);

it('says nothing of a first session, or of one with no balls', () => {
  expect(standingOf(score(5), [])).toBeUndefined();
  expect(standingOf(score(0), [score(5)])).toBeUndefined();
});

it('gives the change since the session played before, whatever their dates', () => {
  const last = score(3, { startedAt: onDay(1) });
  expect(standingOf(score(5), [score(8, { startedAt: onDay(9) }), last])).toEqual({
    change: 2,
    since: last,
    skipsSessions: false,
    personalBest: false,
  });
});

it('is a personal best only above every earlier result', () => {
  const earlier = [score(5), score(3)];
  expect(standingOf(score(5), earlier)?.personalBest).toBe(false);
  expect(standingOf(score(6), earlier)?.personalBest).toBe(true);
});

it('ignores the session itself and those played since', () => {
  const session = score(4);
  expect(standingOf(session, [score(3), session, score(9)])).toMatchObject({
    change: 1,
    personalBest: true,
  });
});

it.each([
  ['player', { playerId: 'Hugo' }],
  ['scorer', { scorerType: 'side' }],
  ['mode', { mode: 'ratio' }],
  ['duration', lasting(60)],
  ['zone', { zones: { rearDepthPct: 40 } }],
  ['bonus', { zones: { zoneBonuses: { rear: 5 } } }],
] as const)('ignores a session with another %s', (_, changes) => {
  expect(standingOf(score(5), [score(3, changes)])).toBeUndefined();
});

it("goes by the session's own settings, and says that it skips the others", () => {
  const narrow = { zones: { rearDepthPct: 20 } };
  expect(standingOf(score(5, narrow), [score(3, narrow), score(9), score(9)])).toMatchObject({
    change: 2,
    skipsSessions: true,
    personalBest: true,
  });
});

it('passes over a session with no balls without a word', () => {
  expect(standingOf(score(5), [score(3), score(0)])).toMatchObject({
    change: 2,
    skipsSessions: false,
  });
});

describe('a score ended early', () => {
  const EARLY = { endedAt: 12 };

  it('counts in full when the whistle went at 3:46 of 4:00', () => {
    expect(standingOf(score(7), [score(4), score(30, { endedAt: 226 })])).toMatchObject({
      change: -23,
      personalBest: false,
    });
  });

  it('makes no claim, and is no starting point for one', () => {
    expect(standingOf(score(5, EARLY), [score(3)])).toBeUndefined();
    expect(standingOf(score(5), [score(3, EARLY)])).toBeUndefined();
  });

  it('must still be beaten for a personal best', () => {
    const earlier = [score(4), score(7, EARLY)];
    expect(standingOf(score(7), earlier)).toMatchObject({ change: 3, personalBest: false });
    expect(standingOf(score(8), earlier)).toMatchObject({ change: 4, personalBest: true });
  });
});

describe('a ratio ended early', () => {
  const EARLY = { mode: 'ratio', endedAt: 12 } as const;

  it('is compared like any other', () => {
    expect(standingOf(result(4, 12, EARLY), [result(8, 12, EARLY)])?.change).toBe(-33.4);
  });

  it('makes no claim from one ball', () => {
    expect(standingOf(result(1, 1, EARLY), [result(8, 12, EARLY)])).toBeUndefined();
  });
});
