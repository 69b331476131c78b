import { useEffect } from 'react';
import { useServices } from '../common/services';

const AFTER_START_MS = 400;

/** Lists the favourites once Home has been drawn, so that the Library opens on them without waiting for storage. */
export function useLibraryWarmUp(): void {
  const { clock, records } = useServices();
  useEffect(() => clock.after(AFTER_START_MS, records.favourites.load), [clock, records]);
}
