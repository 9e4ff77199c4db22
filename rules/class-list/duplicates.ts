import { groupBy, rankedBy } from '@/rules/collections';
import { nameKey, type Player } from '@/rules/players';

import type { Pupil } from './corrections';
import { classKeyOf, identityOf, isNumbered, mayBeSameClass, stemKey } from './namesakes';

/** The pupils who are players already, and those who repeat another row. */
export function findDuplicates(
  pupils: readonly Pupil[],
  players: readonly Player[],
): { matches: Map<Pupil, Player>; repeats: Set<Pupil> } {
  // Of two rows with one name, the edited or doubtful one is the repeat.
  const surestFirst = rankedBy(pupils, ({ doubt, isEdited }) => [
    Number(Boolean(doubt)),
    Number(isEdited),
  ]);
  const repeats = findRepeats(surestFirst);
  const repeatsLast = rankedBy(surestFirst, (pupil) => [Number(repeats.has(pupil))]);
  return { matches: matchPlayers(repeatsLast, players), repeats };
}

/** Namesakes whose other cells differ are not repeats: they are two pupils. */
function findRepeats(pupils: readonly Pupil[]): Set<Pupil> {
  const repeats = new Set<Pupil>();
  for (const [first, ...later] of groupBy(pupils, identityOf).values()) {
    const seen = new Set(['', first.details]);
    for (const pupil of later) {
      if (pupil.isEdited || seen.has(pupil.details)) repeats.add(pupil);
      seen.add(pupil.details);
    }
  }
  return repeats;
}

const isSameClass = (one: string, other: string): boolean => one === other;

/** The player that each pupil already is. A player stands for one pupil at most. */
function matchPlayers(pupils: readonly Pupil[], players: readonly Player[]): Map<Pupil, Player> {
  const known = players.map((player) => ({ player, inClass: classKeyOf(player), isFree: true }));
  const byName = groupBy(known, ({ player }) => nameKey(player.name));
  // "Roy Lina" in a list may be the player "Roy Lina (3)".
  const numberedByName = groupBy(
    known.filter(({ player }) => isNumbered(player)),
    ({ player }) => stemKey(player),
  );
  const searches = pupils.map((pupil) => {
    const exact = byName.get(nameKey(pupil.name)) ?? [];
    const others = numberedByName.get(stemKey(pupil)) ?? [];
    const namesakes = isNumbered(pupil) ? exact : [...exact, ...others];
    return { pupil, inClass: classKeyOf(pupil), namesakes };
  });

  // The surest matches are made first, over the whole list.
  const matches = new Map<Pupil, Player>();
  for (const deleted of [false, true]) {
    for (const fits of [isSameClass, mayBeSameClass]) {
      for (const { pupil, inClass, namesakes } of searches) {
        if (matches.has(pupil)) continue;
        const match = namesakes.find(
          (each) => each.isFree && each.player.deleted === deleted && fits(each.inClass, inClass),
        );
        if (!match) continue;
        match.isFree = false;
        matches.set(pupil, match.player);
      }
    }
  }
  return matches;
}
