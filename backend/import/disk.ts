import { mkdir, readdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const ifAbsent =
  <T>(fallback: T) =>
  (error: NodeJS.ErrnoException): T => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };

export const readIfPresent = (file: string): Promise<Buffer | undefined> => readFile(file).catch(ifAbsent(undefined));

export const listIfPresent = (folder: string): Promise<string[]> => readdir(folder).catch(ifAbsent([]));

/** The file appears whole or not at all, however the run ends. */
export async function writeWhole(file: string, data: string | Buffer): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFileAtomic(file, data);
}
