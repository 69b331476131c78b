import type { Phrase } from './phrases';
import { FIT, type TermMatch } from './terms';

export interface MatchedWord {
  /** The word's place in its verse, from 0. */
  at: number;
  /** The folded terms that it answers. */
  terms: string[];
}

/**
 * The words that answer the terms, within the phrases if there are any.
 * Where a term is there as a word, "the" in "other" is left alone.
 */
export function matchedWords(
  entries: ArrayLike<number>,
  matches: readonly TermMatch[],
  phrases: readonly Phrase[],
): MatchedWord[] {
  const words: MatchedWord[] = [];
  for (const { fits, term } of matches) {
    let best = 0;
    for (let at = 0; at < entries.length; at++) if (fits[entries[at]] > best) best = fits[entries[at]];
    const least = phrases.length > 0 ? FIT.inside : Math.min(best, FIT.stem);
    for (let at = 0; at < entries.length; at++) {
      if (fits[entries[at]] >= least) (words[at] ??= { at, terms: [] }).terms.push(term.folded);
    }
  }
  return words.filter(({ at }) => phrases.length === 0 || phrases.some(({ first, last }) => first <= at && at <= last));
}
