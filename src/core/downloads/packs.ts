import type { PackEntry } from '../../catalog/pack-entry';
import type { CatalogService } from '../catalog/catalog-service';
import type { FilesPort } from '../ports/files';
import type { StoragePort } from '../ports/storage';
import type { ReadableStore } from '../records/stored-value';
import { failureOf, isNetworkFailure, type Failure } from './failure';
import { installPack } from './install';
import { packFile, tidyPack } from './pack-files';
import { createPackReader, type PackReader } from './pack-reader';
import { findPack, packKey, packState, wireBytes, type PackRef, type PacksState } from './pack-state';
import { createPackStore } from './pack-store';
import { onReconnect, type Connection } from './reconnect';
import type { Transfer } from './transfer';
import { createKeyedTurns } from './turns';

/** The commands never reject: they resolve when the work has ended, and the state tells how. */
export interface Packs extends ReadableStore<PacksState>, PackReader {
  /** Resolves once the state holds what earlier runs stored. */
  loaded: Promise<void>;
  /** Gets this version, with the font that it needs. An older version stays readable until then. */
  download(entry: PackEntry): Promise<void>;
  /** Gets the newest known version of a pack that is stopped or out of date. */
  resume(ref: PackRef): Promise<void>;
  /** Stops a download and keeps what has arrived. */
  cancel(ref: PackRef): void;
  remove(ref: PackRef): Promise<void>;
}

interface Options extends Connection {
  files: FilesPort;
  storage: StoragePort;
  transfer: Transfer;
  catalog: Pick<CatalogService, 'peek'>;
}

export function createPacks(options: Options): Packs {
  const { files, storage, catalog } = options;
  const { state, load, record, report } = createPackStore(storage);
  const jobs = new Map<string, { version: number; controller: AbortController; done: Promise<void> }>();
  const inTurn = createKeyedTurns(files);
  let reconnects = 0;
  const stateOf = (ref: PackRef) => packState(state.getState(), ref);
  // Files that cannot be removed now go the next time that the pack is tidied.
  const tidy = (entry: PackEntry, keep?: PackEntry) => tidyPack(files, entry, keep).catch(() => {});

  function stop(key: string): void {
    jobs.get(key)?.controller.abort();
    jobs.delete(key);
    report(key, { running: false });
  }

  async function run(entry: PackEntry, signal: AbortSignal): Promise<void> {
    const key = packKey(entry);
    const onProgress = (bytes: number) =>
      signal.aborted || report(key, { progress: Math.min(1, Math.floor((100 * bytes) / wireBytes(entry)) / 100 || 0) });
    const reconnectsBefore = reconnects;
    const failure: Failure | void = await installPack(options, entry, { signal, onProgress }).catch(failureOf);
    if (signal.aborted) return;
    // The network came back just as this was giving up, and will not say so again.
    if (failure && isNetworkFailure(failure) && reconnects > reconnectsBefore) return run(entry, signal);
    if (failure && !isNetworkFailure(failure)) await tidy(entry, stateOf(entry)?.installed);
    if (signal.aborted) return;
    jobs.delete(key);
    const saving = record(key, (held) => held && (failure ? { ...held, failure } : { entry, installed: entry }));
    report(key, { running: jobs.has(key) });
    // The old version goes only once a restart would find the new one.
    if ((await saving) === 'saved' && !failure) await tidy(entry, entry);
  }

  function start(entry: PackEntry): Promise<void> | undefined {
    const key = packKey(entry);
    const job = jobs.get(key);
    if (job?.version === entry.version) return job.done;
    if (entry.version <= (stateOf(entry)?.installed?.version ?? -1)) return;
    job?.controller.abort();
    const controller = new AbortController();
    const done = inTurn(key, () => run(entry, controller.signal));
    jobs.set(key, { version: entry.version, controller, done });
    report(key, stateOf(entry)?.entry.version === entry.version ? { running: true } : { running: true, progress: 0 });
    void record(key, (held) => ({ entry, installed: held?.installed }));
    return done;
  }

  async function download(entry: PackEntry): Promise<void> {
    const font = entry.fontId && findPack(catalog.peek(), { kind: 'font', id: entry.fontId });
    await Promise.all([start(entry), font && start(font)]);
  }

  async function resume(ref: PackRef): Promise<void> {
    const entry = findPack(catalog.peek(), ref) ?? stateOf(ref)?.entry;
    if (!entry) return;
    // The catalog may have withdrawn the update that was being fetched.
    if (stateOf(ref)?.failure && entry.version === stateOf(ref)?.installed?.version) cancel(ref);
    await download(entry);
  }

  function cancel(ref: PackRef): void {
    void record(packKey(ref), (held) =>
      held?.installed
        ? { entry: held.installed, installed: held.installed }
        : held && { ...held, failure: 'cancelled' },
    );
    stop(packKey(ref));
  }

  async function remove(ref: PackRef): Promise<void> {
    const entry = stateOf(ref)?.entry;
    if (!entry) return;
    const key = packKey(ref);
    const saving = record(key, () => undefined);
    stop(key);
    await Promise.all([saving, inTurn(key, () => tidy(entry))]);
    const { fontId } = entry;
    const fontIsShared = Object.values(state.getState()).some((other) => other.entry.fontId === fontId);
    if (fontId && !fontIsShared) await remove({ kind: 'font', id: fontId });
  }

  function onLost(entry: PackEntry): void {
    if (stateOf(entry)?.installed?.version !== entry.version) return;
    void record(packKey(entry), (held) => held && { entry: held.entry });
    inTurn(packKey(entry), () => files.remove(packFile(entry))).catch(() => {});
    void resume(entry);
  }

  function resumeWanted(): void {
    reconnects++;
    for (const { entry, status, failure } of Object.values(state.getState())) {
      if (status === 'waiting' || (status === 'failed' && isNetworkFailure(failure))) void resume(entry);
    }
  }

  /** An app that was killed just as a pack became ready leaves the old version behind. */
  function tidyReady(): void {
    for (const [key, { entry, status }] of Object.entries(state.getState())) {
      if (status === 'ready') void inTurn(key, () => tidy(entry, entry));
    }
  }

  const loaded = load().then(tidyReady).then(resumeWanted);
  onReconnect(options, resumeWanted);
  const reader = createPackReader({ files, loaded, onLost, installed: (ref) => stateOf(ref)?.installed });
  return { ...state, ...reader, loaded, download, resume, cancel, remove };
}
