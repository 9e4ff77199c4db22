import { classKey, classOf, NO_CLASS } from '@/rules/class-names';
import { groupBy } from '@/rules/collections';
import { MAX_NAME_LENGTH, nameKey, type PlayerDraft } from '@/rules/players';

const NUMBER = / \(\d+\)$/;

export const classKeyOf = (pupil: PlayerDraft): string => classKey(classOf(pupil));

/** Equal for one name in one class. */
export const identityOf = (pupil: PlayerDraft): string =>
  `${nameKey(pupil.name)}\n${classKeyOf(pupil)}`;

export const mayBeSameClass = (one: string, other: string): boolean =>
  one === other || one === NO_CLASS || other === NO_CLASS;

export const isNumbered = ({ name }: PlayerDraft): boolean => NUMBER.test(name);

/** Equal for a name and its numbered forms, even those that had to be shortened. */
export const stemKey = ({ name }: PlayerDraft): string => nameKey(numbered(name, 2));

/** Makes the function that names a second "Roy Lina" "Roy Lina (2)", or the next that is free. */
export function namesakeNamer(taken: readonly PlayerDraft[]): (pupil: PlayerDraft) => string {
  const byName = groupBy(taken.filter(isNumbered), ({ name }) => nameKey(name));
  const lastNumbers = new Map<string, number>();
  return (pupil) => {
    const identity = `${stemKey(pupil)}\n${classKeyOf(pupil)}`;
    const isTaken = (name: string): boolean =>
      (byName.get(nameKey(name)) ?? []).some((other) =>
        mayBeSameClass(classKeyOf(other), classKeyOf(pupil)),
      );
    let number = (lastNumbers.get(identity) ?? 1) + 1;
    while (isTaken(numbered(pupil.name, number))) number += 1;
    lastNumbers.set(identity, number);
    return numbered(pupil.name, number);
  };
}

/** Shortens a name that leaves no room for its number. */
function numbered(name: string, number: number): string {
  const suffix = ` (${number})`;
  const characters = [...name.replace(NUMBER, '')].slice(0, MAX_NAME_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}
