import * as v from 'valibot';
import { surahOf, verseOf, type VerseKey } from '../quran/verse-key';
import { CreditSchema, IdSchema, LanguageSchema, SizeSchema, VerseKeySchema, VersionSchema } from './fields';

export const AudioSourceSchema = v.object({
  id: IdSchema,
  kind: v.picklist(['recitation', 'translation']),
  language: v.nullish(LanguageSchema, null),
  label: v.string(),
  version: VersionSchema,
  sizeBytes: SizeSchema,
  labelArabic: v.optional(v.string()),
  languageName: v.optional(v.string()),
  credit: v.optional(CreditSchema),
  /** Bytes by surah number, for the surahs that the source has. Without it, the source has them all. */
  surahSizes: v.optional(v.record(v.string(), SizeSchema)),
  /** Verses that those surahs lack. */
  missing: v.optional(v.array(VerseKeySchema)),
  /** False where no basmala should be played before a surah. */
  basmala: v.optional(v.boolean()),
  /** Read by a speech program. */
  synthetic: v.optional(v.boolean()),
});

export type AudioSource = v.InferOutput<typeof AudioSourceSchema>;

const threeDigits = (value: number): string => String(value).padStart(3, '0');

export const audioFileName = (key: VerseKey): string => `${threeDigits(surahOf(key))}${threeDigits(verseOf(key))}.mp3`;

export const audioPath = (sourceId: string, key: VerseKey): string => `audio/${sourceId}/${audioFileName(key)}`;

export const hasVerse = ({ surahSizes, missing }: AudioSource, key: VerseKey): boolean =>
  (!surahSizes || surahOf(key) in surahSizes) && !missing?.includes(key);
