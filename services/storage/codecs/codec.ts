import * as v from 'valibot';

/** Turns a collection's records between their shape in memory and the present format. */
export interface Codec<T> {
  /** Gives a function that reads one record of a part, or nothing if the record is damaged. */
  decoder(shared: readonly unknown[]): (record: unknown) => T | undefined;
  encode(records: readonly T[]): { records: readonly unknown[]; shared?: readonly unknown[] };
}

export function validated<T>(schema: v.GenericSchema<unknown, T>, record: unknown): T | undefined {
  const { success, output } = v.safeParse(schema, record, { abortEarly: true });
  return success ? output : undefined;
}

/** For records that are stored just as they stand in memory. */
export const plainCodec = <T>(schema: v.GenericSchema<unknown, T>): Codec<T> => ({
  decoder: () => (record) => validated(schema, record),
  encode: (records) => ({ records }),
});
