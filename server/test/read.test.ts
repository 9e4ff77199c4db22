import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { databaseSkipReason } from './helpers/database';
import { schemaFor, serverFor } from './helpers/fixtures';
import { newMessage, post } from './helpers/requests';
import { runToEnd } from './helpers/server';

async function linesPrintedFor(test, messages) {
  const schema = await schemaFor(test);
  const server = await serverFor(test, schema.url);
  for (const message of messages) await post(server.url, message);
  const { status, stdout } = runToEnd('read', { DATABASE_URL: schema.url });
  assert.equal(status, 0);
  return stdout.replace(/^\d{4}\S+Z/gm, '<arrival>').split('\n');
}

describe('the reader', { skip: databaseSkipReason() }, () => {
  it('says that there is nothing before the server has ever run', async (test) => {
    const schema = await schemaFor(test);
    assert.equal(runToEnd('read', { DATABASE_URL: schema.url }).stdout, 'No messages yet.\n');
  });

  it('prints messages in order of arrival, whatever their clocks say', async (test) => {
    const lines = await linesPrintedFor(test, [
      { id: 'z-sent-first', text: 'Très bien 👩‍🏫\r\nMerci', createdAt: '2099-01-01T00:00:00.000Z' },
      { id: 'a-sent-later', text: 'Louder beep', createdAt: '1970-01-01T00:00:00.000Z' },
    ]);
    assert.deepEqual(lines, [
      '<arrival>  z-sent-first  (device clock: 2099-01-01T00:00:00.000Z)',
      '    Très bien 👩‍🏫',
      '    Merci',
      '',
      '<arrival>  a-sent-later  (device clock: 1970-01-01T00:00:00.000Z)',
      '    Louder beep',
      '',
    ]);
  });

  it('prints control characters as escapes', async (test) => {
    const text = '\u001b[2J\u0007\r\b\u007f\u009b\u202e\u2028.';
    const [, line] = await linesPrintedFor(test, [newMessage({ text })]);
    assert.equal(line, String.raw`    \u001b[2J\u0007\u000d\u0008\u007f\u009b\u202e\u2028.`);
  });
});
