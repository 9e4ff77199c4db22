import { createStore, type UseStore } from 'idb-keyval';

const connect = (): UseStore => createStore('rebond', 'values');

let database = connect();

/** iOS drops the connection in the background, so a failure is tried once more on a new one. */
export function withDatabase<T>(operation: (database: UseStore) => Promise<T>): Promise<T> {
  return operation(database).catch(() => operation((database = connect())));
}
