import { isFilled } from './cells';
import type { ColumnRole } from './columns';
import { unfoldEnumerations } from './enumerations';
import { guessRoles } from './guess-roles';
import { cleanLine } from './lines';
import { type Profile, profileColumns } from './profiles';
import { readRows } from './rows';
import { findTables, type Table } from './tables';

export const MAX_LIST_LINES = 2000;
export const MAX_LINE_LENGTH = 4000;
const MAX_LIST_LENGTH = 500_000;
const LINE_END = /\r\n|[\n\r\v\f\u2028\u2029]/;

export interface ListColumn {
  heading?: string;
  sample: string;
  /** The guess, which the teacher may correct. */
  role: ColumnRole;
}

export interface ListTable extends Table {
  profiles: readonly Profile[];
  guess: readonly ColumnRole[];
}

export interface ClassList {
  /** The lines that hold anything. */
  lineCount: number;
  /** Each table's columns in turn. Most lists are one table. */
  columns: readonly ListColumn[];
  tables: readonly ListTable[];
}

export type ListRefusal = { refused: 'tooManyLines' } | { refused: 'lineTooLong'; line: number };

/** Splits a pasted text into rows and columns, and guesses what each column holds. */
export function readClassList(text: string): ClassList | ListRefusal {
  // Lengths come first, since normalising a long run of accents takes quadratic time.
  const lines = text.split(LINE_END, MAX_LIST_LINES);
  const tooLong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (tooLong >= 0) return { refused: 'lineTooLong', line: tooLong + 1 };
  const hasMoreLines = text.trimEnd().split(LINE_END, MAX_LIST_LINES + 1).length > lines.length;
  if (hasMoreLines || text.length > MAX_LIST_LENGTH) return { refused: 'tooManyLines' };

  const unfolded = unfoldEnumerations(lines.map(cleanLine));
  if (unfolded.length > MAX_LIST_LINES) return { refused: 'tooManyLines' };
  const tables = findTables(readRows(unfolded)).map((table) => {
    const profiles = profileColumns(table);
    return { ...table, profiles, guess: guessRoles(profiles) };
  });
  const lineCount = lines.filter((line) => line.trim()).length;
  return { lineCount, columns: tables.flatMap(columnsOf), tables };
}

function columnsOf({ profiles, guess }: ListTable): ListColumn[] {
  return profiles.map(({ heading, cells }, index) => ({
    heading,
    sample: cells.find(isFilled)?.text ?? '',
    role: guess[index] ?? 'ignored',
  }));
}
