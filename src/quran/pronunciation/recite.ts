import { wordsOf } from '../words';
import { readOn, startOn, stopOn } from './edges';
import { markLetterRules } from './letter-rules';
import { MARK } from './letters';
import { markMadds } from './madd';
import { mergeAndHide } from './merging';
import type { RecitedWord } from './recited-word';
import { readSpelling } from './spelling';

/**
 * A verse as Hafs recites it: started afresh, read through its optional pause marks, and stopped at compulsory ones and
 * at its end. Word 1 is at index 0.
 */
export function reciteVerse(verseText: string): RecitedWord[] {
  const texts = wordsOf(verseText);
  const words = texts.map(readSpelling);
  words.forEach((word, index) => {
    const following = texts[index].includes(MARK.compulsoryStop) ? undefined : words[index + 1];
    if (index === 0 || words[index - 1].stopped) startOn(word);
    if (following) readOn(word, following);
    else stopOn(word);
    mergeAndHide(word, following);
    markMadds(word, following);
    markLetterRules(word);
    word.rules.sort((a, b) => a.start - b.start);
  });
  return words;
}

/** One word of the text said alone: started afresh and stopped on. */
export const reciteWord = (word: string): RecitedWord => reciteVerse(word)[0];
