import { useMemo } from 'react';
import { reciteVerse } from '../../quran/pronunciation/recite';
import type { RecitedWord } from '../../quran/pronunciation/recited-word';
import type { VerseKey } from '../../quran/verse-key';
import { useVerseText } from '../verse/use-mushaf';

export interface WordPlace {
  verseKey: VerseKey;
  /** From 1. */
  word: number;
}

/** The analysis of one verse, which is empty until its text has loaded. */
export function useRecited(key: VerseKey): Partial<RecitedWord[]> {
  const text = useVerseText(key);
  return useMemo(() => (text ? reciteVerse(text) : []), [text]);
}
