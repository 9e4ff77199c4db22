import { createWriteQueue } from '@/services/storage/write-queue';
import { settle } from '@/test/unit/support/app';

const failingOnce = () => jest.fn().mockRejectedValueOnce(new Error('Full'));

it('starts a task only when the one before is over', async () => {
  const queue = createWriteQueue();
  const done: string[] = [];
  void queue.run('slow', () => settle().then(() => void done.push('slow')));
  await queue.run('quick', async () => void done.push('quick'));
  expect(done).toEqual(['slow', 'quick']);
});

it('goes on past a failed task, and is failing until that one is retried', async () => {
  const queue = createWriteQueue();
  expect(await queue.run('players', failingOnce())).toBe(false);
  expect(await queue.run('zones', jest.fn())).toBe(true);
  expect(queue.failing.getState()).toBe(true);
  await queue.retry();
  expect(queue.failing.getState()).toBe(false);
});

it('never retries a task that a later one of its name has replaced', async () => {
  const queue = createWriteQueue();
  const stale = failingOnce();
  await Promise.all([queue.run('open', stale), queue.run('open', jest.fn()), queue.retry()]);
  expect(stale).toHaveBeenCalledTimes(1);
});
