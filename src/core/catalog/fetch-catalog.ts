import { CATALOG_PATH, parseCatalog, type Catalog } from '../../catalog/catalog';
import { joinBytes } from '../downloads/bytes';
import { DownloadError } from '../downloads/failure';
import { request, type Backend } from '../downloads/request';
import { withRetries } from '../downloads/retry';
import type { NetworkResponse } from '../ports/network';

/** Android cannot read back a stored value of 2 MB. */
export const MAX_CATALOG_BYTES = 1_500_000;

async function readCatalog(response: NetworkResponse): Promise<Catalog> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for (let bytes = await response.read(); bytes; bytes = await response.read()) {
    size += bytes.length;
    if (size > MAX_CATALOG_BYTES) throw new DownloadError('damaged', 'Too large');
    chunks.push(bytes);
  }
  try {
    const json = JSON.parse(new TextDecoder().decode(joinBytes(chunks)));
    const catalog = parseCatalog(json);
    if (catalog.packs.length === 0 && json.packs.length > 0) throw new Error('None of its packs can be read');
    return catalog;
  } catch (cause) {
    throw new DownloadError('damaged', cause);
  }
}

/** Rejects with a `DownloadError`. */
export const fetchCatalog = (backend: Backend): Promise<Catalog> =>
  withRetries(backend, () => request(backend, { path: CATALOG_PATH }, readCatalog));
