import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setItemAsync } from 'expo-secure-store';
import { AppState, Vibration } from 'react-native';

import { createDevice } from '@/device/device';
import type { Device } from '@/services/ports';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-haptics');
jest.mock('expo-secure-store');

const REFUSAL = new Error('Refused');
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let device: Device;

beforeEach(() => {
  jest.clearAllMocks();
  device = createDevice();
});

describe('sound', () => {
  const player = { addListener: jest.fn(), seekTo: jest.fn(), play: jest.fn(), remove: jest.fn() };
  const report = (status: Partial<AudioStatus>) => player.addListener.mock.lastCall[1](status);

  async function beep() {
    device.sound.beep();
    await wait();
  }

  beforeEach(() => {
    jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  });

  test('one player beeps from the start each time, in silent mode too', async () => {
    device.sound.prepare();
    await beep();
    await beep();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
    expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
    expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
    expect(player.play).toHaveBeenCalledTimes(2);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  test('a beep that did not load becomes a vibration, at time-up and not before', async () => {
    await beep();
    report({ playing: true });
    report({ error: 'Source error' });
    expect(Vibration.vibrate).not.toHaveBeenCalled();
    await beep();
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('a failure reported after the beep was asked for still vibrates', async () => {
    await beep();
    report({ error: 'Source error' });
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('a player that cannot be made gives a vibration', async () => {
    jest.mocked(createAudioPlayer).mockImplementation(() => {
      throw REFUSAL;
    });
    await beep();
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('the session after a failure loads the beep again', async () => {
    device.sound.prepare();
    report({ error: 'Source error' });
    device.sound.prepare();
    await beep();
    expect(player.remove).toHaveBeenCalledTimes(1);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  test('a refused audio mode does not cost the beep', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(REFUSAL);
    await beep();
    expect(player.play).toHaveBeenCalledTimes(1);
  });
});

describe('keep-awake', () => {
  test('a refusal does not stop the next request', async () => {
    jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(REFUSAL);
    for (const awake of [true, false, true]) device.keepAwake.set(awake);
    await wait();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  });

  test('a release waits until the lock is granted', async () => {
    const slowGrant = new Promise<void>((grant) => setTimeout(grant, 100));
    jest.mocked(activateKeepAwakeAsync).mockReturnValueOnce(slowGrant);
    device.keepAwake.set(true);
    device.keepAwake.set(false);
    await wait(99);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await wait(1);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

test('a ball and an undo ask for different pulses, and a refusal goes no further', async () => {
  jest.mocked(impactAsync).mockRejectedValue(REFUSAL);
  device.haptics.ball();
  device.haptics.undo();
  await wait();
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light'], ['heavy']]);
});

describe('the stores', () => {
  test('a failed read is not taken for an empty key, nor a failed write for done', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(REFUSAL);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(REFUSAL);
    await expect(device.store.get('key')).rejects.toBe(REFUSAL);
    await expect(device.store.set('key', 'value')).rejects.toBe(REFUSAL);
  });

  test('a secret that the secure store refuses goes nowhere else', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(REFUSAL);
    await expect(device.secrets.set('pin', 'hash')).rejects.toBe(REFUSAL);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('the network', () => {
  test('is watched without polling any address', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
  });

  test('counts as connected only when known to be', () => {
    const listener = jest.fn();
    device.network.onChange(listener);
    const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    for (const isConnected of [null, true, false])
      report({ isConnected, isInternetReachable: false } as never);
    expect(listener.mock.calls).toEqual([[false], [true], [false]]);
  });
});

test('an inactive app is no longer in the foreground', () => {
  const listener = jest.fn();
  device.activity.onChange(listener);
  const [, report] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of ['inactive', 'background', 'active'] as const) report(state);
  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});
