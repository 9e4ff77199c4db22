import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { databaseSkipReason } from './helpers/database';
import { schemaFor, serverFor } from './helpers/fixtures';
import { startRelay } from './helpers/relay';
import { newMessage, post } from './helpers/requests';

async function relayedSchemaFor(test) {
  const schema = await schemaFor(test);
  const relay = await startRelay(schema.url);
  test.after(() => relay.close());
  return { schema, relay };
}

async function assertUnavailableUntilRestored({ server, relay, schema }) {
  const message = newMessage();
  const postAndCheckHealth = () =>
    Promise.all([post(server.url, message), fetch(`${server.url}/health`)]);

  for (const answer of await postAndCheckHealth()) {
    assert.equal(answer.status, 503);
    assert.equal(answer.headers.get('retry-after'), '30');
    assert.equal((await answer.json()).message, 'The database is unavailable.');
  }

  relay.restore();
  const [posted, health] = await postAndCheckHealth();
  assert.equal(posted.status, 204);
  assert.deepEqual(await health.json(), { status: 'ok' });
  const storedIds = (await schema.rows()).map(({ id }) => id);
  assert.deepEqual(storedIds, [message.id]);
}

describe('a database outage', { skip: databaseSkipReason() }, () => {
  it('answers 503 while connections are cut, then serves again', async (test) => {
    const { schema, relay } = await relayedSchemaFor(test);
    const server = await serverFor(test, relay.url);
    relay.cut();
    await assertUnavailableUntilRestored({ server, relay, schema });
  });

  it("answers 503 within the app's 10 s when the database goes silent", async (test) => {
    const { schema, relay } = await relayedSchemaFor(test);
    const server = await serverFor(test, relay.url);
    relay.silence();
    await assertUnavailableUntilRestored({ server, relay, schema });
  });

  it('starts without the database, and creates its table when it comes', async (test) => {
    const { schema, relay } = await relayedSchemaFor(test);
    relay.cut();
    const server = await serverFor(test, relay.url);
    assert.match(server.output(), /Answering 503 until the database is available/);
    await assertUnavailableUntilRestored({ server, relay, schema });
  });
});
