import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ReadableStore } from '../../core/records/stored-value';

/** Subscribes to a store of records, and has it read from storage once the screen is drawn. */
export function useLoaded<State, T>(store: ReadableStore<State> & { load(): unknown }, select: (state: State) => T): T {
  useEffect(() => void store.load(), [store]);
  return useStore(store, select);
}

export const whole = <T>(state: T): T => state;
