import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceFinder } from '../../core/search/places/find-places';
import type { Results } from '../../core/search/results';
import type { Search } from '../../core/search/search';
import { partOfVerse } from '../../quran/mushaf/part';
import { createPieces } from '../../quran/pieces';
import { serviceHook } from '../common/services';
import { usePiece } from '../common/use-piece';
import { FEW } from './items';

// The tab and the Reader's search each have their own query, over the same indexes.
const useLoader = serviceHook(({ bundle, packs, files, clock, mushaf }) =>
  createPieces(async () => {
    const { createIndexes, createPlaceFinder, createSearch } = await import('../../core/search/engine');
    const indexes = createIndexes({ readPiece: bundle.read, packs, files, clock });
    // Only a head start: each row asks for its own piece again.
    const loadOutlines = ({ arabic, sound }: Results): void =>
      [arabic, sound]
        .flatMap((found) => found.first(FEW))
        .forEach(({ key }) => mushaf.load(partOfVerse(key)).catch(() => {}));
    return { createPlaceFinder, newSearch: () => createSearch(indexes, clock, loadOutlines) };
  }),
);

interface Engine {
  search?: Search;
  findPlaces?: PlaceFinder;
  retry?(): void;
}

/** This screen's search, once its code has loaded, and what finds places by their names in the interface language. */
export function useEngine(): Engine {
  const { t, i18n } = useTranslation();
  const { value: engine, retry } = usePiece(useLoader(), 0);
  const search = useMemo(() => engine?.newSearch(), [engine]);
  useEffect(() => search?.start(), [search]);

  const findPlaces = useMemo(() => {
    const words = (unit: 'verse' | 'juz' | 'hizb' | 'page'): string =>
      `${t(`quran.${unit}`)} ${t(`quran.${unit}Number`, { number: ' ' })}`;
    return engine?.createPlaceFinder({
      surahNames: i18n.getResource(i18n.language, 'translation', 'surahs'),
      unitWords: {
        surah: t('quran.surah'),
        verse: words('verse'),
        juz: words('juz'),
        hizb: words('hizb'),
        page: words('page'),
      },
    });
  }, [engine, i18n, t]);
  return { search, findPlaces, retry };
}
