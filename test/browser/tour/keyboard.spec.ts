import { find } from '@/test/browser/support/actions';
import { expect, test } from '@/test/browser/support/fixtures';

test('a dialog takes the focus, keeps it, and gives it back', async ({ page }) => {
  await page.goto('/setup/rear');
  await find(page, 'add-player').press('Enter');
  const dialog = page.getByRole('dialog', { name: 'Add player' });
  await expect(find(page, 'player-name')).toBeFocused();

  for (const key of [...Array(6).fill('Tab'), ...Array(6).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(dialog.locator(':focus')).toHaveCount(1);
  }

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(find(page, 'add-player')).toBeFocused();
});

test('the space bar works a choice and a switch', async ({ page }) => {
  await page.goto('/setup/rear');
  await page.getByRole('radio', { name: 'Ratio', exact: true }).press('Space');
  await expect(find(page, 'mode-ratio')).toBeChecked();
  await page.goto('/zones/smash');
  await page.getByRole('switch', { name: 'Deep zone' }).press('Space');
  await expect(find(page, 'deep-zone')).toBeChecked();
});

test('the keyboard never wanders into a tab that is out of view', async ({ page }) => {
  await page.goto('/');
  await find(page, 'tab-history').press('Enter');
  await page.getByRole('button', { name: 'Start a session' }).focus();
  const reached = new Set<string | undefined>();
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => (document.activeElement as HTMLElement).dataset.testid));
  }
  expect([...reached].filter(Boolean)).toEqual([
    'tab-home',
    'tab-players',
    'tab-history',
    'tab-progress',
    'tab-settings',
  ]);
});
