import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { databaseSkipReason } from './helpers/database';
import { schemaFor, serverFor } from './helpers/fixtures';
import { newMessage, post } from './helpers/requests';

const SCHOOL = '203.0.113.7';
const OTHER_SCHOOL = '203.0.113.8';

const forwardedFor = (address) => ({ 'x-forwarded-for': address });

async function statusesFor(server, addresses) {
  const statuses = [];
  for (const address of addresses) {
    statuses.push((await post(server.url, newMessage(), forwardedFor(address))).status);
  }
  return statuses;
}

describe('the rate limit', { skip: databaseSkipReason() }, () => {
  it('lets 600 messages through, then answers 503 with Retry-After', async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url);
    assert.deepEqual(await statusesFor(server, Array(600).fill(SCHOOL)), Array(600).fill(204));

    const answer = await post(server.url, newMessage(), forwardedFor(SCHOOL));
    const wait = Number(answer.headers.get('retry-after'));
    assert.equal(answer.status, 503);
    assert.ok(wait >= 1 && wait <= 60);
    assert.equal(answer.headers.get('access-control-allow-origin'), '*');
    assert.equal((await schema.rows()).length, 600);
  });

  it('counts each sender apart, by the address that the proxy adds', async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url, { env: { RATE_LIMIT: '1' } });
    const senders = [SCHOOL, SCHOOL, `${OTHER_SCHOOL}, ${SCHOOL}`, OTHER_SCHOOL];
    assert.deepEqual(await statusesFor(server, senders), [204, 503, 503, 204]);
  });

  it('believes X-Forwarded-For only from a trusted proxy', async (test) => {
    const schema = await schemaFor(test);
    const env = { RATE_LIMIT: '1', TRUST_PROXY: '127.0.0.2' };
    const server = await serverFor(test, schema.url, { env });
    assert.deepEqual(await statusesFor(server, [SCHOOL, OTHER_SCHOOL]), [204, 503]);
  });

  it('leaves no address in the log or the table', async (test) => {
    const schema = await schemaFor(test);
    const server = await serverFor(test, schema.url, { env: { RATE_LIMIT: '2' } });
    await fetch(`${server.url}/missing`, { headers: forwardedFor(SCHOOL) });
    await post(server.url, {}, forwardedFor(SCHOOL));
    await post(server.url, newMessage());
    assert.deepEqual(await statusesFor(server, [SCHOOL, SCHOOL]), [204, 503]);
    await server.stop();

    const kept = server.output().replace(server.url, '') + JSON.stringify(await schema.rows());
    assert.doesNotMatch(kept, /\d+\.\d+\.\d+\.\d+/);
  });
});
