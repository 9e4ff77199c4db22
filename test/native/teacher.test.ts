import { act, screen } from '@testing-library/react-native';

import { FeedbackRefused } from '@/services/ports';

import { killAndRelaunch, launch, visitAnotherApp, type Preparation } from './support/app';
import { PIN, withPin } from './support/school';
import { fill, isLocked, openTab, press, typePin, wait } from './support/user';

async function openSettings(prepare?: Preparation) {
  const device = await launch(prepare);
  await openTab('settings');
  return device;
}

describe('the language', () => {
  test.each([
    ['fr', 'Zone arrière'],
    ['de', 'Rear zone'],
  ])('a device set to "%s" first shows "%s"', async (languageCode, scorer) => {
    await launch(undefined, { languageCode });
    expect(screen.getByText(scorer)).toBeVisible();
  });

  test('switches at once, and lasts', async () => {
    const device = await openSettings();
    await press('Français');
    expect(screen.getByText('Langue')).toBeVisible();
    await killAndRelaunch(device);
    expect(screen.getByText('Zone arrière')).toBeVisible();
  });
});

describe('the PIN', () => {
  test('once set, guards Settings and the zone editor', async () => {
    await openSettings();
    await press('Set a PIN');
    await typePin(PIN + PIN);
    await press('I have written it down');
    await openTab('home');
    await openTab('settings');
    expect(screen.queryByText('Language')).toBeNull();
    await openTab('home');
    await press(/Rear zone/, 'Edit zones');
    expect(screen.queryByText('Depth')).toBeNull();
    await typePin(PIN);
    expect(screen.getByText('Depth')).toBeVisible();
  });

  test('locks again in the background', async () => {
    const device = await openSettings(withPin);
    await typePin(PIN);
    expect(isLocked()).toBe(false);
    await visitAnotherApp(device, 1);
    expect(isLocked()).toBe(true);
  });

  test('five wrong tries start a wait that a restart does not end', async () => {
    const device = await openSettings(withPin);
    await typePin('1111'.repeat(5));
    await killAndRelaunch(device);
    await openTab('settings');
    expect(screen.getByRole('alert')).toHaveTextContent(/Too many wrong tries/);
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
    await wait(30_000);
    await typePin(PIN);
    expect(isLocked()).toBe(false);
  });

  test('is removed by its recovery code, and by no other', async () => {
    let code = '';
    await openSettings(async (services) => (code = (await withPin(services))!));
    await press('Forgot the PIN?');
    await fill('Recovery code', '0000 0000 0000');
    await press('Remove PIN');
    expect(screen.getByRole('alert')).toHaveTextContent('This is not the recovery code.');
    await fill('Recovery code', code);
    await press('Remove PIN');
    expect(screen.getByText('Set a PIN')).toBeVisible();
  });

  test('once changed, comes with a new code and refuses the old digits', async () => {
    const device = await openSettings(withPin);
    await typePin(PIN);
    await press('Change PIN');
    await typePin('1357'.repeat(2));
    expect(screen.getByTestId('recovery-code')).toHaveTextContent(/^\d{4} \d{4} \d{4}$/);
    await press('I have written it down');
    await visitAnotherApp(device, 1);
    await typePin(PIN);
    expect(screen.getByRole('alert')).toHaveTextContent('Wrong PIN. Try again.');
    await typePin('1357');
    expect(isLocked()).toBe(false);
  });

  test('once removed, guards nothing', async () => {
    const device = await openSettings(withPin);
    await typePin(PIN);
    await press('Remove PIN', 'Remove PIN');
    await killAndRelaunch(device);
    await openTab('settings');
    expect(screen.getByText('Set a PIN')).toBeVisible();
  });

  test('is not set when the secure store refuses it', async () => {
    const { secrets } = await openSettings();
    jest.spyOn(secrets, 'set').mockRejectedValue(new Error('No keystore'));
    await press('Set a PIN');
    await typePin(PIN + PIN);
    expect(screen.getByRole('alert')).toHaveTextContent(/The PIN could not be stored/);
    await press('Cancel');
    expect(screen.getByText('Set a PIN')).toBeVisible();
  });

  test('points to the recovery code when the secure store cannot be read', async () => {
    const { secrets } = await openSettings(withPin);
    jest.spyOn(secrets, 'get').mockRejectedValue(new Error('No keystore'));
    await typePin(PIN);
    expect(screen.getByRole('alert')).toHaveTextContent(/use your recovery code/);
    expect(isLocked()).toBe(true);
  });
});

describe('feedback', () => {
  async function send(text: string) {
    await press('Send feedback');
    await fill('Your message', text);
    await press('Send');
  }

  test('waits while offline, then goes once', async () => {
    const { network, noticed } = await launch();
    network.emit(false);
    await send('A doubles mode, please');
    expect(screen.getByText('Will send when online')).toBeVisible();
    await act(async () => network.emit(true));
    expect(screen.getByText('Sent')).toBeVisible();
    expect(noticed.delivered).toMatchObject([{ text: 'A doubles mode, please' }]);
  });

  test('shows a refusal, and can be tried again', async () => {
    const feedbackSender = { send: jest.fn().mockResolvedValue('sent') };
    feedbackSender.send.mockRejectedValueOnce(new FeedbackRefused(403));
    await launch(undefined, { feedbackSender });
    await send('Thank you');
    expect(screen.getByText('The server refused it (error 403).')).toBeVisible();
    await press('Try again');
    expect(screen.getByText('Sent')).toBeVisible();
  });

  test('stays queued in a build with no address, which says so', async () => {
    await launch(undefined, { feedbackSender: undefined });
    await send('Thank you');
    expect(screen.getByText(/Sending is not set up/)).toBeVisible();
    expect(screen.getByText('Queued')).toBeVisible();
  });
});
