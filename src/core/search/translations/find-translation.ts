import { verseAt } from '../../../quran/verse-key';
import type { Found, Span, TranslationHit } from '../found';
import { findWords } from '../text/find-words';
import type { Term } from '../text/terms';
import { entriesOf, itemOf, type WordIndex } from '../text/word-index';
import { joinSpans, spansIn } from './spans';

export function findTranslation(index: WordIndex, terms: readonly Term[]): Found<TranslationHit> {
  const { count, best, wordsIn } = findWords(index, terms);

  function hitAt(verse: number): TranslationHit {
    const entries = entriesOf(index, verse);
    const words: string[] = [];
    const offsets = [0];
    for (let at = 0; at < entries.length; at++) {
      words[at] = itemOf(index.written, entries[at]);
      offsets[at + 1] = offsets[at] + words[at].length + 1;
    }
    const spans = wordsIn(verse).flatMap(({ at, terms }) =>
      spansIn(words[at], terms).map((span): Span => [offsets[at] + span[0], offsets[at] + span[1]]),
    );
    const text = words.join(' ');
    return { key: verseAt(verse), text, spans: joinSpans(text, spans) };
  }
  return { count, first: (limit) => best(limit).map(hitAt) };
}
