import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, describe, it } from 'node:test';

import { createScratchSchema, databaseSkipReason } from './helpers/database';
import { newMessage, post, postRaw } from './helpers/requests';
import { startServer } from './helpers/server';

describe('POST /feedback', { skip: databaseSkipReason() }, () => {
  let schema;
  let server;

  before(async () => {
    schema = await createScratchSchema();
    server = await startServer(schema.url);
  });

  after(async () => {
    await server?.stop();
    await schema?.drop();
  });

  const rowsOf = async ({ id }) => (await schema.rows()).filter((row) => row.id === id);

  async function send(message) {
    assert.equal((await post(server.url, message)).status, 204);
    const rows = await rowsOf(message);
    assert.equal(rows.length, 1);
    return rows[0];
  }

  it('stores the three fields and the time of arrival, and nothing else', async () => {
    const message = newMessage({ device: 'tablet' });
    const { received_at, ...row } = await send(message);
    assert.deepEqual(row, { id: message.id, text: message.text, created_at: message.createdAt });
    assert.ok(Math.abs(Date.now() - received_at) < 60_000);
  });

  it('keeps the first text of a repeated id', async () => {
    const message = newMessage();
    await send(message);
    assert.equal((await send({ ...message, text: 'Changed' })).text, message.text);
  });

  it('stores one row for simultaneous repeats', async () => {
    const message = newMessage();
    const answers = await Promise.all(Array.from({ length: 30 }, () => post(server.url, message)));
    assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([204]));
    assert.equal((await rowsOf(message)).length, 1);
  });

  for (const [name, text, stored = text] of [
    ['accents and other scripts', 'Où est l’œuvre ? e\u0301 卓球 تنس'],
    ['quotes and SQL', `"a" 'b' \\ $1 '); DROP TABLE feedback; --`],
    ['line breaks and controls', 'a\nb\r\nc\td\u2028e\u001b[2J\uffff'],
    ['one invisible character', '\u200b'],
    ['1,000 emoji', '🏓'.repeat(1000)],
    ['NUL', '\0a\0', '\ufffda\ufffd'],
    ['lone surrogates', '\udfd3 🏓 \ud83c', '\ufffd 🏓 \ufffd'],
  ]) {
    it(`accepts ${name}`, async () => {
      assert.equal((await send(newMessage({ text }))).text, stored);
    });
  }

  it('accepts the longest message with each character escaped', async () => {
    const message = newMessage({ id: 'L'.repeat(64), text: '🏓'.repeat(1000) });
    const body = JSON.stringify(message).replaceAll('🏓', '\\ud83c\\udfd3');
    assert.equal((await postRaw(server.url, body)).status, 204);
    assert.equal((await rowsOf(message))[0].text, message.text);
  });

  it('accepts the shortest id', async () => {
    assert.equal((await send(newMessage({ id: 'aZ09_-aZ09_-' }))).id, 'aZ09_-aZ09_-');
  });

  it('accepts any time that a wrong clock can give', async () => {
    for (const createdAt of [
      '0000-01-01T00:00:00.000Z',
      '2026-03-02T10:15:00+01:00',
      ...[-8.64e15, 0, 8.64e15].map((time) => new Date(time).toISOString()),
    ]) {
      assert.equal((await send(newMessage({ createdAt }))).created_at, createdAt);
    }
  });

  for (const [field, badValues] of Object.entries({
    id: ['a'.repeat(11), 'a'.repeat(65), 'has some spaces', 'twelve-chars\0', 'twelve-chars\n'],
    text: [' \n', 'a'.repeat(1001), '🏓'.repeat(1001)],
    createdAt: ['today', '2026-03-02', '2026-02-30T09:15:00.000Z', '2026-03-02\u000009:15:00Z'],
  })) {
    it(`refuses a bad ${field} and names it`, async () => {
      const rowsBefore = await schema.rows();
      for (const value of [...badValues, '', undefined, null, 123456789012, ['twelve-chars'], {}]) {
        const answer = await post(server.url, newMessage({ [field]: value }));
        assert.equal(answer.status, 400, `${JSON.stringify(value)}`);
        assert.match((await answer.json()).message, new RegExp(`\\b${field}\\b`));
      }
      assert.deepEqual(await schema.rows(), rowsBefore);
    });
  }

  it('refuses a body that is not a message', async () => {
    const deeplyNested = '['.repeat(8000) + ']'.repeat(8000);
    const notUtf8 = Buffer.from([0x22, 0xff, 0x22]);
    for (const body of ['', '{', 'null', '7', '\0', '{"__proto__":{}}', deeplyNested, notUtf8]) {
      assert.equal((await postRaw(server.url, body)).status, 400);
    }
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    assert.equal((await postRaw(server.url, 'text=a', form)).status, 415);
  });

  it('refuses a body over 16 KiB without waiting for it', async () => {
    const request = http.request(`${server.url}/feedback`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'content-length': 16 * 1024 + 1 },
    });
    request.flushHeaders();
    const [answer] = await once(request, 'response');
    request.destroy();
    assert.equal(answer.statusCode, 413);
  });

  it('lets the web build post, and read a refusal', async () => {
    const origin = 'https://rebond.example';
    const preflight = await fetch(`${server.url}/feedback`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'content-type',
      },
    });
    assert.equal(preflight.status, 204);
    assert.equal(preflight.headers.get('access-control-allow-origin'), '*');
    assert.equal(preflight.headers.get('access-control-allow-headers'), 'content-type');
    const refusal = await post(server.url, {}, { origin });
    assert.equal(refusal.headers.get('access-control-allow-origin'), '*');
  });

  it('serves no message back', async () => {
    const { id } = await send(newMessage());
    for (const path of ['/', '/feedback', `/feedback/${id}`]) {
      assert.equal((await fetch(server.url + path)).status, 404);
    }
  });
});
