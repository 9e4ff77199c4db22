import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { WORKER_FILE } from './service-worker';

/** The first screen waits for the fonts, which would otherwise wait for the script to run. */
function fontPreloads(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ttf'))
    .map(
      (file) => `<link rel="preload" as="font" href="/${file.replaceAll(sep, '/')}" crossorigin>`,
    )
    .sort();
}

/** Names in the exported page the files that a development server does not have. */
export function completePage(folder: string): void {
  const page = join(folder, 'index.html');
  const tags = [`<meta name="service-worker" content="/${WORKER_FILE}">`, ...fontPreloads(folder)];
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags.join('\n')}</head>`));
}
