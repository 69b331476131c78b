import { startTransition, useEffect, useState } from 'react';
import type { ReadableStore } from '../../core/records/stored-value';
import type { Results } from '../../core/search/results';
import { partOfVerse } from '../../quran/mushaf/part';
import { useServices } from '../common/services';
import { FEW } from './items';

export type ResultStore = ReadableStore<Results | null>;

/** Follows results in transitions, which React draws a slice at a time and drops for a key. A store's hook would block. */
export function useResults(store: ResultStore | undefined): Results | null {
  const [results, setResults] = useState<Results | null>(null);
  useEffect(() => store?.subscribe((next) => startTransition(() => setResults(next))), [store]);
  return results;
}

/** The same, with a head start on their outlines. Each row still asks for its own. */
export function useComingResults(store: ResultStore | undefined): Results | null {
  const { mushaf } = useServices();
  useEffect(
    () =>
      store?.subscribe((coming) =>
        (coming ? [coming.arabic, coming.sound] : [])
          .flatMap((found) => found.first(FEW))
          .forEach(({ key }) => mushaf.load(partOfVerse(key)).catch(() => {})),
      ),
    [store, mushaf],
  );
  return useResults(store);
}
