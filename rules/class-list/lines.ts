import { keepDatesWhole } from './private-data';

export interface Line {
  /** Counted from 1, empty lines included. */
  line: number;
  text: string;
}

// "[12/10/2026 18:02] Sam: " and "12/10/2026, 18:02 - Sam: "
const CHAT_STAMP =
  /^\W?(?:\[\d[\d/.,: APM]{4,30}\]|\d[\d/.]{5,9},? [\d: APM]{4,11} -) [^:]{1,40}: /;
const PILE_OF_ACCENTS = /\p{M}{8,}/gu;
const QUOTED_WHOLE = /^ *"([^"]*)" *$/;

/** Evens out spaces, dashes and commas. Tabs and runs of spaces stay, since they may part columns. */
export function cleanLine(pasted: string, index: number): Line {
  const text = pasted
    .replaceAll('\ufeff', '')
    .replace(PILE_OF_ACCENTS, '')
    .normalize('NFC')
    .replace(/[^\S\t]/g, ' ')
    .replace(/[‐‑–—]/g, '-')
    .replace(/[、，،] ?/g, ', ')
    .replace(CHAT_STAMP, '')
    .replace(QUOTED_WHOLE, '$1');
  return { line: index + 1, text: keepDatesWhole(text) };
}
