import { reciteVerse } from '../../src/quran/pronunciation/recite';
import type { RecitedWord } from '../../src/quran/pronunciation/recited-word';
import { createQuranText } from '../../src/quran/text';
import { allVerses, type VerseKey } from '../../src/quran/verse-key';
import { readGeneratedPiece } from '../../tools/step';

export function recitedVerses(): Promise<[VerseKey, RecitedWord[]][]> {
  const text = createQuranText(readGeneratedPiece);
  return Promise.all(allVerses().map(async (key) => [key, reciteVerse(await text.verse(key))]));
}
