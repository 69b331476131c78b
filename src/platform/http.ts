import type { NetworkPort } from '../core/ports/network';

export const get: NetworkPort['get'] = async (url, options) => {
  // On phones this is expo/fetch, which streams bodies.
  const response = await fetch(url, { ...options, credentials: 'omit' });
  const body = response.body?.getReader();
  async function read(): Promise<Uint8Array | undefined> {
    const bytes = (await body?.read())?.value;
    // expo/fetch starts with whatever has arrived so far, even if that is nothing.
    return bytes?.length === 0 ? read() : bytes;
  }
  return {
    status: response.status,
    header: (name) => response.headers.get(name) ?? undefined,
    read,
  };
};
