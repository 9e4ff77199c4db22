import { createStore, type StoreApi } from 'zustand/vanilla';

import { IDLE_LOCK_SEC } from '@/rules/pin';
import type { AppActivity } from '@/services/ports';

/** One entry of the PIN serves one errand. */
export interface ErrandLock {
  /** The errand for which the PIN was entered. */
  openFor: StoreApi<string | undefined>;
  open(errand: string | undefined): void;
  close(): void;
  /** Puts off the lock that comes when the device is left untouched. */
  noteActivity(): void;
}

interface LockWithKeys extends ErrandLock {
  /** Taken before a slow check. It opens the lock, unless the errand has been left meanwhile. */
  keyFor(errand: string | undefined): () => void;
}

export function createErrandLock(activity: AppActivity): LockWithKeys {
  const openFor = createStore<string | undefined>(() => undefined);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let closings = 0;

  function open(errand: string | undefined): void {
    clearTimeout(idleTimer);
    if (errand) idleTimer = setTimeout(close, IDLE_LOCK_SEC * 1000);
    openFor.setState(errand);
  }

  function close(): void {
    closings += 1;
    open(undefined);
  }

  function keyFor(errand: string | undefined): () => void {
    const closingsBefore = closings;
    return () => closings === closingsBefore && open(errand);
  }

  activity.onChange((inForeground) => !inForeground && close());
  return { openFor, open, close, keyFor, noteActivity: () => open(openFor.getState()) };
}
