import * as v from 'valibot';
import type { AudioSource } from '../../catalog/audio-source';
import { failureOf, isNetworkFailure } from '../downloads/failure';
import { onReconnect, type Connection } from '../downloads/reconnect';
import type { Transfer } from '../downloads/transfer';
import { createKeyedTurns } from '../downloads/turns';
import type { FilesPort } from '../ports/files';
import type { StoragePort } from '../ports/storage';
import { createStoredValue, type ReadableStore } from '../records/stored-value';
import {
  afterAsking,
  AudioDownloadSchema,
  isGivenUp,
  keptAfterRemoving,
  pendingVerses,
  renewalAfter,
  withBasmala,
  type AudioDownload,
  type ChangeDownload,
} from './audio-download';
import { fetchVerses } from './fetch-verses';
import { downloadedPath } from './paths';
import { removeUnwanted } from './remove-unwanted';
import { recordedVerses } from './sizes';
import { overlap, versesOf, without, type VerseSet } from './verse-set';

/** By source id. */
export type AudioDownloadsState = Readonly<Record<string, AudioDownload>>;

/** The commands never reject: they resolve when the work has ended, and the state tells how. */
export interface AudioDownloads extends ReadableStore<AudioDownloadsState> {
  /** Restores the state, and goes on with what was interrupted. */
  load(): Promise<void>;
  /** Gets those of `verses` that the source has, or else all that it has. The rest of a given-up download is dropped. */
  download(source: AudioSource, verses?: VerseSet): Promise<void>;
  /** Goes on after a pause or a failure, and tries the files that failed again. */
  resume(sourceId: string): Promise<void>;
  /** Replaces what was downloaded with a newer version's files. Each old one stays until its new one is whole. */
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
  const wantedOf = (id: string): VerseSet => store.getState()[id]?.wanted ?? [];
  const hasShrunk = (id: string, before: VerseSet): boolean => without(before, wantedOf(id)).length > 0;
  const tidy = (id: string): Promise<void> => removeUnwanted(ports.files, id, () => wantedOf(id)).catch(() => {});

  async function run(id: string, signal: AbortSignal): Promise<void> {
    const latest = (): AudioDownload | undefined => store.getState()[id];
    const download = latest();
    if (!download || download.failure) return;
    // Another tab's Cancel or Delete shows only in the record.
    const stopWatching = store.subscribe(() => {
      if (!signal.aborted && (isGivenUp(latest()) || hasShrunk(id, download.wanted))) void start(id);
    });
    const change = changer(id);
    const failure = await fetchVerses(ports, download, { signal, change, latest }).catch(failureOf);
    stopWatching();
    if (failure && !signal.aborted) change(() => ({ failure }));
    // Files may have arrived after that tab removed theirs, and before its news came.
    await store.load();
    if (hasShrunk(id, download.wanted)) await tidy(id);
  }

  /** Stops the source's job, and starts one for whatever its record still asks for. */
  function start(id: string): Promise<void> {
    jobs.get(id)?.abort();
    const job = new AbortController();
    jobs.set(id, job);
    return inTurn(id, () => run(id, job.signal));
  }

  function download(source: AudioSource, verses = recordedVerses(source)): Promise<void> {
    const { id } = source;
    const before = wantedOf(id);
    const added = overlap(withBasmala(verses), recordedVerses(source));
    void update((all) => ({ ...all, [id]: afterAsking(all[id], source, added) }));
    if (hasShrunk(id, before)) void inTurn(id, () => tidy(id));
    return start(id);
  }

  function resume(id: string): Promise<void> {
    changer(id)(() => ({ failure: undefined, lacking: [] }));
    return start(id);
  }

  async function removeVerses(id: string, verses?: VerseSet): Promise<void> {
    const held = store.getState()[id];
    const kept = held && verses ? keptAfterRemoving(held, verses) : [];
    // The record goes first, so that nothing is promised for offline that is gone.
    if (kept.length === 0) void update(({ [id]: _removed, ...others }) => others);
    else {
      const dropped = without(held.wanted, kept);
      let freed = 0;
      for (const verse of versesOf(overlap(held.have, dropped)))
        freed += (await ports.files.size(downloadedPath(id, verse))) ?? 0;
      changer(id)((now) => ({
        wanted: without(now.wanted, dropped),
        have: without(now.have, dropped),
        lacking: without(now.lacking, dropped),
        renewal: renewalAfter(now, dropped),
        bytes: Math.max(0, now.bytes - freed),
      }));
    }
    await tidy(id);
  }

  async function remove(id: string, verses?: VerseSet): Promise<void> {
    jobs.get(id)?.abort();
    await inTurn(id, () => removeVerses(id, verses)).catch(() => {});
    void start(id);
  }

  async function renew(source: AudioSource): Promise<void> {
    const { id, version } = source;
    const withdrawn = without(wantedOf(id), recordedVerses(source));
    if (withdrawn.length > 0) await remove(id, withdrawn);
    changer(id)((held) =>
      held.version < version ? { source, version, renewal: { from: held.version, verses: held.wanted } } : {},
    );
    await resume(id);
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
    renew,
  };
}
