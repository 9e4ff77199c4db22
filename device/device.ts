import { getRandomBytes } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import type { Device } from '@/services/ports';

import { haptics } from './haptics';
import { keepAwake } from './keep-awake';
import { createNetwork } from './network';
import { secrets } from './secrets';
import { createSound } from './sound';
import { store } from './store';

// In a browser, getLocales also works out number formats, which slows the start.
const languageCode = (): string | null =>
  Platform.OS === 'web' ? navigator.language.replace(/-.*/, '') : getLocales()[0].languageCode;

/** The real device. Each entry point adds its own feedback sender. */
export function createDevice(): Device {
  return {
    store,
    secrets,
    haptics,
    keepAwake,
    sound: createSound(),
    network: createNetwork(),
    clock: {
      now: () => new Date(),
      monotonic: () => performance.now(),
      sleep: (ms) => new Promise((wake) => setTimeout(wake, ms)),
    },
    activity: {
      // iOS passes through "inactive", where the pupil can no longer tap.
      onChange(listener) {
        const changes = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => changes.remove();
      },
    },
    languageCode: languageCode(),
    randomBytes: (count) => getRandomBytes(count),
    log: (what, cause) => console.info(`Rebond: ${what}`, cause),
  };
}
