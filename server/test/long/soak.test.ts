import assert from 'node:assert/strict';
import { it } from 'node:test';

import { databaseSkipReason } from '../helpers/database';
import { schemaFor, serverFor } from '../helpers/fixtures';
import { newMessage, post } from '../helpers/requests';

const MESSAGES = 5000;
const SENDERS = 20;
const REPEAT_EVERY = 5;
const env = { RATE_LIMIT: '1000000' };

it(
  'stores each of 5,000 messages once, through repeats and a server kill',
  { skip: databaseSkipReason(), timeout: 180_000 },
  async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url, { env });
    const messages = Array.from({ length: MESSAGES }, (_, index) =>
      newMessage({ text: `Idée ${index} 🏓` }),
    );
    const repeats = messages.filter((_, index) => index % REPEAT_EVERY === 0);
    // Each repeat is sent both alongside its original and long after it.
    const queue = messages
      .flatMap((message) => (repeats.includes(message) ? [message, message] : [message]))
      .concat(repeats);
    const posts = queue.length;
    const acknowledged = new Set();
    let restart;
    let interrupted = 0;

    async function killAndRestart() {
      await server.stop('SIGKILL');
      // Checked now, since a later repeat would hide a loss.
      const stored = new Set((await schema.rows()).map(({ id }) => id));
      const lost = [...acknowledged].filter((id) => !stored.has(id));
      assert.deepEqual(lost, []);
      await serverFor(test, schema.url, { port: server.port, env });
    }

    async function send(message) {
      const answer = await post(server.url, message).catch(async (error) => {
        if (!restart) throw error;
        interrupted += 1;
        await restart;
        return post(server.url, message);
      });
      assert.equal(answer.status, 204);
      acknowledged.add(message.id);
      if (acknowledged.size === MESSAGES / 2) restart ??= killAndRestart();
    }

    async function drainQueue() {
      while (queue.length > 0 && !test.signal.aborted) await send(queue.shift());
    }

    await Promise.all(Array.from({ length: SENDERS }, drainQueue));

    const contents = (list) => list.map(({ id, text }) => `${id} ${text}`).sort();
    assert.ok(interrupted > 0, 'The kill interrupted no request');
    assert.equal(acknowledged.size, MESSAGES);
    assert.deepEqual(contents(await schema.rows()), contents(messages));
    test.diagnostic(`${posts} posts, of which the kill interrupted ${interrupted}`);
  },
);
