import type { PackEntry } from '../../../catalog/pack-entry';
import { cleanText } from '../../../catalog/translation-text';
import { verseAt } from '../../../quran/verse-key';
import { searchFolder } from '../../downloads/pack-files';
import type { Packs } from '../../downloads/packs';
import type { ClockPort } from '../../ports/clock';
import type { FilesPort } from '../../ports/files';
import { inSlices } from '../slices';
import { packWordIndex, unpackWordIndex, type WordIndex } from '../text/word-index';
import { indexTranslation } from './index-translation';

export interface PackSources {
  packs: Pick<Packs, 'getState' | 'subscribe' | 'read'>;
  files: Pick<FilesPort, 'read' | 'append' | 'remove'>;
  clock: ClockPort;
}

/** A translation's index: the one on disk, or else a new one. Nothing once it is not `wanted`. */
export async function openIndex(
  { packs, files, clock }: PackSources,
  entry: PackEntry,
  wanted: () => boolean,
): Promise<WordIndex | undefined> {
  const folder = searchFolder(entry.id);
  const file = `${folder}/v${entry.version}.bin`;
  const stored = await files
    .read(file)
    .then(unpackWordIndex)
    .catch(() => undefined);
  if (stored) return stored;

  const pack = await packs.read('translation', entry.id);
  const index = await inSlices(
    clock,
    indexTranslation((verse) => cleanText(pack, verseAt(verse)) ?? ''),
    wanted,
  );
  if (!index) return undefined;
  const store = async (): Promise<void> => {
    await files.remove(folder);
    await files.append(file, packWordIndex(index));
    if (!wanted()) await files.remove(file);
  };
  // The file only saves time, so search goes on without it on a full disk.
  store().catch(() => files.remove(file).catch(() => {}));
  return index;
}
