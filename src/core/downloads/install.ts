import { packPath, type PackEntry } from '../../catalog/pack-entry';
import type { FilesPort } from '../ports/files';
import { DownloadError } from './failure';
import { packFile } from './pack-files';
import { wireBytes } from './pack-state';
import { MAX_FILE_BYTES, PART_SUFFIX, type Transfer, type TransferJob } from './transfer';

type Watching = Pick<TransferJob, 'signal' | 'onProgress'>;

/** On the web this code is fetched too, so it can fail as a download does. */
const loadCode = () =>
  Promise.all([import('./inflate'), import('./parse-pack')]).catch((cause) => new DownloadError('unreachable', cause));

/** Brings a pack to its `packFile`, checked against the catalog and by its parser. Safe to stop at any point. */
export async function installPack(
  { files, transfer }: { files: FilesPort; transfer: Transfer },
  entry: PackEntry,
  watching: Watching,
): Promise<void> {
  const { kind, sizeBytes, sha256, gzip } = entry;
  const file = packFile(entry);
  if ((await files.size(file)) !== undefined) return;
  if (Math.max(sizeBytes, wireBytes(entry)) > MAX_FILE_BYTES) throw new DownloadError('damaged', 'Too large');

  const unchecked = `${file}.new`;
  const job = gzip
    ? { from: `${packPath(entry)}.gz`, to: `${file}.gz`, expected: gzip }
    : { from: packPath(entry), to: unchecked, expected: sha256 ? { sizeBytes, sha256 } : undefined };
  const held = (await files.size(job.to + PART_SUFFIX)) ?? 0;
  if ((await files.freeBytes()) < sizeBytes + (gzip?.sizeBytes ?? 0) - held) throw new DownloadError('storage-full');

  const [code] = await Promise.all([loadCode(), transfer({ ...job, ...watching })]);
  if (code instanceof DownloadError) throw code;
  const [{ inflateFile }, { parsePack }] = code;
  if (gzip) {
    await inflateFile(files, job.to, unchecked, sizeBytes);
    if (sha256 && (await files.sha256(unchecked)) !== sha256) throw new DownloadError('damaged', 'Wrong hash');
  }
  if (kind !== 'font') parsePack(kind, entry, await files.readText(unchecked));
  await files.move(unchecked, file);
}
