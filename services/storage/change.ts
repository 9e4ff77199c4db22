/** Gives a record as it should now be, or nothing to remove it. */
export type Change<T> = (record: T) => T | undefined;

/** Nothing if every record stays as it was, so that there is nothing to write. */
export function applyChange<T>(records: readonly T[], change: Change<T>): T[] | undefined {
  const changed = records.map((record) => change(record));
  if (changed.every((record, index) => record === records[index])) return undefined;
  return changed.filter((record) => record !== undefined);
}
