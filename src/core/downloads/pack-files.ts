import { packPath, type PackEntry } from '../../catalog/pack-entry';
import type { FilesPort } from '../ports/files';

/** Only a verified pack is ever at this path. Its unfinished downloads lie beside it. */
export const packFile = (entry: PackEntry): string => `packs/${packPath(entry)}`;

export const packFolder = (entry: PackEntry): string => packFile(entry).replace(/\/[^/]+$/, '');

/** Where search keeps its index of a translation, which goes when the translation does. */
export const searchFolder = (translationId: string): string => `search/${translationId}`;

/** Removes every file of a pack but that of the version to keep. */
export async function tidyPack(files: FilesPort, entry: PackEntry, keep?: PackEntry): Promise<void> {
  const folder = packFolder(entry);
  if (!keep) {
    if (entry.kind === 'translation') await files.remove(searchFolder(entry.id));
    return files.remove(folder);
  }
  for (const name of await files.list(folder)) {
    if (`${folder}/${name}` !== packFile(keep)) await files.remove(`${folder}/${name}`);
  }
}
