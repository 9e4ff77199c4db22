import { isCapitals, looksLikeClass, looksLikeFullName, looksLikeName, nameIn } from './cells';
import type { Columns, Row } from './rows';

/** Each row's columns in a list with no header, from what its cells look like. */
export function guessColumns(rows: readonly Row[]): Columns[] {
  const [only, second] = rows;
  // A class on one line stays whole and shows as too long, instead of giving its first pupil only.
  if (only && !second && only.cells.length > 2 && only.cells.every(looksLikeName)) {
    return [{ name: indexesWhere(only.cells, Boolean) }];
  }
  const guesses = rows.map(({ cells }) => ({ cells, name: nameColumns(cells) }));
  const pairs = guesses.filter(({ name }) => name.length === 2);
  const capitalsLast = pairs.filter(({ cells, name }) => {
    const [left, right] = name.map((index) => isCapitals(cells[index] ?? ''));
    return right && !left;
  });
  const isFamilyLast = capitalsLast.length > pairs.length / 2;
  return guesses.map(({ cells, name }) => ({
    name: isFamilyLast ? name.reverse() : name,
    className: indexesWhere(cells, looksLikeClass)[0],
  }));
}

function nameColumns(cells: readonly string[]): number[] {
  const [left, right] = indexesWhere(cells, looksLikeName);
  if (left === undefined) return [];
  const first = nameIn(cells[left] ?? '');
  if (right === undefined || looksLikeFullName(first)) return [left];
  const isFamilyThenGiven = isCapitals(first) && !isCapitals(cells[right] ?? '');
  return right === left + 1 || isFamilyThenGiven || !first.includes(' ') ? [left, right] : [left];
}

function indexesWhere(cells: readonly string[], test: (cell: string) => boolean): number[] {
  return cells.flatMap((cell, index) => (test(cell) ? [index] : []));
}
