import { useStore } from 'zustand';
import type { PlayerState } from '../../core/player/state';
import { useServices } from '../common/services';

export const usePlayer = <T>(select: (state: PlayerState) => T): T => useStore(useServices().player, select);
