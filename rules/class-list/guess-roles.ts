import { rankedBy } from '@/rules/collections';

import { type Cell, isFilled } from './cells';
import type { ColumnRole } from './columns';
import { guessNameColumns } from './guess-names';
import { type Profile, sharedNames } from './profiles';
import { NEARLY_ALL, shareOf } from './shares';

const MAX_BLOCK_WIDTH = 8;
const MAX_SHARED_NAMES = 0.3;

/** One role for each column. When in doubt, a column is ignored. */
export function guessRoles(columns: readonly Profile[]): ColumnRole[] {
  return rolesSideBySide(columns) ?? rolesOfOnePupil(columns);
}

function rolesOfOnePupil(columns: readonly Profile[]): ColumnRole[] {
  const [name, firstName] = guessNameColumns(columns);
  const className = guessClassColumn(columns);
  return columns.map((column) => {
    if (column === name) return firstName ? 'surname' : 'fullName';
    if (column === firstName) return 'firstName';
    return column === className ? 'class' : 'ignored';
  });
}

/** A heading is enough for a class, unless it only gives a level ("3") beside a group ("301"). */
function guessClassColumn(columns: readonly Profile[]): Profile | undefined {
  const isAll = ({ cells }: Profile, form: RegExp): boolean =>
    cells.filter(isFilled).every(({ text }) => form.test(text));
  const candidates = columns.filter((column) => {
    const { label, kind, density } = column;
    if (label === 'group') return kind === 'class' || isAll(column, /^\d{3}$/);
    return label ? label === 'class' : kind === 'class' && density >= 0.5;
  });
  return rankedBy(candidates, (column) =>
    [!column.label, isAll(column, /^\d\d?$/), column.label !== 'class'].map(Number),
  )[0];
}

/** Several pupils a line: the same few columns come again. */
function rolesSideBySide(columns: readonly Profile[]): ColumnRole[] | undefined {
  const width = blockWidth(columns);
  if (!width) return undefined;
  const block = columns.slice(0, width);
  const [name, firstName] = guessNameColumns(block);
  // In lower case, nothing tells a name from a note.
  if (!name || !(firstName || name.hasFullNames) || name.casing === 'lowerCase') return undefined;
  const arePupils = columns
    .filter((column, index) => column !== name && block[index % width] === name)
    .every((column) => continues(name, column));
  const roles = rolesOfOnePupil(block);
  return arePupils ? columns.map((_, index) => roles[index % width] ?? 'ignored') : undefined;
}

/** More pupils fill their column from the top. Teachers come again, and parents share surnames. */
function continues(first: Profile, column: Profile): boolean {
  const filled = column.cells.filter(isFilled);
  // In a list with no numbers, "3 Mill Lane" is an address.
  const isNumbered = first.cells.some(({ text }) => /^\d/.test(text));
  const isAlike = ({ text, name, kind }: Cell): boolean =>
    kind === 'name' &&
    (name.includes(' ') || !first.hasFullNames) &&
    (isNumbered || !/^\d/.test(text));
  return (
    column.cells.slice(0, filled.length).every(isFilled) &&
    (filled.length > 2 || column.density >= 0.5) &&
    shareOf(filled, isAlike) > NEARLY_ALL &&
    column.variety > NEARLY_ALL &&
    sharedNames(column, first) < MAX_SHARED_NAMES
  );
}

/** The fewest columns that, repeated, look like the whole table. */
function blockWidth(columns: readonly Profile[]): number | undefined {
  const looks = columns.map(({ label, kind, casing, hasFullNames }) =>
    (kind === 'name' ? [label, casing, hasFullNames] : [label, kind]).join(),
  );
  return Array.from({ length: MAX_BLOCK_WIDTH }, (_, index) => index + 1).find(
    (width) =>
      width < looks.length &&
      looks.length % width === 0 &&
      looks.every((look, index) => look === looks[index % width]),
  );
}
