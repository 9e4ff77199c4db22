import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { databaseSkipReason } from './helpers/database';
import { schemaFor, serverFor } from './helpers/fixtures';
import { newMessage, post } from './helpers/requests';

const WAITING_LOCKS = `SELECT FROM pg_locks WHERE relation = 'feedback'::regclass AND NOT granted`;

const within = (ms, promise) => Promise.race([promise, sleep(ms, 'pending', { ref: false })]);

describe('the server process', { skip: databaseSkipReason() }, () => {
  it('listens on loopback with its table made, and exits cleanly on Ctrl-C', async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url);
    assert.equal(new URL(server.url).hostname, '127.0.0.1');
    assert.deepEqual(await schema.rows(), []);
    assert.equal(await server.stop('SIGINT'), 0);
  });

  it('says so when its port is taken', async (test) => {
    const schema = await schemaFor(test);
    const { port } = await serverFor(test, schema.url);
    await assert.rejects(serverFor(test, schema.url, { port }), /cannot start.*already in use/);
  });

  it('answers only after the commit, and does so before shutting down', async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url);
    const lockHolder = new Client(schema.url);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE feedback');

    const answer = post(server.url, newMessage());
    let exitCode;
    try {
      while ((await lockHolder.query(WAITING_LOCKS)).rowCount === 0) {
        assert.equal(await within(20, answer), 'pending');
      }
      for (const signal of ['SIGTERM', 'SIGTERM', 'SIGINT'] as const) {
        exitCode = server.stop(signal);
        assert.equal(await within(100, Promise.race([answer, exitCode])), 'pending');
      }
    } finally {
      await lockHolder.end();
    }

    assert.equal((await answer).status, 204);
    assert.equal((await schema.rows()).length, 1);
    assert.equal(await within(5000, exitCode), 0);
  });
});
