import type { Page } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createScratchSchema, databaseSkipReason } from '@/server/test/helpers/database';
import { startServer } from '@/server/test/helpers/server';

import { button, expectToRead, find, press, pressEach, tap, text } from './support/actions';
import { storedText, untilStored, visitAnotherApp } from './support/device';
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

async function openOffline(page: Page) {
  await launch(page, '/feedback');
  await find(page, 'feedback-text').waitFor();
  await page.context().setOffline(true);
}

test('a blank or over-long message cannot be sent, and a draft is not lost unasked', async ({
  page,
}) => {
  await launch(page, '/feedback');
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

  test('acceptance check 10: a message written offline is queued, and sent when the app reopens', async ({
    page,
    context,
  }) => {
    await openOffline(page);
    await send(page, 'A longer beep, please.');
    await expect(find(page, 'feedback-message')).toContainText('Will send when online');
    await untilStored(page, 'A longer beep');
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
    await openOffline(page);
    await send(page, 'First');
    await send(page, 'Second');
    await expectToRead(page, { 'feedback-message': times(2, /Will send when online/) });

    await context.setOffline(false);
    await expectToRead(page, { 'feedback-message': times(2, /Sent/) });
    expect(received).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  async function sendDuringOutage(page: Page) {
    status = 503;
    await launch(page, '/feedback');
    await Promise.all([page.waitForResponse(`${FEEDBACK_URL}/feedback`), send(page, 'Hello')]);
    await expect(find(page, 'feedback-message')).toContainText('Not sent yet');
    status = 201;
  }

  test('a server error leaves the message queued until the app is next in front', async ({
    page,
  }) => {
    await sendDuringOutage(page);
    await visitAnotherApp(page);
    await expect(find(page, 'feedback-message')).toContainText('Sent');
  });

  test('a server error is not blamed on the network, and Send now tries again', async ({
    page,
  }) => {
    await sendDuringOutage(page);
    await expect(find(page, 'feedback-message')).toContainText('The server is not answering.');
    await expect(find(page, 'feedback-message')).not.toContainText('online');

    await tap(button(page, 'Send now'));
    await expect(find(page, 'feedback-message')).toContainText('Sent');
    await expect(find(page, 'send-now')).toBeHidden();
  });

  test('a refused message shows why, and Try again sends the same one', async ({ page }) => {
    status = 422;
    await launch(page, '/feedback');
    await send(page, 'Hello');
    await expect(find(page, 'feedback-message')).toContainText('Failed');
    await expect(text(page, 'The server refused it (error 422).')).toBeVisible();

    status = 201;
    await untilStored(page, 'failed');
    await page.reload();
    await tap(button(page, 'Try again'));
    await expect(find(page, 'feedback-message')).toContainText('Sent');
    expect(received).toEqual([received[0], received[0]]);
  });

  test("a refusal reads in the user's language, not in the server's", async ({ page }) => {
    await launch(page, '/feedback', { settings: { language: 'fr' } });
    for (const [refusal, reason] of [
      [400, 'Le serveur l’a refusé (erreur 400).'],
      [404, 'introuvable à son adresse'],
      [413, 'il est trop long'],
      [429, 'trop de messages'],
    ] as const) {
      status = refusal;
      await send(page, 'Bonjour');
      await expect(find(page, 'feedback-message').first()).toContainText(reason);
    }
    await expect(text(page, 'Not today')).toBeHidden();
  });

  test('a removed message leaves the device, and is never sent', async ({ page, context }) => {
    await openOffline(page);
    await send(page, 'Regretted');
    await pressEach(page, 'more', 'remove-message');
    await expect(find(page, 'feedback-message')).toBeHidden();

    await context.setOffline(false);
    await send(page, 'Meant');
    await expectToRead(page, { 'feedback-message': [/Sent/] });
    expect(received).toMatchObject([{ text: 'Meant' }]);
    expect(await storedText(page)).not.toContain('Regretted');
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
    await launch(page, '/feedback');
    await send(page, message);
    await expect(find(page, 'feedback-message')).toContainText('Sent');
    expect(await database?.rows()).toMatchObject([{ text: message }]);
  });
});
