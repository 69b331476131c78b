import * as v from 'valibot';
import { AudioSourceSchema, type AudioSource } from '../../catalog/audio-source';
import { VerseKeySchema } from '../../catalog/fields';
import { surahOf, verseOf } from '../../quran/verse-key';

export const MAX_COUNT = 10;
export const SPEEDS = [0.75, 1, 1.25, 1.5] as const;
/** The pause after a verse, as a multiple of the verse's length. */
export const PAUSES = [0, 0.5, 1, 1.5] as const;
export const SLEEP_MINUTES = [15, 30, 60] as const;
export const SOURCE_MODES = ['recitation', 'meaning', 'both'] as const;

const FiniteCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_COUNT));
/** Plays in all, so 3 is the first and two more. */
const CountSchema = v.union([FiniteCountSchema, v.literal('forever')]);

export const RepeatSchema = v.pipe(
  v.variant('mode', [
    v.object({ mode: v.literal('off') }),
    v.object({ mode: v.literal('verse'), count: CountSchema }),
    v.object({ mode: v.literal('surah'), count: CountSchema, eachVerse: FiniteCountSchema }),
    v.object({
      mode: v.literal('range'),
      count: CountSchema,
      eachVerse: FiniteCountSchema,
      from: VerseKeySchema,
      to: VerseKeySchema,
    }),
  ]),
  v.check(
    (repeat) =>
      repeat.mode !== 'range' ||
      (surahOf(repeat.from) === surahOf(repeat.to) && verseOf(repeat.from) <= verseOf(repeat.to)),
    'A range runs forwards within one surah',
  ),
);

const VoicesSchema = v.object({
  mode: v.picklist(SOURCE_MODES),
  // Whole catalog entries, so that listening needs no catalog.
  recitation: v.optional(AudioSourceSchema),
  meaning: v.optional(AudioSourceSchema),
});

const SleepTimerSchema = v.union([v.object({ minutes: v.number(), endsAt: v.number() }), v.literal('end-of-surah')]);

export const OptionsSchema = v.object({
  voices: v.fallback(VoicesSchema, { mode: 'recitation' }),
  repeat: v.fallback(RepeatSchema, { mode: 'off' }),
  pause: v.fallback(v.picklist(PAUSES), 0),
  speed: v.fallback(v.picklist(SPEEDS), 1),
  timer: v.fallback(v.nullable(SleepTimerSchema), null),
});

export type Count = v.InferOutput<typeof CountSchema>;
export type Repeat = v.InferOutput<typeof RepeatSchema>;
export type Voices = v.InferOutput<typeof VoicesSchema>;
export type Options = v.InferOutput<typeof OptionsSchema>;
export type Voice = 'recitation' | 'meaning';

export const DEFAULT_OPTIONS: Options = {
  voices: { mode: 'recitation' },
  repeat: { mode: 'off' },
  pause: 0,
  speed: 1,
  timer: null,
};

export const voicesIn = (mode: Voices['mode']): Voice[] => (mode === 'both' ? ['recitation', 'meaning'] : [mode]);

/** The sources that the mode plays, in order. */
export const sourcesOf = (voices: Voices): AudioSource[] =>
  voicesIn(voices.mode).flatMap((voice) => voices[voice] ?? []);

export const isChosen = (voices: Voices): boolean => voicesIn(voices.mode).every((voice) => voices[voice]);

export function playsOfEachVerse(repeat: Repeat): Count {
  if (repeat.mode === 'off') return 1;
  return repeat.mode === 'verse' ? repeat.count : repeat.eachVerse;
}
