import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after what surrounds them, in slices that never hold up a touch. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
