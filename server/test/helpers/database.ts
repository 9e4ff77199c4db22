import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

/** Why tests on PostgreSQL must be skipped, or undefined when they can run. Throws in CI. */
export function databaseSkipReason() {
  if (process.env.DATABASE_URL) return undefined;
  if (process.env.CI) throw new Error('DATABASE_URL is not set, and CI must not skip these tests.');
  return 'SKIPPED: set DATABASE_URL to run these tests on PostgreSQL';
}

/** Makes an empty schema at DATABASE_URL. Connections to the returned `url` see only it. */
export async function createScratchSchema() {
  const name = `rebond_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(process.env.DATABASE_URL ?? '');
  url.searchParams.set('options', `--search_path=${name}`);

  async function query(sql: string) {
    const client = new Client(url.href);
    await client.connect();
    return (await client.query(sql).finally(() => client.end())).rows;
  }

  await query(`CREATE SCHEMA ${name}`);
  return {
    url: url.href,
    rows: (): Promise<{ id: string; text: string; created_at: string; received_at: Date }[]> =>
      query('SELECT * FROM feedback ORDER BY received_at, id'),
    drop: () => query(`DROP SCHEMA ${name} CASCADE`),
  };
}
