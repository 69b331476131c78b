/** Packs non-negative whole numbers seven bits to a byte (LEB128), the encoding of the bundled pieces. */
export function packNumbers(numbers: readonly number[]): Uint8Array {
  const bytes: number[] = [];
  for (let value of numbers) {
    for (; value > 0x7f; value >>>= 7) bytes.push((value & 0x7f) | 0x80);
    bytes.push(value);
  }
  return Uint8Array.from(bytes);
}

export interface NumberReader {
  /** The byte that `next` reads from. */
  offset: number;
  next(): number;
}

export function readNumbers(bytes: Uint8Array, offset = 0): NumberReader {
  return {
    offset,
    next() {
      let value = 0;
      for (let shift = 0; ; shift += 7) {
        const byte: number | undefined = bytes[this.offset++];
        if (byte === undefined) throw new RangeError('A bundled piece is cut short');
        value |= (byte & 0x7f) << shift;
        if (byte < 0x80) return value;
      }
    },
  };
}
