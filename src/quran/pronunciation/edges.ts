// What happens at a word's edges: starting on it, reading on from it, and stopping on it.
import { STARTS_WITH_I } from './exceptions';
import { has, skeletonOf, WASL } from './letters';
import { isLong, isShort, isVowel, LONG, SAKTA, SHORT, type ShortVowel } from './phonemes';
import { lastSound, markRule, phonemesOf, type RecitedWord } from './recited-word';

/** Whether the wasl at `index` opens "al-". The article's l would merge into t, so a sounded "lt" is a verb's. */
export const opensArticle = ({ letters }: RecitedWord, index: number): boolean =>
  letters[index + 1].char === 'ل' && !(has(letters[index + 1], 'sukun') && letters[index + 2].char === 'ت');

/** A word that opens with a vowelless consonant takes its first vowel from the word before. */
export const leansBack = ({ letters }: RecitedWord): boolean => letters[0].char === WASL || has(letters[0], 'sukun');

function waslVowel(word: RecitedWord): ShortVowel {
  if (opensArticle(word, 0)) return 'a';
  const firstVowel = word.sounds.find(({ phoneme }) => isVowel(phoneme))?.phoneme;
  return (firstVowel === 'u' || firstVowel === 'ū') && !STARTS_WITH_I.test(skeletonOf(word.letters)) ? 'u' : 'i';
}

export function startOn(word: RecitedWord): void {
  const { sounds, letters } = word;
  const letter = letters[0];
  word.started = true;
  if (letter.char === WASL) {
    const vowel = waslVowel(word);
    // Of two hamzas in a row, the vowelless second becomes a long vowel.
    if (sounds[0].phoneme === 'ʾ') sounds[0].phoneme = LONG[vowel];
    else sounds.unshift({ phoneme: vowel, letter });
    sounds.unshift({ phoneme: 'ʾ', letter });
  } else if (has(letter, 'sukun')) {
    // Either an article written without its alif (26:176), or the "li" of command that lost its vowel (22:29).
    if (letters[1].char === 'ء') sounds.unshift({ phoneme: 'ʾ', letter }, { phoneme: 'a', letter });
    else sounds.splice(1, 0, { phoneme: 'i', letter });
  }
}

export function readOn(word: RecitedWord, next: RecitedWord): void {
  const last = lastSound(word);
  const dropsAlif = has(last.letter, 'silentUnlessStopped');
  if (dropsAlif) markRule(word, 'silent', last.letter);

  if (isLong(last.phoneme) && (dropsAlif || leansBack(next))) {
    last.phoneme = SHORT[last.phoneme];
    last.letter = word.sounds[word.sounds.length - 2].letter;
  } else if (last.letter.tanwin && leansBack(next)) {
    word.sounds.push({ phoneme: 'i', letter: last.letter });
  }
}

export function stopOn(word: RecitedWord): void {
  const { sounds, letters } = word;
  word.stopped = true;
  if (lastSound(word).phoneme === SAKTA) sounds.pop();

  const { phoneme, letter } = lastSound(word);
  const lengthensPronoun = letter.small && letter.char !== 'ا' && sounds[sounds.length - 2].phoneme === 'h';
  if (letter.tanwin) {
    sounds.length -= 2;
    if (letter.vowel === 'a' && letter.char !== 'ة') sounds.push({ phoneme: 'ā', letter: letters[letters.length - 1] });
  } else if (isShort(phoneme) || lengthensPronoun) {
    sounds.pop();
  }

  const last = lastSound(word);
  const ending = phonemesOf({ sounds: sounds.slice(-2) });
  if (last.letter.char === 'ة') last.phoneme = 'h';
  else if (ending === 'iy' || ending === 'uw') sounds.splice(-2, 2, { ...last, phoneme: ending === 'iy' ? 'ī' : 'ū' });
}
