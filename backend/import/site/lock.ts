import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';

/** A killed run's lock is taken over after this long. */
const STALE_MS = 20_000;

/** Two runs at once could give one version two texts, and each would drop the other's packs from the catalog. */
export async function lockSite(dir: string, onWait: () => void): Promise<() => Promise<void>> {
  await mkdir(dir, { recursive: true });
  const options = { lockfilePath: join(dir, '.lock'), stale: STALE_MS, update: 2000 };
  const take = (retries: number): Promise<(() => Promise<void>) | undefined> =>
    lock(dir, { ...options, retries: { retries, factor: 1, minTimeout: 1000 } }).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code === 'ELOCKED') return undefined;
        throw error;
      },
    );

  let release = await take(0);
  if (!release) onWait();
  release ??= await take(STALE_MS / 1000 + 2);
  if (!release) throw new Error(`Another run is publishing to ${dir}. Try again when it has ended.`);
  return release;
}
