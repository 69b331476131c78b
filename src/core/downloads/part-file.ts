import type { FilesPort } from '../ports/files';
import { joinBytes } from './bytes';

const SMALLEST_WRITE_BYTES = 32 * 1024;

/** A file that is still growing. */
export interface PartFile {
  path: string;
  /** Counts the bytes that are not flushed yet. */
  size(): number;
  add(bytes: Uint8Array): Promise<void>;
  flush(): Promise<void>;
  discard(): Promise<void>;
}

export async function openPartFile(files: FilesPort, path: string): Promise<PartFile> {
  let written = (await files.size(path)) ?? 0;
  let size = written;
  const pending: Uint8Array[] = [];

  async function flush(): Promise<void> {
    if (pending.length > 0) await files.append(path, joinBytes(pending.splice(0)));
    written = size;
  }

  return {
    path,
    size: () => size,
    async add(bytes) {
      pending.push(bytes);
      size += bytes.length;
      // A browser copies the whole file to append to it, so writes grow with the file.
      if (size - written >= Math.max(SMALLEST_WRITE_BYTES, written / 8)) await flush();
    },
    flush,
    async discard() {
      pending.length = written = size = 0;
      await files.remove(path);
    },
  };
}
