import type { VerseKey } from '../../quran/verse-key';
import type { ClockPort } from '../ports/clock';
import type { Pair } from './batches';
import { entryKey, FAVOURITE_PREFIX, timeText, type Entry } from './entry';
import { createShelf, type RecordList, type ShelfOptions, type Undo } from './shelf';

export interface Favourite {
  readonly verseKey: VerseKey;
  readonly createdAt: string;
}

/** A change resolves once it is stored, and rejects if it could not be. */
export interface Favourites extends RecordList {
  toggle(verseKey: VerseKey): Promise<'added' | 'removed'>;
  remove(verseKey: VerseKey): Promise<Undo>;
  /** Adds these with their own dates. */
  add(favourites: readonly Favourite[]): Promise<void>;
}

/** The key says all that there is to say. */
const pairOf = (favourite: Favourite): Pair => [entryKey(FAVOURITE_PREFIX, favourite), '{"version":1}'];

const keysOf = (entries: readonly Entry[], verseKey: VerseKey): string[] =>
  entries.filter((entry) => entry.verseKey === verseKey).map(({ key }) => key);

/** The first favourite of each verse. Two tabs that add a verse in the same moment store it twice. */
export function onePerVerse<T extends Favourite>(favourites: readonly T[]): T[] {
  const seen = new Set<VerseKey>();
  return favourites.filter(({ verseKey }) => !seen.has(verseKey) && seen.add(verseKey));
}

export function createFavourites(options: ShelfOptions & { readonly clock: ClockPort }): Favourites {
  const { edit, ...list } = createShelf(FAVOURITE_PREFIX, options);
  return {
    ...list,
    toggle: (verseKey) =>
      edit(async ({ entries, put, take }) => {
        const keys = keysOf(entries, verseKey);
        if (keys.length > 0) await take(keys);
        else await put([pairOf({ verseKey, createdAt: timeText(options.clock.now()) })]);
        return keys.length > 0 ? 'removed' : 'added';
      }),
    remove: (verseKey) => edit(({ entries, take }) => take(keysOf(entries, verseKey))),
    add: (favourites) => edit(({ put }) => put(favourites.map(pairOf))),
  };
}
