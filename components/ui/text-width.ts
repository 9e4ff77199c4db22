import { fontSizes } from '@/constants/fonts';
import { sum } from '@/rules/numbers';

import type { TextSize } from './Text';

// Phones cannot measure text before drawing it. These are the bold font's widths, in ems, rounded up.
const LETTER_WIDTHS: [letters: RegExp, ems: number][] = [
  [/\p{M}/u, 0],
  [/[ Iijl]/, 0.28],
  [/[Jfrt.'’]/, 0.42],
  [/[LTaksvxz/]/, 0.58],
  [/[EFcehnuy-]/, 0.62],
  [/[BKPRSVXYbdgopq]/, 0.7],
  [/[GOQ]/, 0.88],
  [/[MWmw]/, 1],
];

const letterWidth = (letter: string): number =>
  LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 0.76;

/** About how wide bold text is, in points at the normal text size. */
export const textWidth = (text: string, size: TextSize): number =>
  sum([...text.normalize('NFD')].map(letterWidth)) * fontSizes[size][0];

/** The width under which one of the text's words would have to break. */
export const longestWordWidth = (text: string, size: TextSize): number =>
  Math.max(...text.split(/[ -]/).map((word) => textWidth(word, size)));
