// What the scripts write from: a word's phonemes, with the few extra symbols that spelling needs.
import { leansBack, opensArticle } from './edges';
import { has, WASL } from './letters';
import { isVowel } from './phonemes';
import { lastSound, type RecitedWord, type Sound, type TajweedRule } from './recited-word';
import { isDisjoined } from './spelling';
import { HEAVY_L, HELD, JOINT, LEANS, STOP } from './symbols';

const HELD_RULES: readonly TajweedRule[] = ['madd_munfasil', 'madd_muttasil', 'madd_6'];

/** The sound that readers expect a hyphen after: the article's l, or a consonant that closes the word before. */
function jointOf(word: RecitedWord, leans: boolean): number {
  if (word.lamOfAllah) return -1;
  if (leans) return 0;
  const wasl = word.letters.findIndex(({ char }) => char === WASL);
  const lam = word.letters[wasl + 1];
  if (wasl < 0 || !opensArticle(word, wasl) || has(lam, 'shadda')) return -1;
  return word.sounds.findIndex(({ letter }) => letter === lam);
}

/** Where the doubled l of the name of Allah starts, if it is heavy. */
function heavyLam({ sounds, lamOfAllah }: RecitedWord, previous: RecitedWord | undefined): number | undefined {
  if (!lamOfAllah) return undefined;
  const at = sounds.findIndex(({ phoneme, letter }) => phoneme === 'ā' && letter === lamOfAllah) - 2;
  const before = at > 0 ? sounds[at - 1] : previous && lastSound(previous);
  return before?.phoneme === 'i' ? undefined : at;
}

/** One symbol for each of the word's sounds. */
export function symbolsOf(word: RecitedWord, previous?: RecitedWord): string[] {
  const { sounds, rules } = word;
  const heavy = heavyLam(word, previous);
  return sounds.map(({ phoneme, letter }, index) => {
    if (index === heavy || index - 1 === heavy) return HEAVY_L;
    const held = HELD[phoneme];
    return held && rules.some(({ rule, start }) => start === letter.start && HELD_RULES.includes(rule))
      ? held
      : phoneme;
  });
}

/** The notation of each word of a verse, or of a word said alone. */
export const notationOf = (words: readonly RecitedWord[]): string[] =>
  words.map((word, position) => {
    const leans = !word.started && leansBack(word);
    const joint = jointOf(word, leans);
    const spelledOut = isDisjoined(word);
    const symbols = symbolsOf(word, words[position - 1]).map((symbol, index) => {
      const next: Sound | undefined = word.sounds[index + 1];
      if (spelledOut && next && next.letter !== word.sounds[index].letter) return `${symbol} `;
      return index === joint && !isVowel(next?.phoneme) ? symbol + JOINT : symbol;
    });
    return (leans ? LEANS : '') + symbols.join('') + (word.stopped && position < words.length - 1 ? STOP : '');
  });
