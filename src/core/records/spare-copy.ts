import * as v from 'valibot';
import { surahOf } from '../../quran/verse-key';
import { writeWhole } from '../downloads/write-whole';
import type { FilesPort } from '../ports/files';
import { BULK_PREFIX, type StoragePort } from '../ports/storage';
import { readPairs } from './batches';
import { FAVOURITE_PREFIX, NOTE_PREFIX, parseEntry } from './entry';
import { createTurns } from './saving';
import type { SpareCopy } from './shelf';

const FOLDER = 'records';

/** Stored before the first file is written. Files without it mean that the store was wiped. */
const WITNESS_KEY = 'spare-copy';

const CopySchema = v.pipe(v.string(), v.parseJson(), v.array(v.tuple([v.string(), v.string()])));

const isRecord = (key: string): boolean => key.startsWith(NOTE_PREFIX) || key.startsWith(FAVOURITE_PREFIX);

/** Copies the stored favourites and notes into a file for each surah, and puts them back into a wiped store. */
export function createSpareCopy(storage: StoragePort, files: FilesPort): SpareCopy {
  const inTurn = createTurns();
  const staleSurahs = new Set<number>();

  async function restore(): Promise<void> {
    if (await storage.get(WITNESS_KEY)) return;
    const names = await files.list(FOLDER);
    if (names.length === 0) return;
    const stored = new Set(await storage.keys(BULK_PREFIX));
    for (const name of names) {
      const copy = v.safeParse(CopySchema, await files.readText(`${FOLDER}/${name}`));
      if (copy.success) await storage.setMany(copy.output.filter(([key]) => !stored.has(key)));
    }
    await storage.set(WITNESS_KEY, '1');
  }

  async function writeSurah(surah: number, keys: readonly string[]): Promise<void> {
    const bytes = new TextEncoder().encode(JSON.stringify(await readPairs(storage, keys)));
    await writeWhole(files, { to: `${FOLDER}/${surah}.json`, part: `${FOLDER}/${surah}.part` }, bytes);
  }

  async function writeStale(): Promise<void> {
    await restore();
    await storage.set(WITNESS_KEY, '1');
    const keys = (await storage.keys(BULK_PREFIX)).filter(isRecord);
    for (const surah of staleSurahs) {
      const verses = `/${surah}:`;
      await writeSurah(
        surah,
        keys.filter((key) => key.includes(verses)),
      );
      staleSurahs.delete(surah);
    }
  }

  return {
    restore: () => inTurn(restore),
    refresh(changedKeys) {
      // The records themselves are saved, so a failure only leaves its surahs for the next change to copy.
      inTurn(() => {
        for (const entry of changedKeys.map(parseEntry)) if (entry) staleSurahs.add(surahOf(entry.verseKey));
        return writeStale();
      }).catch(() => {});
    },
  };
}
