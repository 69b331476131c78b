import { statSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { audioFileName, audioPath } from '../../../src/catalog/audio-source';
import { sum } from '../../../src/quran/numbers';
import { allVerses, FIRST_VERSE, surahOf, type VerseKey } from '../../../src/quran/verse-key';
import { listIfPresent, readIfPresent, writeWhole } from '../disk';
import type { Outcome } from '../report';
import type { Site } from '../site/site';
import type { Voice } from './sources';

/** One audio source's files in the site. They are the only record of progress, so any run carries on from the last. */
export interface Shelf {
  has(key: VerseKey): boolean;
  verses(): VerseKey[];
  put(key: VerseKey, mp3: Buffer): Promise<void>;
  remove(key: VerseKey): Promise<void>;
}

export const shelfFolder = (site: Site, id: string): string => dirname(join(site.dir, audioPath(id, FIRST_VERSE)));

function list(site: Site, voice: Voice, version: number, sizes: ReadonlyMap<VerseKey, number>): void {
  if (sizes.size === 0) return void site.withdraw(voice.id);
  const surahSizes: Record<string, number> = {};
  for (const [key, size] of sizes) surahSizes[surahOf(key)] = (surahSizes[surahOf(key)] ?? 0) + size;
  const missing = allVerses().filter((key) => surahOf(key) in surahSizes && !sizes.has(key));
  site.listAudioSource({
    ...voice,
    version,
    sizeBytes: sum([...sizes.values()]),
    surahSizes,
    missing: missing.length > 0 ? missing : undefined,
    // The basmala is played from the file of 1:1.
    basmala: sizes.has(FIRST_VERSE) ? voice.basmala : false,
  });
}

/** Lets `fill` change the source's files, and then lists what is there, even when `fill` failed midway. */
export async function stockShelf(
  site: Site,
  voice: Voice,
  fill: (shelf: Shelf) => Promise<void>,
): Promise<Outcome['status']> {
  if (site.pack(voice.id)) throw new Error(`The id ${voice.id} belongs to a pack`);
  const fileOf = (key: VerseKey): string => join(site.dir, audioPath(voice.id, key));
  const folder = shelfFolder(site, voice.id);
  const names = new Set(await listIfPresent(folder));
  const held = names.size > 0 ? allVerses().filter((key) => names.has(audioFileName(key))) : [];
  const sizes = new Map(held.map((key) => [key, statSync(fileOf(key)).size]));

  const entry = (): { version: number } | undefined => site.catalog().audioSources.find(({ id }) => id === voice.id);
  const listed = entry();
  const versionFile = join(folder, 'version.txt');
  let version = Math.max(listed?.version ?? 1, Number((await readIfPresent(versionFile)) ?? 0));
  const versionInUse = listed?.version ?? version;
  // Written before a published file changes, so that the new version outlives a run that never writes its catalog.
  async function raiseVersion(): Promise<void> {
    if (version === versionInUse) await writeWhole(versionFile, String(++version));
  }

  try {
    await fill({
      has: (key) => sizes.has(key),
      verses: () => [...sizes.keys()],
      async put(key, mp3) {
        if (sizes.has(key)) {
          if (mp3.equals(await readFile(fileOf(key)))) return;
          await raiseVersion();
        }
        await writeWhole(fileOf(key), mp3);
        sizes.set(key, mp3.length);
      },
      async remove(key) {
        if (!sizes.delete(key)) return;
        await raiseVersion();
        await rm(fileOf(key));
      },
    });
  } finally {
    list(site, voice, version, sizes);
  }
  return JSON.stringify(entry()) === JSON.stringify(listed) ? 'unchanged' : 'published';
}
