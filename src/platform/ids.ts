import { randomUUID } from 'expo-crypto';
import type { IdsPort } from '../core/ports/ids';

export const ids: IdsPort = { next: randomUUID };
