import { advance, end, type Bout } from '@/rules/bout';
import { pressKind, recordTap } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import type { Point } from '@/rules/table';

import { around, type Random } from './random';

interface Play {
  /** From 0, a beginner, to 1. */
  skill: number;
  balls: number;
  seconds: number;
}

function aim(scorer: ScorerType, skill: number, random: Random): Point {
  const wide = scorer === 'side' ? (random() < 0.5 ? -0.33 : 0.33) * skill : 0;
  const spread = 0.25 - 0.1 * skill;
  return {
    x: around(random, 0.5 + wide, spread),
    y: around(random, 0.45 + 0.3 * skill, spread + 0.04),
  };
}

function outcome(scorer: ScorerType, skill: number, draw: number): ImpactKind | undefined {
  if (scorer === 'smash') return draw > 0.5 + 0.4 * skill ? 'smashLost' : undefined;
  if (scorer !== 'exchanges' || draw > 0.3) return undefined;
  return draw < 0.15 * skill ? 'winner' : 'point';
}

/** Plays a bout that has just started to its end, through the real rules. Sides hit in turn. */
export function playBout(started: Bout, { skill, balls, seconds }: Play, random: Random): Bout {
  let bout = started;
  for (let ball = 0; ball < balls; ball++) {
    bout = advance(bout, (1000 * seconds * ball) / balls);
    bout = recordTap(bout, aim(bout.scorerType, skill, random), ball % bout.sides.length);
    const kind = outcome(bout.scorerType, skill, random());
    if (kind) bout = pressKind(bout, kind);
  }
  return end(advance(bout, 1000 * seconds));
}
