import { audioPath } from '../../catalog/audio-source';
import { range } from '../../quran/numbers';
import type { VerseKey } from '../../quran/verse-key';
import { DownloadError, failureOf, type Failure } from '../downloads/failure';
import type { Transfer } from '../downloads/transfer';
import type { FilesPort } from '../ports/files';
import { pendingVerses, type AudioDownload, type ChangeDownload } from './audio-download';
import { downloadedPath } from './paths';
import { bytesOf } from './sizes';
import { overlap, union, verseSet, versesOf } from './verse-set';

/** The files are small, so one at a time would spend most of the wait on latency. */
const FILES_AT_ONCE = 3;

function withVerse({ wanted, have, bytes }: AudioDownload, verse: VerseKey, size: number): Partial<AudioDownload> {
  const countedByAnotherTab = overlap(verseSet(verse), have).length > 0;
  const isDropped = overlap(verseSet(verse), wanted).length === 0;
  return countedByAnotherTab || isDropped ? {} : { have: union(have, verseSet(verse)), bytes: bytes + size };
}

/** Fetches a download's pending verses. Rejects with what stopped it, once no file is under way. */
export async function fetchVerses(
  { files, transfer }: { files: FilesPort; transfer: Transfer },
  download: AudioDownload,
  { signal, change }: { signal: AbortSignal; change: ChangeDownload },
): Promise<void> {
  const { source } = download;
  const pending = pendingVerses(download);
  if (bytesOf(source, pending) > (await files.freeBytes())) throw new DownloadError('storage-full');
  const verses = versesOf(pending).reverse();
  let stoppedBy: Failure | undefined;

  async function fetchVerse(verse: VerseKey): Promise<void> {
    const job = { from: audioPath(source.id, verse), to: downloadedPath(source.id, verse), signal };
    const result = await transfer(job).catch(failureOf);
    if (typeof result === 'number') change((held) => withVerse(held, verse, result));
    else if (result !== 'unavailable' && result !== 'damaged') stoppedBy ??= result;
    else change(({ lacking }) => ({ lacking: union(lacking, verseSet(verse)) }));
  }

  async function work(): Promise<void> {
    for (let verse = verses.pop(); verse && !stoppedBy && !signal.aborted; verse = verses.pop())
      await fetchVerse(verse);
  }

  await Promise.all(range(1, FILES_AT_ONCE).map(work));
  if (stoppedBy) throw new DownloadError(stoppedBy);
}
