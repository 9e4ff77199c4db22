export const COLUMN_ROLES = ['surname', 'firstName', 'fullName', 'class', 'ignored'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Where a row keeps one pupil: the parts of the name, surname first, and the class. */
interface PupilColumns {
  name: readonly number[];
  className?: number;
}

/** One item for each pupil that a row holds, and at least one. */
export function pupilColumns(roles: readonly ColumnRole[]): PupilColumns[] {
  const having = (wanted: ColumnRole): number[] =>
    roles.flatMap((role, index) => (role === wanted ? [index] : []));
  const [surnames, firstNames, classes] = [having('surname'), having('firstName'), having('class')];
  const inParts =
    surnames.length === firstNames.length
      ? surnames.map((surname, nth) => [surname, ...firstNames.slice(nth, nth + 1)])
      : [[...surnames, ...firstNames]];
  const names = [...inParts, ...having('fullName').map((index) => [index])];
  return (names.length > 0 ? names : [[]]).map((name, nth) => ({
    name,
    className: classes[nth] ?? classes[0],
  }));
}
