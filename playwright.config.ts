import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    // Only the tests of the installed app pay for its download.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'quick', testIgnore: '**/*.long.spec.ts' },
    { name: 'long', testMatch: '**/*.long.spec.ts', timeout: 20 * 60_000 },
    { name: 'webkit', testDir: 'test/webkit' },
  ],
});
