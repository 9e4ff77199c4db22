import { buildApp } from './app';
import { describeError } from './describe-error';
import { readSettings } from './settings';
import { closeOnSignals } from './shutdown';

try {
  const settings = readSettings(process.env);
  const app = await buildApp(settings);
  closeOnSignals(app);
  await app.listen({ host: settings.host, port: settings.port });
} catch (error) {
  console.error(`The feedback server cannot start. ${describeError(error)}`);
  process.exit(1);
}
