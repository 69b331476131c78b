import { JUZS } from '../../quran/divisions';
import { range, sum } from '../../quran/numbers';
import { firstVerseOfSurah, lastVerseOfSurah, verseAt, verseIndex, type VerseKey } from '../../quran/verse-key';

/** Ascending runs of verse indices, each from its first to just past its last. A whole Quran is one pair. */
export type VerseSet = [start: number, end: number][];

export const verseSet = (first: VerseKey, last = first): VerseSet => [[verseIndex(first), verseIndex(last) + 1]];

export const surahSet = (surah: number): VerseSet => verseSet(firstVerseOfSurah(surah), lastVerseOfSurah(surah));

export const juzSet = (juz: number): VerseSet => verseSet(JUZS.firstVerse(juz), JUZS.verses(juz).at(-1));

export const countOf = (set: VerseSet): number => sum(set.map(([start, end]) => end - start));

export const versesOf = (set: VerseSet): VerseKey[] =>
  set.flatMap(([start, end]) => range(start, end - 1).map(verseAt));

export function union(...sets: VerseSet[]): VerseSet {
  const joined: VerseSet = [];
  for (const [start, end] of sets.flat().sort(([a], [b]) => a - b)) {
    const last = joined[joined.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else joined.push([start, end]);
  }
  return joined;
}

export function without(set: VerseSet, holes: VerseSet): VerseSet {
  const rest: VerseSet = [];
  for (const [first, end] of set) {
    let start = first;
    for (const [holeStart, holeEnd] of holes) {
      if (holeEnd <= start || holeStart >= end) continue;
      if (holeStart > start) rest.push([start, holeStart]);
      start = holeEnd;
    }
    if (start < end) rest.push([start, end]);
  }
  return rest;
}

export const overlap = (a: VerseSet, b: VerseSet): VerseSet => without(a, without(a, b));
