import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/ports';

const TAG = 'session';

export const keepAwake: KeepAwake = {
  set(awake) {
    // A browser may refuse. The screen can then dim, and the session goes on.
    (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => undefined);
  },
};
