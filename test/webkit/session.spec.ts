import { expect, test } from '@playwright/test';

import { WEB_BUILD } from '@/test/browser/support/fixtures';
import { jamDatabase } from '@/test/browser/support/jam';
import { startHost } from '@/test/browser/support/site';
import { DEEP, MIDDLE } from '@/test/browser/support/spots';

import { inWebKit } from './driver';

test('WebKit plays and saves a session, then reopens it with the host gone', async () => {
  const host = await startHost(WEB_BUILD);
  await inWebKit(async (page) => {
    await page.goto(host.address);
    for (const id of ['scorer-rear', 'add-player', 'player-name']) await page.press(id);
    await page.type('Hugo');
    for (const id of ['player-save', 'start']) await page.press(id);
    await page.evaluate(jamDatabase);
    for (const spot of [DEEP, MIDDLE, DEEP]) await page.press('table', ...spot);
    await page.reload();
    await expect.poll(() => page.read('score')).toBe('7');
    await page.evaluate(jamDatabase);
    for (const id of ['end', 'save']) await page.press(id);
    const isSaving = () => !!document.querySelector('[data-testid=save][aria-disabled=true]');
    await expect.poll(() => page.evaluate(isSaving)).toBe(true);

    const workerState = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
    await expect.poll(workerState).toBe('activated');
    host.stop();
    await page.goto(`${host.address}/history`);
    await expect.poll(() => page.read('session-row')).toContain('Hugo');
    await page.press('session-row');
    await expect.poll(() => page.read('result-score')).toBe('7');
    expect(await page.read('result-ratio')).toMatch(/^66[.,]7\s%$/);
  });
});
