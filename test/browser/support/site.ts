import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

const TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.json': 'application/json',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wav': 'audio/wav',
};

/** Serves a web build on loopback as a host would: any unknown path gives the app. */
export async function startHost(folder: string) {
  const server = createServer((request, response) => {
    if (request.url === '/empty') return response.setHeader('content-type', 'text/html').end();
    const asked = join(folder, new URL(request.url ?? '/', 'http://localhost').pathname);
    const file = statSync(asked, { throwIfNoEntry: false })?.isFile()
      ? asked
      : join(folder, 'index.html');
    response.setHeader('content-type', TYPES[extname(file)] ?? 'application/octet-stream');
    createReadStream(file).pipe(response);
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  server.unref();
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export const serveBuild = async (folder: string) => (await startHost(folder)).address;
