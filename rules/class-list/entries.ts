import { plain, tidy } from '@/rules/text';

import { type Cell, EMPTY_CELL, isFilled } from './cells';
import { looksLikeClass } from './class-forms';
import { type ColumnRole, pupilColumns } from './columns';
import { withoutPrivateData } from './private-data';
import type { ListTable } from './read';
import { cellAt, type Row } from './rows';
import { recordsAmong } from './tables';

/** A place in a row where the roles expect a pupil. */
export interface Entry {
  row: Row;
  /** Tells apart the entries of one row. */
  column: number;
  nameCells: readonly Cell[];
  name: string;
  className: string;
  /** The rest of the row, which tells two namesakes from one pupil listed twice. */
  details: string;
}

/** Makes the function that reads a table's rows by the roles of its columns. */
export function entryReader(
  { body, profiles, guess }: ListTable,
  roles: readonly ColumnRole[],
): (row: Row) => Entry[] {
  const pupils = pupilColumns(roles);
  const [guessed, ...alsoGuessed] = pupilColumns(guess);
  // A row's only pupil stays the same entry, whichever columns give the name.
  const only = pupils.length === 1 && alsoGuessed.length === 0 ? guessed : undefined;
  const isGrid = recordsAmong(body).every(({ isDelimited }) => isDelimited);

  return (row) => {
    const cellIn = (column = -1): Cell => cellAt(row, profiles[column]?.place ?? -1);
    const isOutsideGrid = isGrid && !row.isDelimited;
    const ignored = roles.map((role, column) => (role === 'ignored' ? cellIn(column) : EMPTY_CELL));
    const details = detailsOf(row, ignored);
    const entries = pupils.map((pupil): Entry => {
      const nameCells = isOutsideGrid ? [cellAt(row, 0)] : pupil.name.map(cellIn);
      const classCell = isOutsideGrid ? cellAt(row, 1) : cellIn(pupil.className);
      const heading = profiles[pupil.name[0] ?? -1]?.heading ?? '';
      return {
        row,
        column: Math.min(...(only ?? pupil).name, roles.length),
        nameCells,
        name: tidy(nameCells.map(({ name }) => name).join(' ')),
        className: withoutPrivateData(classCell.text) || (looksLikeClass(heading) ? heading : ''),
        details,
      };
    });
    const filled = entries.filter(({ nameCells }) => nameCells.some(isFilled));
    return filled.length === 0 || isOutsideGrid ? entries.slice(0, 1) : filled;
  };
}

/** Leaves out the list number. Of a plain line, only the figures count, such as a birth date. */
function detailsOf({ isDelimited, text }: Row, ignored: readonly Cell[]): string {
  const rest = isDelimited ? ignored.map((cell) => cell.text).join(' ') : text;
  return plain(rest.replace(/^\d{1,3}\b/, '')).replace(isDelimited ? /[\s.)]/g : /\D/g, '');
}
