import { foldWords } from '../../src/core/search/text/fold';
import { listStrings, RARER, startWordIndex, type WordIndex } from '../../src/core/search/text/word-index';
import { wordsOf } from '../../src/quran/words';
import { marked, withoutSigns } from './marks';
import { modernSpellings } from './modern-spelling';

/** What two places share when they hold the same word: all but its case ending, and the marks that neighbours cause. */
const identityOf = (word: string): string =>
  withoutSigns(word)
    .replace(marked('(?<!أ)<madda>|<sukun>|\u0640'), '')
    .replace(marked('^(.(?:<a>|<u>|<i>)?)<shadda>'), '$1')
    // The vowel of a final k or t may say who is meant.
    .replace(marked('(?<!ك|(?<!ا|<dagger>)ت)(?:<a>|<u>|<i>|<tanwin>)(<shadda>?)(?:<smallWaw>|<smallYa>)?$'), '$1')
    .replace(marked('<an>'), '\u064e');

function foldedForms(spelling: string): string[] {
  const words = foldWords(spelling);
  return [words.join(''), ...words];
}

function spell(word: string): string {
  const [usual, ...others] = modernSpellings(word);
  const first = new Set(foldedForms(usual));
  const all = new Set([...first, ...[...others, withoutSigns(word)].flatMap(foldedForms)]);
  return [...all].map((form) => (first.has(form) ? ' ' : RARER) + form).join('');
}

/** The mushaf's words, found by their Uthmani and modern spellings. `written` holds the modern one. */
export function buildArabicIndex(verses: Iterable<string>): WordIndex {
  const keys = new Map<string, string>();
  const entries = new Map<string, { spellings: string; modern: string }>();
  function keyOf(word: string): string {
    let key = keys.get(word);
    if (!key) {
      const spellings = spell(word);
      keys.set(word, (key = identityOf(word)));
      const known = entries.get(key);
      if (!known) entries.set(key, { spellings, modern: modernSpellings(word)[0] });
      else if (!known.spellings.includes(spellings)) known.spellings += spellings;
    }
    return key;
  }

  const text = Array.from(verses, (verse) => wordsOf(verse).map(keyOf));
  const builder = startWordIndex((key) => entries.get(key)?.spellings ?? '');
  text.forEach(builder.addVerse);
  return { ...builder.finish(), written: listStrings(Array.from(entries.values(), ({ modern }) => modern)) };
}
