const SPACE = 32;

/** Each UTF-16 unit in lower case, or a space for one that is no part of a word. */
let folded: Uint16Array | undefined;

function foldUnit(_: unknown, unit: number): number {
  const character = String.fromCharCode(unit);
  return /[\p{L}\p{M}\p{Cs}]/u.test(character) ? character.toLowerCase().charCodeAt(0) : SPACE;
}

/** A text's words in lower case, one space apart. A table does this several times faster than a replace. */
export function lettersOf(text: string): string {
  const table = (folded ??= Uint16Array.from({ length: 0x10000 }, foldUnit));
  const bytes = Buffer.allocUnsafe(text.length * 2);
  let end = 0;
  let last = SPACE;
  for (let at = 0; at < text.length; at++) {
    const unit = table[text.charCodeAt(at)];
    if (unit === SPACE && last === SPACE) continue;
    bytes[end++] = unit;
    bytes[end++] = unit >> 8;
    last = unit;
  }
  return bytes.toString('utf16le', 0, last === SPACE ? end - 2 : end);
}
