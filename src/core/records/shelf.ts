import { createStore } from 'zustand/vanilla';
import type { VerseKey } from '../../quran/verse-key';
import type { StoragePort } from '../ports/storage';
import { inBatches, readPairs, type Pair } from './batches';
import { parseEntry, type Entry } from './entry';
import { createTurns } from './saving';
import type { ReadableStore } from './stored-value';

export interface ShelfState {
  readonly status: 'loading' | 'ready' | 'failed';
  /** Oldest first. */
  readonly entries: readonly Entry[];
  readonly verses: ReadonlySet<VerseKey>;
}

/** The list of one kind of record. It is read from the keys alone, and only when first needed. */
export interface RecordList extends ReadableStore<ShelfState> {
  /** Does nothing once it has succeeded. A failure shows in `status`. */
  load(): Promise<void>;
  /** The entries as they are stored now. Rejects when they cannot be read. */
  list(): Promise<readonly Entry[]>;
}

export type Undo = () => Promise<void>;

export interface ShelfEditor {
  readonly entries: readonly Entry[];
  put(pairs: readonly Pair[]): Promise<void>;
  take(keys: readonly string[]): Promise<Undo>;
}

export interface Shelf extends RecordList {
  /** Runs one change at a time, and none before the list has been read. */
  edit<T>(change: (editor: ShelfEditor) => Promise<T>): Promise<T>;
}

/** A second copy of the records, for a store that can lose them. */
export interface SpareCopy {
  restore(): Promise<void>;
  refresh(changedKeys: readonly string[]): void;
}

export interface ShelfOptions {
  readonly storage: StoragePort;
  readonly spareCopy?: SpareCopy;
}

const entriesOf = (keys: string[]): Entry[] => keys.sort().flatMap((key) => parseEntry(key) ?? []);

export function createShelf(prefix: string, { storage, spareCopy }: ShelfOptions): Shelf {
  const { setState, ...store } = createStore<ShelfState>(() => ({ status: 'loading', entries: [], verses: new Set() }));
  const inTurn = createTurns();
  let isCurrent = false;

  const show = (entries: readonly Entry[]): void =>
    setState({ status: 'ready', entries, verses: new Set(entries.map(({ verseKey }) => verseKey)) });

  async function current(): Promise<readonly Entry[]> {
    if (!isCurrent) {
      await spareCopy?.restore();
      show(entriesOf(await storage.keys(prefix)));
      isCurrent = true;
    }
    return store.getState().entries;
  }

  async function load(): Promise<void> {
    await inTurn(current).catch(() => setState({ status: 'failed' }));
  }

  function reload(): void {
    void inTurn(async () => (isCurrent = false));
    void load();
  }

  /** Saves a tap from listing and sorting thousands of keys again. */
  function showWith(key: string): void {
    const { entries } = store.getState();
    const [before, after] = [entries.filter((other) => other.key < key), entries.filter((other) => other.key > key)];
    show(before.concat(entriesOf([key]), after));
  }

  async function put(pairs: readonly Pair[]): Promise<void> {
    if (pairs.length === 0) return;
    try {
      for (const batch of inBatches(pairs)) await storage.setMany(batch);
    } finally {
      spareCopy?.refresh(pairs.map(([key]) => key));
    }
    storage.protect();
    if (pairs.length === 1) return showWith(pairs[0][0]);
    isCurrent = false;
    await current();
  }

  async function take(keys: readonly string[]): Promise<Undo> {
    const pairs = await readPairs(storage, keys);
    for (const key of keys) await storage.remove(key);
    spareCopy?.refresh(keys);
    show(store.getState().entries.filter(({ key }) => !keys.includes(key)));
    // A record that has been stored again since then is newer than what would be put back.
    return () => edit(({ entries }) => put(pairs.filter(([key]) => !entries.some((entry) => entry.key === key))));
  }

  async function edit<T>(change: (editor: ShelfEditor) => Promise<T>): Promise<T> {
    try {
      return await inTurn(async () => change({ entries: await current(), put, take }));
    } catch (error) {
      // Some of the change may have been stored.
      reload();
      throw error;
    }
  }

  storage.onChangeElsewhere((keys) => keys.some((key) => key.startsWith(prefix)) && reload());

  return { ...store, load, list: () => inTurn(current), edit };
}
