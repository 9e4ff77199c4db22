/** Stands where something private was. */
export const MASK = '…';

const WORD = /[^\s;,|"]+/g;
const ADDRESS_OR_ID = /@|\d{5}/;

const DAY = '\\d\\d?(?:er|st|nd|rd|th)?';
const MONTH = '[a-zéû]{3,9}\\.?';
const YEAR = '(?:19|20)\\d\\d(?![-/.]\\d)';
const TIME = '[T ]\\d\\d?:[\\d:.]+(?:Z| [AP]M)?';
const DATE_FORMS = [
  '\\d{4}[-/.]\\d\\d?[-/.]\\d\\d?',
  '\\d\\d?[-/. ]\\d\\d?[-/. ]\\d{2,4}',
  `${DAY}[-/]${MONTH}[-/]\\d{2,4}`,
  `${DAY} ${MONTH},? ${YEAR}`,
  `${MONTH} ${DAY},? ${YEAR}`,
];
const DATE = new RegExp(`(?:${DATE_FORMS.join('|')})(?:${TIME})?`, 'gi');

/** Hides dates, e-mail addresses and long numbers, so that no later guess can keep one. */
export function maskPrivateData(line: string): string {
  return line
    .normalize('NFC')
    .replace(/[^\S\t]+/g, ' ')
    .replace(WORD, (word) => (ADDRESS_OR_ID.test(word) ? MASK : word))
    .replace(DATE, MASK);
}
