// What a word's own letters say, before its neighbours or a stop change it.
import { KEEPS_ITS_SAD, NAME_OF_ALLAH } from './exceptions';
import { LETTER_NAMES } from './letter-names';
import { consonantOf, has, isBare, lettersOf, skeletonOf, WASL, type Letter } from './letters';
import { isShort, isVowel, LONG, SAKTA, type Consonant, type Phoneme, type ShortVowel } from './phonemes';
import { lastSound, markRule, type RecitedWord, type Sound } from './recited-word';

const LENGTHENS: Partial<Record<string, ShortVowel>> = { ا: 'a', ى: 'a', و: 'u', ي: 'i' };

/** The letters that open some surahs have no vowels, and are recited by name. */
export const isDisjoined = ({ letters }: RecitedWord): boolean => letters.every(isBare);

function lamOfAllah(letters: Letter[]): Letter | undefined {
  const at = skeletonOf(letters).search(NAME_OF_ALLAH);
  return at >= 0 && has(letters[at + 1], 'shadda') ? letters[at + 1] : undefined;
}

function lengthen(word: RecitedWord, letter: Letter): boolean {
  const before: Sound | undefined = lastSound(word);
  if (!isBare(letter) || !isShort(before?.phoneme) || LENGTHENS[letter.char] !== before.phoneme) return false;
  before.phoneme = has(before.letter, 'imala') ? 'ē' : LONG[before.phoneme];
  before.letter = letter;
  return true;
}

function sayConsonant(word: RecitedWord, letter: Letter, written: Consonant): void {
  const say = (phoneme: Phoneme): number => word.sounds.push({ phoneme, letter });
  const smallSin = has(letter, 'smallSin');
  const consonant = written === 'ṣ' && smallSin && !KEEPS_ITS_SAD.test(skeletonOf(word.letters)) ? 's' : written;

  // At a word's start or after a bare consonant, the first half of a shadda is the letter that merges into it.
  if (has(letter, 'shadda') && letter.start > 0 && (!word.sounds.length || isVowel(lastSound(word).phoneme)))
    say(consonant);
  say(consonant);

  if (letter === word.lamOfAllah || (consonant === 'ʾ' && has(letter, 'madda'))) say('ā');
  else if (letter.vowel) say(letter.vowel);
  else if (has(letter, 'imala')) say('a');

  if (letter.tanwin) say('n');
}

function sayLetter(word: RecitedWord, letter: Letter, next: Letter | undefined): void {
  const seatsSmallAlif = isBare(letter) && next?.small && next.char === 'ا';
  if (has(letter, 'silent') || (seatsSmallAlif && letter.char === 'و')) return markRule(word, 'silent', letter);
  if (seatsSmallAlif || letter.char === WASL) return;

  const consonant = consonantOf(letter);
  if (!consonant && has(letter, 'eased')) word.sounds.push({ phoneme: 'ə', letter });
  else if (!lengthen(word, letter) && consonant) sayConsonant(word, letter, consonant);

  if (has(letter, 'smallSin') && !next) word.sounds.push({ phoneme: SAKTA, letter });
}

export function readSpelling(text: string): RecitedWord {
  const letters = lettersOf(text);
  if (!letters.length) throw new RangeError(`"${text}" is not a word of the Quran's text`);
  const word: RecitedWord = {
    letters,
    sounds: [],
    rules: [],
    lamOfAllah: lamOfAllah(letters),
    started: false,
    stopped: false,
  };
  if (isDisjoined(word)) {
    for (const letter of letters)
      for (const phoneme of LETTER_NAMES[letter.char]) word.sounds.push({ phoneme: phoneme as Phoneme, letter });
  } else {
    letters.forEach((letter, index) => sayLetter(word, letter, letters[index + 1]));
  }
  return word;
}
