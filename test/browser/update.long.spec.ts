import type { Page } from '@playwright/test';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeServiceWorker } from '@/scripts/service-worker';

import { expectToRead, startSession, tapBalls } from './support/actions';
import { test as base, expect, WEB_BUILD } from './support/fixtures';
import { launch } from './support/launch';
import { serveBuild } from './support/site';
import { DEEP } from './support/spots';
import { cachedPaths, untilKeptOffline } from './support/worker';

const test = base.extend<{ hosted: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  hosted: async ({}, provide, info) => {
    const folder = info.outputPath('site');
    cpSync(WEB_BUILD, folder, { recursive: true });
    await provide(folder);
  },
  baseURL: async ({ hosted }, provide) => provide(await serveBuild(hosted)),
});

test.use({ serviceWorkers: 'allow' });

/** Replaces the app's script by one that has another name, and marks the pages that run it. */
async function publishUpdate(folder: string) {
  const html = readFileSync(join(folder, 'index.html'), 'utf8');
  const oldScript = html.match(/<script src="(.+?)"/)![1];
  const newScript = oldScript.replace(/[0-9a-f]{32}/, '2'.repeat(32));
  const code = readFileSync(join(folder, oldScript), 'utf8');
  writeFileSync(join(folder, newScript), `window.updated = true;\n${code}`);
  rmSync(join(folder, oldScript));
  writeFileSync(join(folder, 'index.html'), html.replaceAll(oldScript, newScript));
  await writeServiceWorker(folder);
  return { oldScript, newScript };
}

/** Gives the state in which the new worker ends its download. */
const downloadUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = (registration.installing ?? registration.waiting)!;
    if (worker.state === 'installing') await new Promise((ended) => (worker.onstatechange = ended));
    return worker.state;
  });

const runsUpdate = (page: Page) => page.evaluate(() => 'updated' in window);

test.beforeEach(async ({ page }) => {
  await launch(page);
  await untilKeptOffline(page);
  await startSession(page);
  await tapBalls(page, DEEP);
});

test('an update leaves an open app whole, and starts once it has closed', async ({
  page,
  context,
  hosted,
}) => {
  let loads = 0;
  page.on('load', () => (loads += 1));
  const { oldScript } = await publishUpdate(hosted);
  const starting = context.waitForEvent('serviceworker');
  expect(await downloadUpdate(page)).toBe('installed');
  await tapBalls(page, DEEP);
  await expectToRead(page, { score: '6' });
  expect(loads).toBe(0);

  await page.reload();
  await expectToRead(page, { score: '6' });
  expect(await runsUpdate(page)).toBe(false);

  await page.close();
  const worker = await starting;
  await expect.poll(() => worker.evaluate('serviceWorker.state')).toBe('activated');
  await context.setOffline(true);
  const reopened = await context.newPage();
  await reopened.goto('/live');
  await expectToRead(reopened, { score: '6' });
  expect(await runsUpdate(reopened)).toBe(true);
  expect(await cachedPaths(reopened)).not.toContain(oldScript);
});

test('a half-uploaded update is refused, and taken once it is whole', async ({ page, hosted }) => {
  const script = join(hosted, (await publishUpdate(hosted)).newScript);
  const code = readFileSync(script);
  rmSync(script);
  expect(await downloadUpdate(page)).toBe('redundant');
  await page.reload();
  await expectToRead(page, { score: '3' });

  writeFileSync(script, code);
  expect(await downloadUpdate(page)).toBe('installed');
});
