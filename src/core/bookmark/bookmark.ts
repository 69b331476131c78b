import * as v from 'valibot';
import { VerseKeySchema } from '../../catalog/fields';
import { PAGES } from '../../quran/divisions';
import type { VerseKey } from '../../quran/verse-key';
import type { ClockPort } from '../ports/clock';
import type { StoragePort } from '../ports/storage';
import { timeText } from '../records/entry';
import type { SaveFailure, SaveResult } from '../records/saving';
import type { Undo } from '../records/shelf';
import { createStoredValue, type StoredValue } from '../records/stored-value';
import { undoable } from '../records/undoable';

export const BookmarkSchema = v.object({
  verseKey: VerseKeySchema,
  page: v.pipe(v.number(), v.check(PAGES.has)),
  view: v.picklist(['mushaf', 'verse']),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const BookmarksSchema = v.object({
  /** Where the reader last was. */
  reading: v.nullable(BookmarkSchema),
  /** The place last bookmarked by hand, which reading on does not move. */
  marked: v.nullable(BookmarkSchema),
});

export type Bookmark = v.InferOutput<typeof BookmarkSchema>;
export type Bookmarks = v.InferOutput<typeof BookmarksSchema>;
export type ReaderView = Bookmark['view'];

export interface BookmarkStore extends StoredValue<Bookmarks> {
  moveTo(verseKey: VerseKey, view: ReaderView): Promise<SaveResult>;
  mark(verseKey: VerseKey, view: ReaderView): Promise<SaveResult>;
  /** Rejects if that cannot be stored, and the place then stays. */
  remove(name: keyof Bookmarks): Promise<Undo>;
}

interface Needs {
  storage: StoragePort;
  clock: ClockPort;
  onSaveFailure?(failure: SaveFailure): void;
}

export function createBookmark({ storage, clock, onSaveFailure }: Needs): BookmarkStore {
  const initial: Bookmarks = { reading: null, marked: null };
  const stored = createStoredValue({ storage, key: 'bookmark', version: 1, schema: BookmarksSchema, initial });
  const at = (verseKey: VerseKey, view: ReaderView): Bookmark => ({
    verseKey,
    page: PAGES.of(verseKey),
    view,
    updatedAt: timeText(clock.now()),
  });
  let lastResult: SaveResult = 'saved';

  async function save(change: Partial<Bookmarks>): Promise<SaveResult> {
    const result = await stored.update((bookmarks) => ({ ...bookmarks, ...change }));
    // On a full device, reading on must not raise the same message at every verse.
    if (result !== 'saved' && (change.marked || result !== lastResult)) onSaveFailure?.(result);
    return (lastResult = result);
  }

  function remove(name: keyof Bookmarks): Promise<Undo> {
    const place = stored.getState()[name];
    return undoable(
      stored.update,
      (places) => (places[name]?.updatedAt === place?.updatedAt ? { ...places, [name]: null } : places),
      // A place that has been set since is newer than what would be put back.
      (places) => ({ ...places, [name]: places[name] ?? place }),
    );
  }

  return {
    ...stored,
    remove,
    moveTo: (verseKey, view) => save({ reading: at(verseKey, view) }),
    mark: (verseKey, view) => save({ reading: at(verseKey, view), marked: at(verseKey, view) }),
  };
}
