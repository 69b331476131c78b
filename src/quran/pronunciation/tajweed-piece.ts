// A piece holds the byte length of each verse, then the verses. A verse lists, word by word, one number for each
// coloured glyph (8 × its index + its group), and a 0 to end the word.
import { PAGES } from '../divisions';
import { pagesOfPart } from '../mushaf/part';
import { createPieces, type Pieces, type ReadPiece } from '../pieces';
import { packNumbers, readNumbers } from '../varints';
import { verseIndex, type VerseKey } from '../verse-key';

/** By glyph index: 0 for plain ink, else the place from 1 in `TAJWEED_GROUPS`. Glyphs past its end are plain. */
export type GlyphGroups = readonly number[];

export interface PartTajweed {
  /** Words count from 1. */
  groupsOf(key: VerseKey, word: number): GlyphGroups;
}

const GROUP_BITS = 3;
const GROUP_MASK = (1 << GROUP_BITS) - 1;

const encodeWord = (groups: GlyphGroups): number[] => [
  ...groups.flatMap((group, glyph) => (group ? [(glyph << GROUP_BITS) | group] : [])),
  0,
];

export function encodeTajweed(verses: readonly GlyphGroups[][]): Uint8Array {
  const encoded = verses.map((words) => words.flatMap(encodeWord));
  return packNumbers([...encoded.map((verse) => packNumbers(verse).length), ...encoded.flat()]);
}

function decodeVerse(bytes: Uint8Array): GlyphGroups[] {
  const words: GlyphGroups[] = [];
  const reader = readNumbers(bytes);
  while (reader.offset < bytes.length) {
    const groups: number[] = [];
    for (let value = reader.next(); value; value = reader.next()) {
      while (groups.length < value >> GROUP_BITS) groups.push(0);
      groups.push(value & GROUP_MASK);
    }
    words.push(groups);
  }
  return words;
}

/** Verses are decoded when first drawn. */
export function decodeTajweed(bytes: Uint8Array, keys: readonly VerseKey[]): PartTajweed {
  const header = readNumbers(bytes);
  const starts = [0];
  keys.forEach((_, index) => starts.push(starts[index] + header.next()));
  const body = bytes.subarray(header.offset);
  if (body.length !== starts[keys.length]) throw new Error(`The tajweed from ${keys[0]} on is damaged`);

  const decoded: Partial<Record<VerseKey, GlyphGroups[]>> = {};
  function decode(key: VerseKey): GlyphGroups[] {
    const index = verseIndex(key) - verseIndex(keys[0]);
    return keys[index] ? decodeVerse(body.subarray(starts[index], starts[index + 1])) : [];
  }
  return { groupsOf: (key, word) => (decoded[key] ??= decode(key))[word - 1] ?? [] };
}

/** The pieces are cut where the mushaf's are, so that a page needs only one. */
export const versesOfPart = (part: number): VerseKey[] => pagesOfPart(part).flatMap(PAGES.verses);

export const createQuranTajweed = (read: ReadPiece): Pieces<PartTajweed> =>
  createPieces(async (part) => decodeTajweed(await read(`tajweed-${part}`), versesOfPart(part)));
