import type { DevicePort } from '../ports/device';
import type { NetworkPort } from '../ports/network';

export interface Connection {
  network: NetworkPort;
  device: Pick<DevicePort, 'onActiveChange'>;
}

/** Calls back when a request that failed is worth another try: the network returns, or the reader does. */
export function onReconnect({ network, device }: Connection, listener: () => void): void {
  network.onOnlineChange((online) => online && listener());
  device.onActiveChange((active) => active && listener());
}
