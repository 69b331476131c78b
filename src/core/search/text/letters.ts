const ZEROS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0x1810,
];

/** Each key's letters are searched as its value. */
const ALIKE: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  øɔ: 'o',
  əɛ: 'e',
  đðɗɖ: 'd',
  ł: 'l',
  ħ: 'h',
  ɓ: 'b',
  ƙ: 'k',
  ƴ: 'y',
  ŋɲ: 'n',
  ς: 'σ',
  // Arabic, Persian, Urdu, Pashto and Kurdish keyboards give different characters for one letter.
  '\u0671\u0672\u0673': 'ا',
  '\u0649\u066e\u06cc\u06cd\u06d0\u06d2': 'ي',
  '\u06a9\u06aa': 'ك',
  '\u0629\u06be\u06c1\u06c3\u06d5': 'ه',
  '\u06ba': 'ن',
  // Devanagari's two nasal signs, Bengali's final t and Malayalam's final consonants each have two spellings.
  '\u0901': '\u0902',
  ৎ: 'ত্',
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
};

// Accents of Latin, Greek and Cyrillic; the optional marks of Hebrew, Arabic and N'Ko; the nukta that Hindi and
// Punjabi typists leave out. Every other mark, such as a Kannada or Thai vowel sign, is a letter.
const OPTIONAL_MARK =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u07eb-\u07f3\u08ca-\u08ff\u093c\u0a3c]/;
export const UNSEEN = /[\u00ad\u061c\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/;
const APOSTROPHE = /['`´‘’‛′ʹʻʼʽʾʿ]/;
const LETTER = /[\p{L}\p{M}\p{N}]/u;

/** Thai, Lao, Tibetan, Burmese, Khmer, Japanese and Chinese, which put no spaces between words. */
export const UNSPACED = /[\u0e00-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
export const ARABIC_LETTER = /[\u0621-\u064a]/;

export function asciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code < first + 10);
  return zero ? String(code - zero) : character;
}

function foldPart(part: string): string {
  if (OPTIONAL_MARK.test(part) || UNSEEN.test(part)) return '';
  if (!LETTER.test(part)) return ' ';
  const alike = Object.keys(ALIKE).find((letters) => letters.includes(part));
  return alike ? ALIKE[alike] : asciiDigit(part);
}

/** What one character is searched as: letters, nothing, an apostrophe, or a space where it parts words. */
export const foldCharacter = (character: string): string =>
  APOSTROPHE.test(character) ? "'" : character.normalize('NFKD').toLowerCase().split('').map(foldPart).join('');
