import { plain } from '@/rules/text';

import { type Cell, type CellKind, holdsName, isFilled } from './cells';
import { type Label, labelOf } from './labels';
import { type Casing, casingOf, isFullName, mainWords } from './name-forms';
import { cellAt } from './rows';
import { commonest, isUsual, NEARLY_ALL, shareOf } from './shares';
import { recordsAmong, type Table } from './tables';

/** What a column holds, over all the pupils' rows. */
export interface Profile {
  /** Its place in a row's cells. */
  place: number;
  heading?: string;
  label?: Label;
  cells: readonly Cell[];
  kind?: CellKind;
  casing?: Casing;
  /** The share of the rows that fill it. */
  density: number;
  /** The share of its filled cells that look like names. */
  nameShare: number;
  /** The share of its names that come for the first time. */
  variety: number;
  isUsuallyFilled: boolean;
  isRepetitive: boolean;
  hasFullNames: boolean;
  hasDigits: boolean;
}

/** Leaves out the columns that no pupil fills. */
export function profileColumns({ header, body }: Table): Profile[] {
  const records = recordsAmong(body);
  const width = Math.max(0, ...records.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, place): Profile => {
    const cells = records.map((row) => cellAt(row, place));
    const filled = cells.filter(isFilled);
    const names = filled.map(({ name }) => name).filter(Boolean);
    const heading = header?.cells[place]?.text || undefined;
    const distinct = new Set(names.map(plain)).size;
    const casing = commonest(names.map(casingOf));
    return {
      place,
      heading,
      label: labelOf(heading ?? ''),
      cells,
      kind: commonest(filled.map(({ kind }) => kind)),
      casing,
      density: shareOf(cells, isFilled),
      nameShare: shareOf(filled, holdsName),
      variety: distinct / Math.max(names.length, 1),
      isUsuallyFilled: isUsual(cells, isFilled),
      isRepetitive: names.length > 2 && distinct ** 2 <= names.length,
      // In capitals, two words are often one surname.
      hasFullNames: shareOf(names, isFullName) > (casing === 'capitals' ? NEARLY_ALL : 0.5),
      hasDigits: shareOf(names, (name) => /\d/.test(name)) > 0.5,
    };
  }).filter(({ density }) => density > 0);
}

/** The share of the rows where two columns have a word in common, as a pupil and a parent do. */
export function sharedNames(one: Profile, other: Profile): number {
  const pairs = one.cells.flatMap(({ name }, row) =>
    name ? [[name, other.cells[row]?.name ?? ''].map((each) => mainWords(plain(each)))] : [],
  );
  return shareOf(pairs, ([own = [], theirs = []]) => own.some((word) => theirs.includes(word)));
}
