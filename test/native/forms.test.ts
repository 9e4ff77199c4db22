import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, ScrollView, TextInput } from 'react-native';

import { killAndRelaunch, launch } from './support/app';
import { fill, openTab, press, settle } from './support/user';

describe("a dialog's field", () => {
  const dialog = () => screen.UNSAFE_getByType(Modal);
  const { focus, isFocused } = jest.mocked(TextInput.prototype);
  const { scrollTo, getNativeScrollRef } = jest.mocked(ScrollView.prototype);
  const between = (top: number, bottom: number) => ({
    getBoundingClientRect: () => ({ top, bottom }),
  });

  /** The form is already scrolled by 10 points, and its field ends 350 points down the screen. */
  async function focusClassField() {
    Object.assign(TextInput.prototype, between(300, 350));
    isFocused.mockReturnValue(true);
    await fireEventAsync.scroll(within(dialog()).UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { y: 10 } },
    });
    await fireEventAsync(screen.getByLabelText('Class (optional)'), 'focus');
  }

  /** The screen behind the dialog shrinks too. */
  async function shrinkScrollViews(bottom: number) {
    getNativeScrollRef.mockReturnValue(between(50, bottom) as never);
    for (const scroller of screen.UNSAFE_getAllByType(ScrollView))
      await fireEventAsync(scroller, 'layout');
  }

  beforeEach(async () => {
    jest.clearAllMocks();
    await launch();
    await press(/Rear zone/, 'Add player');
  });

  test('takes the focus only once its window shows, or Android opens no keyboard', async () => {
    expect(focus).not.toHaveBeenCalled();
    await fireEventAsync(dialog(), 'show');
    await settle();
    expect(focus.mock.contexts).toMatchObject([{ props: { testID: 'player-name' } }]);
  });

  test('is scrolled clear, with room for its error, by its own form alone', async () => {
    await focusClassField();
    await shrinkScrollViews(400);
    expect(scrollTo).not.toHaveBeenCalled();
    await shrinkScrollViews(250);
    expect(scrollTo.mock.calls).toEqual([[{ y: 138 }]]);
  });

  test('is scrolled again once the keyboard has stopped moving', async () => {
    await focusClassField();
    await shrinkScrollViews(250);
    const keyboard = { endCoordinates: { screenY: 250, height: 400 } };
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', keyboard));
    expect(scrollTo).toHaveBeenCalledTimes(2);
  });

  test('is left alone once it has lost the focus', async () => {
    await focusClassField();
    isFocused.mockReturnValue(false);
    await shrinkScrollViews(250);
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('a pasted list', () => {
  const LIST = [
    'Nom\tPrénom\tRemarque',
    'DURAND\tAda\tAsthme léger',
    'MARTIN\tHgo\t',
    'PETIT\tInès\t',
  ].join('\n');

  async function paste() {
    const device = await launch();
    await press('Add your class');
    await fill('List of pupils', LIST);
    await fill('Class', '4B');
    return device;
  }

  test('is stored as corrected, and without its remarks', async () => {
    const device = await paste();
    await press('PETIT Inès', 'Edit MARTIN Hgo');
    await fill('Name', 'MARTIN Hugo');
    await press('Save', 'Add 2 players to 4B');
    await killAndRelaunch(device);
    await openTab('players');
    const rows = screen.getAllByTestId('player-row');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/DURAND Ada.*4B/);
    expect(rows[1]).toHaveTextContent(/MARTIN Hugo.*4B/);
    expect(screen.queryByText(/Asthme/)).toBeNull();
  });

  test("follows a change of a column's role", async () => {
    await paste();
    await press('Surname', 'Ignore');
    const [first] = screen.getAllByTestId('paste-row');
    expect(within(first!).getByText('Ada')).toBeVisible();
  });
});
