import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';
import type { NetworkPort } from '../core/ports/network';
import { get } from './http';

const isOnline = ({ isConnected }: NetworkState): boolean => isConnected !== false;

/** Android repeats the state at any change in a network's capabilities, and each report retries failed downloads. */
export function whenChanged(listener: (online: boolean) => void): (state: NetworkState) => void {
  let last: NetworkState | undefined;
  return (state) => {
    if (shallow(state, last)) return;
    last = state;
    listener(isOnline(state));
  };
}

export const network: NetworkPort = {
  get,
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  onOnlineChange(listener) {
    const subscription = addNetworkStateListener(whenChanged(listener));
    return () => subscription.remove();
  },
};
