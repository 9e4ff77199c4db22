import fc from 'fast-check';

import { advance, end, pause } from '@/rules/bout';
import { awaitsVerdict, buttonEffect } from '@/rules/recording';
import { IMPACT_KINDS, LAYERS } from '@/rules/scorers';
import { after, LONG, MIDDLE, running, type Move } from '@/test/unit/support/play';
import { anySoloBout, forAll } from '@/test/unit/support/properties';

const balls = (...play: Parameters<typeof running>) =>
  running(...play).balls.map(({ kind, x, y }) => ({ kind, x, y }));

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
  it('names a tap off the table with Out, however late, and promises no other miss', () => {
    const later = advance(running(scorer, [LONG]), 60_000);
    expect(buttonEffect(later, 'out')).toBe('name');
    expect(after(later, 'out').balls).toMatchObject([{ kind: 'out', ...LONG }]);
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

  it('tells a press that names from the next, which would add', () => {
    const tapped = running('smash', [MIDDLE]);
    expect(buttonEffect(tapped, 'smashWon')).toBe('name');
    expect(buttonEffect(after(tapped, 'smashWon'), 'smashWon')).toBe('add');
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
    expect(after(timedOut, 'smashLost', 'smashWon').balls).toMatchObject([{ kind: 'smashLost' }]);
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

  it.each(LAYERS)('disables %s with no ball', (kind) => {
    expect(buttonEffect(running('exchanges'), kind)).toBeUndefined();
  });

  it('gives a tap the first layer that is on, and ignores one that is off', () => {
    expect(balls('exchanges', [MIDDLE, 'exchange'], { layers: ['point', 'winner'] })).toEqual([
      { kind: 'point', ...MIDDLE },
    ]);
  });
});

it('names a ball while paused, and adds none', () => {
  const paused = pause(running('smash', [MIDDLE]));
  expect(after(paused, 'smashLost', 'smashWon').balls).toMatchObject([{ kind: 'smashLost' }]);
});

it('keeps the time of the tap when a ball is named later', () => {
  const tapped = after(advance(running('exchanges'), 2900), MIDDLE);
  expect(after(advance(tapped, 9000), 'point').balls).toMatchObject([{ tSec: 2 }]);
});

it('does what a button says, and touches no ball but the latest', () => {
  forAll(fc.tuple(anySoloBout, fc.constantFrom(...IMPACT_KINDS)), ([bout, kind]) => {
    const ball = expect.objectContaining({ kind });
    const expected = {
      add: [...bout.balls, ball],
      name: [...bout.balls.slice(0, -1), ball],
      disabled: bout.balls,
    };
    expect(after(bout, kind).balls).toEqual(expected[buttonEffect(bout, kind) ?? 'disabled']);
  });
});
