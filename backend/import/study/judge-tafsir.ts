import { range, sum } from '../../../src/quran/numbers';
import { verseAt, verseOf } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import { listSome, Refusal } from '../errors';
import { isGarbled } from '../judge/damage';
import { modelLengths } from '../judge/length-fit';
import { lettersOf } from '../judge/letters';
import { findShifts } from '../judge/shifts';
import { modelWords } from '../judge/word-fit';
import { reportLeftOut } from './checks';
import type { TafsirFacts } from './tafsir-sources';

/** A run of verses, by verse index, that share one entry. */
export interface Passage {
  text: string;
  first: number;
  last: number;
}

/** Translators abridge an entry to as little as a third of its usual length. */
const CUT_SHORT = 0.3;
/** Added to lengths, since those of very short entries say little. */
const PADDING = 20;
/** A share of the entries. Garbled ones cast no doubt on the place of the rest, so they have a limit of their own. */
const MOST_GARBLED = 0.2;

const lengthsOf = (texts: readonly string[]): number[] => texts.map(({ length }) => length);
const versesOf = ({ first, last }: Passage): number[] => range(first, last);
const opensSurah = (index: number): boolean => verseOf(verseAt(index)) === 1;

function passagesOf(texts: readonly string[]): Passage[] {
  const passages: Passage[] = [];
  texts.forEach((text, index) => {
    if (text === texts[index - 1] && !opensSurah(index)) passages[passages.length - 1].last = index;
    else passages.push({ text, first: index, last: index });
  });
  return passages.filter(({ text }) => text);
}

function areAlike(a: number, b: number): boolean {
  const [words, others] = [a, b].map((index) => arabicVerses()[index].split(' '));
  return words.filter((word) => others.includes(word)).length >= words.length / 3;
}

/** Entries that also stand at an unlike verse elsewhere. The letters that open surahs rightly share one. */
function findRepeated(passages: readonly Passage[], original: readonly string[] | undefined): Passage[] {
  const seen = new Map<string, Passage>();
  return passages.flatMap((passage) => {
    const earlier = seen.get(passage.text);
    seen.set(passage.text, passage);
    if (!earlier) return [];
    const [a, b] = [earlier.first, passage.first];
    const sound = (opensSurah(a) && opensSurah(b)) || areAlike(a, b) || (original && original[a] === original[b]);
    return sound ? [] : [earlier, passage];
  });
}

function findCutShort(texts: readonly string[], original: readonly string[]): number[] {
  const scale = sum(lengthsOf(original)) / sum(lengthsOf(texts));
  // Where the original shares an entry, a translation may give each verse its part of it.
  return passagesOf(original)
    .filter(({ first, last }) => first === last && texts[first])
    .filter(({ first, text }) => texts[first].length * scale + PADDING < CUT_SHORT * (text.length + PADDING))
    .map(({ first }) => first);
}

function findGarbled(texts: readonly string[]): { indices: number[]; notes: string[] } {
  const indices = texts.flatMap((text, index) => (isGarbled(text) ? [index] : []));
  const note = `Garbled letters: ${listSome(indices.map(verseAt))}`;
  if (indices.length > MOST_GARBLED * texts.length) throw new Refusal(note);
  return { indices, notes: indices.length > 0 ? [note] : [] };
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
  const garbled = findGarbled(texts);
  const passages = passagesOf(texts);
  const fit = original ? modelLengths(lengthsOf(texts), lengthsOf(original)).fit : modelWords(texts.map(lettersOf));
  const isGroup = ({ first, last }: Passage): boolean =>
    groups === 'all' || groups.includes(verseAt(first)) || (!!original && original[first] === original[last]);
  const copied = passages.filter((passage) => passage.last > passage.first && !isGroup(passage));

  const suspects = Object.entries({
    Missing: source.flatMap((text, index) => (text ? [] : [index])),
    Shifted: findShifts((row, verse) => (texts[row] ? fit(row, verse) : 0)).flatMap(({ rows }) => rows),
    'Cut short': original ? findCutShort(texts, original) : [],
    'Same as another verse': [...copied, ...findRepeated(passages, original)].flatMap(versesOf),
  });
  const notes = reportLeftOut({
    'Listed as wrong': wrong,
    ...Object.fromEntries(suspects.map(([reason, indices]) => [reason, indices.map(verseAt)])),
  });
  const withheld = new Set([...garbled.indices, ...suspects.flatMap(([, indices]) => indices)]);
  return {
    passages: passages.filter((passage) => !versesOf(passage).some((index) => withheld.has(index))),
    notes: [...notes, ...garbled.notes],
  };
}
