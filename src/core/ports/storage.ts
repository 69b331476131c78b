/**
 * Keys that start with this may come to many megabytes together. In a browser all other keys share about 5 MB, and
 * only their writes are sure to survive the tab closing in the same moment.
 */
export const BULK_PREFIX = 'bulk/';

/** Texts by key: settings and the reader's records. A write rejects with `StorageFullError` when there is no room. */
export interface StoragePort {
  /** True on Android, where AsyncStorage deletes a database that fails to open. */
  readonly needsSpareCopy: boolean;
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  keys(prefix: string): Promise<string[]>;
  set(key: string, value: string): Promise<void>;
  /** Far faster than `set` for each. After a failure each key holds its old value or its new one. */
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  remove(key: string): Promise<void>;
  /** Asks a browser never to clear the store to make room. Some browsers put the question to the reader. */
  protect(): void;
  /** Reports the keys that another browser tab wrote or removed. */
  onChangeElsewhere(listener: (keys: readonly string[]) => void): () => void;
}
