import { PART_SUFFIX } from '../downloads/transfer';
import type { FilesPort } from '../ports/files';
import { downloadedPath, sourceFolder } from './paths';
import { overlap, surahSet, versesOf, without, type VerseSet } from './verse-set';

/** Removes a source's files and parts outside `wanted`, which is asked at each surah since another tab may add to it. */
export async function removeUnwanted(files: FilesPort, sourceId: string, wanted: () => VerseSet): Promise<void> {
  for (const surah of await files.list(sourceFolder(sourceId))) {
    const folder = `${sourceFolder(sourceId)}/${surah}`;
    const verses = surahSet(Number(surah));
    const kept = overlap(verses, wanted());
    if (kept.length === 0) await files.remove(folder);
    else if (without(verses, kept).length > 0) {
      const keptPaths = new Set(versesOf(kept).map((verse) => downloadedPath(sourceId, verse)));
      for (const name of await files.list(folder))
        if (!keptPaths.has(`${folder}/${name.replace(PART_SUFFIX, '')}`)) await files.remove(`${folder}/${name}`);
    }
  }
}
