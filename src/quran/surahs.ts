import { SURAH_ROWS } from './generated/tables';

export interface Surah {
  readonly id: number;
  readonly nameArabic: string;
  readonly nameTranslit: string;
  readonly revelation: 'meccan' | 'medinan';
  readonly verseCount: number;
}

export const SURAH_COUNT = 114;

export const SURAHS: readonly Surah[] = SURAH_ROWS.map(([nameArabic, nameTranslit, revelation, verseCount], index) => ({
  id: index + 1,
  nameArabic,
  nameTranslit,
  revelation,
  verseCount,
}));

export const surahById = (id: number): Surah => SURAHS[id - 1];

/** Al-Fatihah's basmala is its first verse, and At-Tawbah has none. */
export const opensWithBasmala = (id: number): boolean => id !== 1 && id !== 9;
