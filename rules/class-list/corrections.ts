import { classKey, classNames, matchClass } from '@/rules/class-names';
import type { PlayerDraft } from '@/rules/players';
import { tidy } from '@/rules/text';

import { type Candidate, candidatesIn } from './candidates';
import type { ColumnRole } from './columns';
import type { ClassList } from './read';
import { flagWrappedNames } from './wrapped-names';

export interface Corrections {
  typedClass: string;
  /** By column index, over the guess. */
  roles: Readonly<Record<number, ColumnRole>>;
  /** By row key. An edit's name, and its class if it has one, win over everything. */
  edits: Readonly<Record<string, PlayerDraft>>;
  /** By row key, over the default. */
  ticks: Readonly<Record<string, boolean>>;
}

export interface Pupil extends Omit<Candidate, 'className'>, PlayerDraft {
  isEdited: boolean;
}

/** The list's rows under the teacher's roles, class and edits, and the classes that it names. */
export function applyCorrections(
  list: ClassList,
  { typedClass, roles, edits }: Corrections,
  players: readonly PlayerDraft[],
): { pupils: Pupil[]; listClasses: string[] } {
  const spell = classSpeller(classNames(players));
  const typed = spell(typedClass);
  const chosenRoles = list.columns.map(({ role }, index) => roles[index] ?? role);
  const listed = flagWrappedNames(candidatesIn(list, chosenRoles)).map((candidate) => ({
    ...candidate,
    className: spell(candidate.className),
  }));
  const pupils = listed.map((pupil): Pupil => {
    const edit = edits[pupil.key];
    const className =
      edit?.className === undefined ? (typed ?? pupil.className) : spell(edit.className);
    if (!edit) return { ...pupil, className, isEdited: false };
    return { ...pupil, name: tidy(edit.name), className, doubt: undefined, isEdited: true };
  });
  return { pupils, listClasses: classNames(listed) };
}

/** Joins a known class. A new one keeps the spelling that it is first given. */
function classSpeller(known: readonly string[]): (className: string) => string | undefined {
  const spellings = new Map<string, string | undefined>();
  return (className) => {
    const key = classKey(className);
    if (!spellings.has(key)) spellings.set(key, matchClass(className, known));
    return spellings.get(key);
  };
}
