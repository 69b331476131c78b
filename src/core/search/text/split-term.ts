import { UNSPACED } from './letters';
import { FIT, MAX_TERMS, type Term } from './terms';
import { RARER, type WordIndex } from './word-index';

const SHORTEST = 2;

/** The longest runs that the text has, one after another. */
function knownRuns(text: string, folded: string): string[] {
  const runs: string[] = [];
  for (let rest = folded; rest; rest = rest.slice(runs[runs.length - 1].length)) {
    let size = 0;
    while (size < rest.length && text.includes(rest.slice(0, size + 1))) size++;
    // The last character more likely ends a word than is one.
    if (size > 2 && size === rest.length - 1 && text.includes(rest.slice(-2))) size--;
    if (size === 0 || runs.length === MAX_TERMS) return [];
    runs.push(rest.slice(0, size));
  }
  return runs;
}

function twoWords(text: string, folded: string): string[] {
  const isWord = (word: string): boolean => text.includes(` ${word} `) || text.includes(` ${word}${RARER}`);
  let words: string[] = [];
  for (let cut = SHORTEST; cut <= folded.length - SHORTEST && text.includes(folded.slice(0, cut)); cut++) {
    const halves = [folded.slice(0, cut), folded.slice(cut)];
    if (text.includes(halves[1]) && halves.every(isWord)) words = halves;
  }
  return words;
}

/** The words that a term may be, when the text lacks it because it was typed without spaces. */
export function splitTerm({ spellings: { text } }: WordIndex, { folded, prefixes }: Term): Term[] {
  const words = UNSPACED.test(folded) ? knownRuns(text, folded) : twoWords(text, folded);
  return words.map((word) => ({ folded: word, typed: word, least: FIT.attached, prefixes }));
}
