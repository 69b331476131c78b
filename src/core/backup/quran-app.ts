import * as v from 'valibot';
import { VerseKeySchema } from '../../catalog/fields';
import { verseIndex, verseKey, versesBetween } from '../../quran/verse-key';
import { isBlank } from '../records/note';
import { rangeLabel } from '../records/share-text';
import { asciiDigit } from '../search/text/letters';
import {
  BackupError,
  IsoTimeSchema,
  isObject,
  leftOut,
  listOf,
  MillisecondsSchema,
  NumberSchema,
  readItems,
  startContents,
  type FileFormat,
} from './contents';
import { addNote, foreignNote } from './imported-notes';

const VERSION = 1;

/** `yyyy-MM-dd HH:mm:ss` on the phone's own clock, which Android may write in the digits of the phone's language. */
const LocalTimeSchema = v.pipe(
  v.string(),
  v.transform((text) => Array.from(text.trim(), asciiDigit).join('').replace(' ', 'T')),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
  v.transform(Date.parse),
  MillisecondsSchema,
);

const TimeSchema = v.union([LocalTimeSchema, IsoTimeSchema]);

const BookmarkSchema = v.pipe(
  v.object({
    cn: NumberSchema,
    fvn: NumberSchema,
    tvn: v.nullish(NumberSchema),
    dt: v.optional(v.unknown()),
    nt: v.nullish(v.string(), ''),
  }),
  v.transform(({ cn, fvn, tvn, dt, nt }) => ({ first: verseKey(cn, fvn), last: verseKey(cn, tvn ?? fvn), dt, nt })),
  v.object({ first: VerseKeySchema, last: VerseKeySchema, dt: v.unknown(), nt: v.string() }),
  v.check(({ first, last }) => verseIndex(first) <= verseIndex(last)),
);

export const quranApp: FileFormat = {
  recognises: ({ version, bookmarks }) =>
    listOf(bookmarks).some((item) => isObject(item) && 'cn' in item) ||
    (typeof version === 'number' && v.is(v.strictTuple([]), bookmarks)),

  read(file, now) {
    if (Number(file.version) > VERSION) throw new BackupError('newer');
    const contents = startContents(file, ['version', 'bookmarks']);
    for (const { first, last, dt, nt } of readItems(file.bookmarks, BookmarkSchema, contents)) {
      const time = v.safeParse(TimeSchema, dt ?? now);
      if (!time.success) contents.remarks.push(leftOut({ dt }));
      const createdAt = time.success ? time.output : now;
      for (const key of versesBetween(first, last)) contents.favourites.push({ verseKey: key, createdAt });
      if (first !== last) contents.remarks.push({ kind: 'range', subject: rangeLabel(first, last) });
      const body = first === last ? nt : `(${rangeLabel(first, last)}) ${nt}`;
      if (!isBlank(nt)) addNote(contents, foreignNote({ verseKey: first, createdAt }, body));
    }
    return contents;
  },
};
