import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkPort } from '../core/ports/network';

const isOnline = ({ isConnected }: NetworkState): boolean => isConnected !== false;

export const network: NetworkPort = {
  async get(url, options) {
    // On phones this is expo/fetch, which streams bodies.
    const response = await fetch(url, { ...options, credentials: 'omit' });
    const body = response.body?.getReader();
    return {
      status: response.status,
      header: (name) => response.headers.get(name) ?? undefined,
      read: async () => (await body?.read())?.value,
    };
  },
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onOnlineChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
