import { HIZBS, JUZS, PAGES } from '../../../quran/divisions';
import { range } from '../../../quran/numbers';
import { parseVerseKey, verseKey, verseOf, type VerseKey } from '../../../quran/verse-key';
import { DISTANCE, knowName, readName, soundDistance, type KnownName } from './names';
import { NAMED_VERSES } from './other-names';
import { readReference, type Reference } from './reference';
import { rolesByWord, wordsIn, type Unit } from './reference-words';
import { createSurahFinder, listed, type NearSurah, type SurahNames } from './surah-finder';

export interface Place {
  unit: Unit;
  /** Which surah, verse, juz, hizb or page. */
  number: number;
  /** The verse that it opens. */
  key: VerseKey;
  /** What a surah was found by. */
  by?: NearSurah['by'];
}

export interface Places {
  places: Place[];
  surahs: Place[];
  /** The query is a reference, valid or not, and so no text to look for. */
  isReference: boolean;
  /** The place to open unasked, since no further digit could make the query mean another. */
  jump?: Place;
}

/** What the interface language calls things. */
export interface Vocabulary {
  surahNames: SurahNames;
  unitWords: Partial<Record<Unit, string>>;
}

export type PlaceFinder = (query: string) => Places;

const DIVISIONS = { juz: JUZS, hizb: HIZBS, page: PAGES };
const DIVISION_UNITS = ['juz', 'hizb', 'page'] as const;
/** The whole basmala as one character, which Unicode does not decompose into its letters. */
const BASMALA_SIGN = '\ufdfd';
const LONGEST_NAME = 60;
const NO_PLACES: Places = { places: [], surahs: [], isReference: false };

function placeOf(unit: Exclude<Unit, 'verse'>, number: number): Place[] {
  const key =
    unit === 'surah' ? verseKey(number, 1) : DIVISIONS[unit].has(number) && DIVISIONS[unit].firstVerse(number);
  return key ? [{ unit, number, key }] : [];
}

const surahPlace = ({ surah, by }: NearSurah): Place => ({ ...placeOf('surah', surah)[0], by });

function versePlace(surah: number, number: number): Place[] {
  const key = verseKey(surah, number);
  return key ? [{ unit: 'verse', number, key }] : [];
}

/** The places of a number, under each thing that it may count. */
function counted(at: (number: number) => Place[], number: number, last: number | undefined, sure: boolean): Places {
  const found = last === undefined || at(last).length > 0 ? at(number) : [];
  const complete = last !== undefined || range(0, 9).every((digit) => at(number * 10 + digit).length === 0);
  return { places: found, surahs: [], isReference: true, jump: sure && complete ? found[0] : undefined };
}

/** A further digit would extend the number typed last, which may be the surah's. */
function bySurahAndVerse({ numbers: [first, second], leading, last }: Reference, sure: boolean): Places {
  const reversed = (surah: number): Place[] => (verseKey(surah, last ?? first) ? versePlace(surah, first) : []);
  if (leading === 'verse') return counted(reversed, second, undefined, sure);
  const found = counted((verse) => versePlace(first, verse), second, last, sure);
  const mayBeReversed = leading === 'either' && placeOf('surah', second).length > 0;
  if (!mayBeReversed) return found;
  return { ...found, places: found.places.concat(first === second ? [] : reversed(second)), jump: undefined };
}

function byNumbers(reference: Reference): Places {
  const { units, numbers, leading, last } = reference;
  const [first, second] = numbers;
  const division = DIVISION_UNITS.find((unit) => units.includes(unit));
  if (numbers.length > (division ? 1 : 2)) return { ...NO_PLACES, isReference: true };
  if (division) return counted((number) => placeOf(division, number), first, last, true);
  if (second !== undefined) return bySurahAndVerse(reference, true);
  if (leading === 'verse') return NO_PLACES;
  const places = units.length > 0 ? [] : DIVISION_UNITS.flatMap((unit) => placeOf(unit, first));
  return { places, surahs: placeOf('surah', first), isReference: units.length > 0 };
}

export function createPlaceFinder({ surahNames, unitWords }: Vocabulary): PlaceFinder {
  const roleOf = rolesByWord(unitWords);
  const findSurahs = createSurahFinder(surahNames);
  const namedVerses = Object.entries(NAMED_VERSES).map(([key, names]) => ({
    key: parseVerseKey(key) as VerseKey,
    names: listed(names).map(knowName),
  }));

  function byNameAndNumbers(reference: Reference): Places {
    const { name, nameFirst, numbers, leading, last } = reference;
    const near = numbers.length <= 2 ? findSurahs(readName(name)) : [];
    const nearest = near.filter(({ distance }) => distance < near[0].distance + 1).map(({ surah }) => surah);
    if (nearest.length === 0) return NO_PLACES;
    if (numbers.length === 2) return bySurahAndVerse(reference, nearest.includes(numbers[leading === 'verse' ? 1 : 0]));
    const close = near[0].distance <= DISTANCE.close;
    const at = (verse: number): Place[] => nearest.flatMap((surah) => versePlace(surah, verse));
    // A name that is typed last may be unfinished: "nas" is on the way to "nasr".
    return { ...counted(at, numbers[0], last, nameFirst && close && nearest.length === 1), isReference: close };
  }

  /** "18. Al-Kahf" is a surah, since its number and its name agree. "7 cows" is text to look for. */
  function byNumberedName({ units, name, numbers: [number] }: Reference): Places {
    if (DIVISION_UNITS.some((unit) => units.includes(unit))) return NO_PLACES;
    const named = findSurahs(readName(name)).find(({ surah }) => surah === number);
    return named
      ? { places: [], surahs: [surahPlace(named)], isReference: named.distance <= DISTANCE.close }
      : NO_PLACES;
  }

  function byName(query: string, name: string): Places {
    const whole = readName(query);
    const distances = whole.sounds.map(soundDistance);
    const isCalled = ({ spellings, sounds }: KnownName): boolean =>
      spellings.includes(whole.spellings[0]) ||
      distances.some((of) => sounds.some((form) => of(form) <= DISTANCE.close));
    const places = namedVerses
      .filter(({ names }) => names.some(isCalled))
      .map(({ key }): Place => ({ unit: 'verse', number: verseOf(key), key }));
    const asWhole = findSurahs(whole);
    // A unit's word may be part of a name, as "para" is of the Indonesian "Para Nabi".
    const near =
      !name || name === query || asWhole[0]?.distance === DISTANCE.same ? asWhole : findSurahs(readName(name));
    return { places, surahs: near.map(surahPlace), isReference: false };
  }

  return (query) => {
    if (query.includes(BASMALA_SIGN) && wordsIn(query).length === 0)
      return { places: versePlace(1, 1), surahs: [], isReference: true };
    const reference = readReference(query, roleOf);
    const { name, numbers, nameFirst, leading } = reference;
    if (name.length > LONGEST_NAME) return NO_PLACES;
    if (numbers.length === 0) return byName(query, name);
    if (!name) return byNumbers(reference);
    const hasVerse = nameFirst || numbers.length > 1 || leading === 'verse';
    return hasVerse ? byNameAndNumbers(reference) : byNumberedName(reference);
  };
}
