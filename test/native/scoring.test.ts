import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as tally from '@/rules/tally';
import type { Services } from '@/services/services';

import { killAndRelaunch, launch, visitAnotherApp } from './support/app';
import { drag, hold, putDown, tap } from './support/fingers';
import { middleOf, onTable } from './support/layout';
import { openTab, press, wait } from './support/user';

const LONG = onTable({ x: 0.5, y: 0.9 });
const MIDDLE = onTable({ x: 0.5, y: 0.4 });
const LEFT = onTable({ x: 0.1, y: 0.4 });
const RIGHT = onTable({ x: 0.9, y: 0.4 });
const MARGIN = onTable({ x: -0.06, y: 0.5 });
const FOUR_MINUTES = 240_000;

const withZoe = ({ players }: Services) => players.add([{ name: 'Zoé' }]);

async function startSession(scorer = /Rear zone/) {
  const device = await launch(withZoe);
  await press(scorer, 'Zoé', 'Start: Zoé');
  return device;
}

function expectLatestBall(text: string) {
  expect(screen.getByTestId('ball-count')).toHaveTextContent(text);
}

describe('a whole session', () => {
  async function expectToSave(result: { score: string; ratio: string; inHistory: RegExp }) {
    await press('End');
    expect(screen.getByTestId('result-score')).toHaveTextContent(result.score);
    expect(screen.getByTestId('result-ratio')).toHaveTextContent(result.ratio);
    await press('Save');
    await openTab('history');
    expect(screen.getByTestId('session-row')).toHaveTextContent(result.inHistory);
  }

  test('Rear zone gives the bonus for long balls, 1 for others and 0 for outs', async () => {
    await startSession(/Rear zone/);
    await tap(LONG, LONG, MIDDLE, MARGIN);
    await expectToSave({ score: '7', ratio: '50.0 %', inHistory: /Zoé.*7 pts/ });
  });

  test('Side zones gives the bonus on both sides', async () => {
    await startSession(/Side zones/);
    await tap(LEFT, RIGHT, MIDDLE);
    await expectToSave({ score: '7', ratio: '66.7 %', inHistory: /Side zones.*7 pts/ });
  });

  test("Exchanges multiplies the zone's bonus by the ball's coefficient", async () => {
    await startSession(/Exchanges/);
    await tap(MIDDLE, LONG);
    await press(/Winning point/);
    await expectToSave({ score: '7', ratio: '50.0 %', inHistory: /Exchanges.*7 pts/ });
  });

  test('Smashes counts those won and those lost', async () => {
    await startSession(/Smashes/);
    for (const verdict of [/Won/, /Won/, /Won/, /Lost/]) {
      await tap(MIDDLE);
      await press(verdict);
    }
    await expectToSave({ score: '4', ratio: '75.0 %', inHistory: /4 smashes/ });
  });
});

describe('the clock', () => {
  test('time-up beeps once, lets the screen sleep, and keeps a last tap off Save', async () => {
    const { noticed } = await startSession();
    expect(noticed).toMatchObject({ awake: true, beeps: 0 });
    await wait(FOUR_MINUTES);
    await press('Save');
    expect(screen.getByText('Time is up!')).toBeVisible();
    expect(noticed).toMatchObject({ awake: false, beeps: 1 });
  });

  test('time-up is silent with the sound off', async () => {
    const { noticed } = await launch(withZoe);
    await openTab('settings');
    await press('Beep when time is up');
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
    await tap(LONG);
    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByTestId('clock')).toHaveTextContent('3:55');
    expectLatestBall('0 balls');
  });
});

describe('an open session', () => {
  test('comes back paused after a kill, with every ball, and can go on', async () => {
    const device = await startSession();
    await wait(30_000);
    await tap(LONG, MIDDLE);
    await killAndRelaunch(device);
    expect(screen.getByTestId('clock')).toHaveTextContent('3:30');
    await press('Resume');
    await tap(LONG);
    expect(screen.getByTestId('score')).toHaveTextContent('7');
  });

  test('survives an error while drawing, which shows a way back', async () => {
    await startSession();
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    const fault = jest.spyOn(tally, 'scoreOf').mockImplementation(() => {
      throw new Error('A fault in the scoreboard');
    });
    await tap(LONG);
    fault.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeVisible();
    await press('Back to Home', 'Open it');
    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByTestId('score')).toHaveTextContent('3');
  });
});

describe('fingers', () => {
  test('a ball counts as the finger lands, exactly under it', async () => {
    const { noticed } = await startSession();
    await tap(onTable({ x: 0.5, y: 0.699 }));
    await putDown(onTable({ x: 0.5, y: 0.7 }));
    expect(screen.getByTestId('score')).toHaveTextContent('4');
    expect(noticed.pulses).toEqual(['ball', 'ball']);
  });

  test.each([
    ['the margin', MARGIN],
    ['the clock', middleOf('clock')],
    ['Pause', middleOf('pause')],
    ['the edge of the screen', { testID: 'screen-edge', pageX: 2, pageY: 400 }],
  ])('a thumb resting on %s blocks no tap or button, and does nothing itself', async (_, spot) => {
    await startSession();
    const thumb = await putDown(spot);
    await wait(700);
    await tap(LONG, LONG, MIDDLE, middleOf('undo'), middleOf('kind-out'), MARGIN);
    await thumb.lift();
    expectLatestBall('Ball 4: out');
    expect(screen.getByTestId('score')).toHaveTextContent('6');
    expect(screen.queryByText('Paused')).toBeNull();
  });

  test('a button takes a slow press once, but not a grip', async () => {
    await startSession();
    await hold(middleOf('kind-out'), 900);
    await hold(middleOf('kind-out'), 3000);
    expectLatestBall('Ball 1: out');
  });

  test('a tap that lands together with the thumb counts once', async () => {
    await startSession();
    await putDown(middleOf('clock'), LONG);
    expectLatestBall('Ball 1: on the table');
  });

  test('touches that the system cancels add no ball', async () => {
    await startSession();
    const fingers = await putDown(MARGIN, middleOf('kind-out'));
    await fingers.cancel();
    expectLatestBall('0 balls');
  });
});

describe('a screen reader', () => {
  const activate = (name: string) =>
    fireEventAsync(
      screen.getByRole('button', { name }),
      Platform.OS === 'ios' ? 'accessibilityTap' : 'click',
    );

  test('records a ball and a miss', async () => {
    await startSession();
    await activate('Record a ball: long, centre');
    await activate('Record a miss: Net');
    expectLatestBall('Ball 2: out');
    expect(screen.getByTestId('score')).toHaveTextContent('3');
  });
});

describe('the zone editor', () => {
  test.each([
    { scorer: /Side zones/, handle: 'left', by: { right: 30 }, size: '30 %' },
    { scorer: /Side zones/, handle: 'right', by: { right: -122 }, size: '40 %' },
    { scorer: /Rear zone/, handle: 'rear', by: { down: -100 }, size: '10 %' },
  ])('the $handle handle dragged by $by stops at $size', async ({ scorer, handle, by, size }) => {
    await launch();
    await press(scorer, 'Edit zones');
    await drag(`handle-${handle}`, by);
    expect(screen.getByTestId('zone-size')).toHaveTextContent(size);
  });

  test('a saved bonus applies to the next session', async () => {
    await launch(withZoe);
    await press(/Rear zone/, 'Edit zones', 'Increase: Bonus', 'Save', 'Zoé', 'Start: Zoé');
    await tap(LONG);
    expect(screen.getByTestId('score')).toHaveTextContent('4');
  });
});
