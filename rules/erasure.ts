import { classOf } from './class-names';
import { groupBy, rankedBy } from './collections';
import type { Lineup } from './lineup';
import { nameWords, type Player } from './players';

/** Whether typed text could stand for this player, as "zoe m." does for "MARTIN Zoé". */
function couldName(label: string, { name }: Player): boolean {
  // Each word serves once, so "Léa L." is not Léa Martin. Whole words go before initials.
  const unused = nameWords(name);
  for (const part of rankedBy(nameWords(label), ({ length }) => [-length])) {
    const index = unused.findIndex((word) => part === word || part === word[0]);
    if (index < 0) return false;
    unused.splice(index, 1);
  }
  return true;
}

/**
 * Gives a function that takes the erased pupils out of someone else's lineup, and returns the
 * lineup itself if it mentions none. A typed name goes only if every classmate it fits is erased.
 */
export function mentionRemover(
  erasedIds: ReadonlySet<string | undefined>,
  players: readonly Player[],
): <L extends Lineup>(lineup: L) => L {
  const byClass = groupBy(players, classOf);
  const classmates = new Map(players.map((player) => [player.id, byClass.get(classOf(player))]));

  function isOpponentErased({ playerId, opponent }: Lineup): boolean {
    if (opponent?.kind !== 'typed') return erasedIds.has(opponent?.playerId);
    const fitting = (classmates.get(playerId) ?? []).filter(
      (other) => other.id !== playerId && couldName(opponent.label, other),
    );
    return fitting.length > 0 && fitting.every(({ id }) => erasedIds.has(id));
  }

  return (lineup) => {
    const cleared = isOpponentErased(lineup) ? { ...lineup, opponent: undefined } : lineup;
    return erasedIds.has(lineup.observerId) ? { ...cleared, observerId: undefined } : cleared;
  };
}
