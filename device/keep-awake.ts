import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/ports';

const TAG = 'session';

// One request at a time: a browser cannot release a lock that it has yet to grant.
let latestRequest = Promise.resolve();

export const keepAwake: KeepAwake = {
  set(awake) {
    latestRequest = latestRequest
      .then(() => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)))
      // A browser may refuse. The screen can then dim, and the session goes on.
      .catch(() => undefined);
  },
};
