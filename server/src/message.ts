export interface Message {
  id: string;
  text: string;
  createdAt: string;
}

export interface StoredMessage extends Message {
  receivedAt: Date;
}

/** Fits the longest message even when each character is a 12-byte escaped surrogate pair. */
export const MAX_BODY_BYTES = 16 * 1024;

/** What `toISOString` writes when a wrong clock is outside the years 0 to 9999. */
const EXPANDED_YEAR_DATETIME = String.raw`^[+-]\d{6}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$`;

export const messageSchema = {
  type: 'object',
  required: ['id', 'text', 'createdAt'],
  properties: {
    id: { type: 'string', pattern: '^[A-Za-z0-9_-]{12,64}$' },
    // JSON Schema counts code points, as the app does.
    text: { type: 'string', maxLength: 1000, pattern: String.raw`\S` },
    createdAt: {
      type: 'string',
      maxLength: 40,
      anyOf: [{ format: 'date-time' }, { pattern: EXPANDED_YEAR_DATETIME }],
    },
  },
};
