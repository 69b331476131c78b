import type { WordTiming } from '../../../src/catalog/timings-pack';
import { range } from '../../../src/quran/numbers';
import type { VerseKey } from '../../../src/quran/verse-key';
import { ourWords, WRITTEN_APART } from './our-words';
import { hasSlipped } from './timing-slips';

export type Segment = readonly [sourceWord: number, startMs: number, endMs: number];

/** The calling yā and the hā of hā antum, which the mushaf joins to the next word with a small alif. */
const JOINED_PARTICLE =
  /^(\u0648\u064e)?\u064a\u064e\u0640?\u0670|^\u0647\u064e\u0640?\u0670\u0653\u0623\u064e\u0646\u062a/;
/** yā ibna umma and wa-an law. */
const OTHER_PARTS: Readonly<Record<string, number>> = { '20:94:2': 3, '72:16:1': 2 };
/** Where the source's aligner could not find a word's edges, it left a mark of at most this length inside the word. */
const MARK_MS = 100;

/** Our word for each word of the verse in modern spelling. */
function modernSplit(key: VerseKey): number[] {
  return (ourWords().get(key) ?? []).flatMap((text, index) => {
    const word = index + 1;
    const parts = OTHER_PARTS[`${key}:${word}`] ?? (WRITTEN_APART[key] === word || JOINED_PARTICLE.test(text) ? 2 : 1);
    return Array<number>(parts).fill(word);
  });
}

const isMark = ([, startMs, endMs]: Segment): boolean => endMs - startMs <= MARK_MS;

/** A few verses were timed another way, which gives true lengths but can fall a word behind. */
const isGapless = (segments: readonly Segment[]): boolean =>
  segments.filter(([, startMs], index) => index > 0 && startMs - segments[index - 1][2] <= 60).length >
  0.7 * segments.length;

/** The source numbers most verses' words in modern spelling and some as the mushaf does, without saying which. */
function findSplit(key: VerseKey, segments: readonly Segment[]): number[] | undefined {
  const heard = new Set(segments.map(([sourceWord]) => sourceWord));
  if (!range(1, heard.size).every((sourceWord) => heard.has(sourceWord))) return undefined;
  const modern = modernSplit(key);
  if (heard.size === modern.length) return modern;
  // A modern verse that has lost its end can have our count too. Those numbered our way are timed without marks.
  return heard.size === modern[modern.length - 1] && !segments.some(isMark) ? range(1, heard.size) : undefined;
}

/** The source leaves gaps between words that are really their sound, above all around a mark. */
function boundary(before: Segment, after: Segment): number {
  const share = isMark(before) === isMark(after) ? 0.5 : Number(isMark(before));
  return Math.round(Math.min(after[1], before[2] + (after[1] - before[2]) * share));
}

/** The verse's timings on our words, each lasting until the next. Nothing where they cannot be placed for certain. */
export function alignTimings(key: VerseKey, segments: readonly Segment[]): WordTiming[] | undefined {
  const split = findSplit(key, segments);
  if (!split) return undefined;

  const timings: WordTiming[] = [];
  let startMs = isMark(segments[0]) ? 0 : segments[0][1];
  for (const [index, segment] of segments.entries()) {
    const word = split[segment[0] - 1];
    const endMs = index + 1 < segments.length ? boundary(segment, segments[index + 1]) : segment[2];
    const previous = timings[timings.length - 1];
    if (previous?.word === word && segment[0] > segments[index - 1][0]) previous.endMs = endMs;
    else timings.push({ word, startMs, endMs });
    startMs = endMs;
  }
  if (timings.some((timing) => timing.startMs < 0 || timing.endMs <= timing.startMs)) return undefined;
  return isGapless(segments) && hasSlipped(ourWords().get(key) ?? [], timings) ? undefined : timings;
}
