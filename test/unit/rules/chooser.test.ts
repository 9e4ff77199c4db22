import fc from 'fast-check';

import { awaitsVerdict, buttonEffect } from '@/rules/recording';
import { IMPACT_KINDS, LAYERS } from '@/rules/scorers';
import { advance, end } from '@/rules/session';
import { after, LONG, MIDDLE, running, type Move } from '@/test/unit/support/play';
import { anySession, forAll } from '@/test/unit/support/properties';

const END_LINE = { x: 0.5, y: 1 };

const balls = (...play: Parameters<typeof running>) =>
  running(...play).impacts.map(({ kind, x, y }) => ({ kind, x, y }));

it.each([
  ['rear', 'landed', 'out'],
  ['side', 'landed', 'out'],
  ['smash', 'smashWon', 'smashLost'],
  ['exchanges', 'exchange', 'out'],
] as const)('records a tap for %s as %s on the table and %s off it', (scorer, on, off) => {
  expect(balls(scorer, [MIDDLE, LONG])).toEqual([
    { kind: on, ...MIDDLE },
    { kind: off, ...LONG },
  ]);
});

describe.each(['rear', 'side'] as const)('the %s scorer', (scorer) => {
  it('names a tap off the table with Out', () => {
    expect(balls(scorer, [LONG, 'out'])).toEqual([{ kind: 'out', ...LONG }]);
  });

  it('leaves a tap on the table landed on Out, and adds a miss', () => {
    expect(balls(scorer, [MIDDLE, 'out'])).toEqual([
      { kind: 'landed', ...MIDDLE },
      { kind: 'out' },
    ]);
  });

  it('adds a miss on Out when no tap is unnamed', () => {
    expect(balls(scorer, ['out', 'out'])).toEqual([{ kind: 'out' }, { kind: 'out' }]);
    expect(balls(scorer, [LONG, 'out', 'out'])).toEqual([
      { kind: 'out', ...LONG },
      { kind: 'out' },
    ]);
  });

  it('names a tap on the table with Point', () => {
    expect(balls(scorer, [MIDDLE, 'landed'])).toEqual([{ kind: 'landed', ...MIDDLE }]);
  });

  it('makes a tap off the table an edge ball with Point, and scores it there', () => {
    expect(running(scorer, [{ x: -0.03, y: 1.02 }, 'landed']).impacts).toMatchObject([
      { kind: 'landed', x: 0, y: 1, bonusApplied: 3 },
    ]);
  });

  it('disables Point when no tap is unnamed', () => {
    for (const moves of [[], ['out'], [MIDDLE, 'landed'], [LONG, 'out']] satisfies Move[][])
      expect(buttonEffect(running(scorer, moves), 'landed')).toBeUndefined();
  });
});

describe('the smash scorer', () => {
  it.each(['smashWon', 'smashLost'] as const)('names a tap %s, and otherwise adds one', (kind) => {
    expect(balls('smash', [kind, MIDDLE, kind, kind])).toEqual([
      { kind },
      { kind, ...MIDDLE },
      { kind },
    ]);
  });

  it('makes a tap off the table an edge ball with Won, and leaves it there with Lost', () => {
    expect(balls('smash', [LONG, 'smashWon', LONG, 'smashLost'])).toEqual([
      { kind: 'smashWon', ...END_LINE },
      { kind: 'smashLost', ...LONG },
    ]);
  });

  it('asks "Won or lost?" from a tap until its answer', () => {
    const steps: Move[][] = [[], [MIDDLE], [MIDDLE, 'smashWon']];
    expect(steps.map((moves) => awaitsVerdict(running('smash', moves)))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('still takes one answer after time has run out', () => {
    const timedOut = advance(running('smash', [MIDDLE]), 240_000);
    expect(after(timedOut, 'smashLost', 'smashWon').impacts).toMatchObject([{ kind: 'smashLost' }]);
  });

  it('asks nothing after End', () => {
    expect(awaitsVerdict(end(running('smash', [MIDDLE])))).toBe(false);
  });
});

describe('the exchanges scorer', () => {
  it.each(LAYERS)('names a tap %s, or renames the latest ball', (kind) => {
    expect(balls('exchanges', [MIDDLE, kind])).toEqual([{ kind, ...MIDDLE }]);
    expect(balls('exchanges', [MIDDLE, 'point', kind])).toEqual([{ kind, ...MIDDLE }]);
  });

  it('does not carry a kind over to the next tap', () => {
    expect(balls('exchanges', [MIDDLE, 'winner', MIDDLE])).toMatchObject([
      { kind: 'winner' },
      { kind: 'exchange' },
    ]);
  });

  it.each(LAYERS)('disables %s with no ball, and whenever the latest is out', (kind) => {
    expect(buttonEffect(running('exchanges'), kind)).toBeUndefined();
    expect(buttonEffect(running('exchanges', [MIDDLE, LONG]), kind)).toBeUndefined();
  });

  it('gives a tap the first layer that is on, and ignores one that is off', () => {
    expect(balls('exchanges', [MIDDLE, 'exchange'], { layers: ['point', 'winner'] })).toEqual([
      { kind: 'point', ...MIDDLE },
    ]);
  });
});

it('keeps the time of the tap when a ball is named later', () => {
  const tapped = after(advance(running('exchanges'), 2900), MIDDLE);
  expect(after(advance(tapped, 9000), 'point').impacts).toMatchObject([{ tSec: 2 }]);
});

it('does what a button says, and touches no ball but the latest', () => {
  forAll(fc.tuple(anySession, fc.constantFrom(...IMPACT_KINDS)), ([session, kind]) => {
    const ball = expect.objectContaining({ kind });
    const expected = {
      add: [...session.impacts, ball],
      name: [...session.impacts.slice(0, -1), ball],
      disabled: session.impacts,
    };
    expect(after(session, kind).impacts).toEqual(
      expected[buttonEffect(session, kind) ?? 'disabled'],
    );
  });
});
