import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { FILE_URL, HASHED_FILE, HEALTH_PATH } from './file-paths';

export function registrationScript(): string {
  const entryPoints = [join(__dirname, 'register-worker.ts')];
  return buildSync({ entryPoints, bundle: true, minify: true, write: false }).outputFiles[0].text.trim();
}

/** Precaches the web build in `folder`. Packs and recordings are not its business: the app stores those itself. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const integrityOf = (url: string): string =>
    `sha256-${createHash('sha256')
      .update(readFileSync(join(folder, url)))
      .digest('base64')}`;

  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default skips node_modules, which is in the path of libraries' images.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED_FILE,
    // A release published midway through an installation fails it, and so cannot mix its files in.
    manifestTransforms: [
      (entries) => ({ manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(entry.url) })) }),
    ],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [FILE_URL, new RegExp(`^${HEALTH_PATH}$`)],
    // The first visit can go offline without a reload. A new version waits until the old one's last tab has closed.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}
