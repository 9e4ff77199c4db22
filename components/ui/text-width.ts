import { fontSizes } from '@/constants/fonts';
import { sum } from '@/rules/numbers';

import type { TextSize } from './Text';

// Phones cannot measure text before drawing it. These widths, in ems, are a little generous.
function letterWidth(letter: string): number {
  if ('MWmw'.includes(letter)) return 1;
  if ("Iijlrtf .’'".includes(letter)) return 0.38;
  return letter === letter.toUpperCase() ? 0.76 : 0.64;
}

/** About how wide bold text is, in points at the normal text size. */
export const textWidth = (text: string, size: TextSize): number =>
  sum([...text].map(letterWidth)) * fontSizes[size][0];

/** The width under which one of the text's words would have to break. */
export const longestWordWidth = (text: string, size: TextSize): number =>
  Math.max(...text.split(/[ -]/).map((word) => textWidth(word, size)));
