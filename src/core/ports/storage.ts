/** Small texts by key: settings and the reader's records. A write rejects with `StorageFullError` when there is no room. */
export interface StoragePort {
  get(key: string): Promise<string | null>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  keys(prefix: string): Promise<string[]>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports the keys that another browser tab wrote or removed. */
  onChangeElsewhere(listener: (keys: readonly string[]) => void): () => void;
}
