import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { launch } from './support/app';
import { pressBack } from './support/back-button';
import { doubleTap, hold, overlap, putDown, tap } from './support/fingers';
import { middleOf, onTable } from './support/layout';
import { expectLatestBall, startSession } from './support/school';
import { DEEP, END, MARGIN, MIDDLE, OUT, PAUSE, SCREEN_EDGE, UNDO, WON } from './support/spots';
import { press, wait } from './support/user';

describe('fingers', () => {
  test('a ball counts as the finger lands, exactly under it', async () => {
    const { noticed } = await startSession();
    await tap(onTable({ x: 0.5, y: 0.699 }));
    await putDown(onTable({ x: 0.5, y: 0.7 }));
    expect(screen.getByTestId('score')).toHaveTextContent('4');
    expect(noticed.pulses).toEqual(['ball', 'ball']);
  });

  test('Out and a ball both count when they overlap', async () => {
    await startSession();
    await overlap(OUT, DEEP);
    expect(screen.getByTestId('ratio')).toHaveTextContent('50.0 %');
  });

  test('touches that the system cancels add no ball', async () => {
    await startSession();
    const fingers = await putDown(MARGIN, OUT);
    await fingers.cancel();
    expectLatestBall('0 balls');
  });
});

describe('a thumb that holds the tablet', () => {
  beforeEach(() => startSession());

  test.each([
    ['the margin', MARGIN],
    ['the clock', middleOf('clock')],
    ['Pause', PAUSE],
    ['the edge of the screen', SCREEN_EDGE],
  ])('on %s blocks no tap or button, and does nothing itself', async (_, spot) => {
    const thumb = await putDown(spot);
    await wait(700);
    await tap(DEEP, DEEP, MIDDLE, UNDO, OUT, MARGIN);
    await thumb.lift();
    expectLatestBall('Ball 4: out');
    expect(screen.getByTestId('score')).toHaveTextContent('6');
    expect(screen.queryByText('Paused')).toBeNull();
  });

  test('does not double a tap that lands together with it', async () => {
    await putDown(middleOf('clock'), DEEP);
    expectLatestBall('Ball 1: on the table');
  });

  test('can grip again while Undo is being pressed', async () => {
    await tap(DEEP, DEEP);
    await overlap(UNDO, SCREEN_EDGE);
    expectLatestBall('Ball 1: on the table');
  });

  test('lets a button take a slow press, though not a grip', async () => {
    await putDown(SCREEN_EDGE);
    await hold(OUT, 900);
    expectLatestBall('Ball 1: out');
    await hold(OUT, 3000);
    expectLatestBall('Ball 1: out');
  });

  test('lets a finger slide off End without pressing it', async () => {
    await putDown(SCREEN_EDGE);
    const finger = await putDown(END);
    await finger.slide({ right: -400 });
    await finger.lift();
    expectLatestBall('0 balls');
  });

  if (Platform.OS === 'android')
    test('blocks nothing when it lands as the question about leaving closes', async () => {
      await pressBack();
      await fireEventAsync.press(screen.getByText('Stay here'));
      await putDown({ ...SCREEN_EDGE, testID: 'touch-shield' });
      await wait(1000);
      expect(screen.getByText('Paused')).toBeVisible();
      await tap(PAUSE, DEEP);
      expectLatestBall('Ball 1: on the table');
    });
});

describe('a double tap', () => {
  test('on Won, after a tap, is one smash', async () => {
    await startSession('smash');
    await tap(MIDDLE);
    await doubleTap(WON);
    expectLatestBall('Ball 1: smash won');
  });

  test('on Out is one miss after a tap on the margin, and otherwise two', async () => {
    await startSession();
    await tap(MARGIN);
    await doubleTap(OUT);
    expectLatestBall('Ball 1: out');
    await doubleTap(OUT);
    expectLatestBall('Ball 3: out');
  });

  test('on Pause stays paused', async () => {
    await startSession();
    await doubleTap(PAUSE);
    expect(screen.getByText('Paused')).toBeVisible();
  });
});

describe("a zone's handle", () => {
  test.each([
    { scorer: /Side zones/, handle: 'left', by: { right: 30 }, size: '30 %' },
    { scorer: /Side zones/, handle: 'right', by: { right: -122 }, size: '40 %' },
    { scorer: /Rear zone/, handle: 'rear', by: { down: -100 }, size: '10 %' },
  ])('on the $handle, dragged by $by, stops at $size', async ({ scorer, handle, by, size }) => {
    await launch();
    await press(scorer, 'Edit zones');
    const finger = await putDown(middleOf(`handle-${handle}`));
    await finger.slide(by);
    expect(screen.getByTestId('zone-size')).toHaveTextContent(size);
  });

  test('ignores a thumb that lands during the drag', async () => {
    await launch();
    await press(/Side zones/, 'Edit zones');
    const finger = await putDown(middleOf('handle-left'));
    await finger.slide({ right: 30 });
    const thumb = await putDown(SCREEN_EDGE);
    await thumb.slide({ right: 1 });
    await finger.lift();
    await thumb.slide({ right: 1 });
    expect(screen.getByTestId('zone-size')).toHaveTextContent('30 %');
  });
});

describe('a screen reader', () => {
  // Neither TalkBack's click nor VoiceOver's tap comes with a touch.
  const activate = (name: string) =>
    fireEventAsync(
      screen.getByLabelText(name),
      Platform.OS === 'ios' ? 'accessibilityTap' : 'click',
      { nativeEvent: {} },
    );

  beforeEach(() => startSession());

  test('records a ball and a miss, and undoes one', async () => {
    await activate('Record a ball: long, centre');
    await activate('Record a miss: Net');
    expectLatestBall('Ball 2: out');
    expect(screen.getByTestId('score')).toHaveTextContent('3');
    await activate('Undo last');
    expectLatestBall('Ball 1: on the table');
  });

  test('announces each ball once', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await tap(DEEP, OUT);
    await wait(5000);
    expect(announce.mock.calls).toEqual([['Ball 1: on the table'], ['Ball 2: out']]);
  });
});
