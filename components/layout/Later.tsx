import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after what surrounds them, in slices that never hold up a touch. */
export function Later({ unless, children }: { unless?: boolean; children: ReactNode }): ReactNode {
  const due = useDeferredValue(true, unless === true);
  return (due || unless) && children;
}
