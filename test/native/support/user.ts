import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/timing';

const CONTROLS = /^(button|radio|switch|checkbox|tab)$/;

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Gives the drawings their room, and lets the guards against a double tap pass. */
export async function settle() {
  await wait(DOUBLE_TAP_MS);
  for (const view of screen.queryAllByTestId(/^(table-room|chart)$/))
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 380, height: 380 } } });
}

/** A dialog covers the screen. The role query's own `name` option is several times slower. */
function controlNamed(name: string | RegExp) {
  const inReach = within(screen.UNSAFE_queryByType(Modal) ?? screen.root);
  const control = inReach.getAllByRole(CONTROLS).find((candidate) => {
    const { queryAllByText, queryAllByLabelText } = within(candidate);
    return [queryAllByText, queryAllByLabelText].some((query) => query(name, { hidden: true })[0]);
  });
  if (!control) throw new Error(`No control is named ${name}`);
  return control;
}

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    await fireEventAsync.press(controlNamed(name));
    await settle();
  }
}

export async function openTab(tab: 'home' | 'players' | 'history' | 'progress' | 'settings') {
  await fireEventAsync.press(screen.getByTestId(`tab-${tab}`));
  await settle();
}

export const fill = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);
