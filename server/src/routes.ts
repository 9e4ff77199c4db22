import type { FastifyInstance, FastifyReply } from 'fastify';

import { describeError } from './describe-error';
import { messageSchema } from './message';
import type { Message } from './message';
import type { FeedbackStore } from './store';

const RETRY_AFTER_SECONDS = 30;

export function addRoutes(app: FastifyInstance, store: FeedbackStore): void {
  app.post<{ Body: Message }>(
    '/feedback',
    { schema: { body: messageSchema } },
    async (request, reply) => {
      await orUnavailable(store.save(request.body), reply);
      return reply.code(204).send();
    },
  );

  app.get('/health', async (_request, reply) => {
    await orUnavailable(store.checkReady(), reply);
    return { status: 'ok' };
  });
}

/** Turns any database failure into a 503, which leaves the message in the app's queue. */
async function orUnavailable(query: Promise<void>, reply: FastifyReply): Promise<void> {
  try {
    await query;
  } catch (error) {
    reply.log.error(`The database is unavailable: ${describeError(error)}`);
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    throw Object.assign(new Error('The database is unavailable.'), { statusCode: 503 });
  }
}
