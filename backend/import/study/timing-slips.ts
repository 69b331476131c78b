import type { WordTiming } from '../../../src/catalog/timings-pack';
import { sum } from '../../../src/quran/numbers';

/** Roughly how long each part of a word's spelling is recited. */
const BEATS: readonly [RegExp, number][] = [
  [/[\u0621-\u063f\u0641-\u064a\u0670\u06e5\u06e6\u0651](?!\u0652)/g, 1], // A sounded letter, or a shadda
  [/[\u0645\u0646]\u0651|[\u064b-\u064d\u0656\u0657\u065e]/g, 1.5], // A nasal
  [/\u0653/g, 3], // A madd
];
const PAUSE_MARK = /[\u06d6-\u06db]/;
const EVIDENCE_NEEDED = 2.5;

const beatsOf = (word: string): number => sum(BEATS.map(([part, beats]) => (word.match(part)?.length ?? 0) * beats));

/** True where a run of timings lasts as the neighbouring words would, rather than as their own. */
export function hasSlipped(words: readonly string[], timings: readonly WordTiming[]): boolean {
  const beats = words.map(beatsOf);
  const paces = timings.map(({ word, startMs, endMs }) => (endMs - startMs) / beats[word - 1]).sort((a, b) => a - b);
  const misfit = ({ startMs, endMs }: WordTiming, word: number): number =>
    Math.min(1, Math.abs(Math.log((endMs - startMs) / beats[word - 1] / paces[paces.length >> 1])));

  return [-1, 1].some((shift) => {
    let evidence = 0;
    return timings.some((timing) => {
      const { word } = timing;
      // A breath lengthens the word after it, and lets whoever is timing catch up.
      if (PAUSE_MARK.test(words[word - 2] ?? '')) evidence = 0;
      else if (words[word + shift - 1])
        evidence = Math.max(0, evidence + misfit(timing, word) - misfit(timing, word + shift));
      return evidence > EVIDENCE_NEEDED;
    });
  });
}
