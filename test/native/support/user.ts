import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { DOUBLE_TAP_MS } from '@/components/touch/timing';

export type Element = ReturnType<typeof screen.getByTestId>;

const CONTROLS = /^(button|radio|switch|checkbox|tab)$/;
const ROOM = { width: 380, height: 380 };

let touches = 0;

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Gives the drawings their room, and lets the guards against a double tap pass. */
export async function settle() {
  await wait(DOUBLE_TAP_MS);
  for (const view of screen.queryAllByTestId(/^(table-room|chart)$/))
    fireEvent(view, 'layout', { nativeEvent: { layout: ROOM } });
}

function controlAround(view: Element | null): Element | undefined {
  if (!view) return undefined;
  const isControl = typeof view.type === 'string' && CONTROLS.test(view.props.role);
  return isControl ? view : controlAround(view.parent);
}

/** A dialog covers the screen. A query by role and name would be several times slower. */
function controlNamed(name: string | RegExp) {
  const inReach = within(screen.UNSAFE_queryByType(Modal) ?? screen.root);
  for (const query of [inReach.queryAllByText, inReach.queryAllByLabelText]) {
    const control = query(name).map(controlAround).find(Boolean);
    if (control) return control;
  }
  throw new Error(`No control is named ${name}`);
}

async function touch(control: Element) {
  touches += 1;
  await fireEventAsync.press(control);
  await settle();
}

/** For ordinary buttons. Those on Live take fingers. */
export async function press(...names: (string | RegExp)[]) {
  for (const name of names) await touch(controlNamed(name));
}

export const openTab = (tab: 'home' | 'players' | 'history' | 'progress' | 'settings') =>
  touch(screen.getByTestId(`tab-${tab}`));

export const fill = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

export async function typePin(digits: string) {
  for (const digit of digits) await fireEventAsync.press(screen.getByTestId(`key-${digit}`));
  await settle();
}

export const isLocked = () => screen.queryByTestId('forgot-pin') !== null;

/** Typing, and the digits of a PIN, are not counted. */
export async function touchesFor(job: () => Promise<unknown>) {
  const before = touches;
  await job();
  return touches - before;
}
