import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { nameWorkerInPage, writeServiceWorker } from './service-worker';

/** Exports the web app and makes it work offline. It takes the options of `expo export`. */
async function buildWeb(args: string[]): Promise<void> {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error('Run this with "npm run build:web"');
  const expoExport = [npm, 'run', 'expo', '--', 'export', '--platform', 'web', ...args];
  execFileSync(process.execPath, expoExport, { stdio: 'inherit' });

  const options = { 'output-dir': { type: 'string', default: 'dist' } } as const;
  const folder = String(parseArgs({ args, options, strict: false }).values['output-dir']);
  nameWorkerInPage(folder);
  await writeServiceWorker(folder);
}

void buildWeb(process.argv.slice(2));
