import { spanHolding } from '../../../quran/numbers';
import { foldWords } from './fold';
import { UNSPACED } from './letters';
import { itemOf, RARER, type WordIndex } from './word-index';

/** How well a word of the text answers a word of the query. From `attached` up, it counts as a whole word. */
export const FIT = { inside: 1, start: 2, stem: 3, attached: 4, rarer: 5, whole: 6, asTyped: 7 } as const;

export const MAX_TERMS = 16;
const FIRST_HEBREW = '\u0590';

/** One word of a query. */
export interface Term {
  folded: string;
  /** With its accents, which rank a match higher. */
  typed: string;
  /** The worst fit that still matches. */
  least: number;
  /** What a word of the text may have attached before it. */
  prefixes?: ReadonlySet<string>;
  /** The term without what may be its own attached prefix. */
  stems?: readonly string[];
  /** Typed in a spelling that the index holds as a rarer one. */
  rare?: boolean;
}

export interface TermMatch {
  term: Term;
  entries: number[];
  /** The fit of every entry of the index; 0 for none. */
  fits: Uint8Array;
  best: number;
}

const uncased = (word: string): string => word.toLowerCase().replace('’', "'");

export function termsOf(query: string): Term[] {
  const words = query
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((typed) => foldWords(typed).map((folded) => ({ folded, typed: uncased(typed) })))
    .slice(0, MAX_TERMS);
  // One letter is inside nearly every verse. It is a word, or the start of the word being typed after others.
  // Two letters of an alphabet that writes its vowels say little more, and are the start of a word.
  const leastOf = (folded: string, at: number): number => {
    if (folded.length === 2 && folded < FIRST_HEBREW) return FIT.start;
    if (folded.length > 1 || UNSPACED.test(folded)) return FIT.inside;
    return at > 0 && at === words.length - 1 ? FIT.start : FIT.rarer;
  };
  return words.map((word, at) => ({ ...word, least: leastOf(word.folded, at) }));
}

const SPACE = 0x20;
const RARER_CODE = RARER.charCodeAt(0);

/** Every entry that holds the term, with how well it fits. */
export function matchTerm({ spellings: { text, starts }, written }: WordIndex, term: Term): TermMatch {
  const { folded, typed, least, prefixes, stems = [], rare } = term;
  const fits = new Uint8Array(starts.length);
  const match: TermMatch = { term, entries: [], fits, best: 0 };
  const unspaced = UNSPACED.test(folded);

  function fitAt(at: number, end: number): number {
    const before = text.charCodeAt(at - 1);
    const after = text.charCodeAt(end);
    const opens = before === SPACE || before === RARER_CODE;
    if (after !== SPACE && after !== RARER_CODE) return opens ? FIT.start : FIT.inside;
    if (opens) return before === SPACE ? FIT.whole : rare ? FIT.asTyped : FIT.rarer;
    if (!prefixes) return FIT.inside;
    let from = at - 1;
    while (text[from - 1] !== ' ' && text[from - 1] !== RARER) from--;
    return prefixes.has(text.slice(from, at)) ? FIT.attached : FIT.inside;
  }

  for (const sought of [folded, ...stems]) {
    const size = sought.length;
    let entry = 0;
    const needle = least >= FIT.start && !unspaced && (size === 1 || !prefixes) ? ` ${sought}` : sought;
    for (
      let found = text.indexOf(needle);
      found >= 0;
      found = text.indexOf(needle, unspaced ? starts[entry + 1] : found + 1)
    ) {
      const at = found + needle.length - size;
      let fit: number = unspaced ? FIT.whole : fitAt(at, at + size);
      if (sought !== folded) fit = fit >= FIT.attached ? FIT.stem : 0;
      if (fit < least) continue;
      // Matches come in order, so the next is often a few entries on.
      if (at - starts[entry] > 200) entry = spanHolding(starts, at) - 1;
      while (starts[entry + 1] <= at) entry++;
      if (fit === FIT.whole && !unspaced && uncased(itemOf(written, entry)).includes(typed)) fit = FIT.asTyped;
      if (fits[entry] === 0) match.entries.push(entry);
      if (fit > fits[entry]) fits[entry] = fit;
      if (fit > match.best) match.best = fit;
    }
  }
  return match;
}
