import { expectToRead, find, pressEach, startSession, tapBalls } from './support/actions';
import { listenForBeeps } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { DEEP, MIDDLE, TOO_LONG } from './support/spots';

test('a whole session is set up, played to the beep, saved and read offline', async ({
  page,
  context,
}) => {
  const beepFetched = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('.wav'),
  );
  await launch(page);
  await beepFetched;
  await expect(find(page, 'scorer-rear')).toBeVisible();
  const beeps = await listenForBeeps(page);
  const missing: string[] = [];
  page.on('requestfailed', (request) => missing.push(request.url()));
  await context.setOffline(true);

  await startSession(page);
  await tapBalls(page, DEEP, MIDDLE, TOO_LONG);
  await page.clock.fastForward('04:00');
  await pressEach(page, 'save', 'tab-history', 'session-row');
  await expectToRead(page, { 'result-score': '4', 'result-ratio': '33.3 %' });
  expect(missing).toEqual([]);
  expect(await beeps()).toBe(1);
});
