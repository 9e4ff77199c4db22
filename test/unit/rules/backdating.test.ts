import type { Bout } from '@/rules/bout';
import { backdate } from '@/rules/recording';
import {
  after,
  BOTH,
  byOpponent,
  DEEP,
  LEFT,
  LONG,
  MIDDLE,
  running,
  seriesOf,
  times,
  type Move,
} from '@/test/unit/support/play';

/** One finger lands for `held`, and lifts only after another has made its move. */
const overlap = (bout: Bout, { held, meanwhile }: { held: Move; meanwhile: Move }) =>
  backdate(after(bout, meanwhile), bout.balls.length, (earlier) => after(earlier, held));

it('counts both Out and a ball that lands before the finger lifts, in that order', () => {
  expect(overlap(running('rear'), { held: 'out', meanwhile: DEEP }).balls).toMatchObject([
    { kind: 'out' },
    { kind: 'landed' },
  ]);
});

it('adds a miss with Out, though another miss was tapped meanwhile', () => {
  expect(overlap(running('rear'), { held: 'out', meanwhile: LONG }).balls).toHaveLength(2);
});

it('names the ball that was the latest when the finger landed', () => {
  const bout = running('exchanges', [DEEP]);
  expect(overlap(bout, { held: 'winner', meanwhile: MIDDLE }).balls).toMatchObject([
    { kind: 'winner', named: true },
    { kind: 'exchange', named: false },
  ]);
});

it('undoes that ball, and keeps the later one', () => {
  const bout = running('rear', [DEEP, MIDDLE]);
  expect(overlap(bout, { held: 'undo', meanwhile: LEFT }).balls).toMatchObject([DEEP, LEFT]);
});

it('counts two Undos that overlap', () => {
  const bout = running('rear', [DEEP, MIDDLE, LEFT]);
  expect(overlap(bout, { held: 'undo', meanwhile: 'undo' }).balls).toMatchObject([DEEP]);
});

it("puts a touch on the margin before the other player's next ball", () => {
  const bout = running('rear', [], BOTH);
  expect(overlap(bout, { held: LONG, meanwhile: byOpponent(DEEP) }).balls).toMatchObject([
    { ...LONG, hitter: 0 },
    { ...DEEP, hitter: 1 },
  ]);
});

it('gives back the same bout if the move did nothing then', () => {
  const bout = running('exchanges', [DEEP]);
  expect(backdate(bout, 0, (earlier) => after(earlier, 'winner'))).toBe(bout);
});

it.each([
  ['series', running('rear', times(4, DEEP), seriesOf(5))],
  ['session', running('rear', times(499, DEEP))],
])('drops a ball when the last place of the %s was taken meanwhile', (_, bout) => {
  expect(overlap(bout, { held: 'out', meanwhile: MIDDLE })).toEqual(after(bout, MIDDLE));
});
