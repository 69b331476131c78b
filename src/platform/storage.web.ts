import { createStore, del, get, getMany, promisifyRequest, setMany } from 'idb-keyval';
import { StorageFullError } from '../core/ports/errors';
import { BULK_PREFIX, type StoragePort } from '../core/ports/storage';

// localStorage writes at once, so it keeps what is saved as a tab closes. IndexedDB has room for years of notes.
const database = createStore('quran', 'bulk');
const CHANNEL = 'quran-storage';
const isBulk = (key: string): boolean => key.startsWith(BULK_PREFIX);

let channel: BroadcastChannel | undefined;
const otherTabs = (): BroadcastChannel => (channel ??= new BroadcastChannel(CHANNEL));

const bulkKeys = (prefix: string): Promise<string[]> =>
  database('readonly', (store) =>
    promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
  ) as Promise<string[]>;

export const storage: StoragePort = {
  needsSpareCopy: false,

  get: async (key) => (isBulk(key) ? ((await get<string>(key, database)) ?? null) : localStorage.getItem(key)),

  async getMany(keys) {
    if (!keys.every(isBulk)) return Promise.all(keys.map(storage.get));
    return (await getMany<string | undefined>([...keys], database)).map((value) => value ?? null);
  },

  async keys(prefix) {
    if (isBulk(prefix)) return bulkKeys(prefix);
    const small = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
    return BULK_PREFIX.startsWith(prefix) ? [...small, ...(await bulkKeys(prefix))] : small;
  },

  set: (key, value) => storage.setMany([[key, value]]),

  async setMany(entries) {
    const bulk: [string, string][] = [];
    try {
      for (const [key, value] of entries) {
        if (isBulk(key)) bulk.push([key, value]);
        else localStorage.setItem(key, value);
      }
      if (bulk.length === 0) return;
      await setMany(bulk, database);
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      throw isFull ? new StorageFullError(error.message) : error;
    }
    otherTabs().postMessage(bulk.map(([key]) => key));
  },

  async remove(key) {
    if (!isBulk(key)) return localStorage.removeItem(key);
    await del(key, database);
    otherTabs().postMessage([key]);
  },

  // Pages served without HTTPS have no `navigator.storage`.
  protect: () => void navigator.storage?.persist().catch(() => false),

  onChangeElsewhere(listener) {
    const onSmall = ({ key }: StorageEvent): void => listener(key === null ? [] : [key]);
    const onBulk = ({ data }: MessageEvent<string[]>): void => listener(data);
    addEventListener('storage', onSmall);
    otherTabs().addEventListener('message', onBulk);
    return () => {
      removeEventListener('storage', onSmall);
      otherTabs().removeEventListener('message', onBulk);
    };
  },
};
