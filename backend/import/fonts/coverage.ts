import { parse } from 'opentype.js';
import type { CharacterCounts } from './characters';
import { readFontFile } from './font-pack';
import type { Font } from './fonts';

/** What Android, iOS, Windows and macOS are all taken to draw with fonts of their own. */
const SYSTEM_RANGES = {
  'Latin, IPA, accents, Greek, Cyrillic': '0020-007e 00a0-0513 1d00-1dbf 1e00-1fff',
  Hebrew: '0591-05f4',
  // Not the honorifics of Unicode 14 (FD40-FD4F), nor Arabic Extended, which older phones lack.
  'Arabic and its older ligatures': '0600-06ff fb50-fbff fd3e-fd3f fdf2-fdf2 fdfa-fdfc fe70-fefc',
  'Devanagari to Malayalam, Thai': '0900-0d7f 0e01-0e5b',
  'Punctuation, numbers, signs': '2000-20bf 2100-2184 2190-2199 2200-22ff 2460-24ff 2500-25ff',
  'Chinese, Japanese, Korean': '3000-30ff 3131-318e 3400-9fff ac00-d7a3 ff01-ffe6',
};

const ranges = Object.values(SYSTEM_RANGES).join(' ');
const IN_SYSTEM = new RegExp(`(?!\\p{Cn})[${ranges.replace(/(\w{4}) ?/g, '\\u$1')}]`, 'u');
const NEVER_DRAWN = /[\t\n\r\p{Default_Ignorable_Code_Point}]/u;

/** The characters that neither a pack's font nor the system's has, which a reader would see as boxes. */
export function uncovered(counts: CharacterCounts, font: Font | undefined): string[] {
  const rare = Object.keys(counts).filter((character) => !IN_SYSTEM.test(character) && !NEVER_DRAWN.test(character));
  if (!font || rare.length === 0) return rare;
  const face = parse(new Uint8Array(readFontFile(font)).buffer, { lowMemory: true });
  return rare.filter((character) => !face.charToGlyphIndex(character));
}
