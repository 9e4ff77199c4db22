import * as v from 'valibot';

/** A damaged record passes through as it is, and is set aside when the collection is read. */
export const whenValid =
  <T>(schema: v.GenericSchema<unknown, T>, upgrade: (record: T) => unknown) =>
  (record: unknown): unknown => {
    const { success, output } = v.safeParse(schema, record, { abortEarly: true });
    return success ? upgrade(output) : record;
  };
