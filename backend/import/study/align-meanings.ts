import type { WordMeaning } from '../../../src/catalog/words-pack';
import { verseIndex, type VerseKey } from '../../../src/quran/verse-key';
import { arabicVerses } from '../arabic';
import { WRITTEN_APART } from './our-words';

/** A word's meaning as the source gives it, or null where the meaning before it covers this word too. */
export type SourceMeaning = string | null;

/** The first of two words that the source counts as one: baʿda mā, and il yāsīn. */
const COUNTED_AS_ONE: Readonly<Record<string, number>> = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };
const SHIFTS = [-2, -1, 1, 2];
/** One meaning that suits a neighbour better is a translator's word order. Two in a row are a shift. */
const SHIFTED_RUN = 2;
const MUCH_MORE_OFTEN = 10;

/** One way of laying a verse's meanings on its words. */
interface Reading {
  meanings: WordMeaning[];
  /** For each meaning, its first Arabic word and its bare letters. */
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
  return {
    meanings,
    pairs: meanings.map(({ text, firstWord }) => ({ arabic: words[firstWord - 1], gist: gistOf(text) })),
  };
}

function readingsOf(key: VerseKey, source: readonly SourceMeaning[]): Reading[] {
  // Some languages do part baʿda from mā, and have then lost the verse's last meaning.
  const parted = key in COUNTED_AS_ONE ? read(key, [...source, '']) : undefined;
  return [read(key, source, COUNTED_AS_ONE[key]), parted].filter((reading) => reading !== undefined);
}

function countPairs(readings: readonly Reading[]): Usage {
  const counts = new Map<string, Map<string, number>>();
  for (const { arabic, gist } of readings.flatMap(({ pairs }) => pairs)) {
    const gists = counts.get(arabic) ?? new Map<string, number>();
    if (gist) counts.set(arabic, gists.set(gist, (gists.get(gist) ?? 0) + 1));
  }
  return (arabic, gist) => counts.get(arabic)?.get(gist) ?? 0;
}

const support = ({ pairs }: Reading, usage: Usage): number =>
  pairs.filter(({ arabic, gist }) => usage(arabic, gist)).length;

function isShifted({ pairs }: Reading, usage: Usage): boolean {
  const uses = pairs.map(({ arabic, gist }) => usage(arabic, gist));
  return SHIFTS.some((shift) => {
    let run = 0;
    return pairs.some(({ gist }, index) => {
      const neighbour = pairs[index + shift];
      if (neighbour && neighbour.gist !== gist && usage(neighbour.arabic, gist) > uses[index] * MUCH_MORE_OFTEN) run++;
      else if (uses[index] > 0) run = 0;
      return run === SHIFTED_RUN;
    });
  });
}

/**
 * Lays the source's meanings on our words. A right count proves little, since the source pads and cuts verses to fit,
 * so each verse is also held against what the same Arabic words mean in the other verses. One that fails gets none.
 */
export function alignMeanings(source: ReadonlyMap<VerseKey, readonly SourceMeaning[]>): Map<VerseKey, WordMeaning[]> {
  const verses = [...source]
    .map(([key, meanings]) => ({ key, readings: readingsOf(key, meanings) }))
    .filter(({ readings }) => readings.length > 0);
  const everywhere = countPairs(verses.map(({ readings }) => readings[0]));

  const aligned = new Map<VerseKey, WordMeaning[]>();
  for (const { key, readings } of verses) {
    const here = countPairs([readings[0]]);
    const usage: Usage = (arabic, gist) => everywhere(arabic, gist) - here(arabic, gist);
    const best = readings.reduce((a, b) => (support(b, usage) > support(a, usage) ? b : a));
    if (!isShifted(best, usage)) aligned.set(key, best.meanings);
  }
  return aligned;
}
