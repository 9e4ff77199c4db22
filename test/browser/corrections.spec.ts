import { expectToRead, find, heading, press, pressEach, text, tile } from './support/actions';
import { storedText } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP } from './support/spots';

test.beforeEach(async ({ page }) => {
  await launch(page, '/history', { saved: [{ player: 'Inès' }, { balls: [DEEP] }] });
  await find(page, 'session-row').first().tap();
});

test('a session saved under the wrong name moves to another player', async ({ page }) => {
  await press(page, 'move-session');
  await tile(page, 'Hugo').tap();
  await expect(heading(page, 'Move this session to Hugo?')).toBeVisible();
  await press(page, 'confirm');
  await expect(text(page, 'Hugo · Rear zone')).toBeVisible();

  await page.goto('/history');
  await expectToRead(page, { 'session-row': [/^Hugo.*3 pts$/s, /^Inès/] });
});

test('a saved session is deleted after a question, with its balls', async ({ page }) => {
  await pressEach(page, 'delete-session', 'cancel');
  await expectToRead(page, { 'result-score': '3' });

  await pressEach(page, 'delete-session', 'confirm');
  await expectToRead(page, { 'session-row': [/^Inès/] });
  await expect(page).toHaveURL('/history');
  expect(await storedText(page)).not.toContain('s2');

  await page.goForward();
  await expect(heading(page, 'Nothing here')).toBeVisible();
});
