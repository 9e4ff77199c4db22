import { Pool } from 'pg';
import type { QueryResultRow } from 'pg';

import type { Message, StoredMessage } from './message';

/** Connecting and then querying must both give up within the 10 s that the app waits. */
const TIMEOUT_MS = 4000;

// created_at is text because a device's clock can be outside the range of timestamptz.
const CREATE_TABLE = `
  CREATE TABLE IF NOT EXISTS feedback (
    id text PRIMARY KEY,
    text text NOT NULL,
    created_at text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now()
  )`;

export class FeedbackStore {
  readonly #pool: Pool;
  #tableCreation: Promise<unknown> | undefined;

  constructor(databaseUrl: string) {
    this.#pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      statement_timeout: TIMEOUT_MS,
    });
    // The pool replaces a broken idle connection, but an unheard error would end the process.
    this.#pool.on('error', () => {});
  }

  /** Resolves once the message is committed. The first message with a given id wins. */
  async save({ id, text, createdAt }: Message): Promise<void> {
    // PostgreSQL cannot hold NUL. Encoding to UTF-8 replaces lone surrogates in the same way.
    const storableText = text.replaceAll('\0', '\uFFFD');
    await this.#query(
      'INSERT INTO feedback (id, text, created_at) VALUES ($1, $2, $3) ON CONFLICT (id) DO NOTHING',
      [id, storableText, createdAt],
    );
  }

  list(): Promise<StoredMessage[]> {
    return this.#query<StoredMessage>(
      `SELECT id, text, created_at AS "createdAt", received_at AS "receivedAt"
       FROM feedback ORDER BY received_at, id`,
    );
  }

  async checkReady(): Promise<void> {
    await this.#query('SELECT FROM feedback LIMIT 0');
  }

  close(): Promise<void> {
    return this.#pool.end();
  }

  async #query<Row extends QueryResultRow>(sql: string, values?: string[]): Promise<Row[]> {
    // Made at first contact, since the database may still be down when the server starts.
    this.#tableCreation ??= this.#pool.query(CREATE_TABLE).catch((error: unknown) => {
      this.#tableCreation = undefined;
      throw error;
    });
    await this.#tableCreation;
    return (await this.#pool.query<Row>(sql, values)).rows;
  }
}
