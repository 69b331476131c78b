import { isVowel } from '../phonemes';
import { plain } from '../symbols';
import {
  applyHabits,
  punctuation,
  withHamzaForEased,
  type Habits,
  type Script,
  type Spellings,
  type WrittenVowel,
} from './script';

/** Keeps a virama visible, where a font would join the letters on either side of it. */
export const NON_JOINER = '\u200c';

type VowelForms = readonly [letter: string, sign: string];

interface Abugida extends Omit<Script, 'write'> {
  vowels: Record<WrittenVowel, VowelForms>;
  diphthongs?: Partial<Record<string, VowelForms>>;
  virama: string;
  /** What follows a vowelless consonant that is not doubled, if not the virama. */
  closing?: string;
  /** Consonants with a form of their own when vowelless. */
  closed?: Spellings;
  /** Consonants with a form of their own as the first of two. */
  doubled?: Spellings;
  joint: '-' | ' ';
  habits?: Habits;
}

/** These have no letter to carry a vowel sign: hamza is the vowel's own letter, and ayn a mark before it. */
const isCatch = (symbol: string): boolean => symbol === 'ʾ' || symbol === 'ʿ';

/** A script of India, in which a consonant carries its vowel as a sign. */
export function abugida(table: Abugida): Script {
  const { name, language, consonants, virama, closing = virama, closed, doubled, joint, habits } = table;
  const vowels: Partial<Record<string, VowelForms>> = table.vowels;

  function diphthongAt(notation: string, at: number): VowelForms | undefined {
    const opensSyllable = isVowel(plain(notation.charAt(at + 2))) || notation[at + 2] === notation[at + 1];
    return opensSyllable ? undefined : table.diphthongs?.[notation.slice(at, at + 2)];
  }

  function vowelless(symbol: string, letter: string, next: string): string {
    const sound = plain(symbol);
    if (sound === next && !isCatch(sound)) return doubled?.[sound] ?? letter + virama;
    const form = closed?.[symbol] ?? closed?.[sound] ?? (isCatch(sound) ? letter : letter + closing);
    return next === 'ʾ' && form.endsWith(virama) ? form + NON_JOINER : form;
  }

  function write(word: string): string {
    const notation = withHamzaForEased(word);
    let text = '';
    for (let at = 0; at < notation.length; at++) {
      const symbol = notation[at];
      const letter = consonants[plain(symbol)];
      const next = plain(notation.charAt(at + 1));
      const diphthong = next === 'a' ? diphthongAt(notation, at + 1) : undefined;
      const vowel = diphthong ?? vowels[next];
      if (letter === undefined) {
        text += punctuation(symbol, joint);
      } else if (vowel) {
        text += isCatch(symbol) ? (symbol === 'ʿ' ? letter : '') + vowel[0] : letter + vowel[1];
        at += diphthong ? 2 : 1;
      } else {
        text += vowelless(symbol, letter, next);
      }
    }
    return applyHabits(text, habits);
  }

  return { name, language, consonants, write };
}
