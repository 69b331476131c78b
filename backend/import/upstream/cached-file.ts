import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sha256 } from '../../../tools/source/packages';
import { readIfPresent, writeWhole } from '../disk';

interface Progress {
  /** The ETag or date that tells the server which file these bytes are from. */
  validator?: string;
  complete: boolean;
}

/** What has arrived of one URL. It is on disk, so that a later run carries on. */
export interface CachedFile {
  held(): Promise<(Progress & { data: Buffer }) | undefined>;
  restart(validator: string | undefined): Promise<void>;
  append(chunk: Uint8Array): Promise<void>;
  finish(validator: string | undefined): Promise<void>;
  discard(): Promise<void>;
}

export function cachedFile(dir: string, url: string): CachedFile {
  const dataFile = join(dir, sha256(url));
  const progressFile = `${dataFile}.json`;
  const note = (progress: Progress): Promise<void> => writeWhole(progressFile, JSON.stringify(progress));
  const discard = async (): Promise<void> => {
    for (const file of [progressFile, dataFile]) await rm(file, { force: true });
  };

  return {
    async held() {
      const [progress, data] = await Promise.all([readIfPresent(progressFile), readIfPresent(dataFile)]);
      return progress && data && { ...(JSON.parse(progress.toString()) as Progress), data };
    },
    async restart(validator) {
      await discard();
      await note({ validator, complete: false });
    },
    append: (chunk) => appendFile(dataFile, chunk),
    finish: (validator) => note({ validator, complete: true }),
    discard,
  };
}
