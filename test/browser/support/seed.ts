import type { Page } from '@playwright/test';

import type { Device } from '@/services/ports';
import { createStandInDevice } from '@/test/stand-ins/device';
import { createMemoryStore } from '@/test/stand-ins/memory-store';

/** Gives the browser, before its first visit, what `fill` stores through the real services. */
export async function seed(
  page: Page,
  fill: (device: Device) => Promise<void>,
  languageCode = 'en',
) {
  const values = new Map<string, string>();
  const store = createMemoryStore(values);
  await fill(createStandInDevice({ store, secrets: store, languageCode }));
  await new Promise(setImmediate);
  await storeInBrowser(page, values);
}

/** Writes to the app's database from an empty page of the same origin. */
export async function storeInBrowser(page: Page, values: Iterable<readonly [string, string]>) {
  await page.goto('/empty');
  await page.evaluate(
    async (entries) => {
      const opening = indexedDB.open('rebond');
      opening.onupgradeneeded = () => opening.result.createObjectStore('values');
      await new Promise((opened) => (opening.onsuccess = opened));
      const writing = opening.result.transaction('values', 'readwrite');
      for (const [key, value] of entries) writing.objectStore('values').put(value, key);
      await new Promise((written) => (writing.oncomplete = written));
      opening.result.close();
    },
    [...values],
  );
}
