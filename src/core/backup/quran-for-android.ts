import * as v from 'valibot';
import { PAGES } from '../../quran/divisions';
import { verseKey, type VerseKey } from '../../quran/verse-key';
import {
  IsoTimeSchema,
  isObject,
  listOf,
  MillisecondsSchema,
  NumberSchema,
  readItems,
  startContents,
} from './contents';
import type { Contents, FileFormat } from './contents';
import { addNote, foreignNote } from './imported-notes';

const LAST_IN_SECONDS = 1e10;

const IdSchema = v.pipe(v.union([v.number(), v.string()]), v.transform(String));
const TagSchema = v.object({ id: IdSchema, name: v.string() });

const TimestampSchema = v.pipe(
  NumberSchema,
  v.transform((time) => (time > LAST_IN_SECONDS ? time : time * 1000)),
  MillisecondsSchema,
);

const PlaceSchema = v.pipe(
  v.object({
    sura: v.nullish(NumberSchema, 0),
    ayah: v.nullish(NumberSchema, 0),
    page: v.nullish(NumberSchema, 0),
    timestamp: v.nullish(v.union([TimestampSchema, IsoTimeSchema])),
    tags: v.nullish(v.array(IdSchema), []),
  }),
  v.check(({ sura, ayah, page }) => (sura || ayah ? verseKey(sura, ayah) !== undefined : page > 0)),
);

type Place = v.InferOutput<typeof PlaceSchema>;

/** A page stands for its first verse, but only if the pages are those of our mushaf. */
function verseOfPlace({ sura, ayah, page }: Place, hasOurPages: boolean, { remarks }: Contents): VerseKey | undefined {
  if (sura) return verseKey(sura, ayah);
  const isOurs = hasOurPages && PAGES.has(page);
  remarks.push({ kind: isOurs ? 'page' : 'otherMushaf', subject: String(page) });
  return isOurs ? PAGES.firstVerse(page) : undefined;
}

export const quranForAndroid: FileFormat = {
  recognises(file) {
    const bookmarks = listOf(file.bookmarks);
    if (bookmarks.length > 0) return bookmarks.some((item) => isObject(item) && ('sura' in item || 'page' in item));
    const parts = ['bookmarks', 'readingBookmark', 'pageType', 'recentPages'];
    return parts.some((name) => name in file) || v.is(v.array(TagSchema), file.tags);
  },

  read(file, now) {
    const contents = startContents(file, ['tags', 'bookmarks', 'readingBookmark', 'pageType']);
    const hasOurPages = (file.pageType ?? 'madani') === 'madani';
    const tagNames = new Map(readItems(file.tags, TagSchema, contents).map(({ id, name }) => [id, name]));
    const unusedTags = new Map(tagNames);

    for (const place of readItems(file.bookmarks, PlaceSchema, contents)) {
      const key = verseOfPlace(place, hasOurPages, contents);
      if (!key) continue;
      const favourite = { verseKey: key, createdAt: place.timestamp ?? now };
      contents.favourites.push(favourite);
      if (place.tags.length === 0) continue;
      // As a note, a tag can still be found with the Library's filter.
      addNote(contents, foreignNote(favourite, place.tags.map((id) => `#${tagNames.get(id) ?? id}`).join('\n')));
      contents.remarks.push({ kind: 'tags', subject: key });
      place.tags.forEach((id) => unusedTags.delete(id));
    }
    for (const subject of unusedTags.values()) contents.remarks.push({ kind: 'unusedTag', subject });

    for (const place of readItems(file.readingBookmark, PlaceSchema, contents)) {
      const key = verseOfPlace(place, hasOurPages, contents);
      const updatedAt = place.timestamp ?? now;
      if (key) contents.bookmark.marked = { verseKey: key, page: PAGES.of(key), view: 'mushaf', updatedAt };
    }
    return contents;
  },
};
