import { range, spanHolding } from './numbers';
import { SURAHS, surahById } from './surahs';

/** "surah:verse" of a verse that exists. Only this module makes one. */
export type VerseKey = string & { readonly brand: 'VerseKey' };

export const VERSE_COUNT = 6236;

const SURAH_STARTS: number[] = [0];
for (const { verseCount } of SURAHS) SURAH_STARTS.push(SURAH_STARTS[SURAH_STARTS.length - 1] + verseCount);

const keyOf = (surah: number, verse: number): VerseKey => `${surah}:${verse}` as VerseKey;

export function verseKey(surah: number, verse: number): VerseKey | undefined {
  const exists = Number.isInteger(verse) && verse >= 1 && verse <= (SURAHS[surah - 1]?.verseCount ?? 0);
  return exists ? keyOf(surah, verse) : undefined;
}

export function parseVerseKey(text: string): VerseKey | undefined {
  const match = /^(\d{1,3}):(\d{1,3})$/.exec(text);
  return match ? verseKey(Number(match[1]), Number(match[2])) : undefined;
}

export const surahOf = (key: VerseKey): number => parseInt(key, 10);
export const verseOf = (key: VerseKey): number => Number(key.slice(key.indexOf(':') + 1));

/** The verse's place in the whole Quran, from 0 to 6235. */
export const verseIndex = (key: VerseKey): number => SURAH_STARTS[surahOf(key) - 1] + verseOf(key) - 1;

export function verseAt(index: number): VerseKey {
  if (!Number.isInteger(index) || index < 0 || index >= VERSE_COUNT) throw new RangeError(`No verse at ${index}`);
  const surah = spanHolding(SURAH_STARTS, index);
  return keyOf(surah, index - SURAH_STARTS[surah - 1] + 1);
}

export const FIRST_VERSE = verseAt(0);
export const LAST_VERSE = verseAt(VERSE_COUNT - 1);

export const firstVerseOfSurah = (surah: number): VerseKey => verseAt(SURAH_STARTS[surah - 1]);
export const lastVerseOfSurah = (surah: number): VerseKey => verseAt(SURAH_STARTS[surah] - 1);

export const nextVerse = (key: VerseKey): VerseKey | undefined =>
  key === LAST_VERSE ? undefined : verseAt(verseIndex(key) + 1);

export const previousVerse = (key: VerseKey): VerseKey | undefined =>
  key === FIRST_VERSE ? undefined : verseAt(verseIndex(key) - 1);

export const versesBetween = (first: VerseKey, last: VerseKey): VerseKey[] =>
  range(verseIndex(first), verseIndex(last)).map(verseAt);

export const versesOfSurah = (surah: number): VerseKey[] =>
  range(1, surahById(surah).verseCount).map((verse) => keyOf(surah, verse));

export const allVerses = (): VerseKey[] => SURAHS.flatMap(({ id }) => versesOfSurah(id));
