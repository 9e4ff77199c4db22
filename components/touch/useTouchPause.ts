import { useLayoutEffect } from 'react';

import { DOUBLE_TAP_MS } from './timing';
import { useTouches, type Touches } from './touch-context';

// When what is under the finger changes, the second touch of a double tap must press nothing.

function pause(pauses: Touches['pauses'], ms: number): void {
  pauses.setState((count) => count + 1);
  setTimeout(() => pauses.setState((count) => count - 1), ms);
}

/** Pauses all touches for a moment when the caller appears. */
export function useTouchPauseOnEnter(ms = DOUBLE_TAP_MS): void {
  const { pauses } = useTouches();
  useLayoutEffect(() => pause(pauses, ms), [pauses, ms]);
}

/** Pauses all touches for a moment when the caller goes away, or stops showing `subject`. */
export function useTouchPauseOnExit(subject?: string): void {
  const { pauses } = useTouches();
  useLayoutEffect(() => () => pause(pauses, DOUBLE_TAP_MS), [pauses, subject]);
}
