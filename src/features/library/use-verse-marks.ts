import type { VerseKey } from '../../quran/verse-key';
import { useServices } from '../common/services';
import { useLoaded } from './use-loaded';

export function useVerseMarks(key: VerseKey): { favourite: boolean; note: boolean } {
  const { favourites, notes } = useServices().records;
  return {
    favourite: useLoaded(favourites, ({ verses }) => verses.has(key)),
    note: useLoaded(notes, ({ verses }) => verses.has(key)),
  };
}
