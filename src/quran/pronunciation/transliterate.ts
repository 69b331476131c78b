import type { Script } from './scripts/script';
import { HEAVY_L, LEANS, STOP } from './symbols';

/** The part of a transliteration that one Arabic word gives. */
export interface Run {
  /** From 1. */
  word: number;
  /** A space, or nothing where the word is written onto the one before. */
  gap: '' | ' ';
  text: string;
}

export const capitalise = (text: string): string => text.replace(/[^‘ʿ]/, (letter) => letter.toUpperCase());

export function writeWord(notation: string, script: Script): string {
  const text = script.write(notation);
  return notation.startsWith(`ʾa${HEAVY_L}`) ? capitalise(text) : text;
}

/** Writes a verse from the notation of its words. */
export const transliterate = (notation: readonly string[], script: Script): Run[] =>
  notation.map((word, index) => {
    const leans = word.startsWith(LEANS);
    const text = script.write(leans ? word.slice(1) : word);
    const opens = index === 0 || notation[index - 1].endsWith(STOP);
    return { word: index + 1, gap: leans || index === 0 ? '' : ' ', text: opens ? capitalise(text) : text };
  });

export const textOfRuns = (runs: readonly Run[]): string => runs.map(({ gap, text }) => gap + text).join('');
