import { alphabetically, lengthOf, plain, tidy } from './text';

export const MAX_CLASS_LENGTH = 20;

/** Stands for the players with no class, wherever a class is asked for. */
export const NO_CLASS = '';

interface InClass {
  className?: string;
}

export const classOf = ({ className }: InClass): string => className ?? NO_CLASS;

/** Equal for every spelling of one class: "6ème B", "6eme b" and "6EMEB". */
export const classKey = (className: string): string => plain(tidy(className)).replaceAll(' ', '');

export function classFault(className: string): 'tooLong' | undefined {
  return lengthOf(tidy(className)) > MAX_CLASS_LENGTH ? 'tooLong' : undefined;
}

export function classNames(players: readonly InClass[]): string[] {
  const names = new Set(players.map((player) => player.className));
  return alphabetically(
    [...names].filter((name) => name !== undefined),
    String,
  );
}

/** The classes, then `NO_CLASS` if anyone has none. */
export function classesAmong(players: readonly InClass[]): string[] {
  const anyWithout = players.some((player) => classOf(player) === NO_CLASS);
  return [...classNames(players), ...(anyWithout ? [NO_CLASS] : [])];
}

/** The known class that the typed one stands for ("4 b" is "4B"), or else the typed one. */
export function matchClass(typed: string, known: readonly string[]): string | undefined {
  const className = tidy(typed);
  if (className === NO_CLASS) return undefined;
  if (known.includes(className)) return className;
  const key = classKey(className);
  return known.find((candidate) => classKey(candidate) === key) ?? className;
}
