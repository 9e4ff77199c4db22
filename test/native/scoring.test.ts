import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DOUBLE_TAP_MS, LAST_TAP_MS } from '@/components/touch/timing';
import * as tally from '@/rules/tally';

import { killAndRelaunch, launch, mountAgain, visitAnotherApp } from './support/app';
import { overlap, putDown, tap } from './support/fingers';
import { middleOf, onTable } from './support/layout';
import { expectLatestBall, startSession, withZoe } from './support/school';
import {
  DEEP,
  END,
  LEFT,
  LOST,
  MARGIN,
  MIDDLE,
  OUT,
  PAUSE,
  RIGHT,
  UNDO,
  WINNER,
  WON,
} from './support/spots';
import { openTab, press, wait } from './support/user';

const FOUR_MINUTES = 240_000;

describe('a whole session', () => {
  async function setUp(scorer: RegExp) {
    await launch(withZoe);
    await press(scorer, 'Zoé', 'Start: Zoé');
  }

  async function expectToSave(result: { score: string; ratio: string; inHistory: RegExp }) {
    await tap(END);
    expect(screen.getByTestId('result-score')).toHaveTextContent(result.score);
    expect(screen.getByTestId('result-ratio')).toHaveTextContent(result.ratio);
    await press('Save');
    await openTab('history');
    expect(screen.getByTestId('session-row')).toHaveTextContent(result.inHistory);
  }

  test('Rear zone gives the bonus for long balls, 1 for others and 0 for outs', async () => {
    await setUp(/Rear zone/);
    await tap(DEEP, DEEP, MIDDLE, MARGIN);
    await expectToSave({ score: '7', ratio: '50.0 %', inHistory: /Zoé.*7 pts/ });
  });

  test('Side zones gives the bonus on both sides', async () => {
    await setUp(/Side zones/);
    await tap(LEFT, RIGHT, MIDDLE);
    await expectToSave({ score: '7', ratio: '66.7 %', inHistory: /Side.*7 pts/ });
  });

  test("Exchanges multiplies the zone's bonus by the ball's coefficient", async () => {
    await setUp(/Exchanges/);
    await tap(MIDDLE, DEEP, WINNER);
    await expectToSave({ score: '7', ratio: '50.0 %', inHistory: /Exchanges.*7 pts/ });
  });

  test('Smashes counts those won and those lost', async () => {
    await setUp(/Smashes/);
    for (const verdict of [WON, WON, WON, LOST]) await tap(MIDDLE, verdict);
    await expectToSave({ score: '4', ratio: '75.0 %', inHistory: /4 smashes/ });
  });
});

describe('a kind button', () => {
  test('Out promises a miss only when it will add one, as after Undo', async () => {
    await startSession();
    await tap(MARGIN);
    expect(screen.getByTestId('kind-out')).not.toHaveTextContent(/adds a miss/);
    await tap(MIDDLE, UNDO);
    expect(screen.getByTestId('kind-out')).toHaveTextContent(/adds a miss/);
    await tap(OUT);
    expectLatestBall('Ball 2: out');
  });

  test('Lost, after Undo, leaves the earlier smash won', async () => {
    await startSession('smash');
    await tap(MIDDLE, MIDDLE, UNDO, LOST);
    expectLatestBall('Ball 2: smash lost');
    expect(screen.getByTestId('ratio')).toHaveTextContent('50.0 %');
  });

  test('Winning point makes an edge ball of a tap just past the end line', async () => {
    await startSession('exchanges');
    await tap(onTable({ x: 0.5, y: 1.03 }), WINNER);
    expectLatestBall('Ball 1: winning point');
    expect(screen.getByTestId('score')).toHaveTextContent('6');
  });
});

