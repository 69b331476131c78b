import { onePerVerse } from '../records/favourites';
import { draftNotes } from './draft-notes';
import { writeBackup } from './own-format';
import { storedState, type BackupStores } from './stores';

export interface Backup {
  readonly name: string;
  readonly json: string;
  /** How many notes could not be read, and so are not in the file. */
  readonly unreadNotes: number;
}

export async function exportBackup({ records, settings, bookmark }: BackupStores, now: string): Promise<Backup> {
  const readings = await records.notes.read((await records.notes.list()).map(({ key }) => key));
  const notes = readings.flatMap((reading) => (reading.status === 'read' ? [reading.value] : []));
  const contents = {
    notes: [...notes, ...(await draftNotes(records))],
    favourites: onePerVerse(await records.favourites.list()),
    settings: await storedState(settings),
    bookmark: await storedState(bookmark),
  };
  return {
    name: `quran-backup-${now.slice(0, 10)}.json`,
    json: writeBackup(contents, now),
    unreadNotes: readings.length - notes.length,
  };
}
