import { UNSPACED } from './letters';
import { matchedWords, type MatchedWord } from './matched-words';
import { bestFit, phraseFinder } from './phrases';
import { splitTerm } from './split-term';
import { FIT, matchTerm, type Term, type TermMatch } from './terms';
import { entriesOf, type WordIndex } from './word-index';

export interface WordMatches {
  count: number;
  /** The places of the best verses, best first, and in the Quran's order where they are as good. */
  best(limit: number): number[];
  /** The words to highlight in a verse: the phrase if it is there, and otherwise each term. */
  wordsIn(verse: number): MatchedWord[];
}

const NOTHING: WordMatches = { count: 0, best: () => [], wordsIn: () => [] };

/** For each verse, the fit of the term that fits it worst; 0 when it lacks one. */
function fitsOfVerses(index: WordIndex, matches: readonly TermMatch[]): { fits: Uint8Array; count: number } {
  const { starts, groups } = index.verses;
  let fits = new Uint8Array(index.verseStarts.length - 1).fill(FIT.asTyped);
  let count = 0;
  for (const { entries, fits: entryFits } of matches) {
    const before = fits;
    const now = new Uint8Array(before.length);
    count = 0;
    for (let item = 0; item < entries.length; item++) {
      const entry = entries[item];
      const fit = entryFits[entry];
      for (let at = starts[entry], end = starts[entry + 1]; at < end; at++) {
        const verse = groups[at];
        const ceiling = before[verse];
        if (ceiling === 0) continue;
        const held = now[verse];
        if (held === 0) count++;
        if (held < fit) now[verse] = fit < ceiling ? fit : ceiling;
      }
    }
    fits = now;
    if (count === 0) break;
  }
  return { fits, count };
}

const TIER = FIT.asTyped + 1;

/** The exact phrase, then whole words in any order, then parts of words. */
function rankOf(fit: number, phraseFit: number): number {
  if (phraseFit >= FIT.attached) return 3 * TIER + phraseFit;
  if (fit >= FIT.attached) return 2 * TIER + fit;
  return phraseFit > 0 ? TIER + phraseFit : fit;
}

/** The verses that hold every term. Only as many are ranked as are asked for. */
export function findWords(index: WordIndex, terms: readonly Term[]): WordMatches {
  const matches: TermMatch[] = [];
  let phraseOnly = false;
  for (const term of terms) {
    const match = matchTerm(index, term);
    const found = match.best > 0 ? [match] : splitTerm(index, term).map((part) => matchTerm(index, part));
    if (found.length === 0) return NOTHING;
    phraseOnly ||= found.length > 1 && !UNSPACED.test(term.folded);
    matches.push(...found);
  }
  if (matches.length === 0) return NOTHING;

  let { fits, count } = fitsOfVerses(index, matches);
  const phrasesIn = phraseFinder(index, matches);
  const phraseFitOf = (verse: number): number => (matches.length === 1 ? fits[verse] : bestFit(phrasesIn(verse)));
  if (phraseOnly && count > 0) {
    fits = fits.map((fit, verse) => fit && phraseFitOf(verse));
    count = fits.filter(Boolean).length;
  }
  if (count === 0) return NOTHING;

  const ceiling = Math.min(...matches.map(({ best }) => best));
  const topRank = rankOf(ceiling, ceiling);
  function best(limit: number): number[] {
    const byRank: number[][] = [];
    for (let verse = 0, left = count; left > 0; verse++) {
      if (fits[verse] === 0) continue;
      left--;
      const rank = rankOf(fits[verse], phraseFitOf(verse));
      if ((byRank[topRank - rank] ??= []).push(verse) >= limit && rank === topRank) break;
    }
    return byRank.flatMap((verses) => verses.slice(0, limit)).slice(0, limit);
  }

  function wordsIn(verse: number): MatchedWord[] {
    const least = Math.min(fits[verse], FIT.attached);
    const phrases = matches.length > 1 ? phrasesIn(verse).filter(({ fit }) => fit >= least) : [];
    return matchedWords(entriesOf(index, verse), matches, phrases);
  }
  return { count, best, wordsIn };
}
