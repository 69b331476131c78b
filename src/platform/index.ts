import type { Ports } from '../core/ports';
import { audio } from './audio';
import { bundle } from './bundle';
import { clock } from './clock';
import { device } from './device';
import { documents } from './documents';
import { files } from './files';
import { ids } from './ids';
import { network } from './network';
import { share } from './share';
import { storage } from './storage';

export const ports: Ports = { audio, bundle, clock, device, documents, files, ids, network, share, storage };
