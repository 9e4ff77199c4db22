import { groupBy, rankedBy } from './collections';
import type { Scoring, Session } from './session';
import { hasBalls } from './tally';

/**
 * The key of the settings that most of a class played last, so that one stray session does not
 * move it. On a tie the present ones win, then the latest. Sessions come in the order of play.
 */
export function referenceKey(
  classSessions: readonly Session[],
  present: Scoring,
  keyOf: (scoring: Scoring) => string,
): string {
  const played = classSessions.filter(hasBalls);
  const lastOfEachPupil = new Map(
    played.map((session, order) => [session.playerId, { session, order }]),
  );
  const votesByKey = groupBy([...lastOfEachPupil.values()], ({ session }) => keyOf(session));
  const [winner] = rankedBy([...votesByKey], ([key, votes]) => [
    -votes.length,
    Number(key !== keyOf(present)),
    -Math.max(...votes.map(({ order }) => order)),
  ]);
  return winner?.[0] ?? keyOf(present);
}
