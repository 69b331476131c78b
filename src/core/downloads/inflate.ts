import { Gunzip } from 'fflate';
import type { FilesPort } from '../ports/files';
import { DownloadError } from './failure';
import { openPartFile } from './part-file';

/** Small enough that the screen stays alive between slices, and that a bomb is noticed before it fills the memory. */
const SLICE_BYTES = 16 * 1024;

export async function inflateFile(files: FilesPort, from: string, to: string, maxBytes: number): Promise<void> {
  const gzipped = await files.read(from);
  const part = await openPartFile(files, to);
  await part.discard();
  const inflated: Uint8Array[] = [];
  const gunzip = new Gunzip((bytes) => inflated.push(bytes));
  for (let at = 0; at < gzipped.length; at += SLICE_BYTES) {
    try {
      gunzip.push(gzipped.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= gzipped.length);
    } catch (cause) {
      throw new DownloadError('damaged', cause);
    }
    for (const bytes of inflated.splice(0)) {
      if (part.size() + bytes.length > maxBytes) throw new DownloadError('damaged', 'Too large');
      await part.add(bytes);
    }
  }
  await part.flush();
}
