import { find, heading, press } from './support/actions';
import { untilStored } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { expectRows } from './support/rows';
import { DEEP, MIDDLE } from './support/spots';

test('French takes over at once, with its dates, decimals and plurals, and stays', async ({
  page,
}) => {
  await launch(page, '/history', {
    saved: [{ daysAgo: 7, mode: 'ratio', balls: [DEEP, MIDDLE] }, { balls: [DEEP, MIDDLE] }, {}],
  });
  await press(page, 'tab-settings');
  await press(page, 'language-fr');
  await press(page, 'tab-history');
  await expect(heading(page, 'Jeudi 5 mars 2026')).toBeVisible();
  const inFrench = [/ 0 pt$/, / 4 pts$/, /Zone arrière 50,0 %$/];
  await expectRows(page, 'session-row', inFrench);

  await untilStored(page, '"fr"');
  await page.reload();
  await expectRows(page, 'session-row', inFrench);
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

for (const [locale, scorer] of [
  ['fr-CA', 'Zone arrière'],
  ['de-DE', 'Rear zone'],
] as const) {
  test.describe(() => {
    test.use({ locale });

    test(`a device in ${locale} starts with "${scorer}"`, async ({ page }) => {
      await page.goto('/');
      await expect(find(page, 'scorer-rear')).toContainText(scorer);
    });
  });
}
