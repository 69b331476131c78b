import type { PickedDocument } from '../ports/documents';
import { BackupError, isObject, type Contents } from './contents';
import { ownFormat } from './own-format';
import { quranApp } from './quran-app';
import { quranForAndroid } from './quran-for-android';

/** Three times what 5,000 full notes in an Indian script take. */
export const MAX_FILE_MEGABYTES = 100;

const FORMATS = [ownFormat, quranApp, quranForAndroid];

/** Empty, starting as an object does, or holding a name that one of the formats has. */
const ONCE_A_BACKUP = /^\s*(\{|$)|"(favourites|bookmarks)"/;

function textOf(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut off within a letter is found to be damaged below, and not blamed on its encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError('notText');
  }
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(ONCE_A_BACKUP.test(text) ? 'damaged' : 'foreign');
  }
}

/** Reads a backup of this app, Quran for Android or QuranApp. Throws `BackupError` for any other file. */
export async function readFile(document: PickedDocument, now: string): Promise<Contents> {
  if (document.sizeBytes > MAX_FILE_MEGABYTES * 1e6) throw new BackupError('tooLarge');
  const file = jsonOf(textOf(await document.read()));
  const contents = isObject(file) && FORMATS.find((format) => format.recognises(file))?.read(file, now);
  if (!contents) throw new BackupError('foreign');
  return contents;
}
