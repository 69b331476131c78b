import { audioFileName } from '../../catalog/audio-source';
import { surahOf, type VerseKey } from '../../quran/verse-key';

export const CACHE_FOLDER = 'audio-cache';

export const sourceFolder = (sourceId: string): string => `audio/${sourceId}`;

/** A folder for each surah, since listing and deleting block the phone for as long as they take. */
export const downloadedPath = (sourceId: string, verse: VerseKey): string =>
  `${sourceFolder(sourceId)}/${surahOf(verse)}/${audioFileName(verse)}`;
