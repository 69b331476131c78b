import type { NetworkPort } from '../core/ports/network';

export const get: NetworkPort['get'] = async (url, options) => {
  // On phones this is expo/fetch, which streams bodies.
  const response = await fetch(url, { ...options, credentials: 'omit' });
  const body = response.body?.getReader();
  return {
    status: response.status,
    header: (name) => response.headers.get(name) ?? undefined,
    read: async () => (await body?.read())?.value,
  };
};
