import * as v from 'valibot';
import { VerseKeySchema } from '../../catalog/fields';
import { PAGES } from '../../quran/divisions';
import { BookmarkSchema, type Bookmarks } from '../bookmark/bookmark';
import { NoteSchema } from '../records/note';
import { SettingsSchema } from '../settings/settings';
import { BackupError, IsoTimeSchema, isObject, leftOut, NumberSchema, readItems, startContents } from './contents';
import type { Contents, FileFormat, JsonObject } from './contents';
import { addNote } from './imported-notes';

const FORMAT = 'quran-translation-backup';
const VERSION = 1;

export const PLACES: readonly (keyof Bookmarks)[] = ['reading', 'marked'];

const ObjectSchema = v.custom<JsonObject>(isObject);
const FavouriteSchema = v.object({ verseKey: VerseKeySchema, createdAt: IsoTimeSchema });
const FileNoteSchema = v.object({
  ...NoteSchema.entries,
  packId: v.nullish(v.string(), null),
  createdAt: IsoTimeSchema,
  updatedAt: IsoTimeSchema,
});
const PlaceSchema = v.pipe(
  v.object({ ...BookmarkSchema.entries, page: v.optional(v.unknown()), updatedAt: IsoTimeSchema }),
  v.transform((place) => ({ ...place, page: PAGES.of(place.verseKey) })),
);

export const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function writeBackup(contents: Omit<Contents, 'remarks'>, exportedAt: string): string {
  const { settings, bookmark, notes } = contents;
  const favourites = contents.favourites.map(({ verseKey, createdAt }) => ({ verseKey, createdAt }));
  const file = { format: FORMAT, version: VERSION, exportedAt, settings, bookmark, favourites, notes };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function readSettings(given: JsonObject, { settings, remarks }: Contents): void {
  // The schema answers a wrong value with its default, which must not replace the reader's own choice.
  const checked: JsonObject = v.parse(SettingsSchema, given);
  for (const [name, value] of Object.entries(given)) {
    if (sameJson(value, checked[name])) Object.assign(settings, { [name]: value });
    else remarks.push(leftOut({ [name]: value }));
  }
  delete settings.onboarded;
}

export const ownFormat: FileFormat = {
  recognises: (file) => file.format === FORMAT,

  read(file) {
    if (!v.is(NumberSchema, file.version)) throw new BackupError('damaged');
    if (Number(file.version) > VERSION) throw new BackupError('newer');
    const parts = ['format', 'version', 'exportedAt', 'settings', 'bookmark', 'favourites', 'notes'];
    const contents = startContents(file, parts);
    for (const note of readItems(file.notes, FileNoteSchema, contents)) addNote(contents, note);
    for (const settings of readItems(file.settings, ObjectSchema, contents)) readSettings(settings, contents);
    const [bookmark = {}] = readItems(file.bookmark, ObjectSchema, contents);
    for (const name of PLACES) [contents.bookmark[name]] = readItems(bookmark[name], PlaceSchema, contents);
    return { ...contents, favourites: readItems(file.favourites, FavouriteSchema, contents) };
  },
};
