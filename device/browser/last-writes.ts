import { commit, type Change, type Turn } from './database';
import { isLeaving, watchForLeaving } from './leaving';
import { localStorageIfAllowed } from './local-storage';

// A page that is reloaded or closed cannot wait for IndexedDB. It leaves its last writes in
// localStorage, which takes them at once, and the next page finishes them.

const NOTE_KEY = 'rebond-last-writes';

interface Note {
  turn: Turn;
  changes: Change[];
}

let noted: Change[] = [];

async function leaveInNote(turn: Turn, change: Change): Promise<void> {
  const note: Note = { turn, changes: [...noted, change] };
  localStorage.setItem(NOTE_KEY, JSON.stringify(note));
  noted = note.changes;
}

/** Resolves as soon as the page starts to leave, so that the writes queued behind it get out too. */
export function commitOrLeaveInNote(turn: Turn, change: Change): Promise<void> {
  if (isLeaving()) return leaveInNote(turn, change);
  return new Promise((resolve, reject) => {
    const onLeaving = (): void => resolve(leaveInNote(turn, change));
    watchForLeaving(commit(turn, [change]), onLeaving).then(resolve, reject);
  });
}

export async function finishLastWrites(): Promise<void> {
  const note = localStorageIfAllowed()?.getItem(NOTE_KEY);
  if (!note) return;
  try {
    const { turn, changes }: Note = JSON.parse(note);
    await commit(turn, changes);
  } catch {
    // The note is stale, or the store is full. The data is valid without it, as after a kill.
  }
  localStorage.removeItem(NOTE_KEY);
}
