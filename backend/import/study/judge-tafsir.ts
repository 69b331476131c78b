import { range, sum } from '../../../src/quran/numbers';
import { verseAt, verseOf } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import { reportLeftOut } from './checks';
import type { TafsirFacts } from './tafsir-sources';

/** A run of verses, by verse index, that share one entry. */
export interface Passage {
  text: string;
  first: number;
  last: number;
}

/** How badly the entry at one verse index would suit the verse at another, from 0 to about 1. */
type Misfit = (entry: number, verse: number) => number;

const SHIFTS = [-2, -1, 1, 2];
/** Each entry must suit the shift by this much to count for it, and a run must gather `SHIFT_PROOF` in all. */
const SHIFT_DOUBT = 0.08;
const SHIFT_PROOF = 2;
/** Translators abridge an entry to as little as a third of its usual length. */
const CUT_SHORT = 0.3;

/** Without marks and weak letters, in which the mushaf's spelling differs from a commentator's. */
const arabicWords = (text: string): Set<string> =>
  new Set(text.replace(/[^\u0628\u062a-\u063a\u0641-\u0647\s]/g, '').match(/\S+/g));

const shareFound = (words: Set<string>, among: Set<string>): number =>
  [...words].filter((word) => among.has(word)).length / words.size;

let verseWords: Set<string>[] | undefined;
const wordsOfVerse = (index: number): Set<string> => (verseWords ??= arabicVerses().map(arabicWords))[index];

/** An Arabic commentary repeats its verse's words. */
function misfitByWords(texts: readonly string[]): Misfit {
  const entryWords = texts.map(arabicWords);
  return (entry, verse) => 1 - shareFound(wordsOfVerse(verse), entryWords[entry]);
}

/** A translated entry's length, against what its original leads one to expect. */
function lengthRatios(texts: readonly string[], original: readonly string[]): (entry: number, verse: number) => number {
  const scale = sum(original.map(({ length }) => length)) / sum(texts.map(({ length }) => length));
  return (entry, verse) => (texts[entry].length * scale + 20) / (original[verse].length + 20);
}

function findShifted(texts: readonly string[], misfit: Misfit): number[] {
  const shifted = new Set<number>();
  for (const shift of SHIFTS) {
    let [proof, best, start] = [0, 0, 0];
    texts.forEach((text, index) => {
      if (text && index + shift in texts) proof += misfit(index, index) - misfit(index, index + shift) - SHIFT_DOUBT;
      if (proof <= 0) [proof, best, start] = [0, 0, index + 1];
      if (proof <= Math.max(best, SHIFT_PROOF)) return;
      for (; start <= index; start++) shifted.add(start);
      // Capped, so that sound verses after a long run soon outweigh it.
      best = proof = Math.min(proof, 2 * SHIFT_PROOF);
    });
  }
  return [...shifted].sort((a, b) => a - b);
}

function passagesOf(texts: readonly string[]): Passage[] {
  const passages: Passage[] = [];
  texts.forEach((text, index) => {
    if (text === texts[index - 1] && verseOf(verseAt(index)) > 1) passages[passages.length - 1].last = index;
    else passages.push({ text, first: index, last: index });
  });
  return passages.filter(({ text }) => text);
}

const versesOf = ({ first, last }: Passage): number[] => range(first, last);

/** Entries that also stand at an unlike verse elsewhere. The letters that open surahs rightly share one. */
function findRepeated(passages: readonly Passage[]): Passage[] {
  const seen = new Map<string, Passage>();
  return passages.flatMap((passage) => {
    const earlier = seen.get(passage.text);
    seen.set(passage.text, passage);
    if (!earlier || [earlier, passage].every(({ first }) => verseOf(verseAt(first)) === 1)) return [];
    return shareFound(wordsOfVerse(passage.first), wordsOfVerse(earlier.first)) < 0.4 ? [earlier, passage] : [];
  });
}

/**
 * The entries that are fit to show, given a text for each verse index. A translated tafsir is judged against its
 * Arabic `original`, and an Arabic one against the Quran's words.
 */
export function judgeTafsir(
  source: readonly string[],
  { wrong = [], groups = [] }: TafsirFacts,
  original?: readonly string[],
): { passages: Passage[]; notes: string[] } {
  const texts = source.map((text, index) => (wrong.includes(verseAt(index)) ? '' : text));
  const passages = passagesOf(texts);
  const ratio = original && lengthRatios(texts, original);
  const misfit: Misfit = ratio
    ? (entry, verse) => Math.min(0.6, Math.abs(Math.log(ratio(entry, verse))))
    : misfitByWords(texts);

  const sharesWithNext = (index: number): boolean => original !== undefined && original[index] === original[index + 1];
  const isGroup = ({ first, last }: Passage): boolean =>
    groups === 'all' || range(first, last - 1).every(sharesWithNext) || groups.includes(verseAt(first));
  // Where the original shares an entry, a translation may give each verse its part of it.
  const isCutShort = ({ first }: Passage): boolean =>
    ratio !== undefined && ratio(first, first) < CUT_SHORT && !sharesWithNext(first - 1) && !sharesWithNext(first);

  const suspects = Object.entries({
    Missing: source.flatMap((text, index) => (text ? [] : [index])),
    Shifted: findShifted(texts, misfit),
    'Cut short': passages.filter(isCutShort).flatMap(versesOf),
    'Same as another verse': [...passages.filter((one) => !isGroup(one)), ...findRepeated(passages)].flatMap(versesOf),
  });
  const notes = reportLeftOut({
    'Listed as wrong': wrong,
    ...Object.fromEntries(suspects.map(([reason, indices]) => [reason, indices.map(verseAt)])),
  });
  const withheld = new Set(suspects.flatMap(([, indices]) => indices));
  return { passages: passages.filter((passage) => !versesOf(passage).some((index) => withheld.has(index))), notes };
}
