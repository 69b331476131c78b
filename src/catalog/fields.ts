import * as v from 'valibot';
import { parseVerseKey, type VerseKey } from '../quran/verse-key';

/** Ids become parts of paths, so they hold nothing that could leave a folder. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9_-]{0,63}$/i));
export const VersionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const SizeSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const Sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
export const LanguageSchema = v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[a-z0-9]{2,8})*$/i));
export const DirectionSchema = v.picklist(['ltr', 'rtl']);
export const TermsSchema = v.picklist(['open', 'non-commercial', 'unstated', 'own']);

export const VerseKeySchema = v.custom<VerseKey>(
  (value) => typeof value === 'string' && parseVerseKey(value) === value,
  'Not a verse key',
);

export const CreditSchema = v.object({
  /** The translator, author or voice. */
  author: v.string(),
  publisher: v.optional(v.string()),
  url: v.optional(v.string()),
  upstreamVersion: v.optional(v.string()),
  notice: v.optional(v.string()),
  terms: v.optional(v.fallback(TermsSchema, 'unstated')),
});

export type Credit = v.InferOutput<typeof CreditSchema>;
export type Direction = v.InferOutput<typeof DirectionSchema>;
export type Terms = v.InferOutput<typeof TermsSchema>;
