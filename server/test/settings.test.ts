import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readSettings } from '../src/settings';
import { runToEnd } from './helpers/server';

const DATABASE_URL = 'postgres://localhost/rebond';

describe('settings', () => {
  it('has a default for everything but the database', () => {
    assert.deepEqual(readSettings({ DATABASE_URL }), {
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      requestsPerMinute: 600,
      trustedProxies: 'loopback',
    });
  });

  it('takes the address to listen on', () => {
    const { host, port } = readSettings({ DATABASE_URL, HOST: '::1', PORT: '8080' });
    assert.deepEqual({ host, port }, { host: '::1', port: 8080 });
  });

  it('names a setting that it cannot use', () => {
    for (const [name, value] of [
      ['DATABASE_URL', 'localhost'],
      ['PORT', 'http'],
      ['PORT', '65536'],
      ['RATE_LIMIT', '0'],
    ]) {
      assert.throws(() => readSettings({ DATABASE_URL, [name]: value }), new RegExp(name));
    }
  });

  it('stops the server and the reader without DATABASE_URL', () => {
    for (const entry of ['main', 'read'] as const) {
      const { status, stderr } = runToEnd(entry, { DATABASE_URL: '' });
      assert.equal(status, 1);
      assert.match(stderr, /Set DATABASE_URL to PostgreSQL's address/);
    }
  });
});
