import type { FastifyInstance } from 'fastify';

/** Finishes the requests under way, then lets the process end. */
export function closeOnSignals(app: FastifyInstance): void {
  // Not `once`: under npm, Ctrl-C can arrive from the terminal and again from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());

  // A connection kept alive after its last answer would hold the process for over a minute.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
}
