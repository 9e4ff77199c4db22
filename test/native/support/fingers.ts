import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Spot } from './layout';
import { wait } from './user';

type Element = ReturnType<typeof screen.getByTestId>;
type Touch = { identifier: number; pageX: number; pageY: number };

const fingersDown = new Map<Touch, Element>();
let pressedButton: Element | undefined;

beforeEach(() => {
  fingersDown.clear();
  pressedButton = undefined;
});

const eventFor = (changedTouches: Touch[]) => ({
  nativeEvent: { ...changedTouches[0], changedTouches, touches: [...fingersDown.keys()] },
  timeStamp: performance.now(),
  currentTarget: { measure: () => undefined },
  persist: () => undefined,
});

async function letGoOfButton(how: 'responderRelease' | 'responderTerminate', event: object) {
  if (pressedButton) await fireEventAsync(pressedButton, how, event);
  pressedButton = undefined;
}

/** As the responder system does: a button gets the touch unless a view around it claims it. */
async function start(view: Element, touches: Touch[]) {
  const event = eventFor(touches);
  if (await fireEventAsync(view, 'startShouldSetResponderCapture', event)) {
    await letGoOfButton('responderTerminate', event);
  } else if (view.props.onStartShouldSetResponder?.()) {
    pressedButton = view;
    await fireEventAsync(view, 'responderGrant', event);
  }
  await fireEventAsync(view, 'touchStart', event);
}

/**
 * Android reports fingers one by one, all to the first finger's view. iOS reports those that land
 * together as one change, once to each of their views.
 */
export async function putDown(...spots: Spot[]) {
  const landed = new Map<Touch, Element>();
  for (const { testID, ...position } of spots) {
    const touch = { identifier: fingersDown.size, ...position };
    const [firstView] = Platform.OS === 'android' ? fingersDown.values() : [];
    const view = firstView ?? screen.getByTestId(testID);
    fingersDown.set(touch, view);
    landed.set(touch, view);
    if (Platform.OS === 'android') await start(view, [touch]);
  }
  if (Platform.OS === 'ios')
    for (const view of new Set(landed.values())) await start(view, [...landed.keys()]);

  async function finish(how: 'touchEnd' | 'touchCancel') {
    for (const [touch, view] of landed) {
      fingersDown.delete(touch);
      const event = eventFor([touch]);
      await letGoOfButton(how === 'touchEnd' ? 'responderRelease' : 'responderTerminate', event);
      await fireEventAsync(view, how, event);
    }
  }
  return { lift: () => finish('touchEnd'), cancel: () => finish('touchCancel') };
}

export async function hold(spot: Spot, ms: number) {
  const finger = await putDown(spot);
  await wait(ms);
  await finger.lift();
}

export async function tap(...spots: Spot[]) {
  for (const spot of spots) await hold(spot, 60);
}

export async function drag(testID: string, { right = 0, down = 0 }) {
  const at = (pageX: number, pageY: number) => eventFor([{ identifier: 0, pageX, pageY }]);
  await fireEventAsync(screen.getByTestId(testID), 'responderGrant', at(200, 300));
  await fireEventAsync(screen.getByTestId(testID), 'responderMove', at(200 + right, 300 + down));
}
