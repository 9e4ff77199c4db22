import { devices } from '@playwright/test';

import { boxOf, find, heading, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';

const MAC = devices['Desktop Safari'].userAgent;

test('the manifest and the page name icons of the right sizes', async ({ page, request }) => {
  await page.goto('/setup/rear');
  const fetchLink = async (rel: string) =>
    request.get((await page.locator(`link[rel=${rel}]`).getAttribute('href'))!);
  const sizeOf = (png: Buffer) => `${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`;

  const manifest = await (await fetchLink('manifest')).json();
  expect(manifest).toMatchObject({ name: 'Rebond', display: 'standalone', start_url: '/' });
  expect(manifest.icons).toContainEqual(expect.objectContaining({ purpose: 'maskable' }));
  for (const { src, sizes } of manifest.icons)
    expect(sizeOf(await (await request.get(src)).body())).toBe(sizes);
  expect(sizeOf(await (await fetchLink('apple-touch-icon')).body())).toBe('180x180');
});

for (const [name, device] of Object.entries({
  Android: { userAgent: devices['Pixel 7'].userAgent },
  'a Mac': { userAgent: MAC, hasTouch: false },
})) {
  test.describe(`on ${name}`, () => {
    test.use(device);

    test('only Settings says how to install', async ({ page }) => {
      await page.goto('/settings');
      await expect(find(page, 'install-steps')).toContainText('In the browser’s menu');
      await find(page, 'tab-home').click();
      await expect(find(page, 'step-class')).toBeVisible();
      await expect(find(page, 'install-notice')).toBeHidden();
    });
  });
}

test.describe('on an iPad, which claims to be a Mac', () => {
  test.use({ userAgent: MAC });

  test('Home says to install first, above the checklist', async ({ page }) => {
    await page.goto('/');
    const notice = find(page, 'install-notice');
    await expect(notice).toContainText(/before you type a class.*Share.*own storage.*may erase/);
    expect((await boxOf(notice)).y).toBeLessThan((await boxOf(find(page, 'step-class'))).y);
    await press(page, 'tab-settings');
    await expect(find(page, 'install-steps')).toContainText('In Safari, tap Share');
  });

  test('the installed app says nothing of it', async ({ page }) => {
    await page.addInitScript(() => Object.assign(navigator, { standalone: true }));
    await page.goto('/');
    await expect(find(page, 'step-class')).toBeVisible();
    await expect(find(page, 'install-notice')).toBeHidden();
    await press(page, 'tab-settings');
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(find(page, 'install-steps')).toBeHidden();
  });
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 13'].userAgent });

  test('a tab that already holds a class keeps a short warning', async ({ page }) => {
    await launch(page);
    await expect(find(page, 'install-notice')).toContainText('Safari may erase this tab’s data');
  });
});

test('a browser that is too old gets a message in both languages, and no app', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Array.prototype, 'findLast'));
  await page.goto('/history', { waitUntil: 'commit' });
  await expect(heading(page, 'Ce navigateur est trop ancien pour Rebond')).toBeInViewport();
  await expect(heading(page, 'This browser is too old for Rebond')).toBeInViewport();
  await page.waitForFunction(() => document.readyState === 'complete');
  await expect(page.locator('script[src]')).toHaveCount(0);
});
