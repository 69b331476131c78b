import type { Span } from '../found';
import { fold } from '../text/fold';
import { UNSPACED } from '../text/letters';

const MARK = /[\p{M}\u0e33\u0eb3]/u;
const letters = new Map<string, string>();

/** One character's share of the folded text. Decomposed, since composing would join it to its neighbours. */
function lettersOf(character: string): string {
  let folded = letters.get(character);
  if (folded === undefined) letters.set(character, (folded = fold(character).replace(/[ ']/g, '').normalize('NFD')));
  return folded;
}

/** A word without the punctuation around it. Highlighting less would break the joining of Arabic and Indic letters. */
function wordSpan(word: string): Span {
  const isEdge = (character: string): boolean => !lettersOf(character) && !MARK.test(character);
  let [start, end] = [0, word.length];
  while (start < end && isEdge(word[start])) start++;
  while (start < end && isEdge(word[end - 1])) end--;
  return [start, end];
}

function runSpans(run: string, terms: readonly string[]): Span[] {
  let folded = '';
  const origins: number[] = [];
  for (let at = 0; at < run.length; at++) {
    folded += lettersOf(run[at]);
    while (origins.length < folded.length) origins.push(at);
  }
  const spans: Span[] = [];
  for (const term of terms.map((composed) => composed.normalize('NFD'))) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      let [start, end] = [origins[at], origins[at + term.length - 1] + 1];
      while (start > 0 && MARK.test(run[start])) start--;
      while (end < run.length && MARK.test(run[end])) end++;
      spans.push([start, end]);
    }
  }
  return spans.sort((a, b) => a[0] - b[0]);
}

/** Joins spans that overlap, or that only a space parts, as the words of a phrase. */
export function joinSpans(text: string, spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const [start, end] of spans) {
    const last = merged[merged.length - 1];
    if (last && start <= last[1] + (text[last[1]] === ' ' ? 1 : 0))
      merged[merged.length - 1] = [last[0], Math.max(end, last[1])];
    else merged.push([start, end]);
  }
  return merged;
}

/** Where the folded terms lie in an entry as it is written. */
export const spansIn = (written: string, terms: readonly string[]): Span[] =>
  written.includes(' ') || UNSPACED.test(written) ? runSpans(written, terms) : [wordSpan(written)];
