import { readJuzLines } from '../juz-lines';
import { createPieces, type Pieces, type ReadPiece } from '../pieces';
import type { VerseKey } from '../verse-key';

/** The notation of each word of a verse in one juz. */
export interface JuzSounds {
  wordsOf(key: VerseKey): string[];
}

export const encodeSounds = (verses: readonly string[][]): string => verses.map((words) => words.join('\t')).join('\n');

export const createQuranSounds = (read: ReadPiece): Pieces<JuzSounds> =>
  createPieces(async (juz) => {
    const lines = await readJuzLines(read, 'sounds', juz);
    return { wordsOf: (key) => (lines.get(key) as string).split('\t') };
  });
