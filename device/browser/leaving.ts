let leaving = false;

addEventListener('pagehide', () => (leaving = true));
// Back can revive a page that has left, with a memory that may be stale by then.
addEventListener('pageshow', () => leaving && location.reload());

export const isLeaving = (): boolean => leaving;

/** Calls `onLeaving` if the page is reloaded, left or closed before `work` ends. */
export function watchForLeaving<T>(work: Promise<T>, onLeaving: () => void): Promise<T> {
  addEventListener('pagehide', onLeaving);
  return work.finally(() => removeEventListener('pagehide', onLeaving));
}
