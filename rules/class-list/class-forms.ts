import { wordingOf } from './name-forms';
import { MASK } from './private-data';

const LEVEL =
  '\\d ?(?:i?[eè]me|[eè]re|nde)|\\d(?:re|nd|de|[eèᵉ°])|(?:six|cinqu|quatr|trois)i[eè]me|' +
  'seconde|premi[eè]re|terminale|tle|(?:year|grade) ?\\d\\d?|c[me][12]|cp|ulis|segpa';
const FORMS = [
  `(?:${LEVEL})(?:[- ]?(?:[a-z]{0,5}\\d\\d?|[a-z]))?`, // 6ème 2, 3°4, Terminale B, Year 7
  '\\d\\d?[a-z]{1,5}\\d{0,2}', // 4B, 1STMG3
  '\\d\\d?-[a-z\\d]', // 7-A
  '(?:t[a-z]{1,2}|tst[a-z]{1,2}|y)\\d\\d?[a-z]?', // TG3, Y7
].join('|');
// These could be a rank and an initial, or a mark, unless something says that they are a class.
const SPACED_FORM = '\\d\\d? [a-z]';
const NUMBER_FORM = '\\d{3}|\\d\\d?[./]\\d';
const END = '(?![^ ,:;)!?.*])(?! (?:[eé]l[eè]ves|trimestre|semestre|p[eé]riode|s[eé]ance))';

const WHOLE_CLASS = new RegExp(`^(?:${FORMS}|${SPACED_FORM})(?: [a-z\\d]{1,5}){0,3}$`, 'i');
const CLASS_IN_TEXT = new RegExp(`(?:^|[ (*])(${FORMS})${END}`, 'gi');
const TIME_OR_RANK = /^\d+(?:h\d*|[ap]m|min|m \d+s|ans|pts?|er|st|rd|th)\b/;
const ANNOUNCED_CLASS = new RegExp(
  `\\b(?:classe?|klas|klasse|groupe?)(?: de)?[ :|]+(${FORMS}|${SPACED_FORM}|${NUMBER_FORM})${END}`,
  'i',
);
const CLASS_FIELD = /(?:^|[-|,] )(?:classe?|klas|klasse|division) ?:[ |]*(.+?)(?: [-|(]|,|$)/i;

export const looksLikeClass = (text: string): boolean =>
  WHOLE_CLASS.test(text) && !TIME_OR_RANK.test(text);

export const classesIn = (text: string): string[] =>
  Array.from(text.matchAll(CLASS_IN_TEXT), ([, found = '']) => found).filter(looksLikeClass);

export const maskClasses = (text: string): string => text.replace(CLASS_IN_TEXT, ` ${MASK}`);

/** "Les Lynx" from "Classe : Les Lynx", and "4B" from any title that names no other class. */
export function classInTitle(title: string): string | undefined {
  const field = CLASS_FIELD.exec(title)?.[1];
  if (field && !wordingOf(field) && !/\d{4}|[:…]/.test(field)) return field;
  const bare = title.replace(/ ?:$/, '');
  if (looksLikeClass(bare) && !wordingOf(bare)) return bare;
  const [only, another] = classesIn(title.replace(/\b(?:salle|room)[ :]+\S+/i, ''));
  return ANNOUNCED_CLASS.exec(title)?.[1] ?? (another ? undefined : only);
}
