import type { Page } from '@playwright/test';

import { defaultSetup } from '@/rules/setup';

import {
  button,
  chooseInMenu,
  erase,
  expectToRead,
  find,
  heading,
  press,
  pressEach,
  tap,
  text,
} from './support/actions';
import { storedText } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { expectRows } from './support/rows';
import { DEEP } from './support/spots';

// 4B plays for 2:00 and has a table, 3A plays for 3:00, and two players have no class.
test.beforeEach(({ page }) =>
  launch(page, '/settings', {
    players: [
      { name: 'Zoé', className: '4B' },
      { name: 'Hugo', className: '4B' },
      { name: 'Inès', className: '3A' },
      { name: 'Maya' },
      { name: 'Oscar' },
    ],
    saved: [
      ...['Zoé', 'Zoé', 'Hugo', 'Maya'].map((player) => ({ player, balls: [DEEP] })),
      { player: 'Inès', opponent: 'Zoé' },
    ],
    table: ['Zoé', 'Hugo'],
    prepare({ classes }) {
      classes.saveSetup('4B', 'rear', { ...defaultSetup('rear'), durationSec: 120 });
      classes.saveSetup('3A', 'rear', { ...defaultSetup('rear'), durationSec: 180 });
    },
  }),
);

async function typeNewName(page: Page, className: string, newName: string) {
  await chooseInMenu(page, className, 'rename-class');
  await find(page, 'class-name').fill(newName);
}

test('a renamed class keeps its pupils, its settings and its table, and stays in view', async ({
  page,
}) => {
  await typeNewName(page, '4B', '3B');
  await press(page, 'class-save');
  await expectRows(page, 'class-row', ['3A 1 player', '3B 2 players', 'No class 2 players']);

  await pressEach(page, 'tab-home', 'scorer-rear');
  await expectToRead(page, { 'class-choice': /3B/, duration: '2:00', start: /Start: Hugo/ });
});

test("a name already taken merges two classes, with the receiving one's settings", async ({
  page,
}) => {
  await typeNewName(page, '4B', '3 a');
  await expect(page.getByRole('alert')).toContainText('with the settings of 3A');
  await tap(button(page, 'Merge the classes'));
  await expectRows(page, 'class-row', ['3A 3 players', 'No class 2 players']);

  await pressEach(page, 'tab-home', 'scorer-rear');
  await expectToRead(page, { 'class-choice': /3A/, duration: '3:00', start: /Start: Hugo/ });
});

test('erasing a class states the counts, needs the word, and spares the others', async ({
  page,
}) => {
  await chooseInMenu(page, '4B', 'erase-class');
  await expect(text(page, 'This erases 2 players and 3 sessions')).toBeVisible();
  await find(page, 'erase-word').fill('yes');
  await expect(find(page, 'confirm')).toBeDisabled();

  await find(page, 'erase-word').fill('erase');
  await pressEach(page, 'confirm', 'tab-history');
  await expectRows(page, 'session-row', ['Inès 09:04 · 3A · Rear zone 0 pts', /^Maya/]);
  await expect.poll(() => storedText(page)).not.toMatch(/Zoé|Hugo|4B|\bs[123]\b/);
});

test('the players with no class are put in one together', async ({ page }) => {
  await typeNewName(page, 'No class', '5C');
  await press(page, 'class-save');
  await expectRows(page, 'class-row', ['3A 1 player', '4B 2 players', '5C 2 players']);
});

test('the players with no class are erased together', async ({ page }) => {
  await erase(page, 'No class');
  await expectRows(page, 'class-row', ['3A 1 player', '4B 2 players']);
  await expect.poll(() => storedText(page)).not.toMatch(/Maya|Oscar|\bs4\b/);
});

test('everything can be erased', async ({ page }) => {
  await erase(page, 'everything');
  await press(page, 'tab-history');
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Zoé|Hugo|Inès|Maya|4B|impacts/);
});
