import type { VerseKey } from '../../../src/quran/verse-key';
import { wordsOf } from '../../../src/quran/words';
import { readSourceText } from '../../../tools/source/text';

let words: Map<VerseKey, string[]> | undefined;

/** Each verse's words as the app counts them. */
export const ourWords = (): ReadonlyMap<VerseKey, readonly string[]> =>
  (words ??= new Map([...readSourceText().verses].map(([key, text]) => [key as VerseKey, wordsOf(text)])));

/** The word that the mushaf writes as one and the sources as two: law mā, mā liya, wa-mā liya. */
export const WRITTEN_APART: Readonly<Record<string, number>> = { '15:7': 1, '27:20': 4, '36:22': 1 };
