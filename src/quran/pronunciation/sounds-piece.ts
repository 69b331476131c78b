import { JUZS } from '../divisions';
import { createPieces, type Pieces, type ReadPiece } from '../pieces';
import { verseIndex, type VerseKey } from '../verse-key';

/** The notation of each word of a verse in one juz. */
export interface JuzSounds {
  wordsOf(key: VerseKey): string[];
}

export const encodeSounds = (verses: readonly string[][]): string => verses.map((words) => words.join('\t')).join('\n');

export const createQuranSounds = (read: ReadPiece): Pieces<JuzSounds> =>
  createPieces(async (juz) => {
    const lines = new TextDecoder().decode(await read(`sounds-${juz}`)).split('\n');
    const keys = JUZS.verses(juz);
    if (lines.length !== keys.length) throw new Error(`The sounds of juz ${juz} are damaged`);
    return { wordsOf: (key) => lines[verseIndex(key) - verseIndex(keys[0])].split('\t') };
  });
