import { useCallback } from 'react';
import type { Place } from '../../core/search/places/find-places';
import { useOpenVerse } from '../common/routes';

/** Only the mushaf has pages. Any other place opens in the view last read in. */
export function useOpenPlace(): (place: Place) => void {
  const openVerse = useOpenVerse();
  return useCallback(({ key, unit }) => openVerse(key, unit === 'page' ? 'mushaf' : undefined), [openVerse]);
}
