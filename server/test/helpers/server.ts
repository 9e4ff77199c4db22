import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

const START_TIMEOUT_MS = 60_000;

// Found by its workspace name: Playwright loads this file as CommonJS, with no import.meta.
const serverFolder = path.dirname(
  createRequire(path.resolve('package.json')).resolve('rebond-feedback-server/package.json'),
);

type Env = Record<string, string>;

const nodeArguments = (entry: string) => ['--import', 'tsx', `src/${entry}.ts`];

const processOptions = (env: Env) => ({
  cwd: serverFolder,
  env: { ...process.env, HOST: '', PORT: '0', RATE_LIMIT: '', TRUST_PROXY: '', ...env },
});

/** Runs an entry point until it exits by itself. */
export function runToEnd(entry: 'main' | 'read', env: Env) {
  return spawnSync(process.execPath, nodeArguments(entry), {
    ...processOptions(env),
    encoding: 'utf8',
    timeout: START_TIMEOUT_MS,
  });
}

/** Starts the real server process on loopback, on a free port unless one is given. */
export async function startServer(
  databaseUrl: string,
  { port = 0, env = {} }: { port?: number; env?: Env } = {},
) {
  const child = spawn(
    process.execPath,
    nodeArguments('main'),
    processOptions({ DATABASE_URL: databaseUrl, PORT: String(port), ...env }),
  );
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const deadline = setTimeout(() => child.kill('SIGKILL'), START_TIMEOUT_MS);

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk) => {
        output += chunk;
        const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    exitCode.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  }).finally(() => clearTimeout(deadline));

  return {
    url,
    port: Number(new URL(url).port),
    output: () => output,
    /** Resolves with the exit code, which is null after a kill. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
