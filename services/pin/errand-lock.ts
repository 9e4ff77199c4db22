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

export function createErrandLock(activity: AppActivity): ErrandLock {
  const openFor = createStore<string | undefined>(() => undefined);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function open(errand: string | undefined): void {
    clearTimeout(idleTimer);
    if (errand) idleTimer = setTimeout(close, IDLE_LOCK_SEC * 1000);
    openFor.setState(errand);
  }

  const close = (): void => open(undefined);

  activity.onChange((inForeground) => !inForeground && close());
  return { openFor, open, close, noteActivity: () => open(openFor.getState()) };
}
