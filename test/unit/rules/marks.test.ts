import { targetKey } from '@/rules/comparison';
import { markColumn, type MarkScope } from '@/rules/marks';
import type { Session } from '@/rules/session';
import {
  DEEP,
  lasting,
  LONG,
  MIDDLE,
  NO_LIMIT,
  onDay,
  planOf,
  played,
  result,
  seriesOf,
  times,
  type Move,
} from '@/test/unit/support/play';

const NARROW = { zones: { rearDepthPct: 10 } };
const CLASSMATES = ['Hugo', 'Mei', 'Adam'];

/** The column of the first session's scorer, for a class that is set to its defaults. */
function columnOf(sessions: Session[], scope?: MarkScope) {
  const scorer = sessions[0]!.scorerType;
  return markColumn(scorer, sessions, {
    present: planOf(scorer),
    thresholds: [20, 35, 55],
    ...scope,
  });
}

const zoesMark = (sessions: Session[], scope?: MarkScope) =>
  columnOf(sessions, scope).marks.get('Zoé');

const classmatesSessions = CLASSMATES.map((playerId) => result(10, 20, { playerId }));

describe('a mark', () => {
  it('counts misses in Exchanges, which the ratio does not', () => {
    const session = played('exchanges', [
      ...times(12, DEEP),
      ...times(8, MIDDLE),
      ...times(30, LONG),
    ]);
    expect(session.ratio).toBe(60);
    expect(zoesMark([session])).toMatchObject({ percent: 24, level: 'fragile' });
  });

  it('is the share won in Smashes, wherever they landed', () => {
    const moves: Move[] = [MIDDLE, DEEP, 'smashLost', DEEP, 'smashLost', LONG];
    const session = played('smash', moves, { zones: { deepZoneOn: true } });
    expect(zoesMark([session])).toMatchObject({ hits: 1, total: 4 });
  });

  it('has a percentage and its counts, but no level, under 20 balls', () => {
    expect(zoesMark([result(15, 19)])).toMatchObject({
      hits: 15,
      total: 19,
      percent: 78.9,
      level: undefined,
    });
  });

  it('pools the balls of the last three sessions, and does not average their ratios', () => {
    const sessions = [result(2, 2), result(2, 2), result(6, 36)];
    expect(zoesMark([result(50, 50), ...sessions])).toEqual({
      hits: 10,
      total: 40,
      percent: 25,
      level: 'fragile',
      sessions,
      strays: [],
    });
  });

  it('passes over sessions with another zone size or no balls, and other scorers', () => {
    const others = [result(9, 9, NARROW), result(0, 0), played('side', [MIDDLE])];
    expect(zoesMark([result(1, 10), result(2, 10), ...others, result(3, 10)])).toMatchObject({
      hits: 6,
      total: 30,
    });
  });

  it('pools sessions whatever their mode, length or bonus', () => {
    const sessions = [
      result(4, 10, seriesOf(10)),
      result(5, 15, NO_LIMIT),
      result(9, 20, { endedAt: 12, zones: { zoneBonuses: { rear: 9 } } }),
    ];
    expect(zoesMark(sessions)).toMatchObject({ percent: 40, level: 'satisfactory', sessions });
  });

  it('minds the layers, and not the coefficients', () => {
    const weighted = played('exchanges', [DEEP], { zones: { coefPoint: 5 } });
    const twoLayers = played('exchanges', [DEEP], { layers: ['point', 'winner'] });
    const usual = played('exchanges', [DEEP]);
    expect(zoesMark([weighted, twoLayers, usual])).toMatchObject({
      sessions: [weighted, usual],
      strays: [twoLayers],
    });
  });

  it('does not change for a session with no balls and a new bonus', () => {
    const session = result(10, 20);
    const empty = result(0, 0, { zones: { zoneBonuses: { rear: 5 } } });
    expect(columnOf([session, empty])).toEqual(columnOf([session]));
  });

  it('does not exist for a pupil who has played no ball', () => {
    expect(zoesMark([...classmatesSessions, result(0, 0)])).toBeUndefined();
  });

  it('is kept by everyone when one pupil plays another duration', () => {
    const { marks } = columnOf([...classmatesSessions, result(5, 20, lasting(210))]);
    expect([...marks.values()].map(({ percent }) => percent)).toEqual([50, 50, 50, 25]);
  });
});

describe('a session on another zone size', () => {
  const good = [result(7, 10), result(8, 10), result(9, 10)];
  const stray = result(1, 20, NARROW);
  const sessions = [...classmatesSessions, ...good, stray];

  it('is flagged, and leaves the level as it was', () => {
    expect(zoesMark(sessions)).toMatchObject({ percent: 80, level: 'veryGood', strays: [stray] });
  });

  it('flags no classmate', () => {
    const { marks } = columnOf(sessions);
    expect(CLASSMATES.map((name) => marks.get(name))).toMatchObject(
      times(3, { percent: 50, strays: [] }),
    );
  });

  it('is flagged until three later sessions make the mark', () => {
    expect(zoesMark([stray, ...good.slice(1)])?.strays).toEqual([stray]);
    expect(zoesMark([stray, ...good])?.strays).toEqual([]);
  });

  it('gives no figure to a pupil who played nothing else', () => {
    expect(zoesMark([...classmatesSessions, stray])).toEqual({
      hits: 0,
      total: 0,
      sessions: [],
      strays: [stray],
    });
  });

  it('makes the mark when the teacher chooses its size', () => {
    expect([...columnOf(sessions).targets.keys()]).toEqual([planOf('rear'), stray].map(targetKey));
    expect(zoesMark(sessions, { target: targetKey(stray) })).toMatchObject({
      percent: 5,
      strays: good,
    });
  });

  it('cannot be chosen unless the class played it', () => {
    expect(columnOf(good, { target: targetKey(stray) })).toEqual(columnOf(good));
  });
});

describe("one day's marks", () => {
  const day = '2026-09-15';
  const startedAt = onDay(15);

  it("pool all of that day's sessions, and no other", () => {
    const sessions = [1, 2, 3, 4].map((hits) => result(hits, 5, { startedAt }));
    const later = result(9, 9, { startedAt: onDay(16) });
    expect(zoesMark([result(9, 9), ...sessions, later], { day })).toMatchObject({
      percent: 50,
      sessions,
    });
  });

  it('go by the size that was played that day', () => {
    const sessions = [
      result(5, 20, { ...NARROW, startedAt }),
      result(9, 9, { startedAt: onDay(16) }),
    ];
    expect(zoesMark(sessions, { day })).toMatchObject({ percent: 25, strays: [] });
  });

  it('leave out those who were away', () => {
    const { marks } = columnOf([...classmatesSessions, result(5, 20, { startedAt })], { day });
    expect([...marks.keys()]).toEqual(['Zoé']);
  });
});
