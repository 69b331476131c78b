import type { TermMatch } from './terms';
import { itemOf, type WordIndex } from './word-index';

/** A run of a verse's words that answers the terms in their order. */
export interface Phrase {
  /** Places in the verse, from 0. */
  first: number;
  last: number;
  /** That of the term that fits worst. */
  fit: number;
}

export function phraseFinder(
  { words, verseStarts, spellings }: WordIndex,
  matches: readonly TermMatch[],
): (verse: number) => Phrase[] {
  const { starts } = spellings;
  let reached = 0;

  function fitFrom(term: number, at: number, end: number): number {
    const fit = at < end ? matches[term].fits[words[at]] : 0;
    reached = at;
    if (fit === 0 || term === matches.length - 1) return fit;
    let next = at + 1;
    // Punctuation that stands alone has no spelling.
    while (next < end && starts[words[next]] === starts[words[next] + 1]) next++;
    let rest = fitFrom(term + 1, next, end);
    if (rest === 0 && matches[term + 1].fits[words[at]] > 0) {
      // What is typed as two words may be written as one: a hyphenated pair, an Arabic vocative, a run of Chinese.
      const joined = matches[term].term.folded + matches[term + 1].term.folded;
      if (itemOf(spellings, words[at]).includes(joined)) rest = fitFrom(term + 1, at, end);
    }
    return fit < rest ? fit : rest;
  }

  return (verse) => {
    const phrases: Phrase[] = [];
    const { fits } = matches[0];
    const start = verseStarts[verse];
    for (let at = start, end = verseStarts[verse + 1]; at < end; at++) {
      const fit = fits[words[at]] && fitFrom(0, at, end);
      if (fit) phrases.push({ first: at - start, last: reached - start, fit });
    }
    return phrases;
  };
}

export const bestFit = (phrases: readonly Phrase[]): number =>
  phrases.reduce((best, { fit }) => Math.max(best, fit), 0);
