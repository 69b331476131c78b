import { useQuery } from '@tanstack/react-query';
import type { Catalog } from '../../catalog/catalog';
import { failureOf, type Failure } from '../../core/downloads/failure';
import { useServices } from '../common/services';

export interface CatalogState {
  /** The cached one until the backend's arrives. With neither this nor a failure, it is loading. */
  catalog?: Catalog;
  failure?: Failure;
  retry(): void;
}

export function useCatalog(): CatalogState {
  const { query, client, refresh } = useServices().catalog;
  const { data, error } = useQuery(query, client);
  return { catalog: data, failure: error ? failureOf(error) : undefined, retry: refresh };
}
