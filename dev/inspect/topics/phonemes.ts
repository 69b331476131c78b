import { phonemesOf } from '../../../src/quran/pronunciation/recited-word';
import { recitedVerses } from '../recited-verses';

export async function rows(): Promise<string[]> {
  return (await recitedVerses()).map(([key, words]) => `${key}\t${words.map(phonemesOf).join(' ')}`);
}
