import type { Bookmarks } from '../bookmark/bookmark';
import { onePerVerse } from '../records/favourites';
import type { Note } from '../records/note';
import { assertSaved } from '../records/saving';
import type { StoredValue } from '../records/stored-value';
import type { Contents } from './contents';
import { withoutDrafts } from './draft-notes';
import { mergeNotes } from './merge-notes';
import { PLACES, sameJson } from './own-format';
import { storedState, type BackupStores } from './stores';

/** What of a file would change the device. */
export interface ImportPlan extends Contents {
  /** The device has no records of its own, as a new phone has none. */
  readonly isRestore: boolean;
  /** Later texts of notes that the device has. `notes` holds only those that are added. */
  readonly replacements: Note[];
}

function newPlaces(file: Partial<Bookmarks>, here: Bookmarks, isRestore: boolean): Partial<Bookmarks> {
  const taken = PLACES.filter((name) => {
    const [theirs, ours] = [file[name], here[name]];
    if (!theirs || !ours) return Boolean(theirs);
    return theirs.verseKey !== ours.verseKey && (isRestore || theirs.updatedAt > ours.updatedAt);
  });
  return Object.fromEntries(taken.map((name) => [name, file[name]]));
}

/** Changes nothing. */
export async function planImport({ records, ...stores }: BackupStores, file: Contents): Promise<ImportPlan> {
  const favourited = new Set((await records.favourites.list()).map(({ verseKey }) => verseKey));
  const favourites = onePerVerse(file.favourites).filter(({ verseKey }) => !favourited.has(verseKey));
  const { notes, replacements, remarks } = await mergeNotes(records.notes, await withoutDrafts(records, file.notes));
  const isRestore = favourited.size + (await records.notes.list()).length === 0 && favourites.length + notes.length > 0;
  const settings = await storedState(stores.settings);
  return {
    isRestore,
    favourites,
    notes,
    replacements,
    bookmark: newPlaces(file.bookmark, await storedState(stores.bookmark), isRestore),
    settings: sameJson({ ...settings, ...file.settings }, settings) ? {} : file.settings,
    remarks: [...file.remarks, ...remarks],
  };
}

async function change<T>(stored: StoredValue<T>, changes: Partial<T>): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  assertSaved(await stored.update((current) => ({ ...current, ...changes })));
}

/** Adds a file's records and removes none. After a failure, running it again adds the rest. */
export async function applyImport(stores: BackupStores, file: Contents, withSettings: boolean): Promise<void> {
  // Another tab may have changed the records since the reader saw the plan.
  const plan = await planImport(stores, file);
  await change(stores.bookmark, plan.bookmark);
  await stores.records.notes.add([...plan.notes, ...plan.replacements]);
  await stores.records.favourites.add(plan.favourites);
  if (withSettings) await change(stores.settings, plan.settings);
}
