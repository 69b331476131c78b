import { MOVED_QUARTERS } from '../source/corrections';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

export async function build(): Promise<StepOutput> {
  const { PageList, JuzList, HizbQuarterList } = await import('quran-meta/hafs');
  const { surahs, verses } = readSourceText();
  const keys = [...verses.keys()];
  const starts = (list: readonly number[]): number[] => list.slice(1, -1).map((id) => id - 1);
  const quarters = starts(HizbQuarterList).map((index) => keys.indexOf(MOVED_QUARTERS[keys[index]] ?? keys[index]));
  const rows = surahs.map((surah) => [surah.name, surah.transliteration, surah.type, surah.verses.length]);
  const constant = (name: string, type: string, value: unknown): string =>
    `export const ${name}: readonly ${type}[] = ${JSON.stringify(value)};\n`;
  return {
    'tables.ts':
      constant('SURAH_ROWS', "[string, string, 'meccan' | 'medinan', number]", rows) +
      constant('PAGE_STARTS', 'number', starts(PageList)) +
      constant('JUZ_STARTS', 'number', starts(JuzList)) +
      constant('QUARTER_STARTS', 'number', quarters),
  };
}
