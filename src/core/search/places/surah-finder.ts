import { ENGLISH_MEANINGS } from '../../../quran/generated/search-meanings';
import { SURAHS } from '../../../quran/surahs';
import { knowName, meaningDistance, meaningWords, nameDistance, type Name } from './names';
import { OTHER_MEANINGS, OTHER_NAMES } from './other-names';

/** A name and its meaning, by surah number. */
export type SurahNames = Readonly<Record<string, readonly string[]>>;

export interface NearSurah {
  surah: number;
  distance: number;
  by: 'name' | 'meaning';
}

/** How much further than the nearest a surah may be, which leaves room for names that start with the query. */
const MARGIN = 8;
const SECOND_CHOICE = 0.5;

export const listed = (names = ''): string[] => names.split(', ').filter(Boolean);

/** Gives the surahs that a name may mean, nearest first. */
export function createSurahFinder(local: SurahNames): (query: Name) => NearSurah[] {
  const names = SURAHS.flatMap(({ id, nameArabic, nameTranslit }) => {
    const own = new Set([nameArabic, nameTranslit, local[id][0]]);
    const all = [...Array.from(own), ...listed(OTHER_NAMES[id])];
    return all.map((name) => ({ surah: id, name: knowName(name), extra: own.has(name) ? 0 : SECOND_CHOICE }));
  });
  const meanings = SURAHS.flatMap(({ id }) => {
    const own = [local[id][1], ENGLISH_MEANINGS[id - 1]];
    const others = listed(OTHER_MEANINGS[id]);
    const all = new Set([...own, ...others, ...(others.length > 1 ? [OTHER_MEANINGS[id]] : [])]);
    return Array.from(all, (text) => ({
      surah: id,
      words: meaningWords(text),
      extra: own.includes(text) ? 0 : SECOND_CHOICE,
    }));
  });

  return (query) => {
    const nearest = new Map<number, NearSurah>();
    const note = (surah: number, distance: number, by: NearSurah['by']): void => {
      if (distance < Infinity && distance < (nearest.get(surah)?.distance ?? Infinity))
        nearest.set(surah, { surah, distance, by });
    };
    names.forEach(({ surah, name, extra }) => note(surah, nameDistance(query, name) + extra, 'name'));
    meanings.forEach(({ surah, words, extra }) => note(surah, meaningDistance(query, words) + extra, 'meaning'));
    return Array.from(nearest.values())
      .sort((a, b) => a.distance - b.distance || a.surah - b.surah)
      .filter(({ distance }, _, [best]) => distance <= best.distance + MARGIN);
  };
}
