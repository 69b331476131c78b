import * as v from 'valibot';
import type { AudioSource } from '../../catalog/audio-source';
import { failureOf, isNetworkFailure } from '../downloads/failure';
import { onReconnect, type Connection } from '../downloads/reconnect';
import type { Transfer } from '../downloads/transfer';
import { createKeyedTurns } from '../downloads/turns';
import type { FilesPort } from '../ports/files';
import type { StoragePort } from '../ports/storage';
import { createStoredValue, type ReadableStore } from '../records/stored-value';
import { AudioDownloadSchema, pendingVerses, type AudioDownload, type ChangeDownload } from './audio-download';
import { fetchVerses } from './fetch-verses';
import { sourceFolder, surahFolder } from './paths';
import { recordedVerses } from './sizes';
import { overlap, surahSet, union, without, type VerseSet } from './verse-set';

/** By source id. */
export type AudioDownloadsState = Readonly<Record<string, AudioDownload>>;

/** The commands never reject: they resolve when the work has ended, and the state tells how. */
export interface AudioDownloads extends ReadableStore<AudioDownloadsState> {
  /** Restores the state, and goes on with what was interrupted. */
  load(): Promise<void>;
  /** Gets those of `verses` that the source has, or else all that it has. */
  download(source: AudioSource, verses?: VerseSet): Promise<void>;
  /** Goes on after a pause or a failure, and tries the files that failed again. */
  resume(sourceId: string): Promise<void>;
  pause(sourceId: string): void;
  /** Removes one surah, or the whole source. */
  remove(sourceId: string, surah?: number): Promise<void>;
}

interface Ports extends Connection {
  files: FilesPort;
  storage: StoragePort;
  transfer: Transfer;
}

export function createAudioDownloads(ports: Ports): AudioDownloads {
  const { update, ...store } = createStoredValue<AudioDownloadsState>({
    storage: ports.storage,
    key: 'audio-downloads',
    version: 1,
    schema: v.record(v.string(), AudioDownloadSchema),
    initial: {},
  });
  const inTurn = createKeyedTurns();
  const jobs = new Map<string, AbortController>();
  const changer =
    (id: string): ChangeDownload =>
    (change) =>
      void update((all) => (all[id] ? { ...all, [id]: { ...all[id], ...change(all[id]) } } : all));

  function start(id: string): Promise<void> {
    jobs.get(id)?.abort();
    const job = new AbortController();
    jobs.set(id, job);
    return inTurn(id, async () => {
      const download = store.getState()[id];
      if (!download || download.failure) return;
      const change = changer(id);
      const failure = await fetchVerses(ports, download, { signal: job.signal, change }).catch(failureOf);
      if (failure && !job.signal.aborted) change(() => ({ failure }));
    });
  }

  function download(source: AudioSource, verses = recordedVerses(source)): Promise<void> {
    const fresh = { version: source.version, wanted: [], have: [], bytesBySurah: {} };
    const added = overlap(verses, recordedVerses(source));
    void update((all) => {
      const { version, wanted, have, bytesBySurah } = all[source.id] ?? fresh;
      return {
        ...all,
        [source.id]: { source, version, wanted: union(wanted, added), have, lacking: [], bytesBySurah },
      };
    });
    return start(source.id);
  }

  function resume(id: string): Promise<void> {
    changer(id)(() => ({ failure: undefined, lacking: [] }));
    return start(id);
  }

  function forget(id: string, surah?: number): void {
    void update(({ [id]: held, ...others }) => {
      if (!held || !surah) return others;
      const [wanted, have, lacking] = [held.wanted, held.have, held.lacking].map((set) =>
        without(set, surahSet(surah)),
      );
      const bytesBySurah = { ...held.bytesBySurah, [surah]: 0 };
      return wanted.length > 0 ? { ...others, [id]: { ...held, wanted, have, lacking, bytesBySurah } } : others;
    });
  }

  async function removeFiles(id: string, surah?: number): Promise<void> {
    const { files } = ports;
    for (const each of surah ? [surah] : await files.list(sourceFolder(id))) {
      await files.remove(surahFolder(id, Number(each)));
    }
  }

  function resumeInterrupted(atStart: boolean): void {
    for (const [id, held] of Object.entries(store.getState())) {
      if (held.failure ? isNetworkFailure(held.failure) : atStart && pendingVerses(held).length > 0) void resume(id);
    }
  }

  onReconnect(ports, () => resumeInterrupted(false));

  return {
    ...store,
    load: () => store.load().then(() => resumeInterrupted(true)),
    download,
    resume,
    pause(id) {
      jobs.get(id)?.abort();
      changer(id)(() => ({ failure: 'cancelled' }));
    },
    async remove(id, surah) {
      jobs.get(id)?.abort();
      await inTurn(id, async () => {
        // Forgotten first, so that nothing is promised for offline that is gone.
        forget(id, surah);
        await removeFiles(id, surah).catch(() => {});
      });
      void start(id);
    },
  };
}
