import { nameIn } from './cells';
import { guessColumns } from './guess-columns';
import { findHeaders } from './headers';
import { MASK } from './private-data';
import type { Columns, Row } from './rows';
import { classInTitle, readsAsTitle, standsAsTitle } from './titles';

interface Entry extends Row {
  /** Absent from a title or a header. Either part may be empty. */
  pupil?: { name: string; className: string };
  /** The class that the latest title above names. */
  titleClass?: string;
}

/** Reads each row by the latest header above it, so that several lists can be pasted at once. */
export function readEntries(rows: readonly Row[]): Entry[] {
  const headers = findHeaders(rows);
  const firstHeader = headers.findIndex(Boolean);
  const titleCount = firstHeader >= 0 ? firstHeader : Number(standsAsTitle(rows));
  const guesses = headers.some((header) => header?.name.length) ? [] : guessColumns(rows);
  let named: Columns = { name: [] };
  let titleClass: string | undefined;
  return rows.map((row, index) => {
    const header = headers[index];
    if (header?.name.length) named = header;
    if (index < titleCount || header || readsAsTitle(row)) {
      titleClass = classInTitle(row) ?? titleClass;
      return row;
    }
    return { ...row, titleClass, pupil: pupilIn(row.cells, guesses[index] ?? named) };
  });
}

function pupilIn(cells: readonly string[], { name, className }: Columns): Entry['pupil'] {
  const parts = name.map((index) => nameIn(cells[index] ?? ''));
  const classCell = className === undefined ? '' : (cells[className] ?? '');
  return { name: parts.join(' ').trim(), className: classCell.replaceAll(MASK, '').trim() };
}
