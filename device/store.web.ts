import type { KeyValueStore } from '@/services/ports';

import { beginTurn, read, readKeys, type Turn } from './browser/database';
import { commitOrLeaveInNote, finishLastWrites } from './browser/last-writes';
import { moveOutOfLocalStorage } from './browser/local-storage-move';
import { stopOtherTabs, waitForOtherTabs } from './browser/other-tabs';

let turn: Turn | undefined;

async function write(key: string, value: string | null): Promise<void> {
  if (!turn) throw new Error('The store has not been claimed');
  await commitOrLeaveInNote(turn, [key, value]);
  stopOtherTabs();
}

/** Asks the browser to spare the data when it runs short of room. Plain HTTP cannot ask. */
function requestPersistence(): void {
  if ('storage' in navigator) navigator.storage.persist().catch(() => undefined);
}

/** IndexedDB rather than localStorage, which reaches the disk too late to survive a crash. */
export const store: KeyValueStore = {
  keys: readKeys,
  get: read,
  set: write,
  remove: (key) => write(key, null),
  async claim(onHeldElsewhere) {
    await waitForOtherTabs(onHeldElsewhere);
    await finishLastWrites();
    turn = await beginTurn();
    await moveOutOfLocalStorage(turn);
    requestPersistence();
  },
};
