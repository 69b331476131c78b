const MARKS: Record<string, string> = {
  a: '\u064e',
  u: '\u064f',
  i: '\u0650',
  an: '[\u064b\u0657]',
  tanwin: '[\u064b-\u064d\u0656\u0657\u065e]',
  shadda: '\u0651',
  sukun: '\u06e1',
  silent: '\u0652',
  dagger: '\u0670',
  madda: '\u0653',
  hamza: '[\u0654\u0655]',
  smallWaw: '\u06e5',
  smallYa: '[\u06e6\u06e7]',
  smallNun: '\u06e8',
  marks: '[\u064b-\u065e\u06e1]*',
};

/** A pattern over the mushaf's text with its marks named, as in `ذ<a><dagger>`: bare marks are unreadable in source. */
export const marked = (pattern: string): RegExp =>
  new RegExp(
    pattern.replace(/<(\w+)>/g, (_, name: string) => MARKS[name]),
    'g',
  );

/** The word without pause signs and the other signs for the reciter. */
export const withoutSigns = (word: string): string =>
  word.replace(/[\u06d6-\u06de\u06e0\u06e2\u06e4\u06e9\u06ec\u06ed\u2009]/g, '');
