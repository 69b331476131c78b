import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoragePort } from '../ports/storage';
import { decode, encode, type Decoded, type Format } from './format';
import { createTurns, failureOf, setAside, type SaveFailure, type SaveResult } from './saving';

export type ReadableStore<T> = Omit<StoreApi<T>, 'setState'>;

/** A zustand store whose state is kept under one key. Neither method rejects. */
export interface StoredValue<T> extends ReadableStore<T> {
  /** Resolves to false when the storage could not be read. The state is then unchanged. */
  load(): Promise<boolean>;
  /**
   * Changes the state at once, then saves. `change` must be pure: it runs again if the stored value turns out to
   * differ, as after a failed read or another tab's write. An unsaved change is tried again with the next one.
   */
  update(change: (current: T) => T): Promise<SaveResult>;
}

export interface StoredValueOptions<T> extends Format<T> {
  readonly storage: StoragePort;
  readonly key: string;
  readonly initial: T;
  readonly onSaveFailure?: (failure: SaveFailure) => void;
}

export function createStoredValue<T>(options: StoredValueOptions<T>): StoredValue<T> {
  const { storage, key, initial, onSaveFailure } = options;
  const { setState, ...store } = createStore<T>(() => initial);
  const inTurn = createTurns();
  const unsaved: ((current: T) => T)[] = [];
  let stored: { text: string | null; status: Decoded<T>['status'] } = { text: null, status: 'absent' };

  async function read(): Promise<void> {
    const text = await storage.get(key);
    if (text === stored.text) return;
    const decoded = decode(options, text);
    stored = { text, status: decoded.status };
    if (decoded.status !== 'read') return;
    const state = unsaved.reduce((value, change) => change(value), decoded.value);
    setState(() => state, true);
  }

  async function write(): Promise<SaveResult> {
    if (unsaved.length === 0) return stored.status === 'newer' ? 'newer' : 'saved';
    await read();
    if (stored.status === 'newer') {
      unsaved.length = 0;
      return 'newer';
    }
    if (stored.status === 'damaged') await setAside(storage, key, stored.text as string);
    const count = unsaved.length;
    const text = encode(options, store.getState());
    if (text !== stored.text) await storage.set(key, text);
    stored = { text, status: 'read' };
    unsaved.splice(0, count);
    return 'saved';
  }

  const load = (): Promise<boolean> =>
    inTurn(read).then(
      () => true,
      () => false,
    );

  storage.onChangeElsewhere((keys) => keys.includes(key) && void load());

  return {
    ...store,
    load,
    async update(change) {
      unsaved.push(change);
      setState(change, true);
      const result = await inTurn(write).catch(failureOf);
      if (result !== 'saved') onSaveFailure?.(result);
      return result;
    },
  };
}
