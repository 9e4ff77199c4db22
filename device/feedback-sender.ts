import { FeedbackRefused, type FeedbackSender } from '@/services/ports';

const TIMEOUT_MS = 10_000;
const MAX_REASON_LENGTH = 200;
const SECURE_OR_LOOPBACK = /^(https:\/\/.|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

/** None without a usable address: phones refuse plain HTTP, and anyone could read it. */
export function createFeedbackSender(baseURL = ''): FeedbackSender | undefined {
  if (!SECURE_OR_LOOPBACK.test(baseURL)) return undefined;
  return {
    async send({ id, text, createdAt }) {
      // Kept out of the start. If a browser cannot fetch it, the message stays queued.
      const { create, isAxiosError } = await import('axios');
      // On iOS axios's own timeout restarts with every byte, so a slow answer would hold the queue.
      const deadline = new AbortController();
      const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
      try {
        await create({ baseURL }).post(
          '/feedback',
          { id, text, createdAt },
          { signal: deadline.signal },
        );
        return 'sent';
      } catch (error) {
        const answer = isAxiosError<{ message?: string } | null>(error)
          ? error.response
          : undefined;
        if (!answer || answer.status < 400 || answer.status >= 500) throw error;
        const reason = `${answer.status} ${answer.data?.message ?? answer.statusText ?? ''}`;
        throw new FeedbackRefused(reason.trim().slice(0, MAX_REASON_LENGTH));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
