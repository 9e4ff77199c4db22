import * as v from 'valibot';

export const dateSchema = v.custom<string>(
  (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
);
