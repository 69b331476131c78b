import * as v from 'valibot';
import type { AudioSource } from '../../catalog/audio-source';
import { SizeSchema, VerseKeySchema } from '../../catalog/fields';
import type { Failure } from '../downloads/failure';
import { OptionsSchema, type Options } from './options';

const StepSchema = v.object({
  /** For a basmala, the verse that it leads to. */
  verse: VerseKeySchema,
  part: v.picklist(['basmala', 'recitation', 'pause', 'meaning']),
  /** Which play of the verse, and which pass of the range or surah, both from 1. */
  play: SizeSchema,
  pass: SizeSchema,
  /** A pause's length, once that of the verse is known. */
  pauseMs: v.optional(SizeSchema),
});

/** One sound in the order of play. */
export type Step = v.InferOutput<typeof StepSchema>;

export type PlayerStatus = 'idle' | 'loading' | 'playing' | 'paused' | 'error';

/** `unavailable`: the source has no recording of the verse. */
export type PlayerFailure = Failure | 'unplayable';

export interface PlayerState {
  status: PlayerStatus;
  failure: PlayerFailure | null;
  /** Null only when idle. */
  step: Step | null;
  /** Whose voice the step is in. During a pause, the one just heard. */
  source: AudioSource | null;
  options: Options;
}

/** The place within the step's recording. At a later `now` it is `positionMs + (now - readAt) * speed`. */
export interface Position {
  positionMs: number;
  /** 0 until known. */
  durationMs: number;
  readAt: number;
  /** 0 unless playing. */
  speed: number;
}

export const SavedPlayerSchema = v.object({
  options: OptionsSchema,
  step: v.fallback(v.nullable(StepSchema), null),
  positionMs: v.fallback(SizeSchema, 0),
  durationMs: v.fallback(SizeSchema, 0),
});

export type SavedPlayer = v.InferOutput<typeof SavedPlayerSchema>;

export function sourceOf({ voices }: Options, step: Step | null): AudioSource | null {
  if (!step) return null;
  return (step.part === 'meaning' || voices.mode === 'meaning' ? voices.meaning : voices.recitation) ?? null;
}
