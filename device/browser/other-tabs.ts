const NAME = 'rebond';

let hasPlace = false;
let channel: BroadcastChannel | undefined;

/** Waits for the lock, then holds it until the tab closes. */
function holdLock(onWaiting: () => void): Promise<void> {
  return new Promise((granted, refused) => {
    const keep = (): Promise<never> => new Promise(() => granted());
    navigator.locks
      .request(NAME, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWaiting();
        return navigator.locks.request(NAME, keep);
      })
      .catch(refused);
  });
}

/** Plain HTTP has no Web Locks. There every tab opens, and the first to write stops the others. */
export async function waitForOtherTabs(onHeldElsewhere: () => void): Promise<void> {
  // A launch that is tried again must not wait for its own lock.
  if (hasPlace) return;
  if ('locks' in navigator) {
    await holdLock(onHeldElsewhere);
  } else {
    channel = new BroadcastChannel(NAME);
    channel.onmessage = onHeldElsewhere;
  }
  hasPlace = true;
}

export function stopOtherTabs(): void {
  channel?.postMessage('written');
}
