import type { AudioPort } from './audio';
import type { BundlePort } from './bundle';
import type { ClockPort } from './clock';
import type { DevicePort } from './device';
import type { DocumentsPort } from './documents';
import type { FilesPort } from './files';
import type { IdsPort } from './ids';
import type { NetworkPort } from './network';
import type { SharePort } from './share';
import type { StoragePort } from './storage';

/** Everything that the app needs of the device. An entry point hands these in. */
export interface Ports {
  audio: AudioPort;
  bundle: BundlePort;
  clock: ClockPort;
  device: DevicePort;
  documents: DocumentsPort;
  files: FilesPort;
  ids: IdsPort;
  network: NetworkPort;
  share: SharePort;
  storage: StoragePort;
}
