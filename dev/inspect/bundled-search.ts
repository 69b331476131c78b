import { createStore } from 'zustand/vanilla';
import type { PackEntry } from '../../src/catalog/pack-entry';
import { packKey, type PacksState } from '../../src/core/downloads/pack-state';
import type { Packs } from '../../src/core/downloads/packs';
import { createIndexes } from '../../src/core/search/indexes';
import { createPlaceFinder, type PlaceFinder } from '../../src/core/search/places/find-places';
import type { Results, Scope } from '../../src/core/search/results';
import { createSearch } from '../../src/core/search/search';
import { surahs as english } from '../../src/i18n/locales/en.json';
import { readGeneratedPiece } from '../../tools/step';

export type Ask = (query: string, scope?: Scope) => Promise<Results>;

export const findEnglishPlaces: PlaceFinder = createPlaceFinder({ surahNames: english, unitWords: {} });

/** The Search tab's engine over the bundled Quran and, if its verses are given, one translation. It keeps no files. */
export function searchBundled(verses?: Record<string, string>): Ask {
  const entry: PackEntry = { kind: 'translation', id: 'und-01', language: 'und', label: '', version: 1, sizeBytes: 0 };
  const state: PacksState = { [packKey(entry)]: { entry, installed: entry, status: 'ready', progress: 1 } };
  // Time stands still, so that no work is put off.
  const clock = { now: () => 0, after: () => () => {} };
  const indexes = createIndexes({
    readPiece: readGeneratedPiece,
    packs: {
      ...createStore(() => (verses ? state : {})),
      read: (async () => ({ ...entry, direction: 'ltr', verses })) as unknown as Packs['read'],
    },
    files: { read: () => Promise.reject(new Error('No files')), append: async () => {}, remove: async () => {} },
    clock,
  });
  const search = createSearch(indexes, clock);
  search.start();

  return (query, scope = 'all') =>
    new Promise((resolve, reject) => {
      const stop = search.subscribe((results) => {
        if (results?.pending) return;
        stop();
        if (results && !results.failed) resolve(results);
        else reject(new Error(`The search for "${query}" failed`));
      });
      search.submit({ query, scope, findPlaces: findEnglishPlaces });
    });
}
