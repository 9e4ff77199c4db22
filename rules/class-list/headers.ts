import { plain } from '@/rules/text';

import { type Columns, hasOneCell, type Row } from './rows';

interface Candidate extends Row {
  columns: Columns;
  labelCount: number;
}

// As `labelOf` writes them, best first. A bare "name" is whichever part the others leave.
const LABELS = {
  family: ['nom', 'nomfamille', 'nomusage', 'lastname', 'surname', 'familyname', 'name'],
  given: ['prenom', 'prenomusuel', 'prenom1', 'firstname', 'forename', 'givenname', 'name'],
  full: ['nomprenom', 'prenomnom', 'nomcomplet', 'identite', 'fullname'],
  person: ['eleve', 'joueur', 'pupil', 'student', 'player'],
  class: ['classe', 'class', 'division', 'div', 'form', 'tutorgroup', 'classerattachement'],
};
const FILLERS = ['de', 'd', 'du', 'l', 'et', 'legal', ...LABELS.person];
const PLURALS_AND_POSSESSIVES = /([a-rt-z])s\b|[('’]s\b/g;
const TOP_ROWS = 6;

/** For each row that is a header, the columns that it names. */
export function findHeaders(rows: readonly Row[]): (Columns | undefined)[] {
  const candidates = rows.map((row): Candidate => {
    const columns = labelledColumns(row.cells);
    const labelCount = columns.name.length + (columns.className === undefined ? 0 : 1);
    return { ...row, columns, labelCount };
  });
  const topHeaders = candidates
    .slice(0, TOP_ROWS)
    .filter(isOneLabelHeader)
    .map(({ cells }) => cells.join());
  return candidates.map(({ cells, columns, labelCount }) =>
    labelCount > 1 || topHeaders.includes(cells.join()) ? columns : undefined,
  );
}

/** One label alone may also be a family name (Player) or a role given on every row (Élève). */
function isOneLabelHeader(row: Candidate, index: number, top: readonly Candidate[]): boolean {
  const isBelowHeader = top.slice(0, index).some(({ labelCount }) => labelCount > 1);
  const isRepeated = [top[index - 1], top[index + 1]].some(
    (other) => other?.labelCount === 1 && other.columns.name[0] === row.columns.name[0],
  );
  return row.labelCount === 1 && !isBelowHeader && (hasOneCell(row) || !isRepeated);
}

function labelledColumns(cells: readonly string[]): Columns {
  const labels = cells.map(labelOf);
  const find = (wanted: readonly string[]): number | undefined =>
    wanted.map((label) => labels.indexOf(label)).find((index) => index >= 0);
  const parts = [...new Set([find(LABELS.family), find(LABELS.given)])].filter(
    (index) => index !== undefined,
  );
  const whole = find(LABELS.full) ?? find(LABELS.person);
  const name = parts.length === 2 || whole === undefined ? parts : [whole];
  return { name, className: find(LABELS.class) };
}

/** "Prénom(s) de l'élève" gives "prenom". */
function labelOf(cell: string): string {
  const words = plain(cell)
    .replace(PLURALS_AND_POSSESSIVES, '$1')
    .split(/[-\s_.,:'’()/&*]+/)
    .filter(Boolean);
  return (words.length > 1 ? words.filter((word) => !FILLERS.includes(word)) : words).join('');
}
