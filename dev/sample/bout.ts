import { pressKind, recordTap } from '@/rules/recording';
import type { ImpactKind, ScorerType } from '@/rules/scorers';
import { advance, end, type OpenSession } from '@/rules/session';
import type { Point } from '@/rules/table';

import { around, type Random } from './random';

interface Bout {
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

/** Plays a session that has just started to its end, through the real rules. */
export function playBout(
  started: OpenSession,
  { skill, balls, seconds }: Bout,
  random: Random,
): OpenSession {
  let session = started;
  for (let ball = 0; ball < balls; ball++) {
    session = advance(session, (1000 * seconds * ball) / balls);
    session = recordTap(session, aim(session.scorerType, skill, random));
    const kind = outcome(session.scorerType, skill, random());
    if (kind) session = pressKind(session, kind);
  }
  return end(advance(session, 1000 * seconds));
}
