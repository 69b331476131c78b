import type { WordMeaning } from '../../../src/catalog/words-pack';
import { verseIndex, type VerseKey } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import { WRITTEN_APART } from './our-words';

/** A word's meaning as the source gives it, or null where the meaning before it covers this word too. */
export type SourceMeaning = string | null;

/** The first of two words that the source counts as one: baʿda mā, and il yāsīn. */
const COUNTED_AS_ONE: Readonly<Record<string, number>> = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };
const SHIFTS = [-2, -1, 1, 2];
const MUCH_MORE_OFTEN = 10;

/** One way of laying a verse's meanings on its words. */
interface Reading {
  meanings: WordMeaning[];
  /** Each word, with the bare letters of the meaning that starts there. */
  pairs: { arabic: string; gist: string }[];
}

/** How often the source's other verses give `gist` as the meaning of `arabic`. */
type Usage = (arabic: string, gist: string) => number;

const gistOf = (text: string): string => text.toLowerCase().replace(/\(.*?\)|[^\p{L}\p{M}]/gu, '');

function read(key: VerseKey, source: readonly SourceMeaning[], countedAsOne?: number): Reading | undefined {
  const words = arabicVerses()[verseIndex(key)].split(' ');
  const meanings: WordMeaning[] = [];
  let next = 0;
  for (let word = 1; word <= words.length; word++) {
    const parts = word - 1 === countedAsOne ? [] : source.slice(next, (next += WRITTEN_APART[key] === word ? 2 : 1));
    const texts = parts.filter((text) => text !== null);
    if (texts.length === 0 && word > 1) meanings[meanings.length - 1].lastWord = word;
    else meanings.push({ text: [...new Set(texts)].join(' ').trim(), firstWord: word, lastWord: word });
  }
  if (next !== source.length) return undefined;
  const pairs = words.map((arabic) => ({ arabic, gist: '' }));
  for (const { text, firstWord } of meanings) pairs[firstWord - 1].gist = gistOf(text);
  return { meanings, pairs };
}

function readingsOf(key: VerseKey, source: readonly SourceMeaning[]): Reading[] {
  // Some languages do part baʿda from mā, and have then lost the verse's last meaning.
  const parted = key in COUNTED_AS_ONE ? read(key, [...source, '']) : undefined;
  return [read(key, source, COUNTED_AS_ONE[key]), parted].filter((reading) => reading !== undefined);
}

/** The verses in which each Arabic word has each meaning. */
function indexPairs(verses: readonly { key: VerseKey; readings: Reading[] }[]): Map<string, Map<string, VerseKey[]>> {
  const index = new Map<string, Map<string, VerseKey[]>>();
  for (const { key, readings } of verses) {
    for (const { arabic, gist } of readings[0].pairs.filter((pair) => pair.gist)) {
      const byGist = index.get(arabic) ?? new Map<string, VerseKey[]>();
      const keys = byGist.get(gist);
      if (!keys) index.set(arabic, byGist.set(gist, [key]));
      else if (keys[keys.length - 1] !== key) keys.push(key);
    }
  }
  return index;
}

const support = ({ pairs }: Reading, usage: Usage): number =>
  pairs.filter(({ arabic, gist }) => usage(arabic, gist)).length;

function isMisplaced({ pairs }: Reading, usage: Usage): boolean {
  const uses = pairs.map(({ arabic, gist }) => usage(arabic, gist));
  const belongsTo = (index: number, other: number): boolean =>
    other in pairs &&
    pairs[other].gist !== pairs[index].gist &&
    usage(pairs[other].arabic, pairs[index].gist) > uses[index] * MUCH_MORE_OFTEN;

  // One meaning that suits a neighbour better is a translator's word order. A shift is shown by a second one,
  // or by the gap that it leaves at its end, before any meaning that is known to be in place.
  function startsShift(start: number, shift: number): boolean {
    if (!belongsTo(start, start + shift)) return false;
    for (let index = start + 1; index < pairs.length; index++) {
      if (!pairs[index].gist) return shift > 0 && index > start + shift;
      if (belongsTo(index, index + shift)) return true;
      if (uses[index] > 0) break;
    }
    return false;
  }

  const swapped = (index: number): boolean => belongsTo(index, index + 1) && belongsTo(index + 1, index);
  return pairs.some((_, index) => swapped(index) || SHIFTS.some((shift) => startsShift(index, shift)));
}

/**
 * Lays the source's meanings on our words. A right count proves little, since the source pads and cuts verses to fit,
 * so each verse is also held against what the same Arabic words mean in the other verses. One that fails gets none.
 */
export function alignMeanings(source: ReadonlyMap<VerseKey, readonly SourceMeaning[]>): Map<VerseKey, WordMeaning[]> {
  const verses = [...source]
    .map(([key, meanings]) => ({ key, readings: readingsOf(key, meanings) }))
    .filter(({ readings }) => readings.length > 0);
  const index = indexPairs(verses);

  const aligned = new Map<VerseKey, WordMeaning[]>();
  for (const { key, readings } of verses) {
    const usage: Usage = (arabic, gist) => {
      const keys = index.get(arabic)?.get(gist);
      return keys ? keys.length - Number(keys.includes(key)) : 0;
    };
    const best = readings.reduce((a, b) => (support(b, usage) > support(a, usage) ? b : a));
    if (!isMisplaced(best, usage)) aligned.set(key, best.meanings);
  }
  return aligned;
}
