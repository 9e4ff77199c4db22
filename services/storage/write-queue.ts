import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device, KeyValueStore } from '@/services/ports';

/** The only way to write. The queue hands it to its tasks, so nothing can write out of turn. */
export interface Writer {
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

/** It leaves valid data after each of its writes, and is safe to run again. */
type Task = (writer: Writer) => Promise<void>;

/** Either the store refused a write, or the task's own code threw. */
export type WriteFailure = { kind: 'store' } | { kind: 'bug'; error: unknown };

export interface WriteQueue {
  /** Set while a task that failed has not since succeeded. */
  failure: StoreApi<WriteFailure | undefined>;
  /** Runs the task after all earlier ones, and tells whether it succeeded. */
  run(name: string, task: Task): Promise<boolean>;
  retry(): Promise<void>;
}

class StoreError extends Error {}

function refuse(cause: unknown): never {
  throw new StoreError('The store refused a write', { cause });
}

/**
 * A failed task steps aside until it is retried or another of its name replaces it. Were it to
 * hold up the queue, a full store could never be emptied.
 */
export function createWriteQueue(
  store: Pick<KeyValueStore, 'set' | 'remove'>,
  log: Device['log'],
): WriteQueue {
  const failure = createStore<WriteFailure | undefined>(() => undefined);
  const failed = new Map<string, { task: Task; why: WriteFailure }>();
  let last: Promise<unknown> = Promise.resolve();

  const writer: Writer = {
    set: (key, value) => store.set(key, JSON.stringify(value)).catch(refuse),
    remove: (key) => store.remove(key).catch(refuse),
  };

  function enqueue<T>(step: () => Promise<T>): Promise<T> {
    const outcome = last.then(step);
    last = outcome;
    return outcome;
  }

  async function attempt(name: string, task: Task): Promise<boolean> {
    try {
      await task(writer);
      failed.delete(name);
    } catch (error) {
      const why: WriteFailure =
        error instanceof StoreError ? { kind: 'store' } : { kind: 'bug', error };
      if (failed.get(name)?.why.kind !== why.kind) log(`Could not store "${name}"`, error);
      failed.set(name, { task, why });
    }
    failure.setState([...failed.values()].at(-1)?.why, true);
    return !failed.has(name);
  }

  return {
    failure,
    run: (name, task) => enqueue(() => attempt(name, task)),
    retry: () =>
      enqueue(async () => {
        for (const [name, { task }] of [...failed]) await attempt(name, task);
      }),
  };
}
