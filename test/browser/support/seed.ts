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
  await page.context().addInitScript(
    (entries) => {
      if (!location.protocol.startsWith('http') || localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...values],
  );
}
