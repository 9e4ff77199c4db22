import { tidy } from '@/rules/text';

import { maskClasses } from './class-forms';
import { isFullName, isInCapitals, isInLowerCase } from './name-forms';
import { MASK } from './private-data';
import { isDetail, isParticle, startsNote } from './vocabulary';

// Word's bullets are private-use characters, and its second level is a small o.
const LIST_MARKER =
  /^(?:[-+>#·•◦‣⁃→\p{So}\p{Co}\p{M} ]|\[[ xX]?\]|o (?=\p{Lu})|[a-z][.)] |(?:[nN]° ?)?\d+[-.)/° ])+/u;
// A web page's avatar leaves its initials stuck to the name: "LRLina Roy".
const AVATAR = /^(\p{Lu})(\p{Lu}) ?(?=\1\p{Ll}.* \2)/u;
// Spares the "(2)" that tells namesakes apart, and the "(e)" of "né(e)".
const BRACKETED = /(?: \((?![2-9]\))|\((?!.\))|\[)[^)\]]*[)\]]?/g;
const PUNCTUATION = /[…:;!?|→=]|- | -/g;
const FULL_STOP = /(\p{L}{3})\.+(?= |$)/gu;
const TAGGED_WORD = /^\p{L}+ (?:\d{1,4}|\p{So}+)$/u;
const SEX_LETTER = /^[MFG]$/;
const SEX_BEFORE_DATE = / [MFG] …/g;
// Looking no further back keeps an endless line linear.
const MAX_NAME_WORDS = 8;

/** The runs of words that may each be a name, in a text whose private data is masked. */
export function namesIn(text: string): string[] {
  const bare = tidy(maskClasses(text).replaceAll('*', '')).replace(LIST_MARKER, '');
  // In "Lucas 2", the number is all that tells him from the other Lucas.
  if (TAGGED_WORD.test(bare)) return [bare];

  const names: string[][] = [];
  let words: string[] = [];
  for (const word of wordsOf(bare)) {
    if (startsNote(word)) break;
    if (isSeparator(word, words)) {
      // The first name is still to come in "Roy, Lina".
      if (word === ',' && !areFullName(words)) continue;
      names.push(words);
      words = [];
    } else if (changesCasing(word, withoutLastParticles(words.slice(-MAX_NAME_WORDS)))) {
      names.push(withoutLastParticles(words));
      words = [word];
    } else words.push(word);
  }
  return [...names, words].map((name) => name.join(' ')).filter(Boolean);
}

/** A note in brackets leaves only a comma. */
export const withoutBrackets = (text: string): string => text.replace(BRACKETED, ',');

function wordsOf(text: string): string[] {
  return withoutBrackets(text.replace(AVATAR, ''))
    .replace(SEX_BEFORE_DATE, MASK)
    .replace(FULL_STOP, `$1${MASK}`)
    .replace(PUNCTUATION, ` ${MASK} `)
    .replaceAll(',', ' , ')
    .split(' ')
    .filter(Boolean);
}

/** Punctuation and numbers, and around a name, details such as "F" or "LV2". */
function isSeparator(word: string, before: readonly string[]): boolean {
  if (!/\p{L}/u.test(word)) return !/^\(\d\)$/.test(word);
  // After one word, it is an initial: "Lucas M".
  if (SEX_LETTER.test(word)) return before.length !== 1;
  return (isDetail(word) || /\d/.test(word)) && areFullName(before);
}

/** As at the last word of "Lina Roy gauchère" and of "ROY Lina BREST". */
function changesCasing(word: string, before: readonly string[]): boolean {
  const [first = '', last = ''] = [before.find((each) => !isParticle(each)), before.at(-1)];
  if (isInCapitals(word)) return [before[0] ?? '', first].some(isInCapitals) && !isInCapitals(last);
  return isInLowerCase(word) && !isInLowerCase(last) && !isParticle(word) && areFullName(before);
}

const areFullName = (words: readonly string[]): boolean =>
  words.length > 1 && isFullName(words.slice(-MAX_NAME_WORDS).join(' '));

/** The "de" of "Lina Roy de retour" belongs to the note. */
function withoutLastParticles(words: readonly string[]): string[] {
  const areLoose = words.map((word) => isParticle(word) && isInLowerCase(word));
  return words.slice(0, areLoose.lastIndexOf(false) + 1);
}
