import { classKey, classOf } from './class-names';
import { alphabetically, isBlank, lengthOf, plain, tidy } from './text';

export const MAX_NAME_LENGTH = 40;
// These two keep each stored list within the size that Android can read back.
export const MAX_PLAYERS = 5000;
export const MAX_CLASSES = 500;

const FEW_PLAYERS = 12;

export interface PlayerDraft {
  name: string;
  className?: string;
}

export interface Player extends PlayerDraft {
  id: string;
  createdAt: string;
  deleted: boolean;
}

export function nameFault(name: string): 'blank' | 'tooLong' | undefined {
  if (isBlank(name)) return 'blank';
  return lengthOf(tidy(name)) > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

export function fitOnDevice(players: readonly PlayerDraft[]): boolean {
  return players.length <= MAX_PLAYERS && new Set(players.map(classOf)).size <= MAX_CLASSES;
}

/** A name's words, without case, accents or punctuation. */
export const nameWords = (name: string): string[] =>
  plain(tidy(name)).match(/[^-‐‑–\s.,'’ʼ`]+/g) ?? [name];

/** Equal for one name, whatever the order of its words, their case or their accents. */
export const nameKey = (name: string): string => nameWords(name).sort().join(' ');

export function hasNamesake(draft: PlayerDraft, players: readonly Player[]): boolean {
  const [name, className] = [nameKey(draft.name), classKey(classOf(draft))];
  return players.some(
    (player) =>
      !player.deleted && classKey(classOf(player)) === className && nameKey(player.name) === name,
  );
}

export function sortedByName(players: readonly Player[]): Player[] {
  return alphabetically(players, ({ name }) => name);
}

/** Those to choose from, by name: one class, or everyone while they are few. */
export function playersOnOffer(players: readonly Player[], className: string): Player[] {
  const areFew = players.length <= FEW_PLAYERS;
  return sortedByName(players.filter((player) => areFew || classOf(player) === className));
}
