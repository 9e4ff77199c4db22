import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Device } from '@/services/ports';

import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { createNetwork } from './network';
import { secrets } from './secrets';
import { createSound } from './sound';
import { store } from './store';

/** The real device. Each entry point adds its own feedback sender. */
export function createDevice(): Device {
  return {
    store,
    secrets,
    haptics,
    keepAwake,
    sound: createSound(),
    network: createNetwork(),
    clock: { now: () => new Date(), monotonic: () => performance.now() },
    activity: {
      // iOS passes through "inactive", where the pupil can no longer tap.
      onChange: (listener) =>
        AppState.addEventListener('change', (state) => listener(state === 'active')),
    },
    languageCode: getLocales()[0].languageCode,
    randomBytes: (count) => getRandomBytes(count),
  };
}
