import { classesIn, looksLikeClass } from './class-forms';
import { casingOf, isFullName, looksLikeName } from './name-forms';
import { namesIn } from './names';
import { MASK, maskPrivateData } from './private-data';

export type CellKind = 'empty' | 'class' | 'name' | 'private' | 'number' | 'text';

export interface Cell {
  text: string;
  /** What the cell gives to a name: no list number, note, date, address or id. */
  name: string;
  kind: CellKind;
}

export const EMPTY_CELL: Cell = { text: '', name: '', kind: 'empty' };

export const isFilled = ({ kind }: Cell): boolean => kind !== 'empty';

export const holdsName = ({ kind }: Cell): boolean => kind === 'name';

export const holdsWords = ({ kind }: Cell): boolean => kind === 'name' || kind === 'text';

export function readCell(text: string): Cell {
  if (!/[\p{L}\d]/u.test(text)) return EMPTY_CELL;
  const masked = maskPrivateData(text);
  // Inside a cell, a comma follows the surname, however many words that has.
  const [beforeComma = ''] = masked.split(',', 1);
  const [name = ''] = namesIn(
    casingOf(beforeComma) === 'mixed' ? masked : masked.replace(',', ' '),
  );
  return { text, name, kind: kindOf(masked, name) };
}

/** A line with no delimiter, as printouts give: two cells for each pupil, the name and the class. */
export function readPlainLine(text: string): Cell[] {
  const masked = maskPrivateData(text);
  const [first = '', ...later] = namesIn(masked);
  // With one birth date, the line is about one pupil, and a second name is a town or a parent.
  const others = masked.split(MASK).length === 2 ? [] : later.filter(mayBeAnotherPupil);
  const classes = classesIn(masked);
  return [{ text, name: first, kind: kindOf(masked, first) }, ...others.map(readCell)].flatMap(
    (cell, nth) => [cell, readCell(classes[nth] ?? '')],
  );
}

const mayBeAnotherPupil = (words: string): boolean =>
  words.includes(' ') &&
  looksLikeName(words) &&
  !['sentence', 'lowerCase'].includes(casingOf(words));

function kindOf(masked: string, name: string): CellKind {
  if (looksLikeClass(masked) && !(isFullName(name) && looksLikeName(name))) return 'class';
  if (looksLikeName(name) && !masked.endsWith(':')) return 'name';
  if (name === '' && masked.includes(MASK)) return 'private';
  return /\p{L}/u.test(masked) ? 'text' : 'number';
}
