import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import { createHmac, randomBytes } from 'node:crypto';

export function rateLimitOptions(requestsPerMinute: number): RateLimitPluginOptions {
  const secret = randomBytes(32);
  return {
    max: requestsPerMinute,
    timeWindow: '1 minute',
    // Counters go under a keyed hash, so that no address outlives its request.
    keyGenerator: (request) => createHmac('sha256', secret).update(request.ip).digest('base64'),
    // Not 429: the app gives up on any 4xx.
    errorResponseBuilder: (_request, { after }) =>
      Object.assign(new Error(`Too many requests. Try again in ${after}.`), { statusCode: 503 }),
  };
}
