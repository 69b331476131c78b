import { SAKTA, type Consonant } from '../phonemes';
import { JOINT } from '../symbols';

export type WrittenVowel = 'a' | 'i' | 'u' | 'ā' | 'ī' | 'ū' | 'ē';

/** A spelling for every `Required` symbol, and for any other symbol that the script tells apart. */
export type Spellings<Required extends string = never> = Record<Required, string> & Partial<Record<string, string>>;

/** Habits of spelling that span more than one sound, applied in order to a written word. */
export type Habits = readonly (readonly [RegExp, string])[];

export interface Script {
  /** The script's name for itself. The two Latin styles are named by the interface. */
  name?: string;
  /** The language that fonts and screen readers should treat it as. */
  language: string;
  consonants: Spellings<Consonant>;
  /** Writes one word's notation, in lower case. */
  write(notation: string): string;
}

export const SAKTA_SIGN = '·';

export const punctuation = (symbol: string, joint: string): string =>
  symbol === JOINT ? joint : symbol === SAKTA ? `\u00a0${SAKTA_SIGN}` : symbol;

/** No script has a letter for the eased hamza, so it is written as a full one. */
export const withHamzaForEased = (notation: string): string => notation.replace('ə', 'ʾa');

export const applyHabits = (text: string, habits: Habits = []): string =>
  habits.reduce((written, [pattern, replacement]) => written.replace(pattern, replacement), text);
