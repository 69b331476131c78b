import * as v from 'valibot';
import type { VerseKey } from '../quran/verse-key';
import { CreditSchema, DirectionSchema, IdSchema, LanguageSchema, VersionSchema } from './fields';

const SEPARATOR = '\t';
const WITH_PREVIOUS = '+';

const WordsPackSchema = v.object({
  id: IdSchema,
  language: LanguageSchema,
  direction: DirectionSchema,
  version: VersionSchema,
  /**
   * By verse key, a field for each of `wordsOf(verse)`, parted by tabs. `+` stands for a word that the meaning before
   * it also covers. One string a verse spares a phone from checking 77,000 values when it opens the pack.
   */
  meanings: v.record(v.string(), v.string()),
  credit: v.optional(CreditSchema),
});

export type WordsPack = v.InferOutput<typeof WordsPackSchema>;

export interface WordMeaning {
  /** Empty where the source gives this word no meaning of its own. */
  text: string;
  /** The words that it covers, from 1. They differ where one meaning stands for two words. */
  firstWord: number;
  lastWord: number;
}

export const parseWordsPack = (json: unknown): WordsPack => v.parse(WordsPackSchema, json);

/** The verse's meanings in order, covering each of its words once. None where the source could not be aligned. */
export function meaningsOf({ meanings }: WordsPack, key: VerseKey): WordMeaning[] {
  const result: WordMeaning[] = [];
  meanings[key]?.split(SEPARATOR).forEach((text, index) => {
    if (text === WITH_PREVIOUS && index > 0) result[result.length - 1].lastWord++;
    else result.push({ text, firstWord: index + 1, lastWord: index + 1 });
  });
  return result;
}

export const meaningOfWord = (meanings: readonly WordMeaning[], word: number): WordMeaning | undefined =>
  meanings.find(({ firstWord, lastWord }) => firstWord <= word && word <= lastWord);

export const encodeMeanings = (meanings: readonly WordMeaning[]): string =>
  meanings
    .map(({ text, firstWord, lastWord }) => text + (SEPARATOR + WITH_PREVIOUS).repeat(lastWord - firstWord))
    .join(SEPARATOR);
