import { range } from '../../../quran/numbers';
import type { ReadPiece } from '../../../quran/pieces';
import { verseAt, verseIndex, type VerseKey } from '../../../quran/verse-key';
import { entriesOf } from '../text/word-index';
import { loadArabicIndex } from './arabic-index';

export interface WordPlace {
  key: VerseKey;
  /** From 1. */
  word: number;
}

/** Every place of the word at a place, that one included: the same letters and vowels, whatever its case ending. */
export async function occurrencesOf(read: ReadPiece, { key, word }: WordPlace): Promise<WordPlace[]> {
  const index = await loadArabicIndex(read);
  const entry: number | undefined = entriesOf(index, verseIndex(key))[word - 1];
  if (entry === undefined) return [];
  const { starts, groups } = index.verses;
  return Array.from(new Set(groups.subarray(starts[entry], starts[entry + 1]))).flatMap((verse) => {
    const entries = entriesOf(index, verse);
    const numbers = range(1, entries.length).filter((number) => entries[number - 1] === entry);
    return numbers.map((number) => ({ key: verseAt(verse), word: number }));
  });
}
