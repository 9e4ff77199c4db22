const NAME = 'rebond';

let claim: Promise<void> | undefined;
let otherTabs: BroadcastChannel | undefined;
let overtaken = false;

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

/** Once another tab has written, this one's memory is stale and must never be stored. */
async function yieldToFirstWriter(onOvertaken: () => void): Promise<void> {
  otherTabs = new BroadcastChannel(NAME);
  otherTabs.onmessage = () => {
    overtaken = true;
    onOvertaken();
  };
}

/** Plain HTTP has no Web Locks. */
export const becomeOnlyWriter = (onHeldElsewhere: () => void): Promise<void> =>
  (claim ??=
    'locks' in navigator ? holdLock(onHeldElsewhere) : yieldToFirstWriter(onHeldElsewhere));

export async function asOnlyWriter(write: () => Promise<void>): Promise<void> {
  if (overtaken) throw new Error('Another tab has changed the data');
  otherTabs?.postMessage('writing');
  await write();
}
