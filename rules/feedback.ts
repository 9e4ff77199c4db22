import { lengthOf } from './text';

export const MAX_FEEDBACK_LENGTH = 1000;
/** With the sent messages kept, this holds the stored list under 1 MB. */
export const MAX_UNSENT_MESSAGES = 100;
const SENT_MESSAGES_KEPT = 50;

export interface FeedbackMessage {
  id: string;
  text: string;
  createdAt: string;
  status: 'queued' | 'sent' | 'failed';
  /** The HTTP status with which the endpoint refused it. */
  refusedWith?: number;
}

export const feedbackLength = (text: string): number => lengthOf(text.trim());

export function feedbackFault(
  text: string,
  messages: readonly FeedbackMessage[],
): 'blank' | 'tooLong' | 'queueFull' | undefined {
  const length = feedbackLength(text);
  if (length === 0) return 'blank';
  if (length > MAX_FEEDBACK_LENGTH) return 'tooLong';
  const unsent = messages.filter(({ status }) => status !== 'sent');
  return unsent.length >= MAX_UNSENT_MESSAGES ? 'queueFull' : undefined;
}

export function withoutOldestSent(messages: readonly FeedbackMessage[]): FeedbackMessage[] {
  const oldest = messages.filter(({ status }) => status === 'sent').slice(0, -SENT_MESSAGES_KEPT);
  return messages.filter((message) => !oldest.includes(message));
}
