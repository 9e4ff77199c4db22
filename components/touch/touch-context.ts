import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { FingerTracker } from './finger-tracker';

export interface Touches {
  tracker: FingerTracker;
  /** How many reasons there are to ignore touches right now. */
  pauses: StoreApi<number>;
  /** Tells the app that someone is using it. */
  noteActivity(): void;
}

export const TouchContext = createContext<Touches | undefined>(undefined);

export function useTouches(): Touches {
  const touches = use(TouchContext);
  if (!touches) throw new Error('There is no TouchRoot above');
  return touches;
}
