import { align, SCALE } from '../sound/align';
import { ENDS_WORD, FAMILY_OF, isVowel, SOUNDS } from '../sound/alphabet';
import { COST, hearWords, type Heard } from '../sound/hear';
import { romanise } from '../sound/romanise';
import { foldWords } from '../text/fold';
import { ARABIC_LETTER } from '../text/letters';

/** How far a query is from a name. A name spelt another way costs 1 more than the difference in sound. */
export const DISTANCE = { same: 0, close: 6, wordOfMeaning: 7, start: 8, partOfMeaning: 12 } as const;

const FILLERS = new Set(['the', 'of', 'a', 'an']);
const AL = ['a', 'l'].map((sound) => SOUNDS.indexOf(sound));

/** A name or a query, as each is compared. */
export interface Name {
  /** Folded, with no spaces; with its article and without. */
  spellings: string[];
  sounds: Heard[][];
  words: string[];
}

const isArticle = (heard: readonly Heard[]): boolean =>
  heard.length === 2 && isVowel(heard[0].spelling.sounds[0]) && !isVowel(heard[1].spelling.sounds[0]);

export const meaningWords = (text: string): string[] => foldWords(text).filter((word) => !FILLERS.has(word));

function spellAndHear(text: string): Pick<Name, 'spellings' | 'sounds'> {
  const words = foldWords(text);
  const whole = words.join('').replaceAll('ء', '');
  if (ARABIC_LETTER.test(whole))
    return { spellings: whole.startsWith('ال') ? [whole, whole.slice(2)] : [whole], sounds: [] };
  const latin = romanise(text);
  const hasArticle = words.length > 1 && isArticle(hearWords(latin.slice(0, 1)));
  return {
    spellings: hasArticle ? [whole, words.slice(1).join('')] : [whole],
    sounds: (hasArticle ? [latin, latin.slice(1)] : [latin]).map(hearWords).filter((heard) => heard.length > 0),
  };
}

export const readName = (text: string): Name => ({ ...spellAndHear(text), words: meaningWords(text) });

interface SoundForm {
  sounds: number[];
  /** A bit for each consonant that must be typed. */
  consonants: number;
}

/** What a query is held against. */
export interface KnownName {
  spellings: string[];
  sounds: SoundForm[];
}

const VOWEL_BITS = 7;

function soundForm(sounds: number[]): SoundForm {
  const consonants = sounds.slice(0, -1).reduce((bits, sound) => bits | (1 << FAMILY_OF[sound]), 0) & ~VOWEL_BITS;
  sounds[sounds.length - 1] |= ENDS_WORD;
  return { sounds, consonants };
}

export function knowName(text: string): KnownName {
  const { spellings, sounds: heard } = spellAndHear(text);
  const sounds = heard.map((form) => form.map(({ spelling }) => spelling.sounds[0]));
  // People also write "al" where the article's l is not said, and where the name has no article.
  if (sounds.length > 0 && sounds[0][1] !== AL[1]) sounds.push(AL.concat(sounds[sounds.length - 1]));
  return { spellings, sounds: sounds.map(soundForm) };
}

const FROM_THE_START = Array.from({ length: 64 }, (_, skipped) => skipped * COST.wrong * SCALE);

export function soundDistance(heard: readonly Heard[]): (form: SoundForm) => number {
  const size = heard.length;
  const limit = Math.min(14, size * 2 - 3);
  const { costs } = heard[0].spelling;
  const typed = heard.flatMap(({ spelling }) => spelling.families).reduce((bits, family) => bits | (1 << family), 0);
  return ({ sounds, consonants }) => {
    // Most names are ruled out without aligning them: two consonants that were not typed cost more than any limit.
    const untyped = consonants & ~typed;
    const extra = size - sounds.length;
    if (untyped & (untyped - 1) || extra > 4 || extra < -2 || size < 3 || costs[sounds[0]] > COST.vowel)
      return Infinity;
    const cost = (align(heard, sounds, FROM_THE_START, limit)?.[sounds.length] ?? Infinity) / SCALE;
    return cost <= limit ? 1 + cost : Infinity;
  };
}

export function spellingDistance(typed: string, { spellings }: KnownName): number {
  if (spellings.includes(typed)) return DISTANCE.same;
  return typed.length > 1 && spellings.some((spelling) => spelling.startsWith(typed)) ? DISTANCE.start : Infinity;
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

/** "Ants" is "The Ant", and "Imraan" is "Imran". */
const sameWord = (typed: string, word: string): boolean =>
  typed[0] === word[0] &&
  typed[1] === word[1] &&
  (word.startsWith(typed) || typed === `${word}s` || undoubled(typed) === undoubled(word));

export function meaningDistance({ words: typed }: Name, words: readonly string[]): number {
  if (typed.length === 0 || !typed.every((one) => words.some((word) => sameWord(one, word)))) return Infinity;
  if (typed.join() === words.join()) return DISTANCE.same;
  return typed.length === words.length || typed.every((one) => words.includes(one))
    ? DISTANCE.wordOfMeaning
    : DISTANCE.partOfMeaning;
}
