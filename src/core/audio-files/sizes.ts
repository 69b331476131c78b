import type { AudioSource } from '../../catalog/audio-source';
import { PAGES } from '../../quran/divisions';
import { range, sum } from '../../quran/numbers';
import { FIRST_VERSE, LAST_VERSE, surahOf, VERSE_COUNT, verseAt, verseIndex } from '../../quran/verse-key';
import { overlap, surahSet, union, verseSet, without, type VerseSet } from './verse-set';

const WHOLE_QURAN = verseSet(FIRST_VERSE, LAST_VERSE);

/** The stretches whose size the catalog gives, as far as `set` reaches. */
function measuredParts(
  { surahSizes, sizeBytes }: AudioSource,
  set = WHOLE_QURAN,
): { verses: VerseSet; bytes: number }[] {
  if (!surahSizes) return [{ verses: WHOLE_QURAN, bytes: sizeBytes }];
  const surahs = new Set(set.flatMap(([start, end]) => range(surahOf(verseAt(start)), surahOf(verseAt(end - 1)))));
  return [...surahs].flatMap((id) => (id in surahSizes ? [{ verses: surahSet(id), bytes: surahSizes[id] }] : []));
}

const missingVerses = ({ missing = [] }: AudioSource): VerseSet => union(missing.flatMap((verse) => verseSet(verse)));

export const recordedVerses = (source: AudioSource): VerseSet =>
  without(union(measuredParts(source).flatMap(({ verses }) => verses)), missingVerses(source));

const pageStart = (page: number): number => (PAGES.has(page) ? verseIndex(PAGES.firstVerse(page)) : VERSE_COUNT);

function pagesBefore(index: number): number {
  if (index === VERSE_COUNT) return PAGES.count;
  const page = PAGES.of(verseAt(index));
  return page - 1 + (index - pageStart(page)) / (pageStart(page + 1) - pageStart(page));
}

const pagesOf = (set: VerseSet): number => sum(set.map(([start, end]) => pagesBefore(end) - pagesBefore(start)));

/** Exact for whole surahs. A part of one is reckoned by the pages that it fills, since verses differ widely in length. */
export function bytesOf(source: AudioSource, set: VerseSet): number {
  const missing = missingVerses(source);
  const shares = measuredParts(source, set).map(({ verses, bytes }) => {
    const recorded = without(verses, missing);
    const wanted = overlap(recorded, set);
    return wanted.length > 0 ? (bytes * pagesOf(wanted)) / pagesOf(recorded) : 0;
  });
  return Math.round(sum(shares));
}
