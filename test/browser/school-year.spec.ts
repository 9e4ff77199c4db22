import {
  button,
  erase,
  expectToRead,
  find,
  heading,
  option,
  press,
  pressEach,
  text,
} from './support/actions';
import { storedText } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP } from './support/spots';

test.beforeEach(({ page }) =>
  launch(page, '/settings', {
    saved: ['Zoé', 'Zoé', 'Hugo', 'Inès'].map((player) => ({ player, balls: [DEEP] })),
    prepare: ({ setups }) => setups.remember('rear', { className: '4B' }),
  }),
);

test('a renamed class keeps its pupils, and a name already taken merges the two', async ({
  page,
}) => {
  await button(page, 'Rename 4B').tap();
  await find(page, 'class-name').fill('3B');
  await pressEach(page, 'class-save', 'tab-home', 'scorer-rear');
  await expect(option(page, '3B')).toBeChecked();
  await expectToRead(page, { 'player-tile': [/^Hugo/, /^Zoé/] });

  await pressEach(page, 'back', 'tab-settings');
  await button(page, 'Rename 3B').tap();
  await find(page, 'class-name').fill('3 a');
  await button(page, 'Merge the classes').tap();
  await press(page, 'tab-players');
  await expectToRead(page, { 'player-row': ['Hugo 3A', 'Inès 3A', 'Zoé 3A'] });
});

test('erasing a class states the counts, needs the word, and spares the others', async ({
  page,
}) => {
  await button(page, 'Erase 4B').tap();
  await expect(text(page, 'This erases 2 players and 3 sessions')).toBeVisible();
  await find(page, 'erase-word').fill('yes');
  await expect(find(page, 'confirm')).toBeDisabled();

  await find(page, 'erase-word').fill('erase');
  await pressEach(page, 'confirm', 'tab-history');
  await expectToRead(page, { 'session-row': [/^Inès/] });
  expect(await storedText(page)).not.toMatch(/Zoé|Hugo|4B|\bs[123]\b/);
});

test('a deleted player can be erased for good, and so can everything', async ({ page }) => {
  await press(page, 'tab-players');
  await button(page, 'Delete Zoé').tap();
  await pressEach(page, 'confirm', 'tab-settings');
  await erase(page, 'Zoé');
  await press(page, 'tab-history');
  await expectToRead(page, { 'session-row': [/^Inès/, /^Hugo/] });

  await press(page, 'tab-settings');
  await erase(page, 'everything');
  await press(page, 'tab-history');
  await expect(heading(page, 'No sessions yet')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Zoé|Hugo|Inès|impacts/);
});
