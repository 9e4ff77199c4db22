import { createStore, type StoreApi } from 'zustand/vanilla';

import { withoutOldestSent, type FeedbackMessage } from '@/rules/feedback';

import { newId } from './ids';
import { FeedbackRefused, type Device, type FeedbackSender } from './ports';
import { plainCodec } from './storage/codecs/codec';
import { openCollection } from './storage/collection';
import * as format from './storage/formats/format-2';
import type { Storage } from './storage/storage';

export interface FeedbackService {
  /** Oldest first. */
  state: StoreApi<readonly FeedbackMessage[]>;
  /** Tells why a message is still queued. */
  delivery: StoreApi<{ online: boolean; sending: boolean }>;
  canSend: boolean;
  submit(text: string): void;
  /** Queues the message again if it was refused, and tries at once. */
  sendNow(id: string): void;
  remove(id: string): void;
}

type Outcome = Pick<FeedbackMessage, 'status' | 'refusedWith'>;

async function deliver(
  sender: FeedbackSender,
  { id, text, createdAt }: FeedbackMessage,
  log: Device['log'],
): Promise<Outcome> {
  try {
    return { status: await sender.send({ id, text, createdAt }) };
  } catch (error) {
    log('Could not send a message', error);
    return error instanceof FeedbackRefused
      ? { status: 'failed', refusedWith: error.status }
      : { status: 'queued' };
  }
}

export function openFeedback(storage: Storage, device: Device): FeedbackService {
  const sender = device.feedbackSender;
  const codec = plainCodec<FeedbackMessage>(format.feedbackMessage);
  const messages = openCollection(storage, { name: 'feedback', codec });
  const all = messages.state.getState;
  const delivery = createStore(() => ({ online: true, sending: false }));
  let lastRound = Promise.resolve();

  function mark(id: string, { status, refusedWith }: Outcome): void {
    void messages.update((one) =>
      one.id === id && one.status !== 'sent' ? { ...one, status, refusedWith } : one,
    );
  }

  async function sendQueued(): Promise<void> {
    const next = all().find(({ status }) => status === 'queued');
    if (!sender || !next) return;
    delivery.setState({ sending: true });
    if (!(await messages.ensureStored())) return;
    const wasRemovedMeanwhile = all().every(({ id }) => id !== next.id);
    if (wasRemovedMeanwhile) return sendQueued();
    const outcome = await deliver(sender, next, device.log);
    if (outcome.status === 'queued') return;
    mark(next.id, outcome);
    await sendQueued();
  }

  // Rounds take turns, so that triggers which overlap send nothing twice.
  function startRound(): void {
    lastRound = lastRound.then(sendQueued).then(() => delivery.setState({ sending: false }));
  }

  startRound();
  device.activity.onChange((inForeground) => inForeground && startRound());
  device.network.onChange((online) => {
    delivery.setState({ online });
    if (online) startRound();
  });
  storage.queue.failure.subscribe((failure) => !failure && startRound());

  return {
    state: messages.state,
    delivery,
    canSend: sender !== undefined,
    submit(text) {
      const createdAt = device.clock.now().toISOString();
      const message = { id: newId(device), text: text.trim(), createdAt };
      void messages.set([...withoutOldestSent(all()), { ...message, status: 'queued' }]);
      startRound();
    },
    sendNow(id) {
      mark(id, { status: 'queued' });
      startRound();
    },
    remove: (id) => void messages.removeWhere((message) => message.id === id),
  };
}
