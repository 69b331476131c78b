// How long each long vowel is held.
import { JOINED_PARTICLE } from './exceptions';
import { has, skeletonOf, type Letter } from './letters';
import { isLong, isOneOf, isVowel } from './phonemes';
import { markRule, type RecitedWord, type Sound, type TajweedRule } from './recited-word';

/** The w or y of "aw" and "ay", which can be drawn out like a long vowel. */
const isGlide = (sounds: Sound[], index: number): boolean =>
  isOneOf('wy', sounds[index].phoneme) &&
  sounds[index - 1]?.phoneme === 'a' &&
  !sounds[index].letter.vowel &&
  !isVowel(sounds[index + 1]?.phoneme);

const endsParticle = ({ letters }: RecitedWord, letter: Letter): boolean =>
  letter.small && JOINED_PARTICLE.test(skeletonOf(letters.slice(0, letters.indexOf(letter) + 1)));

function maddAt(word: RecitedWord, index: number, following: RecitedWord | undefined): TajweedRule | undefined {
  const { sounds, letters } = word;
  const { letter } = sounds[index];
  const next: Sound | undefined = sounds[index + 1];

  if (has(letter, 'madda') && letter.char !== 'ء') {
    if (next?.phoneme === 'ʾ') return endsParticle(word, letter) ? 'madd_munfasil' : 'madd_muttasil';
    if (next) return 'madd_6';
    if (following) return 'madd_munfasil';
  }
  if (word.stopped && index === sounds.length - 2) return 'madd_246';
  // Two counts are marked only on small letters, which are easy to miss; a final alif maqsura shows them already.
  const onFinalMaqsura = !next && letters[letters.indexOf(letter) - 1].char === 'ى';
  return letter.small && !onFinalMaqsura ? 'madd_2' : undefined;
}

export function markMadds(word: RecitedWord, following: RecitedWord | undefined): void {
  word.sounds.forEach(({ phoneme, letter }, index) => {
    const rule = isLong(phoneme) || isGlide(word.sounds, index) ? maddAt(word, index, following) : undefined;
    if (rule) markRule(word, rule, letter);
  });
}
