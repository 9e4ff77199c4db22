import { chosenLine, linesOf, pointsOf } from '@/rules/progress';
import { metricOf, type Session } from '@/rules/session';
import { lasting, NO_LIMIT, result, seriesOf } from '@/test/unit/support/play';

const usual = result(2, 4);
const short = result(2, 4, lasting(60));
const narrow = result(2, 4, { zones: { rearDepthPct: 20 } });
const endedEarly = result(1, 1, { endedAt: 12 });
const empty = result(0, 0);

const groupsOf = (...sessions: Session[]) =>
  linesOf(sessions)
    .filter((line) => line.metric === metricOf(line))
    .map((line) => line.sessions);

describe('groups', () => {
  it('are by mode and length: a duration, a number of balls, or no limit', () => {
    const formats = [
      {},
      lasting(60),
      { mode: 'ratio' } as const,
      seriesOf(10),
      seriesOf(60),
      NO_LIMIT,
    ];
    expect(groupsOf(...formats.map((format) => result(2, 4, format)))).toHaveLength(6);
  });

  it('hold the series of one length, whatever their goals', () => {
    const series = [result(5, 10, seriesOf(10)), result(7, 10, seriesOf(10, 6))];
    expect(groupsOf(...series)).toEqual([series]);
  });

  it('keep a session that ended early, had other zones or had no balls', () => {
    expect(groupsOf(usual, endedEarly, narrow, empty)).toEqual([
      [usual, endedEarly, narrow, empty],
    ]);
  });

  it('go from the largest to the smallest, the latest first on a tie', () => {
    expect(groupsOf(usual, usual, short)).toEqual([[usual, usual], [short]]);
    expect(groupsOf(short, usual, usual, short)[0]).toEqual([short, short]);
    expect(groupsOf(short, usual, short, usual)[0]).toEqual([usual, usual]);
  });
});

describe('the line', () => {
  const lines = linesOf([usual, usual, short]);

  it("shows either figure, first that of the group's mode", () => {
    expect(linesOf([usual]).map(({ metric }) => metric)).toEqual(['score', 'ratio']);
    expect(linesOf([result(2, 4, NO_LIMIT)]).map(({ metric }) => metric)).toEqual([
      'ratio',
      'score',
    ]);
  });

  it('is the one chosen', () => {
    expect(lines.map(({ key }) => chosenLine(lines, key))).toEqual(lines);
  });

  it("is the largest group's with no choice, or with one that this pupil never played", () => {
    const [someoneElses] = linesOf([result(2, 4, lasting(90))]);
    expect(chosenLine(lines, undefined)?.sessions).toEqual([usual, usual]);
    expect(chosenLine(lines, someoneElses?.key)?.sessions).toEqual([usual, usual]);
  });

  it('does not exist without sessions', () => {
    expect(chosenLine(linesOf([]), undefined)).toBeUndefined();
  });
});

describe('points', () => {
  const [scores, ratios] = linesOf([usual]);

  it('are off the line when they are not in its group', () => {
    expect(pointsOf([usual, short, endedEarly, empty], scores!)).toMatchObject([
      { value: 6, onLine: true },
      { value: 6, onLine: false },
      { value: 3, onLine: true },
      { value: 0, onLine: true },
    ]);
  });

  it('mark a change of settings where it happens', () => {
    const points = pointsOf([usual, narrow, narrow, usual], scores!);
    expect(points.map((point) => point.settingsChanged)).toEqual([false, true, false, true]);
  });

  it('never show a missing ratio as 0', () => {
    expect(pointsOf([empty, result(0, 3)], ratios!).map(({ value }) => value)).toEqual([
      undefined,
      0,
    ]);
  });
});
