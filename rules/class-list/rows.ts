import Papa from 'papaparse';

import { tidy } from '@/rules/text';

export interface Row {
  line: number;
  cells: string[];
}

/** Where a row keeps the parts of the name, family name first, and the class. */
export interface Columns {
  name: number[];
  className?: number;
}

const DELIMITERS = ['\t', ';', '|', ','];
const MAX_LINES_PER_ROW = 8;

/** The rows that hold anything, each with the number of the line where it starts. */
export function readRows(lines: readonly string[]): Row[] {
  const delimiters = commonestFirst(lines);
  const rows: Row[] = [];
  let next = 0;
  lines.forEach((text, index) => {
    if (index < next) return;
    const delimiter = delimiters.find((each) => text.includes(each)) ?? delimiters[0] ?? '';
    const cells = splitRow(text, lines.slice(index + 1, index + MAX_LINES_PER_ROW), delimiter);
    next = index + cells.join('').split('\n').length;
    rows.push({ line: index + 1, cells: cells.map(cleanCell) });
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}

export function hasOneCell({ cells }: Row): boolean {
  return cells.filter(Boolean).length === 1;
}

// Papa's own guess reads ten lines and wants them alike, which a title defeats.
function commonestFirst(lines: readonly string[]): string[] {
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    count: lines.filter((line) => line.includes(delimiter)).length,
  }))
    .sort((a, b) => b.count - a.count)
    .map(({ delimiter }) => delimiter);
}

/** A quoted cell may run on to the following lines, but a stray quote must not swallow them. */
function splitRow(line: string, following: readonly string[], delimiter: string): string[] {
  const span = hasLoneQuote(line) ? following.findIndex(hasLoneQuote) + 1 : 0;
  const text = [line, ...following.slice(0, span)].join('\n');
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(text, config);
  const cells = data.flat();
  const holdsAnotherRow = (cell: string): boolean =>
    cell.includes('\n') && cell.split(delimiter).length >= cells.length;
  const isMisquoted =
    errors.length > 0 || data.length > 1 || hasLoneQuote(text) || cells.some(holdsAnotherRow);
  return isMisquoted ? Papa.parse<string[]>(line.replaceAll('"', ''), config).data.flat() : cells;
}

function hasLoneQuote(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

// Papa leaves the quotes on a cell when a space comes before them.
function cleanCell(cell: string): string {
  return tidy(cell).replace(/^" ?(.*?) ?"$/, '$1');
}
