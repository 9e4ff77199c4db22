import { defaultSetup } from '@/rules/setup';

import {
  expectToRead,
  find,
  heading,
  press,
  pressEach,
  startSession,
  tap,
  tapBalls,
  tile,
} from './support/actions';
import { visitAnotherApp } from './support/device';
import { expect, test } from './support/fixtures';
import { launch } from './support/launch';
import { expectRows } from './support/rows';
import { hitsOutOf } from './support/scores';
import { DEEP, MIDDLE, times } from './support/spots';

test('a date that falls to 2001 brings a notice, and upsets neither progress nor the mark', async ({
  page,
}) => {
  await launch(page, '/', {
    saved: [
      // Older than the three that make the mark.
      { balls: hitsOutOf(0, 10) },
      { mode: 'ratio', balls: hitsOutOf(2, 10) },
      { mode: 'ratio', balls: hitsOutOf(4, 10) },
    ],
    prepare: ({ classes }) =>
      classes.saveSetup('4B', 'rear', { ...defaultSetup('rear'), mode: 'ratio' }),
  });
  await page.clock.setSystemTime('2001-01-01');
  await page.reload();
  await expect(find(page, 'date-notice')).toContainText('played on 12 Mar 2026');

  await startSession(page);
  await tapBalls(page, ...times(8, DEEP), ...times(2, MIDDLE));
  await pressEach(page, 'end', 'save', 'tab-progress');
  await tap(tile(page, 'Zoé'));
  await expectToRead(page, { 'trend-first': '20.0 %', 'trend-latest': '80.0 %' });
  await press(page, 'view-class');
  await expectToRead(page, { 'mark-rear': '46.7 %' });
});

test('after a night in the background, yesterday is yesterday on every screen', async ({
  page,
}) => {
  await launch(page, '/progress', { saved: [{ balls: [DEEP] }] });
  await tap(tile(page, 'Zoé'));
  await expectRows(page, 'progress-row', [/^Today/]);
  await pressEach(page, 'tab-history', 'tab-home', 'scorer-rear');
  await expect(tile(page, 'Zoé')).toContainText('1 today');

  await visitAnotherApp(page, 22 * 3600);
  await expect(tile(page, 'Zoé')).not.toContainText('today');
  await press(page, 'back');
  await expect(heading(page, 'Thursday 12 March 2026')).toBeVisible();
  await press(page, 'tab-history');
  await expect(find(page, 'history-list').getByRole('heading')).toHaveText(/^Thursday 12 March/);
  await press(page, 'tab-progress');
  await expectRows(page, 'progress-row', [/^12 Mar, 09:00/]);
});
