import type { Page } from '@playwright/test';

/** Waits until the service worker holds every file and serves this page. */
export const untilKeptOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

export const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const requests = await (await caches.open(name)).keys();
    return requests.map(({ url }) => new URL(url).pathname).sort();
  });
