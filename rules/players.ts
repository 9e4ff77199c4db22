import { isBlank, lengthOf, plain, tidy } from './text';

export const MAX_NAME_LENGTH = 40;
export const MAX_CLASS_LENGTH = 20;
/** Keeps the stored list within the size that Android can read back. */
export const MAX_PLAYERS = 5000;

export interface PlayerDraft {
  name: string;
  className?: string;
}

export interface Player extends PlayerDraft {
  id: string;
  createdAt: string;
  deleted: boolean;
}

let collator: Intl.Collator | undefined;

// One collator, made when first needed: building one is slow on Hermes.
function alphabetically(a: string, b: string): number {
  collator ??= new Intl.Collator('fr', { numeric: true });
  return collator.compare(a, b);
}

const classKey = (className: string): string => className.toLowerCase().replaceAll(' ', '');

export function nameFault(name: string): 'blank' | 'tooLong' | undefined {
  if (isBlank(name)) return 'blank';
  return lengthOf(tidy(name)) > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

export function classFault(className: string): 'tooLong' | undefined {
  return lengthOf(tidy(className)) > MAX_CLASS_LENGTH ? 'tooLong' : undefined;
}

export function classNames(players: readonly PlayerDraft[]): string[] {
  const names = new Set(players.map((player) => player.className));
  return [...names].filter((name) => name !== undefined).sort(alphabetically);
}

/** The known class that the typed one stands for ("4 b" is "4B"), or else the typed one. */
export function matchClass(typed: string, known: readonly string[]): string | undefined {
  const className = tidy(typed);
  if (className === '') return undefined;
  const key = classKey(className);
  return known.find((candidate) => classKey(candidate) === key) ?? className;
}

/** Equal for the same name in the same class, whatever the case, spacing or apostrophe. */
export function identityOf({ name, className = '' }: PlayerDraft): string {
  return `${classKey(tidy(className))}\n${tidy(name).toLowerCase().replaceAll('’', "'")}`;
}

export function hasNamesake(draft: PlayerDraft, players: readonly Player[]): boolean {
  const className = matchClass(draft.className ?? '', classNames(players));
  const identity = identityOf(draft);
  return players.some(
    (player) =>
      !player.deleted && player.className === className && identityOf(player) === identity,
  );
}

const wordsOf = (name: string): string[] => plain(name).match(/[^-\s.,'’]+/g) ?? [name];

/** Tells whether free text could stand for one of the players, as "zoe m." does for "MARTIN Zoé". */
export function recogniser(players: readonly PlayerDraft[]): (label: string) => boolean {
  const names = players.map(({ name }) => wordsOf(name));
  return (label) => {
    const typed = wordsOf(label);
    return names.some((words) =>
      typed.every((part) => words.some((word) => part === word || part === word[0])),
    );
  };
}

export function sortedByName(players: readonly Player[]): Player[] {
  return [...players].sort((a, b) => alphabetically(a.name, b.name));
}
