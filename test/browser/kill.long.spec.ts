import { chromium } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { expectToRead, find, pressEach, startSession, tapBalls } from './support/actions';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP, times } from './support/spots';
import { expectVersion1Moved, storeAsVersion1 } from './support/version-1';
import { untilKeptOffline } from './support/worker';

/** Within a test, each start finds on disk what the one before left. */
async function startChromium() {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
    ...launchOptions,
    serviceWorkers: 'allow',
  });
  const devtools = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser')!;

  async function kill() {
    const closed = context.waitForEvent('close');
    // The whole process group, or the storage process would finish its work.
    process.kill(-id, 'SIGKILL');
    await closed;
  }
  return { context, page: context.pages()[0], kill };
}

test('Chromium finds the app installable', async () => {
  const { context, page } = await startChromium();
  await page.goto('/');
  await untilKeptOffline(page);
  const devtools = await context.newCDPSession(page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});

test('a kill loses no saved session, and at most a second of play', async () => {
  const saving = await startChromium();
  await launch(saving.page);
  await untilKeptOffline(saving.page);
  for (const count of [1, 2, 3, 4]) {
    await startSession(saving.page);
    await tapBalls(saving.page, ...times(count, DEEP));
    await pressEach(saving.page, 'end', 'save');
    await expect(find(saving.page, 'scorer-rear')).toBeVisible();
  }
  await saving.kill();

  const playing = await startChromium();
  await playing.context.setOffline(true);
  await playing.page.goto('/');
  await startSession(playing.page);
  await tapBalls(playing.page, ...times(20, DEEP));
  await sleep(1000);
  await playing.kill();

  const { context, page } = await startChromium();
  await page.goto('/');
  await expectToRead(page, { score: '60' });
  await pressEach(page, 'end', 'save', 'tab-history');
  await expectToRead(page, { 'session-row': [/60 pts$/, /12 pts$/, /9 pts$/, /6 pts$/, /3 pts$/] });
  await context.close();
});

for (const step of ['put', 'removeItem']) {
  test(`the move out of localStorage survives a kill at its first ${step}`, async () => {
    const old = await startChromium();
    await storeAsVersion1(old.page);
    await old.context.close();

    const moving = await startChromium();
    await moving.page.addInitScript((method) => {
      const owner = method === 'put' ? IDBObjectStore.prototype : Storage.prototype;
      const real = Reflect.get(owner, method);
      Reflect.set(owner, method, function (this: unknown, ...args: unknown[]) {
        real.apply(this, args);
        alert('The page stands still until it is killed');
      });
    }, step);
    const reached = moving.page.waitForEvent('dialog');
    await moving.page.goto('/', { waitUntil: 'commit' });
    await reached;
    await moving.kill();

    const { context, page } = await startChromium();
    await expectVersion1Moved(page);
    await context.close();
  });
}
