import { range } from '../../../src/quran/numbers';
import { SURAH_COUNT } from '../../../src/quran/surahs';
import { allVerses, FIRST_VERSE, surahOf, type VerseKey } from '../../../src/quran/verse-key';

const DEFAULT_SURAHS = '1,103-114';

/** The verses that `--audio` names: `all`, `none`, or surahs such as `1,18,103-114`. */
export function parseAudioScope(text: string = DEFAULT_SURAHS): VerseKey[] {
  if (text === 'all') return allVerses();
  if (text === 'none') return [];
  const surahs = text.split(',').flatMap((part) => {
    const [, from, to = from] = /^\s*(\d+)\s*(?:[-–]\s*(\d+)\s*)?$/.exec(part) ?? [];
    const [first, last] = [Number(from), Number(to)];
    if (first >= 1 && first <= last && last <= SURAH_COUNT) return range(first, last);
    throw new Error(`--audio takes all, none, or surahs from 1 to 114 such as ${DEFAULT_SURAHS}, not "${part}"`);
  });
  // 1:1 is also the basmala that is played before other surahs.
  return allVerses().filter((key) => key === FIRST_VERSE || surahs.includes(surahOf(key)));
}
