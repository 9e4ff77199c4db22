import { classFault } from '@/rules/class-names';
import { nameFault, type Player } from '@/rules/players';

import { applyCorrections, type Corrections, type Pupil } from './corrections';
import type { ReadingDoubt } from './doubts';
import { findDuplicates } from './duplicates';
import { identityOf, namesakeNamer } from './namesakes';
import type { ClassList } from './read';

export type { Corrections };

export type Doubt =
  ReadingDoubt | 'repeated' | 'present' | 'deleted' | 'nameTooLong' | 'classTooLong';

export interface PreviewRow {
  /** Stays the same through every correction. */
  key: string;
  line: number;
  name: string;
  className?: string;
  doubt?: Doubt;
  ticked: boolean;
  /** False until an edit mends the name or the class. */
  canTick: boolean;
  /** The player that ticking puts in the class or restores, instead of adding one. */
  known?: Player;
}

export interface Preview {
  rows: readonly PreviewRow[];
  /** The classes that the list itself names, even when a typed class overrides them. */
  listClasses: readonly string[];
}

/** What adding a list would do, row by row. */
export function previewClassList(
  list: ClassList,
  corrections: Corrections,
  players: readonly Player[],
): Preview {
  const { pupils, listClasses } = applyCorrections(list, corrections, players);
  const { matches, repeats } = findDuplicates(
    pupils.filter((pupil) => !faultOf(pupil)),
    players,
  );
  const nameApart = namesakeNamer([...players, ...pupils]);
  // A ticked row whose name is in use in its class takes a number.
  const inUse = new Set(
    [...matches].flatMap(([pupil, { deleted }]) =>
      !deleted || corrections.ticks[pupil.key] ? [identityOf(pupil)] : [],
    ),
  );

  const rows = pupils.map((pupil): PreviewRow => {
    const { key, line } = pupil;
    const [fault, match, identity] = [faultOf(pupil), matches.get(pupil), identityOf(pupil)];
    const ownDoubt = pupil.doubt ?? fault ?? (repeats.has(pupil) ? 'repeated' : undefined);
    const doubt = match ? doubtAboutKnown(pupil, match) : ownDoubt;
    const known = doubt === 'present' ? undefined : match;
    const ticked = !fault && (corrections.ticks[key] ?? !doubt);
    const name = ticked && !known && inUse.has(identity) ? nameApart(pupil) : pupil.name;
    if (ticked) inUse.add(identity);
    const className = pupil.className ?? known?.className;
    return { key, line, name, className, doubt, ticked, canTick: !fault, known };
  });
  return { rows, listClasses };
}

function faultOf({ name, className = '' }: Pupil): Doubt | undefined {
  const fault = nameFault(name);
  if (fault) return fault === 'blank' ? 'notAName' : 'nameTooLong';
  return classFault(className) && 'classTooLong';
}

/** A player with no class is simply put in the pupil's. */
function doubtAboutKnown(pupil: Pupil, player: Player): Doubt | undefined {
  if (player.deleted) return 'deleted';
  return pupil.className && !player.className ? undefined : 'present';
}
