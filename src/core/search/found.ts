import type { VerseKey } from '../../quran/verse-key';

/** The verses that answer a query. Ranking and highlighting are done only for those asked for. */
export interface Found<Hit> {
  count: number;
  first(limit: number): Hit[];
}

export const NOT_FOUND: Found<never> = { count: 0, first: () => [] };

export interface ArabicHit {
  key: VerseKey;
  /** The numbers, from 1, of the words to highlight. */
  words: number[];
}

export type Span = readonly [start: number, end: number];

export interface TranslationHit {
  key: VerseKey;
  /** As the reader shows it. */
  text: string;
  /** What to highlight, in order and apart. */
  spans: Span[];
}
