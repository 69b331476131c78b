import { foldWords } from '../text/fold';

const pairs = (letters: string, spellings: string): [string, string][] =>
  spellings.split(' ').map((spelling, at) => [letters[at], spelling.replace('-', '')]);

/** Letters whose accent changes their sound, which folding would drop. */
const ACCENTED = new Map(pairs('şșšśçṯḏḫẖġǧžđ', 'sh sh sh s s th dh kh kh gh j j j'));

const CYRILLIC = new Map(
  pairs(
    'абвгдежзиклмнопрстуфхцчшщъыьэюяәғқңөүұһҳҷҗі',
    'a b v g d e j z i k l m n o p r s t u f h s ch sh sh - i - e yu ya a gh q n o u u h h j j i',
  ),
);

// The Indic blocks share one layout, so a letter is known by its place in its block.
const VOWELS = '- N N h a a a i i u u ri li e e e ai o o o au'.split(' ');
const CONSONANTS = 'k Q g g n ch s J Z n t t d d n t th D dh n n p f b b m y r r l L L v sh sh s h'.split(' ');
const SIGNS = 'a i i u u ri ri e e e ai o o o au -'.split(' ');
const FIRST_SIGN = 0x3e;
const OWN_CONSONANTS = new Map(pairs('கதസ', 'K T S'));

function fromIndic(word: string): string {
  let latin = '';
  // Bengali writes z with a bare ya and w with o-ya, and Tamil marks a foreign consonant with aytham.
  const letters = word
    .replace(/ও(?:য\u09bc)?/g, 'व')
    .replace(/য\u09bc|্য/g, '्य')
    .replace(/য/g, 'झ')
    .replace(/ஃ/g, '');
  for (const letter of letters) {
    const place = letter.charCodeAt(0) & 0x7f;
    const consonant = OWN_CONSONANTS.get(letter) ?? CONSONANTS[place - VOWELS.length];
    const sign = SIGNS[place - FIRST_SIGN];
    if (consonant) latin += `${consonant}A`;
    else if (sign) latin = latin.replace(/A$/, '') + sign;
    else latin += VOWELS[place] ?? '';
  }
  return /[\u0d00-\u0d7f]/.test(word) ? latin.replace(/([St])-v/g, '$1W') : latin;
}

function romaniseWord(word: string): string {
  if (/^[\u0900-\u0d7f]+$/.test(word)) return fromIndic(word);
  if (!/[\u0400-\u04ff]/.test(word)) return word;
  // After l, я and ю only soften it.
  const letters = word
    .replace(/дж/g, 'ж')
    .replace(/ля+/g, 'ла')
    .replace(/лю+/g, 'лу')
    .replace(/([яю])\1/g, '$1');
  return Array.from(letters, (letter) => CYRILLIC.get(letter) ?? letter).join('-');
}

/** The words of a text in the keys of `SPELLINGS`. A hyphen parts letters that are not to be read as one. */
export const romanise = (text: string): string[] =>
  foldWords(
    text
      .normalize('NFC')
      .toLowerCase()
      .replace(/[\u00e7-\u1eff]/g, (letter) => ACCENTED.get(letter) ?? letter),
  ).map(romaniseWord);
