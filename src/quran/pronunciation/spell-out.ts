import { LETTER_NAMES } from './letter-names';
import { has, MARK, type Letter } from './letters';
import { symbolsOf } from './notation';
import { isOneOf, isVowel, SAKTA } from './phonemes';
import type { RecitedWord, TajweedRule } from './recited-word';
import { plain } from './symbols';

export interface SpelledLetter {
  /** With its vowel in ordinary Unicode marks, which any font draws. */
  letter: string;
  /** In notation. */
  name: string;
  /** In notation, and empty for a letter that is not said. */
  sound: string;
}

const VOWEL_MARKS = { a: '\u064e', i: '\u0650', u: '\u064f' };
const TANWIN_MARKS = { a: '\u064b', i: '\u064d', u: '\u064c' };
const SUKUN = '\u0652';

function letterWithMarks(letter: Letter): string {
  const { char, vowel, tanwin } = letter;
  const mark = vowel ? (tanwin ? TANWIN_MARKS : VOWEL_MARKS)[vowel] : has(letter, 'sukun') ? SUKUN : '';
  return char + (has(letter, 'shadda') ? MARK.shadda : '') + mark;
}

/** An abugida writes a vowel or a hum as a sign on the sound before, which a single letter does not have. */
function standingAlone(sound: string): string {
  if (isOneOf('ỹŵ', sound)) return plain(sound);
  return isVowel(plain(sound.charAt(0))) && sound !== 'ə' ? `ʾ${sound}` : sound;
}

/** A word's letters one by one, each with the sound that it has there. */
export function spellOut(word: RecitedWord, previous?: RecitedWord): SpelledLetter[] {
  const symbols = symbolsOf(word, previous);
  return word.letters.map((letter) => {
    const own = symbols.filter((symbol, index) => word.sounds[index].letter === letter && symbol !== SAKTA).join('');
    return { letter: letterWithMarks(letter), name: LETTER_NAMES[letter.char], sound: standingAlone(own) };
  });
}

/** A word's rules in reading order, each with the letter that it is on. */
export const rulesByLetter = ({ letters, rules }: RecitedWord): { letter: string; rule: TajweedRule }[] =>
  rules.map(({ rule, start }) => ({ rule, letter: letterWithMarks(letters.filter(({ end }) => end > start)[0]) }));
