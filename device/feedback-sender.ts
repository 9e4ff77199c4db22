import { FeedbackRefused, type FeedbackSender } from '@/services/ports';

const TIMEOUT_MS = 10_000;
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
        const status = (isAxiosError(error) && error.response?.status) || 0;
        throw status >= 400 && status < 500 ? new FeedbackRefused(status) : error;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
