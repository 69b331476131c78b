import { readNumbers, type NumberReader } from '../varints';

/** A shaped word or sign, in font units. */
export interface Shape {
  readonly width: number;
  /** Each glyph's id, x and y in turn, from left to right. */
  readonly glyphs: readonly number[];
}

/** Every (glyph, advance, rise) in the text, three numbers each. Shapes are lists of indexes into it. */
export type Steps = readonly number[];

export const toUnsigned = (value: number): number => (value << 1) ^ (value >> 31);
export const toSigned = (value: number): number => (value >>> 1) ^ -(value & 1);

export function readList<T>(reader: NumberReader, readItem: (index: number) => T): T[] {
  const items: T[] = [];
  for (let count = reader.next(); items.length < count;) items.push(readItem(items.length));
  return items;
}

/** A shape is its first glyph's x, then its steps counted from 1, then a zero. */
export function readShape(reader: NumberReader, steps: Steps): Shape {
  const glyphs: number[] = [];
  let x = toSigned(reader.next() - 1);
  for (let step = reader.next(); step > 0; step = reader.next()) {
    const at = (step - 1) * 3;
    glyphs.push(steps[at], x, toSigned(steps[at + 2]));
    x += toSigned(steps[at + 1]);
  }
  return { width: x, glyphs };
}

/** What every page needs besides its own juz. */
export interface CommonShapes {
  steps: Steps;
  /** The word "surah", then the name's words. */
  title(surah: number): Shape[];
  basmala(surah: number): Shape[];
  /** By glyph, the (glyph, x, y) of those that the font builds it from, such as a marker's frame and digits. */
  composites: readonly (readonly number[])[];
}

export function readCommonShapes(bytes: Uint8Array): CommonShapes {
  const reader = readNumbers(bytes);
  const steps = readList(reader, () => reader.next());
  const phrases = readList(reader, () => readList(reader, () => readShape(reader, steps)));
  const basmalas = readList(reader, () => phrases[reader.next()]);
  const composites = readList(reader, () => readList(reader, () => reader.next()));
  return { steps, composites, title: (surah) => phrases[surah - 1], basmala: (surah) => basmalas[surah - 1] };
}
