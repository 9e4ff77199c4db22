import { createWriteQueue, type WriteQueue, type Writer } from '@/services/storage/write-queue';
import { createPhoneStore } from '@/test/stand-ins/phone-store';
import { settle } from '@/test/unit/support/app';

const log = jest.fn();
let queue: WriteQueue;

const refused = (writer: Writer) => writer.set('key', 'value');
const failingOnce = () => jest.fn().mockImplementationOnce(refused);

beforeEach(() => {
  const fullStore = Object.assign(createPhoneStore(), { capacityBytes: 0 });
  queue = createWriteQueue(fullStore, log.mockReset());
});

it('starts a task only when the one before is over', async () => {
  const done: string[] = [];
  void queue.run('slow', () => settle().then(() => void done.push('slow')));
  await queue.run('quick', async () => void done.push('quick'));
  expect(done).toEqual(['slow', 'quick']);
});

it('goes on past a failed task, and is failing until that one is retried', async () => {
  expect(await queue.run('players', failingOnce())).toBe(false);
  expect(await queue.run('zones', jest.fn())).toBe(true);
  expect(queue.failure.getState()).toEqual({ kind: 'store' });
  await queue.retry();
  expect(queue.failure.getState()).toBeUndefined();
});

it('never retries a task that a later one of its name has replaced', async () => {
  const stale = failingOnce();
  await Promise.all([queue.run('open', stale), queue.run('open', jest.fn()), queue.retry()]);
  expect(stale).toHaveBeenCalledTimes(1);
});

it('logs a refusal once however often it comes, and still logs a bug that follows', async () => {
  await Promise.all([queue.run('open', refused), queue.run('open', refused), queue.retry()]);
  expect(log).toHaveBeenCalledTimes(1);

  const bug = new TypeError();
  await queue.run('open', () => Promise.reject(bug));
  expect(log).toHaveBeenLastCalledWith(expect.stringContaining('open'), bug);
});
