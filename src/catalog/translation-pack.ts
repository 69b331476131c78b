import * as v from 'valibot';
import { allVerses } from '../quran/verse-key';
import { CreditSchema, DirectionSchema, IdSchema, LanguageSchema, VerseKeySchema, VersionSchema } from './fields';

const TranslationPackSchema = v.object({
  id: IdSchema,
  language: LanguageSchema,
  direction: DirectionSchema,
  version: VersionSchema,
  /** The source's text, unchanged, by verse key. */
  verses: v.record(v.string(), v.string()),
  /** The source's footnotes, unchanged, by verse key. `[n]` in a verse points into them. */
  footnotes: v.optional(v.record(v.string(), v.string())),
  /** Verses left out because the source's text for them is wrong. */
  withheld: v.optional(v.array(VerseKeySchema)),
  /** First and last verse of each run that is translated as one. Every verse of the run holds the text. */
  groups: v.optional(v.array(v.tuple([VerseKeySchema, VerseKeySchema]))),
  credit: v.optional(CreditSchema),
});

export type TranslationPack = v.InferOutput<typeof TranslationPackSchema>;

/** Throws unless every verse has a text or is withheld. */
export function parseTranslationPack(json: unknown): TranslationPack {
  const pack = v.parse(TranslationPackSchema, json);
  const withheld = new Set(pack.withheld);
  const lacking = allVerses().find((key) => !pack.verses[key] && !withheld.has(key));
  if (lacking) throw new Error(`Pack ${pack.id} lacks verse ${lacking}`);
  return pack;
}
