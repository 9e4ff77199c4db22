import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createScratchSchema, databaseSkipReason } from '@/server/test/helpers/database';
import { startServer } from '@/server/test/helpers/server';

import { button, expectToRead, find, press, pressEach, text } from './support/actions';
import { visitAnotherApp } from './support/device';
import { expect, FEEDBACK_URL, test } from './support/fixtures';
import { launch } from './support/launch';
import { times } from './support/spots';

const PORT = Number(new URL(FEEDBACK_URL).port);

// The build knows one address, so these tests take turns at its port.
test.describe.configure({ mode: 'default' });

async function send(page: Page, message: string) {
  await find(page, 'feedback-text').fill(message);
  await press(page, 'feedback-send');
}

test.beforeEach(({ page }) => launch(page, '/feedback'));

test('a blank or over-long message cannot be sent, and a draft is not lost unasked', async ({
  page,
}) => {
  await find(page, 'feedback-text').fill(' \n ');
  await expect(find(page, 'feedback-send')).toBeDisabled();
  await find(page, 'feedback-text').fill('a'.repeat(1001));
  await expect(text(page, 'Too long: 1000 characters at most.')).toBeVisible();
  await expect(find(page, 'feedback-send')).toBeDisabled();

  await page.keyboard.press('Backspace');
  await pressEach(page, 'back', 'cancel');
  await expectToRead(page, { 'feedback-counter': '1000 / 1000' });
  await expect(find(page, 'feedback-send')).toBeEnabled();
});

test.describe('with an endpoint on loopback', () => {
  let status: number;
  let received: unknown[];
  const endpoint = createServer(async (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    response.setHeader('access-control-allow-headers', 'content-type');
    if (request.method !== 'POST' || request.url !== '/feedback') return response.end();
    received.push(await json(request));
    response.writeHead(status).end(JSON.stringify({ message: 'Not today' }));
  });

  test.beforeEach(async () => {
    [status, received] = [201, []];
    await once(endpoint.listen(PORT, '127.0.0.1'), 'listening');
  });

  test.afterEach(async () => {
    endpoint.close().closeAllConnections();
    await once(endpoint, 'close');
  });

  test('a message written offline is queued, and sent when the app reopens', async ({
    page,
    context,
  }) => {
    await find(page, 'feedback-text').waitFor();
    await context.setOffline(true);
    await send(page, 'A longer beep, please.');
    await expect(find(page, 'feedback-message')).toContainText('Will send when online');
    await page.close();
    expect(received).toEqual([]);

    await context.setOffline(false);
    const reopened = await context.newPage();
    await reopened.goto('/feedback');
    await expect(find(reopened, 'feedback-message')).toContainText('Sent');
    expect(received).toEqual([
      { id: expect.any(String), text: 'A longer beep, please.', createdAt: expect.any(String) },
    ]);
  });

  test('queued messages leave in order, once each, when the network returns', async ({
    page,
    context,
  }) => {
    await find(page, 'feedback-text').waitFor();
    await context.setOffline(true);
    await send(page, 'First');
    await send(page, 'Second');
    await expectToRead(page, { 'feedback-message': times(2, /Will send when online/) });

    await context.setOffline(false);
    await expectToRead(page, { 'feedback-message': times(2, /Sent/) });
    expect(received).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  test('a server error leaves the message queued until the app is next in front', async ({
    page,
  }) => {
    status = 503;
    await Promise.all([page.waitForResponse(`${FEEDBACK_URL}/feedback`), send(page, 'Hello')]);
    await expect(find(page, 'feedback-message')).toContainText('Will send when online');

    status = 201;
    await visitAnotherApp(page);
    await expect(find(page, 'feedback-message')).toContainText('Sent');
  });

  test('a refused message shows why, and Try again sends the same one', async ({ page }) => {
    status = 422;
    await send(page, 'Hello');
    await expect(find(page, 'feedback-message')).toContainText('Failed');
    await expect(text(page, 'The server refused it: 422 Not today')).toBeVisible();

    status = 201;
    await page.reload();
    await button(page, 'Try again').tap();
    await expect(find(page, 'feedback-message')).toContainText('Sent');
    expect(received).toEqual([received[0], received[0]]);
  });
});

test.describe("with the maker's server", () => {
  let database: Awaited<ReturnType<typeof createScratchSchema>> | undefined;
  let server: Awaited<ReturnType<typeof startServer>> | undefined;

  test.beforeAll(async () => {
    const skipReason = databaseSkipReason();
    test.skip(skipReason !== undefined, skipReason);
    database = await createScratchSchema();
    server = await startServer(database.url, { port: PORT });
  });

  test.afterAll(async () => {
    await server?.stop();
    await database?.drop();
  });

  test('a message becomes a row in PostgreSQL', async ({ page }) => {
    const message = 'Très bien 🏓\n"Rebond" nous plaît';
    await send(page, message);
    await expect(find(page, 'feedback-message')).toContainText('Sent');
    expect(await database?.rows()).toMatchObject([{ text: message }]);
  });
});
