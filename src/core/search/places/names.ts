import { align, SCALE } from '../sound/align';
import { ENDS_WORD, isVowel, SOUNDS } from '../sound/alphabet';
import { COST, hear, type Heard } from '../sound/hear';
import { foldWords } from '../text/fold';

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

export function readName(text: string): Name {
  const [, first, rest] = /^([^\s-]+)[\s-]+(.+)$/.exec(text) ?? [];
  const forms = rest && isArticle(hear(first)) ? [text, rest] : [text];
  const spellings = forms.map((form) => foldWords(form).join('').replace(/ء/g, ''));
  if (spellings[0].startsWith('ال')) spellings.push(spellings[0].slice(2));
  return { spellings, sounds: forms.map(hear).filter((heard) => heard.length > 0), words: meaningWords(text) };
}

/** What a query is held against. */
export interface KnownName {
  spellings: string[];
  sounds: Uint8Array[];
}

export function knowName(text: string): KnownName {
  const { spellings, sounds: heard } = readName(text);
  const sounds = heard.map((form) => form.map(({ spelling }) => spelling.sounds[0]));
  // People also write "al" where the article's l is not said, and where the name has no article.
  if (sounds.length > 0 && sounds[0][1] !== AL[1]) sounds.push(AL.concat(sounds[sounds.length - 1]));
  for (const form of sounds) form[form.length - 1] |= ENDS_WORD;
  return { spellings, sounds: sounds.map((form) => new Uint8Array(form)) };
}

const FROM_THE_START = Array.from({ length: 64 }, (_, skipped) => skipped * COST.wrong * SCALE);

function soundDistance(heard: readonly Heard[], sounds: Uint8Array): number {
  const extra = heard.length - sounds.length;
  if (extra > 4 || extra < -2 || heard.length < 3 || heard[0].spelling.costs[sounds[0]] > COST.vowel) return Infinity;
  const limit = Math.min(14, heard.length * 2 - 3);
  const cost = (align(heard, sounds, FROM_THE_START, limit)?.[sounds.length] ?? Infinity) / SCALE;
  return cost <= limit ? 1 + cost : Infinity;
}

export function nameDistance(query: Name, { spellings, sounds }: KnownName): number {
  let least = Infinity;
  for (let typed = 0; typed < query.spellings.length; typed++) {
    const spelling = query.spellings[typed];
    for (let at = 0; at < spellings.length; at++) {
      if (spellings[at] === spelling) return DISTANCE.same;
      if (spelling.length > 1 && spellings[at].startsWith(spelling)) least = DISTANCE.start;
    }
  }
  for (let typed = 0; typed < query.sounds.length; typed++) {
    for (let at = 0; at < sounds.length; at++) least = Math.min(least, soundDistance(query.sounds[typed], sounds[at]));
  }
  return least;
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
