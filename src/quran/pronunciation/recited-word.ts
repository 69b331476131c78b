import type { Letter } from './letters';
import type { Phoneme } from './phonemes';

export type TajweedRule =
  | 'hamzat_wasl'
  | 'lam_shamsiyyah'
  | 'silent'
  | 'madd_2'
  | 'madd_246'
  | 'madd_munfasil'
  | 'madd_muttasil'
  | 'madd_6'
  | 'ghunnah'
  | 'ikhfa'
  | 'ikhfa_shafawi'
  | 'iqlab'
  | 'idgham_ghunnah'
  | 'idgham_no_ghunnah'
  | 'idgham_shafawi'
  | 'idgham_mithlayn'
  | 'idgham_mutajanisayn'
  | 'idgham_mutaqaribayn'
  | 'qalqalah';

export interface Sound {
  phoneme: Phoneme;
  /** A long vowel comes from the letter that lengthens it, and a merged sound from the letter that was merged. */
  letter: Letter;
}

/** A rule on the characters of a word from `start` up to `end`. */
export interface RuleSpan {
  rule: TajweedRule;
  start: number;
  end: number;
  /** The rule belongs to the letter before, and its sound runs on into this one. */
  carried?: boolean;
}

export interface RecitedWord {
  letters: Letter[];
  sounds: Sound[];
  rules: RuleSpan[];
  /** The doubled lam, where the word is the name of Allah. */
  lamOfAllah?: Letter;
  /** The reciter starts afresh on it. */
  started: boolean;
  /** The reciter stops after it. */
  stopped: boolean;
}

export function markRule(word: RecitedWord, rule: TajweedRule, { start, end }: Pick<Letter, 'start' | 'end'>): void {
  word.rules.push({ rule, start, end });
}

export const lastSound = ({ sounds }: RecitedWord): Sound => sounds[sounds.length - 1];

export const phonemesOf = ({ sounds }: Pick<RecitedWord, 'sounds'>): string =>
  sounds.map(({ phoneme }) => phoneme).join('');
