import { indexVerses } from '../../../bench/search/index-text';
import { termsOf } from '../../../src/core/search/text/terms';
import { findTranslation } from '../../../src/core/search/translations/find-translation';

export const keysOf = (found, limit = Infinity): string[] => found.first(limit).map(({ key }) => key);

export const bracketed = ({ text, spans }): string =>
  spans.reduceRight(
    (whole, [start, end]) => `${whole.slice(0, start)}«${whole.slice(start, end)}»${whole.slice(end)}`,
    text,
  );

/** Searches some sentences as if they were a translation's verses, and gives those found with «» round each match. */
export function searchIn(...sentences: string[]) {
  const index = indexVerses(sentences);
  return (query: string) => findTranslation(index, termsOf(query)).first(Infinity).map(bracketed);
}
