import { reciteVerse } from '../../../src/quran/pronunciation/recite';
import { wordsOf } from '../../../src/quran/words';
import { readSourceText } from '../../../tools/source/text';

export const { verses } = readSourceText();

export const recite = (key: string) => reciteVerse(verses.get(key) as string);

/** Of a place given as "surah:verse:word". */
export function wordAt(place: string) {
  const [surah, verse, number] = place.split(':');
  const key = `${surah}:${verse}`;
  const index = Number(number) - 1;
  const words = recite(key);
  const text = wordsOf(verses.get(key) as string)[index];
  return { key, index, text, word: words[index], previous: words[index - 1], next: words[index + 1] };
}

export const distinctWords = () => [...new Set([...verses.values()].flatMap(wordsOf))];
