import { button, expectToRead, find, option, press, text, typePin } from './support/actions';
import { TABLET } from './support/chromium';
import { expect, test } from './support/fixtures';
import { launch, PIN, type School } from './support/launch';
import { DEEP, times, TOO_LONG } from './support/spots';

const balls = (inZone: number, out: number) => [...times(inZone, DEEP), ...times(out, TOO_LONG)];

test.use({ viewport: TABLET });

const SCHOOL: School = {
  players: ['Adam', 'Hugo', 'Zoé'].map((name) => ({ name, className: '4B' })),
  saved: [
    { player: 'Adam', balls: balls(1, 0), durationSec: 120 },
    { player: 'Zoé', balls: balls(4, 6) },
    { player: 'Hugo', balls: balls(9, 0) },
    { player: 'Zoé', balls: balls(7, 3) },
    { player: 'Hugo', balls: balls(8, 0) },
  ],
};

test('the class is compared in one group, and sorted by name, result or progress', async ({
  page,
}) => {
  await launch(page, '/progress?view=class', SCHOOL);
  await expectToRead(page, {
    'class-row': [
      'Adam Not scored yet',
      'Hugo 2 sessions −3 First 27 Latest 24 Best 27',
      'Zoé 2 sessions +9 First 12 Latest 21 Best 21',
    ],
    'miss-long': '9',
  });
  await expect(text(page, 'Leaves out 1 session of another mode or duration.')).toBeVisible();

  await option(page, 'By result').tap();
  await expectToRead(page, { 'class-row': [/^Hugo/, /^Zoé/, /^Adam/] });
  await option(page, 'By progress').tap();
  await expectToRead(page, { 'class-row': [/^Zoé/, /^Hugo/, /^Adam/] });
  await option(page, 'Bonus · 2:00 (1)').tap();
  await expect(text(page, '1 of 3 pupils scored')).toBeVisible();

  await find(page, 'class-row').filter({ hasText: 'Zoé' }).tap();
  await expect(find(page, 'chart-point')).toHaveText(['12', '21']);
  await expect(find(page, 'class-row')).toHaveCount(0);
  await option(page, 'Class').press('Space');
  await expect(text(page, '1 of 3 pupils scored')).toBeVisible();
  await expect(option(page, 'Class')).toBeFocused();
});

test('behind a PIN, the class locks while a pupil is shown, and keeps its order', async ({
  page,
}) => {
  await launch(page, '/progress?view=class', { ...SCHOOL, pin: PIN });
  await typePin(page, PIN);
  await option(page, 'By progress').tap();
  await find(page, 'class-row').first().tap();
  await expect(page.getByTestId('class-row')).toHaveCount(0);

  await option(page, 'Class').tap();
  await typePin(page, PIN);
  await expectToRead(page, { 'class-row': [/^Zoé/, /^Hugo/, /^Adam/] });
});

test('levels show once three rising thresholds are set, and need 20 balls', async ({ page }) => {
  await launch(page, '/progress?view=class', SCHOOL);
  await press(page, 'edit-levels');
  await find(page, 'threshold-fragile').fill('30');
  await find(page, 'threshold-satisfactory').fill('20');
  await press(page, 'thresholds-save');
  await expect(page.getByRole('alert')).toHaveText([
    'It must be higher than the one above.',
    'Type a percentage above 0, up to 100.',
  ]);

  await find(page, 'threshold-satisfactory').fill('55 %');
  await find(page, 'threshold-veryGood').fill('72,5');
  await press(page, 'thresholds-save');
  await expectToRead(page, {
    'class-row': [
      /Not scored yet$/,
      /No level: under 20 balls\s17 of 17 in the zone · 0 out$/,
      /Satisfactory mastery\s11 of 20 in the zone · 9 out$/,
    ],
  });

  await page.reload();
  await press(page, 'edit-levels');
  await expect(find(page, 'threshold-veryGood')).toHaveValue('72.5');
  await button(page, 'Stop showing levels').tap();
  await expectToRead(page, { 'class-row': [/Not scored yet$/, /Best 27$/, /Best 21$/] });
});
