import {
  chooseInMenu,
  expectToRead,
  find,
  heading,
  press,
  pressEach,
  tap,
  text,
  tile,
} from './support/actions';
import { storedText } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { expectRows, row } from './support/rows';
import { DEEP } from './support/spots';
import { refuseWrites } from './support/store-faults';
import { tapForToast } from './support/toast';

test.beforeEach(async ({ page }) => {
  await launch(page, '/history', { saved: [{ player: 'Inès' }, { balls: [DEEP] }] });
  await tap(row(page, 'session-row', 'Zoé'));
});

test('a session saved under the wrong name moves to another player', async ({ page }) => {
  await chooseInMenu(page, 'This session', 'move-session');
  await expectRows(page, 'player-tile', ['Hugo 4B', 'Inès 3A', 'Zoé 4B']);
  await tap(tile(page, 'Hugo'));
  await expect(heading(page, 'Move this session to Hugo · 4B?')).toBeVisible();
  await tapForToast(find(page, 'confirm'), 'Moved to Hugo');
  await expect(heading(page, 'Hugo')).toBeVisible();

  await page.goto('/history');
  await expectRows(page, 'session-row', [/^Hugo.*3 pts$/, /^Inès/]);
});

test('a saved session is deleted after a question, with its balls', async ({ page }) => {
  await chooseInMenu(page, 'This session', 'delete-session');
  await press(page, 'cancel');
  await expectToRead(page, { 'result-score': '3' });

  await chooseInMenu(page, 'This session', 'delete-session');
  await tapForToast(find(page, 'confirm'), 'Session deleted');
  await expectRows(page, 'session-row', [/^Inès/]);
  await expect(page).toHaveURL('/history');
  expect(await storedText(page)).not.toMatch(/\bs2\b/);

  await page.goForward();
  await expect(heading(page, 'Nothing here')).toBeVisible();
});

test('a failed delete that is retried from Compare leads back to History', async ({ page }) => {
  const mend = await refuseWrites(page);
  await chooseInMenu(page, 'This session', 'delete-session');
  await press(page, 'confirm');
  await expect(text(page, 'Not saved')).toBeVisible();
  expect(await find(page, 'toast').count()).toBe(0);

  await mend();
  await pressEach(page, 'compare', 'retry-write');
  await expectRows(page, 'session-row', [/^Inès/]);
  await expect(page).toHaveURL('/history');
});
