import { createScratchSchema } from './database';
import { startServer } from './server';

/** A scratch schema that is dropped when the test ends. */
export async function schemaFor(test) {
  const schema = await createScratchSchema();
  test.after(() => schema.drop());
  return schema;
}

/** A server that is killed when the test ends. */
export async function serverFor(test, databaseUrl, options = {}) {
  const server = await startServer(databaseUrl, options);
  test.after(() => server.stop('SIGKILL'));
  return server;
}
