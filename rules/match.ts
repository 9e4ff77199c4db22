import type { Mode } from './scorers';
import type { Session } from './session';
import { hitCount } from './tally';

const DECIDED_BY: Record<Mode, (session: Session) => number | undefined> = {
  bonusDuration: ({ bonusScore }) => bonusScore,
  countDuration: hitCount,
  ratio: ({ ratio }) => ratio,
};

export const decidingFigure = (session: Session): number | undefined =>
  DECIDED_BY[session.mode](session);

/** The better of a bout's two sessions; none for a draw. No ratio loses to any figure. */
export function winnerOf(a: Session, b: Session): Session | undefined {
  const lead = (decidingFigure(a) ?? -1) - (decidingFigure(b) ?? -1);
  if (lead === 0) return undefined;
  return lead > 0 ? a : b;
}
