import { verseAt } from '../../../quran/verse-key';
import type { ArabicHit, Found } from '../found';
import { findWords } from '../text/find-words';
import { ARABIC_LETTER } from '../text/letters';
import { FIT, type Term } from '../text/terms';
import type { WordIndex } from '../text/word-index';

const DAGGER_ALIF = '\u0670';
const SHORTEST_STEM = 3;
const PARTICLES = ['', 'ب', 'ك', 'ل', 'ال', 'بال', 'كال', 'لل'];
const PREFIXES = new Set(['', 'و', 'ف'].flatMap((and) => PARTICLES.map((particle) => and + particle)).slice(1));

function asArabic(term: Term, alone: boolean): Term {
  const { folded, typed } = term;
  const stems = Array.from(PREFIXES)
    .filter((prefix) => folded.startsWith(prefix) && folded.length - prefix.length >= SHORTEST_STEM)
    .map((prefix) => folded.slice(prefix.length));
  // Persian and Urdu typists put a space after the wa that Arabic attaches.
  const least = !alone && folded.length === 1 ? FIT.start : term.least;
  return { folded, typed, least, stems, prefixes: PREFIXES, rare: typed.includes(DAGGER_ALIF) };
}

export function findArabic(index: WordIndex, terms: readonly Term[]): Found<ArabicHit> {
  // A pasted verse brings its number along.
  const words = terms.filter(({ folded }) => !/^\d+$/.test(folded));
  const arabic = words.every(({ folded }) => ARABIC_LETTER.test(folded)) ? words : [];
  const { count, best, wordsIn } = findWords(
    index,
    arabic.map((term) => asArabic(term, arabic.length === 1)),
  );
  const hitAt = (verse: number): ArabicHit => ({
    key: verseAt(verse),
    words: wordsIn(verse).map(({ at }) => at + 1),
  });
  return { count, first: (limit) => best(limit).map(hitAt) };
}
