import { plain } from '@/rules/text';

import {
  FOOTER,
  GREETING,
  GROUP,
  isDetail,
  isParticle,
  PROSE,
  SIGN_OFF,
  SUMMARY,
  TITLE,
} from './vocabulary';

/** "ROY Lina", "ROY LINA", "Roy Lina", "Roy lina" and "roy lina". */
export type Casing = 'mixed' | 'capitals' | 'capitalised' | 'sentence' | 'lowerCase';

const WORDINGS = [
  ['summary', SUMMARY],
  ['footer', FOOTER],
  ['heading', TITLE],
  ['heading', GROUP],
  ['footer', SIGN_OFF],
  ['notAName', GREETING],
] as const;
// One letter, a code, a login, or too many words.
const NO_NAME = /^[A-Za-z]$|^\S{0,2}\d|\.\p{L}{2}|[_/=]|(?: \S+){7}/u;

/** Goes by the end of the word, for the sake of "d'ARCY" and "McLEOD". */
export const isInCapitals = (word: string): boolean => /\p{Lu}{2}-?$/u.test(word);

export const isInLowerCase = (text: string): boolean =>
  /\p{Ll}/u.test(text) && !/\p{Lu}/u.test(text);

/** Without its particles. A last word is never one: Ben and Le are names too. */
export const mainWords = (name: string): string[] =>
  name.split(' ').filter((word, index, words) => index === words.length - 1 || !isParticle(word));

/** A script that has no capitals counts as capitalised. */
export function casingOf(name: string): Casing {
  if (isInLowerCase(name)) return 'lowerCase';
  const words = mainWords(name);
  if (name.split(' ').some(isInCapitals)) {
    return words.every((word) => isInCapitals(word) || !/\p{Ll}/u.test(word))
      ? 'capitals'
      : 'mixed';
  }
  return words.some(isInLowerCase) ? 'sentence' : 'capitalised';
}

export const isFullName = (name: string): boolean =>
  mainWords(name).length > 1 || casingOf(name) === 'mixed';

/** What its words make of a text that stands where a name should. */
export function wordingOf(text: string): (typeof WORDINGS)[number][0] | undefined {
  const words = plain(text);
  const wording = WORDINGS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!wording) {
    // With a capital, a small word is a name: "Tu Nguyen".
    const isProse = PROSE.test(words) && !['mixed', 'capitalised'].includes(casingOf(text));
    return isProse || text.split(' ').every(isDetail) ? 'notAName' : undefined;
  }
  // "BONJOUR Léa" is written as school lists write a pupil.
  const isSurname = /^\p{Lu}{4}/u.test(text) && casingOf(text) === 'mixed' && !TITLE.test(words);
  return isSurname ? undefined : wording;
}

export const looksLikeName = (text: string): boolean =>
  text !== '' && !NO_NAME.test(text) && !wordingOf(text);
