import { expect, type Page } from '@playwright/test';

import { secrets, store } from '@/test/fixtures/version-1.json';

import { expectToRead, find, press, pressEach, typePin } from './actions';
import { storedValues } from './device';

const VALUES: Record<string, string> = {
  ...Object.fromEntries(Object.entries(store).map(([key, value]) => [key, JSON.stringify(value)])),
  ...secrets,
};

/** Leaves in localStorage what Rebond 1.0 did. */
export async function storeAsVersion1(page: Page) {
  await page.goto('/empty');
  await page.evaluate((values) => void Object.assign(localStorage, values), VALUES);
}

export const localStorageKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

export async function expectVersion1Moved(page: Page) {
  await page.goto('/');
  await expectToRead(page, { score: '8' });
  const moved = await storedValues(page);
  expect(Object.keys(moved)).toEqual(expect.arrayContaining(Object.keys(VALUES)));
  for (const key of Object.keys(VALUES).filter((name) => name.includes('impacts')))
    expect(moved[key]).toBe(VALUES[key]);
  expect(await localStorageKeys(page)).toEqual([]);

  await pressEach(page, 'end', 'save', 'tab-history');
  await expect(find(page, 'session-row').first()).toContainText('Zoé');
  await press(page, 'tab-settings');
  await typePin(page, '1357');
  await expect(find(page, 'erase-everything')).toBeVisible();
}
