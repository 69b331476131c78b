export type Section = string | Uint8Array | Uint16Array | Uint32Array;

const TEXT = 0;
const HEAD = 2;

const padded = (size: number): number => (size + 3) & ~3;

/** Lays strings and arrays end to end, so that an index is opened by looking at its bytes rather than parsing them. */
export function packSections(format: number, sections: readonly Section[]): Uint8Array {
  const bodies = sections.map((section) =>
    typeof section === 'string'
      ? new TextEncoder().encode(section)
      : new Uint8Array(section.buffer, section.byteOffset, section.byteLength),
  );
  const widths = sections.map((section) => (typeof section === 'string' ? TEXT : section.BYTES_PER_ELEMENT));
  const head = Uint32Array.from([format, bodies.length, ...bodies.flatMap((body, at) => [widths[at], body.length])]);
  const parts = [new Uint8Array(head.buffer), ...bodies];
  const bytes = new Uint8Array(parts.reduce((size, part) => size + padded(part.length), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += padded(part.length);
  }
  return bytes;
}

/** Throws when the bytes are of another format, or cut short. */
export function unpackSections(format: number, bytes: Uint8Array): Section[] {
  let offset = 0;
  const take = (size: number): Uint8Array => {
    if (offset + size > bytes.length) throw new RangeError('A search index is cut short');
    const body = bytes.subarray(offset, offset + size);
    offset += padded(size);
    return body;
  };
  // A copy is aligned, and lets the file's bytes go.
  const copy = (size: number): ArrayBuffer => new Uint8Array(take(size)).buffer;

  const [found, count] = new Uint32Array(copy(HEAD * 4));
  if (found !== format) throw new Error(`A search index has format ${found}, not ${format}`);
  const head = new Uint32Array(copy(count * 8));
  return Array.from({ length: count }, (_, at) => {
    const [width, size] = head.subarray(at * 2);
    if (width === TEXT) return new TextDecoder().decode(take(size));
    return new (width === 1 ? Uint8Array : width === 2 ? Uint16Array : Uint32Array)(copy(size));
  });
}