describe('both players', () => {
  const topOf = (half: string) => onTable({ x: 0.5, y: 0.9 }, half);

  function expectScores(malik: string, zoe: string) {
    expect(screen.getByTestId('score-a')).toHaveTextContent(malik);
    expect(screen.getByTestId('score-b')).toHaveTextContent(zoe);
  }

  beforeEach(async () => {
    await launch(({ players }) => players.add([{ name: 'Malik' }, { name: 'Zoé' }]));
    await press(/Rear zone/, 'Both players', 'Malik', 'Zoé', /^Start:/);
  });

  test('keep their own balls when fingers overlap, and get a session each', async () => {
    await overlap(topOf('table-a'), topOf('table-b'), topOf('table-a'), topOf('table-b'));
    expectLatestBall('Ball 4: Zoé, on the table');
    expectScores('6', '2');
    await tap(UNDO, END);
    expect(screen.getByText('Malik wins, 6 to 1')).toBeVisible();
    await press('Save');
    await openTab('history');
    expect(screen.getAllByTestId('session-row')).toHaveLength(2);
  });

  test('swap ends, which turns the halves round and moves no ball', async () => {
    await putDown(onTable({ x: -0.06, y: 0.5 }, 'table-a'));
    await tap(topOf('table-a'), middleOf('swap-ends'));
    expectScores('3', '0');
    await tap(topOf('table-a'), topOf('table-b'));
    expectScores('4', '3');
  });
});

describe('the clock', () => {
  test('time-up beeps once, lets the screen sleep, and keeps a last tap off Save', async () => {
    const { noticed } = await startSession();
    expect(noticed).toMatchObject({ awake: true, beeps: 0 });
    // The clock has run since Start, while its guard against a double tap passed.
    await wait(FOUR_MINUTES - DOUBLE_TAP_MS);
    expect(screen.getByText('Time is up!')).toBeVisible();
    expect(noticed).toMatchObject({ awake: false, beeps: 1 });
    await wait(LAST_TAP_MS - 1);
    expect(screen.getByTestId('touch-shield')).toHaveStyle(StyleSheet.absoluteFill);
    await wait(1);
    expect(screen.getByTestId('touch-shield')).not.toHaveStyle(StyleSheet.absoluteFill);
  });

  test('time-up is silent with the sound off', async () => {
    const { noticed } = await launch(withZoe);
    await openTab('settings');
    await press('Beep at the end of a session');
    await openTab('home');
    await press(/Rear zone/, 'Zoé', 'Start: Zoé');
    await wait(FOUR_MINUTES);
    expect(screen.getByText('Time is up!')).toBeVisible();
    expect(noticed.beeps).toBe(0);
  });

  test('the background pauses the session, and the table then takes no tap', async () => {
    const device = await startSession();
    await wait(5000);
    await visitAnotherApp(device, 10);
    await tap(DEEP);
    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByTestId('clock')).toHaveTextContent('3:55');
    expectLatestBall('0 balls');
  });
});

describe('an open session', () => {
  test('comes back paused after a kill, with every ball, and can go on', async () => {
    const device = await startSession();
    await wait(30_000);
    await tap(DEEP, MIDDLE);
    await killAndRelaunch(device);
    expect(screen.getByTestId('clock')).toHaveTextContent('3:30');
    await tap(PAUSE, DEEP);
    expect(screen.getByTestId('score')).toHaveTextContent('7');
  });

  test('goes on with the same services when the app is mounted again', async () => {
    const { store, noticed } = await startSession();
    await tap(DEEP);
    const read = jest.spyOn(store, 'get');
    await mountAgain();
    expect(read).not.toHaveBeenCalled();
    await tap(DEEP);
    await wait(FOUR_MINUTES);
    expect(screen.getByTestId('result-score')).toHaveTextContent('6');
    expect(noticed.beeps).toBe(1);
  });

  test('survives an error while drawing, which is logged and shows a way back', async () => {
    const { logged } = await startSession();
    const cause = new Error('A fault in the scoreboard');
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    const fault = jest.spyOn(tally, 'scoreOf').mockImplementation(() => {
      throw cause;
    });
    await tap(DEEP);
    fault.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(logged).toMatchObject([{ cause }]);
    await press('Back to Home', 'Open it');
    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByTestId('score')).toHaveTextContent('3');
  });
});

test('a bonus saved in the zone editor applies to the next session', async () => {
  await launch(withZoe);
  await press(/Rear zone/, 'Edit zones', 'Increase: Bonus', 'Save', 'Zoé', 'Start: Zoé');
  await tap(DEEP);
  expect(screen.getByTestId('score')).toHaveTextContent('4');
});
