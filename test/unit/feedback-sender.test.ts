import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createFeedbackSender } from '@/device/feedback-sender';
import { FeedbackRefused } from '@/services/ports';

const MESSAGE = { id: 'm1', text: 'Très "bien" 🏓\nMerci', createdAt: '2026-10-06T08:00:00.000Z' };

const server = createServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

/** Sends a stored message, and leaves the server's answer to the test. */
async function post(basePath = '') {
  const { port } = server.address() as AddressInfo;
  const stored = { ...MESSAGE, status: 'queued' };
  const outcome = createFeedbackSender(`http://127.0.0.1:${port}${basePath}`)!
    .send(stored)
    .catch((error) => (error instanceof FeedbackRefused ? `refused: ${error.status}` : 'later'));
  const [request, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
  return { request, body: await text(request), response, outcome };
}

test.each([
  ['', '/feedback'],
  ['/rebond/', '/rebond/feedback'],
])('under "%s", posts exactly the id, text and date to %s', async (basePath, url) => {
  const { request, body, response, outcome } = await post(basePath);
  response.end();
  expect([request.method, request.url]).toEqual(['POST', url]);
  expect(request.headers['content-type']).toBe('application/json');
  expect(body).toBe(JSON.stringify(MESSAGE));
  expect(await outcome).toBe('sent');
});

test.each([
  { status: 201, body: '{}', means: 'sent' },
  { status: 204, body: '', means: 'sent' },
  { status: 400, body: '{"message":"text is empty"}', means: 'refused: 400' },
  { status: 404, body: '<h1>No such page</h1>', means: 'refused: 404' },
  { status: 429, body: 'null', means: 'refused: 429' },
  { status: 500, body: '', means: 'later' },
  { status: 503, body: '{"message":"database down"}', means: 'later' },
])('$status means $means', async ({ status, body, means }) => {
  const { response, outcome } = await post();
  response.writeHead(status).end(body);
  expect(await outcome).toBe(means);
});

test('a connection that drops with no answer leaves the message for later', async () => {
  const { response, outcome } = await post();
  response.destroy();
  expect(await outcome).toBe('later');
});

describe('the ten seconds allowed', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

  test('are enough for an answer that comes just in time', async () => {
    const { response, outcome } = await post();
    jest.advanceTimersByTime(9999);
    response.end();
    expect(await outcome).toBe('sent');
  });

  test.each([
    ['says nothing', () => undefined],
    ['never finishes its answer', (response: ServerResponse) => response.write('{')],
  ])('run out on a server that %s', async (_, stall) => {
    const { response, outcome } = await post();
    stall(response);
    jest.advanceTimersByTime(10_000);
    expect(await outcome).toBe('later');
  });
});

describe('the address', () => {
  test.each([
    undefined,
    '',
    'feedback.example',
    'http://feedback.example',
    'http://localhost.example',
    'http://127.0.0.1:80@feedback.example',
  ])('%p gives no sender', (address) => {
    expect(createFeedbackSender(address)).toBeUndefined();
  });

  test.each(['https://feedback.example', 'http://localhost:3000'])('%p gives one', (address) => {
    expect(createFeedbackSender(address)).toBeDefined();
  });
});
