import { JUZ_STARTS, PAGE_STARTS, QUARTER_STARTS } from './generated/tables';
import { range, spanHolding } from './numbers';
import { VERSE_COUNT, verseAt, verseIndex, type VerseKey } from './verse-key';

/** One way of cutting the Quran into parts, numbered from 1. */
export interface Division {
  readonly count: number;
  has(part: number): boolean;
  of(key: VerseKey): number;
  firstVerse(part: number): VerseKey;
  verses(part: number): VerseKey[];
}

const division = (starts: readonly number[]): Division => ({
  count: starts.length,
  has: (part) => Number.isInteger(part) && part >= 1 && part <= starts.length,
  of: (key) => spanHolding(starts, verseIndex(key)),
  firstVerse: (part) => verseAt(starts[part - 1]),
  verses: (part) => range(starts[part - 1], (starts[part] ?? VERSE_COUNT) - 1).map(verseAt),
});

export const PAGES = division(PAGE_STARTS);
export const JUZS = division(JUZ_STARTS);
export const HIZBS = division(QUARTER_STARTS.filter((_, index) => index % 4 === 0));
export const QUARTERS = division(QUARTER_STARTS);
