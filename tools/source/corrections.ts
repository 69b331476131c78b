/** Every place where we depart from the source packages, with the reason. No correction changes a letter of a verse. */

/** quran-json runs two words together here; the Complex's own data has the space. `after` counts characters. */
export const MISSING_SPACES: readonly { key: string; word: number; after: number }[] = [
  { key: '37:164', word: 1, after: 5 },
  { key: '41:47', word: 25, after: 3 },
];

/** quran-json drops the hamza in the first two names and adds one in the others. `at` is the alif's offset. */
export const SURAH_NAME_ALIFS: readonly { surah: number; at: number; alif: string }[] = [
  { surah: 14, at: 0, alif: '\u0625' },
  { surah: 76, at: 2, alif: '\u0625' },
  { surah: 82, at: 2, alif: '\u0627' },
  { surah: 84, at: 2, alif: '\u0627' },
];

/** quran-meta starts this quarter one verse after the text's own sign. */
export const MOVED_QUARTERS: Readonly<Record<string, string>> = { '15:50': '15:49' };

/** The layout sets this word one line lower than the print does. */
export const MOVED_WORDS: readonly { key: string; word: number; line: number }[] = [{ key: '13:37', word: 9, line: 6 }];

/** The layout's centring flags are unreliable. Beyond pages 1 and 2, the print centres these lines (page:line). */
export const CENTRED_LINES: readonly string[] = [
  '600:9',
  '602:5',
  '602:15',
  '603:10',
  '604:4',
  '604:9',
  '604:14',
  '604:15',
];

/** The surah before each of these ends in a ba, so the print doubles the ba of their basmala. */
export const BASMALA_WITH_SHADDA: readonly number[] = [95, 97];
