import { type Cell, holdsName, holdsWords, isFilled } from './cells';
import { isNameLabel, type Label, labelOf } from './labels';
import { cellAt, type Row } from './rows';
import { NEARLY_ALL, shareOf } from './shares';
import { isDetail } from './vocabulary';

export interface Table {
  header?: Row;
  /** The header and the titles above it. */
  top: readonly Row[];
  body: readonly Row[];
}

const MAX_TOP_ROWS = 12;

/** A header unlike the last starts another table, so that several lists can be pasted at once. */
export function findTables(rows: readonly Row[]): Table[] {
  const start = firstHeaderIndex(rows);
  let table = { header: rows[start], top: rows.slice(0, start + 1), body: [] as Row[] };
  const tables = [table];
  rows.forEach((row, index) => {
    if (index <= start || row.text === table.header?.text) return;
    if (isSureHeader(rows, index)) {
      table = { header: row, top: [row], body: [] };
      tables.push(table);
    } else table.body.push(row);
  });
  return tables;
}

/** The rows that tell what the columns hold: no title, footer or summary. */
export function recordsAmong(rows: readonly Row[]): Row[] {
  const named = rows.filter(({ cells }) => cells.some(holdsName));
  const delimited = named.filter(({ isDelimited }) => isDelimited);
  if (named.length === 0) return [...rows];
  return delimited.length >= named.length / 2 ? delimited : named;
}

function firstHeaderIndex(rows: readonly Row[]): number {
  const top = rows.slice(0, MAX_TOP_ROWS);
  const sure = top.findIndex((_, index) => isSureHeader(rows, index));
  if (sure >= 0) return sure;
  const records = recordsAmong(rows);
  return top
    .slice(0, rows.findIndex((row) => row === records[0]) + 1)
    .findIndex((row, index) => labelsAt(rows, index).some(isNameLabel) || headsData(row, records));
}

/** One label alone may be a surname, such as Player. */
function isSureHeader(rows: readonly Row[], index: number): boolean {
  const labels = labelsAt(rows, index);
  return labels.length > 1 && labels.some(isNameLabel);
}

/** Leaves out a role that is given on every row, such as "Élève". */
function labelsAt(rows: readonly Row[], index: number): Label[] {
  const neighbours = [rows[index - 1], rows[index + 1] ?? rows[index]];
  return (rows[index]?.cells ?? []).flatMap(({ text }, column) => {
    const label = labelOf(text);
    const isRepeated = neighbours.some((row) => row?.cells[column]?.text === text);
    return !label || (isRepeated && isDetail(text)) ? [] : [label];
  });
}

/** A header that has no known word for the names is told by its other cells. */
function headsData(row: Row, records: readonly Row[]): boolean {
  const below = records.filter((record) => record !== row);
  const filled = row.cells.filter(isFilled);
  const width = below[0]?.cells.filter(isFilled).length ?? 0;
  if (!row.isDelimited || filled.length < Math.max(2, width - 1)) return false;
  if (filled.every(({ kind }) => kind === 'class')) return true;
  const isAboveData = (cell: Cell, place: number): boolean => {
    // Beyond the ranks, numbers are marks, and a pupil's may be a word.
    const data = place === 0 ? ['private', 'class', 'number'] : ['private', 'class'];
    const isData = (record: Row): boolean => data.includes(cellAt(record, place).kind);
    return isFilled(cell) && shareOf(below, isData) > NEARLY_ALL;
  };
  const isMostlyLabels = shareOf(filled, ({ text }) => labelOf(text) !== undefined) > 0.5;
  return filled.every(holdsWords) && (isMostlyLabels || row.cells.some(isAboveData));
}
