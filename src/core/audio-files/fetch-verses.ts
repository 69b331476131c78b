import { audioPath } from '../../catalog/audio-source';
import { range } from '../../quran/numbers';
import type { VerseKey } from '../../quran/verse-key';
import { DownloadError, failureOf, type Failure } from '../downloads/failure';
import type { Transfer } from '../downloads/transfer';
import type { FilesPort } from '../ports/files';
import { finishedVerses, pendingVerses, renewalAfter, type AudioDownload, type ChangeDownload } from './audio-download';
import { downloadedPath } from './paths';
import { bytesOf } from './sizes';
import { overlap, union, verseSet, versesOf, without, type VerseSet } from './verse-set';

/** The files are small, so one at a time would spend most of the wait on latency. */
const FILES_AT_ONCE = 3;

interface Job {
  signal: AbortSignal;
  change: ChangeDownload;
  /** The record as it stands now. */
  latest(): AudioDownload | undefined;
}

const holds = (set: VerseSet, verse: VerseKey): boolean => overlap(verseSet(verse), set).length > 0;

/** Another tab may have fetched or removed it meanwhile. */
const isAwaited = (held: AudioDownload | undefined, verse: VerseKey): boolean =>
  !!held && holds(without(held.wanted, finishedVerses(held)), verse);

function withVerse(held: AudioDownload, verse: VerseKey, addedBytes: number): Partial<AudioDownload> {
  if (!isAwaited(held, verse)) return {};
  const done = verseSet(verse);
  return {
    have: union(held.have, done),
    renewal: renewalAfter(held, done),
    bytes: Math.max(0, held.bytes + addedBytes),
  };
}

/** Fetches a download's pending verses. Rejects with what stopped it, once no file is under way. */
export async function fetchVerses(
  { files, transfer }: { files: FilesPort; transfer: Transfer },
  download: AudioDownload,
  { signal, change, latest }: Job,
): Promise<void> {
  const { source, have, renewal } = download;
  const pending = pendingVerses(download);
  // An update's files take the room of those they replace.
  if (bytesOf(source, without(pending, have)) > (await files.freeBytes())) throw new DownloadError('storage-full');
  const verses = versesOf(pending).reverse();
  let stoppedBy: Failure | undefined;

  /** Resolves with the bytes that the device gained. */
  async function fetchFile(verse: VerseKey): Promise<number> {
    const to = downloadedPath(source.id, verse);
    const replaced = holds(have, verse) ? ((await files.size(to)) ?? 0) : 0;
    const anew = holds(renewal?.verses ?? [], verse);
    return (await transfer({ from: audioPath(source.id, verse), to, anew, signal })) - replaced;
  }

  async function fetchVerse(verse: VerseKey): Promise<void> {
    const result = await fetchFile(verse).catch(failureOf);
    if (typeof result === 'number') change((held) => withVerse(held, verse, result));
    else if (result !== 'unavailable' && result !== 'damaged') stoppedBy ??= result;
    else change(({ lacking }) => ({ lacking: union(lacking, verseSet(verse)) }));
  }

  async function work(): Promise<void> {
    for (let verse = verses.pop(); verse && !stoppedBy && !signal.aborted; verse = verses.pop())
      if (isAwaited(latest(), verse)) await fetchVerse(verse);
  }

  await Promise.all(range(1, FILES_AT_ONCE).map(work));
  if (stoppedBy) throw new DownloadError(stoppedBy);
}
