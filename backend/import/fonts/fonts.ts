import type { CharacterCounts } from './characters';

export interface Font {
  /** The pack's id, and the name of its package under @expo-google-fonts. */
  id: string;
  family: string;
  /** The letters that show a text to need it. */
  letters: RegExp;
}

const font = (family: string, letters: RegExp): Font => ({
  id: family.toLowerCase().replaceAll(' ', '-'),
  family,
  letters,
});

/** In order of precedence. */
export const FONTS: readonly Font[] = [
  font('Noto Nastaliq Urdu', /[ٹڈڑںے]/u),
  // Letters that neither Arabic nor Persian has. Where a system takes one from a second font, the word falls apart.
  font('Noto Naskh Arabic', /(?![پچژکگیۀ])[\u0672-\u06d5\u0750-\u077f]/u),
  font('Noto Sans NKo', /\p{sc=Nko}/u),
  font('Noto Sans Thaana', /\p{sc=Thaana}/u),
  font('Noto Sans Ethiopic', /\p{sc=Ethiopic}/u),
  font('Noto Sans Sinhala', /\p{sc=Sinhala}/u),
  font('Noto Sans Khmer', /\p{sc=Khmer}/u),
  // West African alphabets: hooked and open letters, and tone marks over dotted vowels.
  font('Noto Serif', /[ɓɗƙƴɔɛɣɩʋʒɑͻ]|\u0300|\u0301/u),
];

/** A quotation or a stray letter stays far below this share of a text. Hausa, with the fewest, has twice as much. */
const LEAST_SHARE = 0.005;

/** Nothing where every system's own fonts will do. */
export function fontFor(counts: CharacterCounts): Font | undefined {
  const total = (pattern: RegExp): number =>
    Object.entries(counts).reduce((sum, [character, count]) => sum + (pattern.test(character) ? count : 0), 0);
  const least = total(/[\p{L}\p{M}]/u) * LEAST_SHARE;
  return FONTS.find(({ letters }) => total(letters) > least);
}
