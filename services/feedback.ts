import type { StoreApi } from 'zustand/vanilla';

import { withoutOldestSent, type FeedbackMessage } from '@/rules/feedback';

import { mergeById, newId } from './ids';
import { FeedbackRefused, type Device, type FeedbackSender } from './ports';
import { feedbackSchema } from './storage/schemas/records';
import type { Storage } from './storage/storage';
import { openStoredValue } from './storage/stored-value';

export interface FeedbackService {
  /** Oldest first. */
  state: StoreApi<readonly FeedbackMessage[]>;
  canSend: boolean;
  submit(text: string): void;
  tryAgain(id: string): void;
}

type Outcome = Pick<FeedbackMessage, 'status' | 'error'>;

async function deliver(
  sender: FeedbackSender,
  { id, text, createdAt }: FeedbackMessage,
): Promise<Outcome> {
  try {
    return { status: await sender.send({ id, text, createdAt }) };
  } catch (error) {
    return error instanceof FeedbackRefused
      ? { status: 'failed', error: error.message }
      : { status: 'queued' };
  }
}

export async function openFeedback(storage: Storage, device: Device): Promise<FeedbackService> {
  const sender = device.feedbackSender;
  const { state, set, ensureStored } = await openStoredValue<readonly FeedbackMessage[]>(storage, {
    collection: 'feedback',
    schema: feedbackSchema,
    initial: [],
    merge: mergeById,
  });
  let lastRound = Promise.resolve();

  function mark(id: string, { status, error }: Outcome): void {
    void set(
      state
        .getState()
        .map((message) => (message.id === id ? { ...message, status, error } : message)),
    );
  }

  async function sendQueued(): Promise<void> {
    const next = state.getState().find(({ status }) => status === 'queued');
    if (!sender || !next || !(await ensureStored())) return;
    const outcome = await deliver(sender, next);
    if (outcome.status === 'queued') return;
    mark(next.id, outcome);
    await sendQueued();
  }

  // Rounds take turns, so that triggers which overlap send nothing twice.
  function startRound(): void {
    lastRound = lastRound.then(sendQueued);
  }

  startRound();
  device.activity.onChange((inForeground) => inForeground && startRound());
  device.network.onChange((connected) => connected && startRound());
  storage.queue.failing.subscribe((failing) => !failing && startRound());

  return {
    state,
    canSend: sender !== undefined,
    submit(text) {
      const createdAt = device.clock.now().toISOString();
      const message: FeedbackMessage = {
        id: newId(device),
        text: text.trim(),
        createdAt,
        status: 'queued',
      };
      void set([...withoutOldestSent(state.getState()), message]);
      startRound();
    },
    tryAgain(id) {
      mark(id, { status: 'queued' });
      startRound();
    },
  };
}
