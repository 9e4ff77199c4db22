import { screen } from '@testing-library/react-native';

import { SCORER_TYPES } from '@/rules/scorers';
import { defaultSetup } from '@/rules/setup';
import { defaultConfig } from '@/rules/zones';
import type { Services } from '@/services/services';
import { times } from '@/test/unit/support/play';

import { killAndRelaunch, launch } from './support/app';
import { tap } from './support/fingers';
import { middleOf } from './support/layout';
import { expectLatestBall, PIN, play, withPin, withZoe } from './support/school';
import { DEEP, END, MIDDLE, OUT } from './support/spots';
import { isLocked, openTab, press, touchesFor, typePin } from './support/user';

const FOUR = ['Ada', 'Hugo', 'Inès', 'Malik'];

/** 4B is in view. 5A plays for two minutes, with a deeper rear zone. Gives the ids of the four. */
async function withTwoClasses(services: Services) {
  const { players, classes } = services;
  players.add([{ name: 'Zoé', className: '5A' }]);
  for (const scorer of SCORER_TYPES)
    classes.saveSetup('5A', scorer, { ...defaultSetup(scorer), durationSec: 120 });
  classes.saveZones('5A', { ...defaultConfig('rear'), rearDepthPct: 45 }, 'thisClass');
  await withPin(services);
  const pupils = players.add([...FOUR, 'Noé'].map((name) => ({ name, className: '4B' })));
  return pupils.slice(0, FOUR.length).map(({ id }) => id);
}

describe('a lesson', () => {
  test('the class changes for all four scorers in 2 touches, with no PIN', async () => {
    await launch(withTwoClasses);
    expect(screen.getByTestId('scorer-rear')).toHaveTextContent(/4 min/);
    expect(await touchesFor(() => press('4B', '5A'))).toBe(2);
    for (const scorer of SCORER_TYPES)
      expect(screen.getByTestId(`scorer-${scorer}`)).toHaveTextContent(/2 min/);
    await press(/Rear zone/);
    expect(screen.getByTestId('edit-zones')).toHaveTextContent(/45 %/);
  });

  test("one PIN sets a class's zones and duration, and no other's", async () => {
    const device = await launch(withTwoClasses);
    await press(/Rear zone/, 'Edit zones');
    await typePin(PIN);
    await press('Increase: Depth', 'Save for 4B', 'Increase: Duration');
    await killAndRelaunch(device);
    await press(/Rear zone/);
    expect(screen.getByTestId('edit-zones')).toHaveTextContent(/31 %/);
    expect(screen.getByTestId('duration')).toHaveTextContent('4:30');
    await press('4B', '5A');
    expect(screen.getByTestId('edit-zones')).toHaveTextContent(/45 %/);
    expect(screen.getByTestId('duration')).toHaveTextContent('2:00');
  });

  test('a table of four takes 6 touches, and then gives out the roles', async () => {
    await launch(withTwoClasses);
    await press(/Rear zone/);
    expect(await touchesFor(() => press('My table', ...FOUR, 'Save a table of 4'))).toBe(6);
    expect(screen.getByTestId('start')).toHaveTextContent(/Start: Ada/);
    expect(screen.getByTestId('choose-opponent')).toHaveTextContent(/Hugo/);
    expect(screen.getByTestId('choose-observer')).toHaveTextContent(/Inès|Malik/);
  });

  test("Results leads to the next pupil's running clock in 2 touches", async () => {
    await launch(async (services) =>
      services.classes.saveTable('4B', await withTwoClasses(services)),
    );
    await press(/Rear zone/, 'Start: Ada');
    await tap(DEEP, END);
    expect(screen.getByTestId('next-lineup')).toHaveTextContent(/Next: Inès/);
    expect(await touchesFor(() => press('Save and next', 'Start: Inès'))).toBe(2);
    expect(screen.getByText(/against Malik/)).toBeVisible();
    await tap(DEEP);
    expectLatestBall('Ball 1: on the table');
  });

  test('a series counts its balls, stops at the last, and judges the goal', async () => {
    const { noticed } = await launch(withZoe);
    await press(/Rear zone/, 'Ratio', 'Series of balls', ...times(6, 'Increase: Goal'));
    await press('Zoé', 'Start: Zoé');
    await tap(...times(6, DEEP), OUT);
    expectLatestBall('Ball 7 of 10: out');
    await tap(...times(4, MIDDLE));
    expectLatestBall('Ball 10 of 10: on the table');
    expect(noticed.beeps).toBe(1);
    await tap(middleOf('see-result'));
    expect(screen.getByTestId('goal-result')).toHaveTextContent(/Goal reached \(6 needed\)/);
  });
});

describe('the mark sheet', () => {
  async function openSheet() {
    await openTab('progress');
    await press('Class');
    await typePin(PIN);
  }

  beforeEach(() =>
    launch(async (services) => {
      const [ada] = await withTwoClasses(services);
      for (const scorer of SCORER_TYPES) await play(services, ada!, scorer);
    }),
  );

  test('shows all four marks in 2 touches and a PIN', async () => {
    expect(await touchesFor(openSheet)).toBe(2);
    expect(screen.getAllByTestId(/^mark-/)).toHaveLength(4);
    expect(screen.getByTestId('mark-rear')).toHaveTextContent('100.0 %');
    expect(screen.getByTestId('mark-side')).toHaveTextContent('0.0 %');
    expect(screen.getByText('4 pupils not scored on this device')).toBeVisible();
  });

  test('is one errand with all that it opens, and locks when left', async () => {
    await openSheet();
    await press(/Rear zone/);
    expect(screen.getByTestId('counted-row')).toBeVisible();
    await press('Back', 'Ada', 'Back');
    expect(screen.getByTestId('mark-rear')).toBeVisible();
    await openTab('home');
    await openTab('progress');
    expect(isLocked()).toBe(true);
    expect(screen.queryByTestId('mark-rear')).toBeNull();
  });
});
