import * as v from 'valibot';
import type { VerseKey } from '../quran/verse-key';
import { CreditSchema, IdSchema, VersionSchema } from './fields';

const TimingsPackSchema = v.object({
  id: IdSchema,
  /** The audio source whose files are timed. */
  sourceId: IdSchema,
  version: VersionSchema,
  /** By verse key, `word,pause before it,length` in milliseconds for each word as it is heard, parted by spaces. */
  timings: v.record(v.string(), v.string()),
  credit: v.optional(CreditSchema),
});

export type TimingsPack = v.InferOutput<typeof TimingsPackSchema>;

export interface WordTiming {
  /** Its place in `wordsOf(verse)`, from 1. */
  word: number;
  /** Positions in the verse's file, whatever the playing speed. */
  startMs: number;
  endMs: number;
}

export const parseTimingsPack = (json: unknown): TimingsPack => v.parse(TimingsPackSchema, json);

/** In the order heard, so a word comes twice where the reciter goes back. None where the verse has no sound timings. */
export function timingsOf({ timings }: TimingsPack, key: VerseKey): WordTiming[] {
  let endMs = 0;
  const result = (timings[key]?.split(' ') ?? []).map((field) => {
    const [word, pause, length] = field.split(',').map(Number);
    const startMs = endMs + pause;
    endMs = startMs + length;
    return { word, startMs, endMs };
  });
  return Number.isFinite(endMs) ? result : [];
}

/** The word last begun at this position, so that it stays lit through a breath. Nothing before the first word. */
export function wordAt(timings: readonly WordTiming[], positionMs: number): number | undefined {
  let begun = 0;
  while (begun < timings.length && timings[begun].startMs <= positionMs) begun++;
  return timings[begun - 1]?.word;
}

/** The part of the verse's file to play for one word. */
export const timingOfWord = (timings: readonly WordTiming[], word: number): WordTiming | undefined =>
  timings.find((timing) => timing.word === word);

export const encodeTimings = (timings: readonly WordTiming[]): string =>
  timings
    .map(
      ({ word, startMs, endMs }, index) => `${word},${startMs - (timings[index - 1]?.endMs ?? 0)},${endMs - startMs}`,
    )
    .join(' ');
