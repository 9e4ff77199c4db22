import { createStore, get, keys, promisifyRequest, type UseStore } from 'idb-keyval';

import { isLeaving, watchForLeaving } from './leaving';

const STAMP_KEY = 'last-write';

/** A null value removes the key. */
export type Change = readonly [key: string, value: string | null];

/** A tab's turn at the database. Each write leaves a stamp that begins with the tab's name. */
export interface Turn {
  tab: string;
  /** Null if Rebond had never written to the database. */
  stampAtStart: string | null;
}

const randomWord = (): string => Math.random().toString(36).slice(2);

function abort(transaction: IDBTransaction): void {
  try {
    transaction.abort();
  } catch {
    // It is already ending.
  }
}

/** WebKit freezes a page that has left, and a transaction still open would block the next page. */
function connect(): UseStore {
  const database = createStore('rebond', 'values');
  return (mode, work) =>
    database(mode, (values) =>
      watchForLeaving(Promise.resolve(work(values)), () => abort(values.transaction)),
    );
}

let connection = connect();

/** iOS drops the connection in the background, so a failure is tried once more on a new one. */
function withDatabase<T>(operation: (database: UseStore) => Promise<T>): Promise<T> {
  return operation(connection).catch((error) => {
    if (isLeaving()) throw error;
    connection = connect();
    return operation(connection);
  });
}

export const readKeys = (): Promise<string[]> => withDatabase((database) => keys<string>(database));

export const read = async (key: string): Promise<string | null> =>
  (await withDatabase((database) => get<string>(key, database))) ?? null;

export async function beginTurn(): Promise<Turn> {
  return { tab: randomWord(), stampAtStart: await read(STAMP_KEY) };
}

/** Stores all the changes or none. Refuses if another tab has written since the turn began. */
export function commit({ tab, stampAtStart }: Turn, changes: readonly Change[]): Promise<void> {
  async function apply(values: IDBObjectStore): Promise<void> {
    const stamp = (await promisifyRequest<string | undefined>(values.get(STAMP_KEY))) ?? null;
    if (stamp !== stampAtStart && !stamp?.startsWith(tab))
      throw new Error('Another tab has changed the data');
    for (const [key, value] of changes) {
      if (value === null) values.delete(key);
      else values.put(value, key);
    }
    values.put(`${tab} ${randomWord()}`, STAMP_KEY);
    await promisifyRequest(values.transaction);
  }
  return withDatabase((database) => database('readwrite', apply));
}
