import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expectToRead, find, pressEach, startSession, tapBalls } from './support/actions';
import { listenForBeeps } from './support/device';
import { test as base, expect, WEB_BUILD } from './support/fixtures';
import { launch } from './support/launch';
import { startHost } from './support/site';
import { DEEP, MIDDLE, TOO_LONG } from './support/spots';
import { cachedPaths, untilKeptOffline } from './support/worker';

const test = base.extend<{ host: Awaited<ReturnType<typeof startHost>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  host: async ({}, provide) => provide(await startHost(WEB_BUILD)),
  baseURL: ({ host }, provide) => provide(host.address),
});

test.use({ serviceWorkers: 'allow' });

const appFiles = () =>
  readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(WEB_BUILD, file)).isFile())
    .filter((file) => !/\.map$|^sw\.js$|^metadata\.json$/.test(file))
    .map((file) => `/${file}`)
    .sort();

test('after one visit, any route opens and a session is played to the beep offline', async ({
  page,
  context,
  host,
}) => {
  await launch(page);
  await untilKeptOffline(page);
  expect(await cachedPaths(page)).toEqual(appFiles());
  const missing: string[] = [];
  page.on('requestfailed', (request) => missing.push(request.url()));
  host.stop();
  await context.setOffline(true);

  await page.reload();
  const beeps = await listenForBeeps(page);
  await startSession(page);
  await tapBalls(page, DEEP, MIDDLE, TOO_LONG);
  await page.clock.fastForward('04:00');
  await pressEach(page, 'save', 'tab-history', 'session-row');
  await expect(page).toHaveURL(/\/session\//);
  expect(await beeps()).toBe(1);
  expect(missing).toEqual([]);

  await page.reload();
  await expectToRead(page, { 'result-score': '4', 'result-ratio': '33.3 %' });
  await page.goto('/setup/side?playerId=nobody');
  await expect(find(page, 'start')).toBeVisible();
});
