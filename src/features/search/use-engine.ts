import { useEffect, useMemo } from 'react';
import type { PlaceFinder } from '../../core/search/places/find-places';
import type { Search } from '../../core/search/search';
import { useTranslation } from '../../i18n/translation';
import { createPieces } from '../../quran/pieces';
import { serviceHook } from '../common/services';
import { usePiece } from '../common/use-piece';
import { vocabularyOf } from './vocabulary';

// The tab and the Reader's search each have their own query, over the same indexes.
const useLoader = serviceHook(({ bundle, packs, files, clock }) =>
  createPieces(async () => {
    const { createIndexes, createPlaceFinder, createSearch } = await import('../../core/search/engine');
    const indexes = createIndexes({ readPiece: bundle.read, packs, files, clock });
    return { createPlaceFinder, newSearch: () => createSearch(indexes, clock) };
  }),
);

interface Engine {
  search?: Search;
  findPlaces?: PlaceFinder;
  retry?(): void;
}

/** This screen's search, once its code has loaded, and what finds places by their names in the interface language. */
export function useEngine(): Engine {
  const { i18n, language } = useTranslation();
  const { value: engine, retry } = usePiece(useLoader(), 0);
  const search = useMemo(() => engine?.newSearch(), [engine]);
  useEffect(() => search?.start(), [search]);

  const findPlaces = useMemo(() => engine?.createPlaceFinder(vocabularyOf(i18n, language)), [engine, i18n, language]);
  return { search, findPlaces, retry };
}
