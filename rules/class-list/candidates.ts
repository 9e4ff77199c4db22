import { classInTitle } from './class-forms';
import type { ColumnRole } from './columns';
import { doubtsAbout, type ReadingDoubt } from './doubts';
import { type Entry, entryReader } from './entries';
import { isNameLabel } from './labels';
import { isFullName, looksLikeName } from './name-forms';
import { maskPrivateData, withoutPrivateData } from './private-data';
import type { ClassList, ListTable } from './read';

/** A possible pupil, as the list alone gives it. */
export interface Candidate {
  key: string;
  line: number;
  name: string;
  /** From the row, or else from the latest title above it. Empty if neither names one. */
  className: string;
  details: string;
  doubt?: ReadingDoubt;
}

type JudgedEntry = Entry & Pick<Candidate, 'doubt'>;

/** `roles` has one role for each of the list's columns. */
export function candidatesIn(list: ClassList, roles: readonly ColumnRole[]): Candidate[] {
  const remainingRoles = [...roles];
  const entries = list.tables.flatMap((table) =>
    judgeTable(table, remainingRoles.splice(0, table.profiles.length)),
  );
  let titleClass = '';
  return entries.map((entry) => {
    const { row, column, className, details, doubt } = entry;
    const mayNameClass = doubt === 'heading' || doubt === 'notAName';
    if (mayNameClass) titleClass = classInTitle(maskPrivateData(row.text)) ?? titleClass;
    const isAside = doubt === 'heading' || doubt === 'summary' || doubt === 'footer';
    return {
      key: `${row.index}:${column}`,
      line: row.line,
      name: isAside ? asideText(entry) : entry.name,
      className: isAside ? titleClass : className || titleClass,
      details,
      doubt,
    };
  });
}

function judgeTable(table: ListTable, roles: readonly ColumnRole[]): JudgedEntry[] {
  const entriesIn = entryReader(table, roles);
  // A header shows as the columns' headings. One that may be a pupil after all is a row as well.
  const top = table.top
    .flatMap(entriesIn)
    .filter(({ row }) => row !== table.header || !hasLabelledNames(table));
  const body = table.body.flatMap(entriesIn);
  const doubts = doubtsAbout(body, table);
  return [
    ...top.map((entry): JudgedEntry => ({ ...entry, doubt: 'heading' })),
    ...body.map((entry, index) => ({ ...entry, doubt: doubts[index] })),
  ];
}

function hasLabelledNames({ profiles, guess }: ListTable): boolean {
  const headed = profiles.filter(({ heading }, column) => heading && guess[column] !== 'ignored');
  return (
    headed.some(({ label }) => isNameLabel(label)) &&
    headed.every(({ label, kind }) => label ?? kind === 'class')
  );
}

/** A title such as "Délégué : ROY Lina" is shown whole, since a name may hide in it. */
function asideText({ name, nameCells }: Entry): string {
  if (isFullName(name) && looksLikeName(name)) return name;
  return withoutPrivateData(nameCells.map(({ text }) => text).join(' '));
}
