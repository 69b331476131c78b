import fc from 'fast-check';
import { bytesOf, recordedVerses } from '../../../src/core/audio-files/sizes';
import {
  countOf,
  overlap,
  surahSet,
  union,
  verseSet,
  versesOf,
  without,
  type VerseSet,
} from '../../../src/core/audio-files/verse-set';
import { JUZS } from '../../../src/quran/divisions';
import { range, sum } from '../../../src/quran/numbers';
import { verseAt } from '../../../src/quran/verse-key';
import { key, RECITER } from '../player/listener';

const sets = fc
  .array(fc.tuple(fc.nat(30), fc.integer({ min: 1, max: 8 })))
  .map((runs) => union(runs.map(([start, length]) => [start, start + length])));

test('sets join, overlap and part as their verses do', () => {
  const all = range(0, 40).map(verseAt);
  const holds = (set: VerseSet) => (verse: string) => versesOf(set).includes(key(verse));
  fc.assert(
    fc.property(sets, sets, (a, b) => {
      expect(versesOf(union(a, b))).toEqual(all.filter((verse) => holds(a)(verse) || holds(b)(verse)));
      expect(versesOf(overlap(a, b))).toEqual(all.filter(holds(a)).filter(holds(b)));
      expect(versesOf(without(a, b))).toEqual(all.filter((verse) => holds(a)(verse) && !holds(b)(verse)));
    }),
    { seed: 1 },
  );
});

test("a surah's size is the catalog's, and only recorded verses count", () => {
  const source = { ...RECITER, surahSizes: { 1: 700, 2: 90_000 }, missing: [key('2:6')] };
  expect([1, 2, 3].map((surah) => bytesOf(source, surahSet(surah)))).toEqual([700, 90_000, 0]);
  expect(bytesOf(source, verseSet(key('2:6')))).toBe(0);
  expect(countOf(recordedVerses(source))).toBe(7 + 285);
});

test('with only a total to go by, each juz is about a thirtieth of it', () => {
  const sizes = range(1, 30).map((juz) => bytesOf(RECITER, verseSet(JUZS.firstVerse(juz), JUZS.verses(juz).at(-1))));
  expect(sum(sizes)).toBeCloseTo(RECITER.sizeBytes, -2);
  for (const size of sizes) expect(Math.abs((size * 30) / RECITER.sizeBytes - 1)).toBeLessThan(0.15);
});
