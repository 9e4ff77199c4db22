import { tidy } from '@/rules/text';

/** Stands where something was taken out. */
export const MASK = '…';

const WORD = /[^\s;,|"<>()]+/g;
const ADDRESS_OR_ID = /.@|:\/\/|\d{5}|^[a-z]{1,2}\d{4}|[\da-f]{8}-[\da-f]{4}-/i;

const DAY = '\\d\\d?(?:er|st|nd|rd|th)?';
const MONTH =
  '(?:jan(?:v|vier|uary)?|f[eé](?:b|bruary|vr?|vrier)|mar(?:s|ch)?|a[pv]r(?:il)?|ma[iy]|juin|june?|' +
  'juil(?:let)?|july?|ao[uû]t|aug(?:ust)?|(?:sept?|oct|nov|d[eé]c)(?:(?:em|o)b(?:re|er))?)\\.?';
const YEAR = '(?:19|20)\\d\\d(?![-/.]\\d)';
const TIME = '[T ]\\d\\d?:[\\d:.]+(?:Z| [AP]M)?';
const DATE_FORMS = [
  '\\d{1,4}([-/. ])\\d\\d?(?:\\1\\d{1,4})+(?:[-/.]\\d+)*', // phone numbers too
  '\\d\\d/\\d\\d\\b',
  `${DAY}[-/]${MONTH}[-/]\\d{2,4}`,
  `${DAY} ${MONTH},? ${YEAR}`,
  `\\b${MONTH} ${DAY},? ${YEAR}`,
];
const DATE = new RegExp(`(?:${DATE_FORMS.join('|')})(?:${TIME})?`, 'gi');

/** Hides dates, e-mail addresses and ids, so that no guess and no correction can keep one. */
export function maskPrivateData(text: string): string {
  return text.replace(WORD, (word) => (ADDRESS_OR_ID.test(word) ? MASK : word)).replace(DATE, MASK);
}

export const withoutPrivateData = (text: string): string =>
  tidy(maskPrivateData(text).replaceAll(MASK, ''));

/** The comma of "May 7, 2014" would split the date, and its halves would pass unmasked. */
export function keepDatesWhole(line: string): string {
  return line.replace(DATE, (date) => date.replace(',', ''));
}
