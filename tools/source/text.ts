import { QUARTER_SIGN } from '../../src/quran/words';
import { MISSING_SPACES, SURAH_NAME_ALIFS } from './corrections';
import { assertPinned, readPackageFile } from './packages';

const TEXT_SHA256 = '2d00868a3f8b7ac5952bc8dc714ce57017cd4f6cb4f65762b369ea8eb3ecb5de';

interface PackagedSurah {
  id: number;
  name: string;
  transliteration: string;
  type: 'meccan' | 'medinan';
  verses: { id: number; text: string }[];
}

export interface SourceText {
  surahs: readonly PackagedSurah[];
  /** All 6,236 corrected verses by key, in order. */
  verses: ReadonlyMap<string, string>;
}

function correctVerse(key: string, text: string): string {
  const words = text.split(' ');
  for (const { word, after } of MISSING_SPACES.filter((space) => space.key === key)) {
    words[word - 1] = `${words[word - 1].slice(0, after)} ${words[word - 1].slice(after)}`;
  }
  return words.join(' ').replace(QUARTER_SIGN, `${QUARTER_SIGN} `);
}

function correctName({ id, name }: PackagedSurah): string {
  const fix = SURAH_NAME_ALIFS.find(({ surah }) => surah === id);
  return fix ? name.slice(0, fix.at) + fix.alif + name.slice(fix.at + 1) : name;
}

/** The King Fahd Complex text from quran-json, corrected and held against its pinned hash. */
export function readSourceText(json: string = readPackageFile('quran-json/dist/quran.json').toString()): SourceText {
  const packaged = JSON.parse(json) as PackagedSurah[];
  const verses = new Map<string, string>();
  for (const surah of packaged) {
    for (const { id, text } of surah.verses) verses.set(`${surah.id}:${id}`, correctVerse(`${surah.id}:${id}`, text));
  }
  const surahs = packaged.map((surah) => ({ ...surah, name: correctName(surah) }));
  assertPinned('The Quran text', JSON.stringify([surahs.map(({ name }) => name), [...verses]]), TEXT_SHA256);
  return { surahs, verses };
}
