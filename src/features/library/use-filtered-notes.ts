import { useEffect, useMemo, useState } from 'react';
import { sortEntries, type Entry, type Order } from '../../core/records/entry';
import { createNoteFilter } from '../../core/records/note-filter';
import { useServices } from '../common/services';

/** The notes that match, in order. The last query's matches stay on show until the first of this one's arrive. */
export function useFilteredNotes(
  entries: readonly Entry[],
  order: Order,
  query: string,
): { matches: readonly Entry[]; isDone: boolean } {
  const { notes } = useServices().records;
  const source = useMemo(() => ({ entries, filter: createNoteFilter(notes) }), [notes, entries]);
  const sorted = useMemo(() => sortEntries(source.entries, order), [source, order]);
  const [found, setFound] = useState({ query, matches: sorted as readonly Entry[], isDone: true });
  const isFiltering = query.trim() !== '';

  useEffect(() => {
    if (isFiltering) return source.filter(sorted, query, (matches, isDone) => setFound({ query, matches, isDone }));
  }, [source, sorted, query, isFiltering]);

  return isFiltering
    ? { matches: found.matches, isDone: found.isDone && found.query === query }
    : { matches: sorted, isDone: true };
}
