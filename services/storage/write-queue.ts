import { createStore, type StoreApi } from 'zustand/vanilla';

/** Writes in an order of which any prefix is valid. It must be safe to run again. */
type Task = () => Promise<void>;

export interface WriteQueue {
  /** True while a task that failed has not since succeeded. */
  failing: StoreApi<boolean>;
  /** Runs the task after all earlier ones, and tells whether it succeeded. */
  run(name: string, task: Task): Promise<boolean>;
  retry(): Promise<void>;
}

/**
 * A failed task steps aside until it is retried or another of its name replaces it. Were it to
 * hold up the queue, a full store could never be emptied.
 */
export function createWriteQueue(): WriteQueue {
  const failing = createStore<boolean>(() => false);
  const failed = new Map<string, Task>();
  let last: Promise<unknown> = Promise.resolve();

  function enqueue<T>(step: () => Promise<T>): Promise<T> {
    const outcome = last.then(step);
    last = outcome;
    return outcome;
  }

  async function attempt(name: string, task: Task): Promise<boolean> {
    try {
      await task();
      failed.delete(name);
    } catch {
      failed.set(name, task);
    }
    failing.setState(failed.size > 0);
    return !failed.has(name);
  }

  return {
    failing,
    run: (name, task) => enqueue(() => attempt(name, task)),
    retry: () =>
      enqueue(async () => {
        for (const [name, task] of [...failed]) await attempt(name, task);
      }),
  };
}
