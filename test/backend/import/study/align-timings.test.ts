import fc from 'fast-check';
import { alignTimings } from '../../../../backend/import/study/align-timings';
import { ourWords } from '../../../../backend/import/study/our-words';
import { range } from '../../../../src/quran/numbers';

/** A second for each of the source's words. */
const heard = (words: number[]) => words.map((word, index) => [word, index * 1000, index * 1000 + 1000]);
const secondsByWord = (key, segments) =>
  alignTimings(key, segments)?.map(({ startMs, endMs }) => (endMs - startMs) / 1000);

it.each([
  ['112:1', 4, [1, 1, 1, 1]],
  ['37:130', 4, [1, 1, 1, 1]],
  ['109:1', 4, [1, 2, 1]],
  ['109:1', 3, [1, 1, 1]],
  ['15:7', 8, [2, 1, 1, 1, 1, 1, 1]],
  ['72:16', 8, [2, 1, 1, 1, 1, 1, 1]],
  ['20:94', 20, [1, 3, ...Array(16).fill(1)]],
])('lays %s, timed as %i words, on ours', (key, count, seconds) => {
  expect(secondsByWord(key, heard(range(1, count)))).toEqual(seconds);
});

it('follows a reciter who goes back', () => {
  expect(alignTimings('109:1', heard([1, 2, 3, 2, 3, 4])).map(({ word }) => word)).toEqual([1, 2, 2, 3]);
});

it('gives a word that is only marked the gaps around it, and halves other gaps', () => {
  const segments = [
    [1, 0, 1000],
    [2, 1500, 1600],
    [3, 3000, 3500],
    [4, 4500, 5000],
  ];
  expect(secondsByWord('112:1', segments)).toEqual([1, 2, 1, 1]);
});

it.each([
  ['nothing', []],
  ['too few words', heard([1, 2])],
  ['too many words', heard([1, 2, 3, 4, 5])],
  ['a skipped word', heard([1, 2, 4])],
  ['time that runs backwards', heard([4, 3, 2, 1]).reverse()],
  [
    'a lost end that happens to leave our count',
    [
      [1, 0, 900],
      [2, 1000, 1100],
      [3, 1100, 3000],
    ],
  ],
])('gives no timings for %s', (_, segments) => expect(alignTimings('109:1', segments)).toBeUndefined());

it('gives no timings where they have fallen a word behind', () => {
  const lasting = (words) => {
    let at = 0;
    return words.map(({ length }, index) => [index + 1, at, (at += 100 * length)]);
  };
  const [first, ...rest] = ourWords().get('20:117');
  expect(alignTimings('20:117', lasting([first, ...rest]))).toHaveLength(12);
  expect(alignTimings('20:117', lasting([...rest, first]))).toBeUndefined();
});

it('gives every word a stretch of its own, or none at all', () => {
  const spans = fc.array(fc.tuple(fc.integer({ min: -150, max: 900 }), fc.nat(900)), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(spans, (drawn) => {
      let at = 0;
      const timings = alignTimings(
        '109:1',
        drawn.map(([gap, length], index) => [index + 1, (at += gap), (at += length)]),
      );
      fc.pre(timings !== undefined);
      expect(timings.map(({ word }) => word)).toEqual([1, 2, 3]);
      expect(timings.slice(1).map(({ startMs }) => startMs)).toEqual(timings.slice(0, -1).map(({ endMs }) => endMs));
      expect(timings.every(({ startMs, endMs }) => endMs > startMs)).toBe(true);
    }),
    { seed: 1 },
  );
});
