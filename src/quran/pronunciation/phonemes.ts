/** The consonant of each Arabic letter, in the alphabet's order. */
// prettier-ignore
export const CONSONANT_OF = {
  'ء': 'ʾ', 'ب': 'b', 'ت': 't', 'ث': 'ṯ', 'ج': 'j', 'ح': 'ḥ', 'خ': 'ḫ', 'د': 'd', 'ذ': 'ḏ', 'ر': 'r',
  'ز': 'z', 'س': 's', 'ش': 'š', 'ص': 'ṣ', 'ض': 'ḍ', 'ط': 'ṭ', 'ظ': 'ẓ', 'ع': 'ʿ', 'غ': 'ġ', 'ف': 'f',
  'ق': 'q', 'ك': 'k', 'ل': 'l', 'م': 'm', 'ن': 'n', 'ه': 'h', 'و': 'w', 'ي': 'y',
} as const;

export type Consonant = (typeof CONSONANT_OF)[keyof typeof CONSONANT_OF];
export type ShortVowel = 'a' | 'i' | 'u';
/** `ē` is the imala of 11:41, and `ə` the eased hamza of 41:44. */
export type Vowel = ShortVowel | 'ā' | 'ī' | 'ū' | 'ē' | 'ə';
/** A hidden n, a hidden m, and the nasal y and w that an n merges into. */
export type Nasal = 'ŋ' | 'ɱ' | 'ỹ' | 'ŵ';

/** A brief pause without a breath. */
export const SAKTA = '|';

/** Each is one UTF-16 unit, so a string can stand for a list of them. */
export type Phoneme = Consonant | Vowel | Nasal | typeof SAKTA;

export const LONG = { a: 'ā', i: 'ī', u: 'ū' } as const;
export const SHORT = { ā: 'a', ī: 'i', ū: 'u', ē: 'a' } as const;

export const isOneOf = (symbols: string, symbol: string | undefined): boolean => !!symbol && symbols.includes(symbol);
export const isShort = (symbol?: string): symbol is ShortVowel => isOneOf('aiu', symbol);
export const isLong = (symbol?: string): symbol is keyof typeof SHORT => isOneOf('āīūē', symbol);
export const isVowel = (symbol?: string): symbol is Vowel => isOneOf('aiuāīūēə', symbol);
