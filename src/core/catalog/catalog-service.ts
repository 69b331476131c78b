import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/query-core';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/query-persist-client-core';
import { parseCatalog, type Catalog } from '../../catalog/catalog';
import { onReconnect, type Connection } from '../downloads/reconnect';
import type { Backend } from '../downloads/request';
import { BULK_PREFIX, type StoragePort } from '../ports/storage';
import { fetchCatalog } from './fetch-catalog';

const FRESH_MS = 5 * 60_000;
const QUERY_KEY = ['catalog'];

/** Reads and fetches nothing until asked. No method rejects. */
export interface CatalogService {
  /** For `useQuery(catalog.query, catalog.client)`. */
  client: QueryClient;
  query: { queryKey: string[]; queryFn: () => Promise<Catalog> };
  peek(): Catalog | undefined;
  /** The cached catalog however old, or else the backend's. */
  load(): Promise<Catalog | undefined>;
  /** The backend's catalog, or else the cached one. */
  refresh(): Promise<Catalog | undefined>;
  /** Reports each catalog that differs from the one before. */
  subscribe(listener: (catalog: Catalog) => void): () => void;
}

export function createCatalog(options: Backend & Connection & { storage: StoragePort }): CatalogService {
  const { storage } = options;
  const persister = createAsyncStoragePersister({
    key: `${BULK_PREFIX}catalog`,
    throttleTime: 0,
    storage: { getItem: storage.get, setItem: storage.set, removeItem: storage.remove },
  });
  const client: QueryClient = new QueryClient({
    // Saving on every change, as the library does by default, lets one failed refetch erase the stored catalog.
    queryCache: new QueryCache({ onSuccess: () => void persistQueryClientSave(persistence) }),
    defaultOptions: {
      // It cannot tell on phones whether there is a network, and `fetchCatalog` does its own retrying.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: FRESH_MS },
      hydrate: { deserializeData: parseCatalog },
    },
  });
  // A read that fails once is no reason to delete the only catalog that an offline reader has.
  const persistence = { queryClient: client, persister: { ...persister, removeClient() {} }, buster: '1' };

  let restoring: Promise<void> | undefined;
  const restore = () => (restoring ??= persistQueryClientRestore({ ...persistence, maxAge: Infinity }).catch(() => {}));
  const query = { queryKey: QUERY_KEY, queryFn: () => restore().then(() => fetchCatalog(options)) };
  const peek = () => client.getQueryData<Catalog>(QUERY_KEY);
  const refresh = () => client.query({ ...query, staleTime: 0 }).catch(peek);

  onReconnect(options, () => void client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }));

  return {
    client,
    query,
    peek,
    refresh,
    load: () => restore().then(() => peek() ?? refresh()),
    subscribe(listener) {
      let last = peek();
      return client.getQueryCache().subscribe(() => {
        const catalog = peek();
        if (catalog && catalog !== last) listener((last = catalog));
      });
    },
  };
}
