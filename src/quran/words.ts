export const QUARTER_SIGN = '\u06de';

/** A verse's words; word 1 is at index 0. Only U+0020 parts words, since 2:72 has a thin space inside one. */
export const wordsOf = (verseText: string): string[] => verseText.split(' ').filter((word) => word !== QUARTER_SIGN);
