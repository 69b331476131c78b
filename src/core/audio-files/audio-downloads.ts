import * as v from 'valibot';
import type { AudioSource } from '../../catalog/audio-source';
import { failureOf, isNetworkFailure } from '../downloads/failure';
import { onReconnect, type Connection } from '../downloads/reconnect';
import { PART_SUFFIX, type Transfer } from '../downloads/transfer';
import { createKeyedTurns } from '../downloads/turns';
import type { FilesPort } from '../ports/files';
import type { StoragePort } from '../ports/storage';
import { createStoredValue, type ReadableStore } from '../records/stored-value';
import {
  AudioDownloadSchema,
  keptAfterRemoving,
  pendingVerses,
  withBasmala,
  type AudioDownload,
  type ChangeDownload,
} from './audio-download';
import { fetchVerses } from './fetch-verses';
import { downloadedPath, sourceFolder } from './paths';
import { recordedVerses } from './sizes';
import { overlap, union, versesOf, without, type VerseSet } from './verse-set';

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
  /** Replaces what was downloaded with a newer version's files. */
  renew(source: AudioSource): Promise<void>;
  pause(sourceId: string): void;
  /** Removes `verses`, or else the whole source. */
  remove(sourceId: string, verses?: VerseSet): Promise<void>;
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
    const fresh = { version: source.version, wanted: [], have: [], bytes: 0 };
    const added = overlap(withBasmala(verses), recordedVerses(source));
    void update((all) => {
      const { version, wanted, have, bytes } = all[source.id] ?? fresh;
      return {
        ...all,
        [source.id]: { source, version, wanted: union(wanted, added), have, lacking: [], bytes },
      };
    });
    return start(source.id);
  }

  function resume(id: string): Promise<void> {
    changer(id)(() => ({ failure: undefined, lacking: [] }));
    return start(id);
  }

  async function removeVerses(id: string, verses?: VerseSet): Promise<void> {
    const { files } = ports;
    const held = store.getState()[id];
    const kept = held && verses ? keptAfterRemoving(held, verses) : [];
    // The record goes first, so that nothing is promised for offline that is gone.
    if (kept.length === 0) {
      void update(({ [id]: _removed, ...others }) => others);
      for (const surah of await files.list(sourceFolder(id))) await files.remove(`${sourceFolder(id)}/${surah}`);
      return;
    }
    const change = changer(id);
    change(({ have, lacking }) => ({ wanted: kept, have: overlap(have, kept), lacking: overlap(lacking, kept) }));
    let freed = 0;
    for (const verse of versesOf(without(held.wanted, kept))) {
      const path = downloadedPath(id, verse);
      const size = await files.size(path);
      await files.remove(size ? path : path + PART_SUFFIX);
      freed += size ?? 0;
    }
    change(({ bytes }) => ({ bytes: Math.max(0, bytes - freed) }));
  }

  async function remove(id: string, verses?: VerseSet): Promise<void> {
    jobs.get(id)?.abort();
    await inTurn(id, () => removeVerses(id, verses)).catch(() => {});
    void start(id);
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
    remove,
    async renew(source) {
      const wanted = store.getState()[source.id]?.wanted ?? [];
      await remove(source.id);
      await download(source, wanted);
    },
  };
}
