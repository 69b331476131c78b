// The symbols that a word's notation has beyond its phonemes.
import type { Phoneme } from './phonemes';

/** Opens a word that is written onto the one before. */
export const LEANS = '+';
/** Where "r-raheem" has its hyphen. */
export const JOINT = '-';
/** A compulsory stop inside a verse. */
export const STOP = '.';
/** The l in the name of Allah, after a or u. */
export const HEAVY_L = 'ḷ';
/** A long vowel that is held for four counts or more. */
export const HELD: Partial<Record<Phoneme, string>> = { ā: 'â', ī: 'î', ū: 'û' };

/** What a script writes for a symbol that it has no spelling of its own for. */
// prettier-ignore
export const PLAIN: Partial<Record<string, Phoneme>> = {
  â: 'ā', î: 'ī', û: 'ū', ḷ: 'l', ŋ: 'n', ɱ: 'm', ỹ: 'y', ŵ: 'w',
};

export const plain = (symbol: string): string => PLAIN[symbol] ?? symbol;
