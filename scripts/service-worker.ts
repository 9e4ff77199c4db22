import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW, type ManifestTransform } from 'workbox-build';

const WORKER_FILE = 'sw.js';

const integrityOf = (file: string): string =>
  `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;

/** The app registers a worker only where its page names one, so never from a development server. */
export function nameWorkerInPage(folder: string): void {
  const page = join(folder, 'index.html');
  const tag = `<meta name="service-worker" content="/${WORKER_FILE}">`;
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tag}</head>`));
}

/** A new version waits until every tab has closed, so it never meets an open session. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // Halfway through an upload a host serves a mix of two versions, which must not be kept.
  const addIntegrity: ManifestTransform = (files) => ({
    manifest: files.map((file) => ({ ...file, integrity: integrityOf(join(folder, file.url)) })),
  });

  const { count, size, warnings } = await generateSW({
    swDest: join(folder, WORKER_FILE),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default skips node_modules, and Expo exports the fonts under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // A file named after its content may come from the browser's cache, not be downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
    manifestTransforms: [addIntegrity],
    navigateFallback: 'index.html',
    // The very first page can then lose the network too.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${WORKER_FILE} holds ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}
