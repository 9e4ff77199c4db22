import { button, find, heading, pressEach, startSession, tap } from './support/actions';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP } from './support/spots';

/** The presses that lead from Home to each screen, and its title. */
const SCREENS: [presses: string[], title: string][] = [
  [['tab-players'], 'Players'],
  [['tab-players', 'paste-list'], 'Paste a class'],
  [['tab-history'], 'History'],
  [['tab-progress'], 'Progress'],
  [['tab-settings'], 'Settings'],
  [['scorer-rear'], 'Who plays?'],
  [['scorer-exchanges', 'edit-zones'], 'Coefficients'],
  [['latest-row'], 'Where they landed'],
  [['latest-row', 'compare'], 'Compare'],
  [['open-feedback'], 'Send feedback'],
];

const ADDRESSES = {
  '/session/unknown': 'Nothing here',
  '/compare/unknown': 'Nothing here',
  '/setup/tennis': 'Nothing here',
  '/zones/__proto__': 'Nothing here',
  '/marks/tennis': 'Nothing here',
  '/marks/rear/unknown': 'Nothing here',
  '/pupil/unknown': 'Nothing here',
  '/setup/rear?playerId=unknown': 'Who plays?',
  '/compare/s1?other=unknown': 'No session to compare with',
  '/compare/s1?other=s1': 'No session to compare with',
  '/progress?playerId=unknown&scorer=tennis&view=a&view=b': 'Choose a player',
  '/progress?playerId=%E0%A4%A': 'Choose a player',
  '/session/%E0%A4%A': 'Rebond',
  '/no/such/page': 'Rebond',
  '/?screen=Nowhere&state=1': 'Rebond',
  '/live': 'Rebond',
};

test.beforeEach(({ page }) => launch(page, '/', { saved: [{ balls: [DEEP] }] }));

test('every screen outlives Back, Forward and a reload, and Back then leads Home', async ({
  page,
}) => {
  for (const [presses, title] of SCREENS) {
    await test.step(title, async () => {
      await pressEach(page, ...presses);
      await expect(heading(page, title)).toBeVisible();
      await page.goBack();
      await expect(heading(page, title)).toBeHidden();
      await page.goForward();
      await expect(heading(page, title)).toBeVisible();
      await page.reload();
      await expect(heading(page, title)).toBeVisible();

      for (let step = 0; step < presses.length; step++) await page.goBack();
      await expect(heading(page, 'Rebond')).toBeVisible();
    });
  }
});

test('an unknown or malformed address ends on a screen with a way on', async ({ page }) => {
  for (const [address, title] of Object.entries(ADDRESSES)) {
    await page.goto(address);
    await expect.soft(heading(page, title), address).toBeVisible();
  }

  await page.goto('/session/unknown');
  await tap(button(page, 'Back to Home'));
  await expect(heading(page, 'Rebond')).toBeVisible();
});

test('Forward after Save does not bring the session back', async ({ page }) => {
  await startSession(page);
  await pressEach(page, 'end', 'save');
  await expect(page).toHaveURL('/');
  await page.goForward();
  await expect(page).toHaveURL('/');
  await expect(find(page, 'latest-row')).toHaveCount(2);
});
