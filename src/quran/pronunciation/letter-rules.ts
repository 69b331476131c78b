// The rules that belong to one letter and change no phoneme.
import { has, WASL, type Letter } from './letters';
import { isOneOf } from './phonemes';
import { lastSound, markRule, type RecitedWord } from './recited-word';

const ECHOING = 'قطبجد';

function hums(word: RecitedWord, letter: Letter): boolean {
  if (!isOneOf('نم', letter.char) || !has(letter, 'shadda')) return false;
  // A first letter is doubled only by a merging, which may have marked the hum already.
  return letter.start > 0 || (!word.started && !word.rules.some(({ carried }) => carried));
}

export function markLetterRules(word: RecitedWord): void {
  const stoppedOn = word.stopped && isOneOf('qṭbjd', lastSound(word).phoneme) ? lastSound(word).letter : undefined;
  for (const letter of word.letters) {
    if (letter.char === WASL && word.sounds[0].letter !== letter) markRule(word, 'hamzat_wasl', letter);

    if (letter === stoppedOn || (isOneOf(ECHOING, letter.char) && has(letter, 'sukun')))
      markRule(word, 'qalqalah', letter);

    if (hums(word, letter)) markRule(word, 'ghunnah', letter);
  }
}
