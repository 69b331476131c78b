import { JUZS, PAGES } from '../divisions';
import { range } from '../numbers';
import { readNumbers } from '../varints';
import { VERSE_COUNT, verseIndex, type VerseKey } from '../verse-key';
import { readList, readShape, type Shape, type Steps } from './shapes';

export interface Kashida {
  readonly strokes: number;
  /** The glyphs from this one on move right. */
  readonly cut: number;
  /** The strokes begin where this glyph began. */
  readonly letter: number;
}

/** Something to draw: a word, a quarter sign or a verse's marker. */
export interface Token {
  readonly shape: Shape;
  readonly kashida?: Kashida;
  /** Absent in a title or a basmala. */
  readonly key?: VerseKey;
  /** From 1, or 0 for a sign or marker. */
  readonly word: number;
}

export type PageLine =
  | { readonly kind: 'header' | 'basmala'; readonly surah: number }
  | { readonly kind: 'text'; readonly centred: boolean; readonly tokens: readonly Token[] };

/** The pages of one piece, and their verses. */
export interface MushafPart {
  verse(key: VerseKey): Token[];
  page(page: number): PageLine[];
}

/** A verse never crosses a page, but a juz can start inside one. So a piece holds the pages that open in a juz. */
export const partOfPage = (page: number): number => JUZS.of(PAGES.firstVerse(page));
export const partOfVerse = (key: VerseKey): number => partOfPage(PAGES.of(key));
export const pagesOfPart = (part: number): number[] => {
  const first = PAGES.of(JUZS.firstVerse(part));
  const last = JUZS.has(part + 1) ? PAGES.of(JUZS.firstVerse(part + 1)) : PAGES.count;
  return range(first, last).filter((page) => partOfPage(page) === part);
};

export const LINE_KINDS = ['header', 'basmala', 'justified', 'centred'] as const;

/** The first shape of every piece. */
const QUARTER_SHAPE = 0;

/** Reads what `tools/steps/mushaf.ts` writes. Verses, shapes and lines are decoded only when drawn. */
export function readMushafPart(part: number, bytes: Uint8Array, steps: Steps): MushafPart {
  const reader = readNumbers(bytes);
  const shapeOffsets = new Uint32Array(reader.next());
  for (let shape = 0; shape < shapeOffsets.length; shape++) {
    shapeOffsets[shape] = reader.offset;
    reader.offset = bytes.indexOf(0, reader.offset) + 1 || bytes.length;
  }

  const pages = pagesOfPart(part);
  const [first, end] = [pages[0], pages[0] + pages.length].map((page) =>
    PAGES.has(page) ? verseIndex(PAGES.firstVerse(page)) : VERSE_COUNT,
  );
  // A verse lists its shapes from 1, and zero stands for the next shape not met before.
  const [verseOffsets, shapesMet] = [new Uint32Array(end - first), new Uint32Array(end - first)];
  for (let at = 0, met = 1; at < end - first; at++) {
    verseOffsets[at] = reader.offset;
    shapesMet[at] = met;
    for (let left = reader.next(); left > 0; left--) if (!reader.next()) met++;
  }
  const pageOffsets = new Map(pages.map((page) => [page, reader.next()]));
  const linesOffset = reader.offset;

  function verse(key: VerseKey): Token[] {
    const at = verseIndex(key) - first;
    if (!(at in verseOffsets)) return [];
    const references = readNumbers(bytes, verseOffsets[at]);
    let met = shapesMet[at];
    const shapes = readList(references, () => (references.next() || ++met) - 1);
    let words = 0;
    return shapes.map((shape, index) => ({
      key,
      shape: readShape(readNumbers(bytes, shapeOffsets[shape]), steps),
      word: shape === QUARTER_SHAPE || index === shapes.length - 1 ? 0 : ++words,
    }));
  }

  function page(number: number): PageLine[] {
    const unset = PAGES.verses(number).flatMap(verse);
    const lines = readNumbers(bytes, linesOffset + (pageOffsets.get(number) ?? bytes.length));
    const withKashida = (token: Token): Token => {
      const strokes = lines.next();
      if (!strokes) return token;
      const cut = lines.next();
      return { ...token, kashida: { strokes, cut, letter: cut + lines.next() } };
    };
    return readList(lines, () => {
      const kind = LINE_KINDS[lines.next()];
      if (kind === 'header' || kind === 'basmala') return { kind, surah: lines.next() };
      return { kind: 'text', centred: kind === 'centred', tokens: unset.splice(0, lines.next()).map(withKashida) };
    });
  }

  return { verse, page };
}
