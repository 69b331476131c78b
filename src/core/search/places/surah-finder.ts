import { ENGLISH_MEANINGS } from '../../../quran/generated/search-meanings';
import { SURAHS } from '../../../quran/surahs';
import { knowName, meaningDistance, meaningWords, soundDistance, spellingDistance, type Name } from './names';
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

/** Items under keys, so that a query is held against only those that start like it. */
function shelve<Item, Key>(items: readonly Item[], keysOf: (item: Item) => Key[]): Map<Key, Item[]> {
  const shelves = new Map<Key, Item[]>();
  items.forEach((item) =>
    keysOf(item).forEach((key) => {
      const shelf = shelves.get(key);
      if (!shelf) shelves.set(key, [item]);
      else if (shelf[shelf.length - 1] !== item) shelf.push(item);
    }),
  );
  return shelves;
}

const opening = (word: string): string => word.slice(0, 2);

/** Gives the surahs that a name may mean, nearest first. */
export function createSurahFinder(local: SurahNames): (query: Name) => NearSurah[] {
  const names = SURAHS.flatMap(({ id, nameArabic, nameTranslit }) => {
    const own = new Set([nameArabic, nameTranslit, local[id][0]]);
    const all = Array.from(own).concat(listed(OTHER_NAMES[id]));
    return all.map((name) => ({ surah: id, name: knowName(name), extra: own.has(name) ? 0 : SECOND_CHOICE }));
  });
  const meanings = SURAHS.flatMap(({ id }) => {
    const own = Array.from(new Set([local[id][1], ENGLISH_MEANINGS[id - 1]]), meaningWords);
    const others = listed(OTHER_MEANINGS[id]).map(meaningWords);
    return own
      .concat(others, [others.flat()])
      .map((words) => ({ surah: id, words, extra: own.includes(words) ? 0 : SECOND_CHOICE }));
  });
  const sounds = names.flatMap(({ surah, name, extra }) => name.sounds.map((form) => ({ surah, form, extra })));
  const bySpelling = shelve(names, ({ name }) => name.spellings.map(opening));
  const byMeaning = shelve(meanings, ({ words }) => words.map(opening));

  return (query) => {
    const nearest = new Map<number, NearSurah>();
    const note = (surah: number, distance: number, by: NearSurah['by']): void => {
      if (distance < Infinity && distance < (nearest.get(surah)?.distance ?? Infinity))
        nearest.set(surah, { surah, distance, by });
    };
    for (const spelling of query.spellings) {
      bySpelling
        .get(opening(spelling))
        ?.forEach(({ surah, name, extra }) => note(surah, spellingDistance(spelling, name) + extra, 'name'));
    }
    for (const heard of query.sounds) {
      const distanceOf = soundDistance(heard);
      for (let at = 0; at < sounds.length; at++) {
        const distance = distanceOf(sounds[at].form);
        if (distance < Infinity) note(sounds[at].surah, distance + sounds[at].extra, 'name');
      }
    }
    byMeaning
      .get(opening(query.words[0] ?? ''))
      ?.forEach(({ surah, words, extra }) => note(surah, meaningDistance(query, words) + extra, 'meaning'));
    return Array.from(nearest.values())
      .sort((a, b) => a.distance - b.distance || a.surah - b.surah)
      .filter(({ distance }, _, [best]) => distance <= best.distance + MARGIN);
  };
}
