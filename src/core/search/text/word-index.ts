import { invert, type Postings } from '../postings';
import { packSections, unpackSections } from '../sections';

/** Raise it when folding or the layout changes: the indexes on readers' phones are then built again. */
export const WORD_INDEX_FORMAT = 1;

/** Goes before a spelling that should be found, but after the usual ones, which a space precedes. */
export const RARER = '|';

/** Many short strings in one, which takes a fraction of the memory and is scanned by one native call. */
export interface StringList {
  text: string;
  starts: Uint32Array;
}

/** A text as its distinct words, or entries, and the order they come in. It finds verses and gives them back. */
export interface WordIndex {
  /** Each entry as the text has it. */
  written: StringList;
  /** Each entry's folded spellings. */
  spellings: StringList;
  /** The entry of every word of the text. */
  words: Uint16Array | Uint32Array;
  /** Where each verse starts in `words`. */
  verseStarts: Uint32Array;
  /** The verses that hold each entry. */
  verses: Postings;
}

export const itemOf = ({ text, starts }: StringList, item: number): string =>
  text.slice(starts[item], starts[item + 1]);

export const entriesOf = ({ words, verseStarts }: WordIndex, verse: number): WordIndex['words'] =>
  words.subarray(verseStarts[verse], verseStarts[verse + 1]);

export function listStrings(items: readonly string[]): StringList {
  const starts = new Uint32Array(items.length + 1);
  // The opening space keeps TextDecoder from taking a first U+FEFF for a byte order mark; the closing one ends a word.
  starts[0] = 1;
  for (let item = 0; item < items.length; item++) starts[item + 1] = starts[item] + items[item].length;
  return { text: ` ${items.join('')} `, starts };
}

export interface WordIndexBuilder {
  addVerse(words: readonly string[]): void;
  finish(): WordIndex;
}

/** `spell` gives a word's spellings, each after a space or `RARER`. It runs once for each distinct word. */
export function startWordIndex(spell: (word: string) => string): WordIndexBuilder {
  // Hermes looks a string up in an object more than twice as fast as in a Map.
  const entries: Record<string, number | undefined> = Object.create(null);
  const written: string[] = [];
  const spellings: string[] = [];
  const starts = [0];
  let stream = new Uint32Array(1 << 16);
  return {
    addVerse(words) {
      const first = starts[starts.length - 1];
      const count = words.length;
      if (first + count > stream.length) {
        const larger = new Uint32Array((first + count) * 2);
        larger.set(stream);
        stream = larger;
      }
      for (let at = 0; at < count; at++) {
        const word = words[at];
        let entry = entries[word];
        if (entry === undefined) {
          entry = entries[word] = written.push(word) - 1;
          spellings.push(spell(word));
        }
        stream[first + at] = entry;
      }
      starts.push(first + count);
    },
    finish() {
      const filled = stream.subarray(0, starts[starts.length - 1]);
      const words = written.length > 0x10000 ? filled.slice() : new Uint16Array(filled);
      const verseStarts = new Uint32Array(starts);
      const verses = invert(words, written.length, verseStarts);
      return {
        written: listStrings(written),
        spellings: listStrings(spellings),
        words,
        verseStarts,
        verses,
      };
    },
  };
}

export const packWordIndex = ({ written, spellings, words, verseStarts, verses }: WordIndex): Uint8Array =>
  packSections(WORD_INDEX_FORMAT, [
    written.text,
    written.starts,
    spellings.text,
    spellings.starts,
    words,
    verseStarts,
    verses.starts,
    verses.groups,
  ]);

export function unpackWordIndex(bytes: Uint8Array): WordIndex {
  const [written, writtenStarts, spellings, spellingStarts, words, verseStarts, starts, groups] = unpackSections(
    WORD_INDEX_FORMAT,
    bytes,
  );
  return {
    written: { text: written, starts: writtenStarts },
    spellings: { text: spellings, starts: spellingStarts },
    words,
    verseStarts,
    verses: { starts, groups },
  } as WordIndex;
}
