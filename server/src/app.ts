import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import type { FastifyInstance } from 'fastify';

import { describeError } from './describe-error';
import { MAX_BODY_BYTES } from './message';
import { rateLimitOptions } from './rate-limit';
import { addRoutes } from './routes';
import type { Settings } from './settings';
import { FeedbackStore } from './store';

/** Longer than the app waits, so that it never reads the 408 as a refusal. */
const REQUEST_TIMEOUT_MS = 30_000;

export async function buildApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    logger: true,
    // Fastify's request lines hold the sender's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false } },
  });
  await app.register(cors, { methods: ['POST'], exposedHeaders: ['Retry-After'] });
  await app.register(rateLimit, rateLimitOptions(settings.requestsPerMinute));

  const store = new FeedbackStore(settings.databaseUrl);
  app.addHook('onReady', () =>
    store.checkReady().catch((error: unknown) => {
      app.log.error(`Answering 503 until the database is available: ${describeError(error)}`);
    }),
  );
  app.addHook('onClose', () => store.close());
  addRoutes(app, store);
  return app;
}
