import { isFilled } from './cells';
import { pupilColumns } from './columns';
import type { Entry } from './entries';
import { casingOf } from './name-forms';
import type { ListTable } from './read';
import { cellAt } from './rows';
import { isUsual } from './shares';

// Chinese, Japanese, Korean and Thai names need no space.
const SEVERAL_WORDS = /[ \u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

/** Whether an entry lacks what the others have: half of the name, or two other cells. */
export function incompleteAmong(
  entries: readonly Entry[],
  { profiles, guess }: ListTable,
): (entry: Entry) => boolean {
  const hasSeveralWords = ({ name }: Entry): boolean => SEVERAL_WORDS.test(name);
  const needsSeveralWords = isUsual(entries, hasSeveralWords);
  // A pupil who was away has no marks, and side by side, the last row may be half empty.
  const isSideBySide = pupilColumns(guess).length > 1;
  const usualColumns = profiles.filter(
    ({ isUsuallyFilled, kind }, column) =>
      isUsuallyFilled && kind !== 'number' && guess[column] !== 'firstName' && !isSideBySide,
  );
  return (entry) =>
    (needsSeveralWords && !hasSeveralWords(entry)) ||
    (entry.nameCells.some(({ name }) => name === '') && casingOf(entry.name) !== 'mixed') ||
    usualColumns.filter(({ place }) => !isFilled(cellAt(entry.row, place))).length > 1;
}

/** The first entry alone has no list number, or is both written and placed unlike the others. */
export function standsApart([edge, ...others]: readonly Entry[]): boolean {
  const [second, third] = others;
  if (!edge || !second || !third) return false;
  const casing = casingOf(edge.name);
  if (casing === 'mixed') return false;
  const isListed = ({ row }: Entry): boolean => /^\P{L}/u.test(row.text);
  if (!edge.row.isDelimited && !isListed(edge) && others.every(isListed)) return true;
  const gap = (one: Entry, other: Entry): number => Math.abs(one.row.line - other.row.line);
  const isPlacedApart =
    gap(edge, second) > gap(second, third) || edge.row.isDelimited !== second.row.isDelimited;
  const isWrittenApart = others.every(({ name }) => casingOf(name) !== casing);
  return isWrittenApart && (isPlacedApart || casing === 'sentence');
}
