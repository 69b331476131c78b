import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkPort } from '../core/ports/network';
import { get } from './http';

const isOnline = ({ isConnected }: NetworkState): boolean => isConnected !== false;

export const network: NetworkPort = {
  get,
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onOnlineChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
