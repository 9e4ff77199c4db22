import { test as base, expect } from '@playwright/test';

import { serveBuild } from './site';

/** The address that `npm run test:build` compiles in. */
export const FEEDBACK_URL = 'http://127.0.0.1:18417';

export const WEB_BUILD = process.env.WEB_BUILD ?? 'build/web';

// The reports of a request that a test made fail, and of the worker that tests block.
const CAUSED_BY_TESTS = /^(Failed to load resource|Service Worker registration blocked)/;

export const test = base.extend<{ complaints: string[] }, { site: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  site: [async ({}, provide) => provide(await serveBuild(WEB_BUILD)), { scope: 'worker' }],
  baseURL: ({ site }, provide) => provide(site),
  /** Every test fails on a warning or an error in the console, unless it empties this list. */
  complaints: [
    async ({ context }, provide) => {
      const complaints: string[] = [];
      context.on('weberror', (failure) => complaints.push(failure.error().message));
      context.on('console', (message) => {
        const serious = ['warning', 'error'].includes(message.type());
        if (serious && !CAUSED_BY_TESTS.test(message.text())) complaints.push(message.text());
      });
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
