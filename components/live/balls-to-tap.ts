import { recordedKinds, type ImpactKind } from '@/rules/scorers';
import type { Conditions } from '@/rules/session';

type BallsToTap = 'shots' | 'points' | 'smashes';

const BY_KIND_OF_TAP: Partial<Record<ImpactKind, BallsToTap>> = {
  point: 'points',
  smashWon: 'smashes',
};

/** Which of the player's balls the pupil should tap: a plain tap counts as the first kind. */
export function ballsToTap(conditions: Conditions): BallsToTap {
  const [kindOfTap = 'landed'] = recordedKinds(conditions);
  return BY_KIND_OF_TAP[kindOfTap] ?? 'shots';
}
