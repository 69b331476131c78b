import * as v from 'valibot';
import { verseIndex, type VerseKey } from '../quran/verse-key';
import { CreditSchema, DirectionSchema, IdSchema, LanguageSchema, VerseKeySchema, VersionSchema } from './fields';

const TafsirPackSchema = v.object({
  id: IdSchema,
  language: LanguageSchema,
  direction: DirectionSchema,
  version: VersionSchema,
  /** Plain text with a line for each paragraph, by the key of the first verse that it explains. */
  entries: v.record(v.string(), v.string()),
  /** First and last verse of each run that shares one entry. */
  groups: v.optional(v.array(v.tuple([VerseKeySchema, VerseKeySchema]))),
  credit: v.optional(CreditSchema),
});

export type TafsirPack = v.InferOutput<typeof TafsirPackSchema>;

export interface Commentary {
  paragraphs: string[];
  /** The verses that it explains. Both are the verse itself unless the entry is shared. */
  first: VerseKey;
  last: VerseKey;
}

export const parseTafsirPack = (json: unknown): TafsirPack => v.parse(TafsirPackSchema, json);

/** Nothing where the source has no entry for the verse, or a wrong one. */
export function commentaryOn({ entries, groups }: TafsirPack, key: VerseKey): Commentary | undefined {
  const index = verseIndex(key);
  const [first, last] = groups?.find(([from, to]) => verseIndex(from) <= index && index <= verseIndex(to)) ?? [
    key,
    key,
  ];
  const text: string | undefined = entries[first];
  return text ? { paragraphs: text.split('\n'), first, last } : undefined;
}
