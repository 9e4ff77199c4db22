import Papa from 'papaparse';

import { tidy } from '@/rules/text';

import { type Cell, EMPTY_CELL, readCell, readPlainLine } from './cells';
import type { Line } from './lines';
import { shareOf } from './shares';

export interface Row extends Line {
  /** Unique, which `line` is not when a line lists several pupils. */
  index: number;
  cells: readonly Cell[];
  isDelimited: boolean;
}

const GAP = '  ';
// Best first. Papa's own guess reads ten lines and wants them alike, which a title defeats.
const EXPORT_DELIMITERS = [
  { delimiter: '\t', sign: /\t/ },
  { delimiter: ';', sign: /;(?! )/ },
  { delimiter: '|', sign: /\|/ },
  { delimiter: ',', sign: /\D,(?! )[^,]*,(?! )/ },
];
// People also type these inside a line, so they part columns only when half the lines have them.
const TYPED_DELIMITERS = [
  { delimiter: ';', sign: /;/ },
  { delimiter: GAP, sign: /\p{L} {2,}\S/u },
  { delimiter: ',', sign: /, *\S/ },
  { delimiter: ' - ', sign: /\p{L} - /u },
];
const MAX_LINES_PER_ROW = 8;

export const cellAt = ({ cells }: Row, column: number): Cell => cells[column] ?? EMPTY_CELL;

/** The rows that hold a letter, each with the number of the line where it starts. */
export function readRows(lines: readonly Line[]): Row[] {
  const texts = lines.filter(hasLetter).map(({ text }) => outsideQuotes(text));
  const usual = [...EXPORT_DELIMITERS, ...TYPED_DELIMITERS].find(
    ({ sign }) => shareOf(texts, (text) => sign.test(text)) >= 0.5,
  );
  const delimiters = usual ? [usual, ...EXPORT_DELIMITERS] : EXPORT_DELIMITERS;
  const rows: Row[] = [];
  let next = 0;
  lines.forEach(({ line, text: indented }, index) => {
    if (index < next) return;
    const text = usual?.delimiter === '\t' ? indented : indented.trim();
    const following = lines.slice(index + 1, index + MAX_LINES_PER_ROW).map((each) => each.text);
    const span = hasLoneQuote(text) ? following.findIndex(hasLoneQuote) + 1 : 0;
    const runOn = [text, ...following.slice(0, span)].join('\n');
    const best = delimiters.find(({ sign }) => sign.test(outsideQuotes(runOn))) ?? usual;
    const pieces = splitRow(text, runOn, best?.delimiter ?? '\t');
    next = index + pieces.join('').split('\n').length;
    rows.push(rowOf(index, line, pieces.map(unquoted)));
  });
  return rows.filter(hasLetter);
}

function rowOf(index: number, line: number, pieces: readonly string[]): Row {
  const text = pieces.filter(Boolean).join(' | ');
  const isDelimited = pieces.length > 1;
  const cells = isDelimited ? pieces.map(readCell) : readPlainLine(text);
  return { index, line, text, cells, isDelimited };
}

/** A quoted cell may run on to the following lines, but a stray quote must not swallow them. */
function splitRow(line: string, runOn: string, delimiter: string): string[] {
  // From 10 on, a list number fills the gap that follows it.
  if (delimiter === GAP) return line.replace(/^\d+[.)]? /, '$& ').split(/\s{2,}|\t/);
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(runOn, config);
  const cells = data.flat();
  const holdsAnotherRow = (cell: string): boolean =>
    cell.includes('\n') && cell.split(delimiter).length >= cells.length;
  const isMisquoted =
    errors.length > 0 || data.length > 1 || hasLoneQuote(runOn) || cells.some(holdsAnotherRow);
  return isMisquoted ? line.replaceAll('"', '').split(delimiter) : cells;
}

const hasLetter = ({ text }: Line): boolean => /\p{L}/u.test(text);

const hasLoneQuote = (text: string): boolean => text.split('"').length % 2 === 0;

const outsideQuotes = (text: string): string => text.replace(/"[^"]*"/g, 'x');

// Papa leaves the quotes on a cell when a space comes before them. A stray tab starts a note.
const unquoted = (piece: string): string =>
  tidy(piece.trim().replaceAll('\t', ' | ')).replace(/^=?" ?(.*?) ?"$/, '$1');
