import { LACKS_SMALL_WAW } from './exceptions';
import { CONSONANT_OF, type Consonant, type ShortVowel } from './phonemes';

/** What the marks mean in the King Fahd Complex text, which is not always what Unicode calls them. */
export const MARK = {
  shadda: '\u0651',
  silent: '\u0652',
  madda: '\u0653',
  imala: '\u065c',
  compulsoryStop: '\u06d8',
  smallSin: '\u06dc',
  silentUnlessStopped: '\u06e0',
  sukun: '\u06e1',
  eased: '\u06ec',
} as const;

export const WASL = '\u0671';
export const SMALL_ALIF = '\u0670';

/** A written letter with its marks. The small letters above the line count as letters. */
export interface Letter {
  /** The plain letter: a hamza without its seat, a small letter at full size. */
  char: string;
  small: boolean;
  marks: string;
  vowel?: ShortVowel;
  tanwin: boolean;
  /** Offsets in the word: of the letter, and past its last mark. */
  start: number;
  end: number;
}

// A tatweel is a letter only as the seat of a hamza.
const LETTER =
  /([\u0621-\u063a\u0641-\u064a\u0670\u0671\u06e5-\u06e8]|\u0640(?=\u0654))([\u064b-\u065e\u06d6-\u06e4\u06ec\u06ed]*)/g;
const HAMZA = /[\u0621\u0623-\u0626\u0654\u0655]/;
const VOWEL = /([\u064e\u064b\u0657])|([\u0650\u064d\u0656])|[\u064f\u064c\u065e]/;
// Before b, a tanwin is written as one vowel and a small mim.
const TANWIN = /[\u064b-\u064d\u0656\u0657\u065e\u06e2\u06ed]/;
const FULL_SIZE: Partial<Record<string, string>> = {
  [SMALL_ALIF]: 'ا',
  '\u06e5': 'و',
  '\u06e6': 'ي',
  '\u06e7': 'ي',
  '\u06e8': 'ن',
};

function vowelIn(marks: string): ShortVowel | undefined {
  const match = VOWEL.exec(marks);
  if (!match) return undefined;
  return match[1] ? 'a' : match[2] ? 'i' : 'u';
}

function withUnencodedWaw(letters: Letter[]): Letter[] {
  const at = LACKS_SMALL_WAW.exec(skeletonOf(letters))?.[0].length;
  if (at === undefined) return letters;
  const { start } = letters[at];
  const waw = { char: 'و', small: true, marks: MARK.madda, tanwin: false, start, end: start + 1 };
  return [...letters.slice(0, at), waw, ...letters.slice(at)];
}

export function lettersOf(word: string): Letter[] {
  const letters: Letter[] = [];
  for (let match = LETTER.exec(word); match; match = LETTER.exec(word)) {
    const marks = match[2];
    const hamza = HAMZA.test(match[0]);
    const fullSize = FULL_SIZE[match[1]];
    const vowel = vowelIn(marks);
    letters.push({
      char: hamza ? 'ء' : (fullSize ?? match[1]),
      small: !hamza && !!fullSize,
      marks,
      vowel,
      tanwin: !!vowel && TANWIN.test(marks),
      start: match.index,
      end: LETTER.lastIndex,
    });
  }
  return withUnencodedWaw(letters);
}

export const has = (letter: Letter | undefined, mark: keyof typeof MARK): boolean =>
  !!letter && letter.marks.includes(MARK[mark]);

/** The mushaf leaves both vowel and sukun off a consonant that is hidden or merged. */
export const isBare = (letter: Letter): boolean => !letter.vowel && !has(letter, 'sukun');

/** Where a letter's last, vowelless sound is written: the n of a tanwin is only its mark. */
export const closingPart = ({ tanwin, marks, start, end }: Letter): Pick<Letter, 'start' | 'end'> => ({
  start: tanwin ? start + 1 + marks.search(VOWEL) : start,
  end,
});

export const consonantOf = ({ char }: Letter): Consonant | undefined =>
  char === 'ة' ? 't' : CONSONANT_OF[char as keyof typeof CONSONANT_OF];

export const skeletonOf = (letters: readonly Letter[]): string => letters.map(({ char }) => char).join('');
