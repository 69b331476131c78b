import { isOneOf } from '../phonemes';
import { JOINT, plain } from '../symbols';
import {
  applyHabits,
  punctuation,
  withHamzaForEased,
  type Habits,
  type Script,
  type Spellings,
  type WrittenVowel,
} from './script';

interface Alphabet extends Omit<Script, 'write'> {
  vowels: Spellings<WrittenVowel>;
  habits?: Habits;
}

/** A script with a letter or two for each sound. */
export function alphabet({ vowels, habits, ...script }: Alphabet): Script {
  const spellings: Spellings = { ...script.consonants, ...vowels };
  const digraphs = new Set(Object.values(script.consonants));

  function write(word: string): string {
    const notation = withHamzaForEased(word);
    let text = '';
    let last = '';
    for (let at = 0; at < notation.length; at++) {
      const symbol = notation[at];
      // Everyone starts a word's first vowel with a hamza unasked.
      const opensWord = at === 0 || isOneOf(`${JOINT} `, notation[at - 1]);
      if (symbol === 'ʾ' && opensWord && notation.length > 1) continue;
      const spelling = spellings[symbol] ?? spellings[plain(symbol)] ?? punctuation(symbol, '-');
      // The s and h of "as-haab" must not read as "sh".
      text += last && digraphs.has(last + spelling) ? `-${spelling}` : spelling;
      last = spelling;
    }
    return applyHabits(text, habits);
  }

  return { ...script, write };
}
