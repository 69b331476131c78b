import { arabicVerses } from '../arabic';
import { ALIKE_VERSES } from '../translations/sources/alike-verses';
import { parseVerseList, runsOf } from './marks';

/** Sets of two or more rows that hold the same words. Rows with no words are left out. */
export function findSameTexts(letters: readonly string[]): number[][] {
  const rowsByText = new Map<string, number[]>();
  letters.forEach((text, row) => {
    if (text && !rowsByText.get(text)?.push(row)) rowsByText.set(text, [row]);
  });
  return [...rowsByText.values()].filter(({ length }) => length > 1);
}

/** An opening "and", "so" or "then", and the spelling of a long vowel, do not show in a translation. */
const senseOf = (verse: number): string =>
  arabicVerses()
    [verse].replace(/^(?:ثم )?[وف]*/, '')
    .replace(/[اأإآٱء ]/g, '');

let alike: number[][] | undefined;

const meanTheSame = (a: number, b: number): boolean =>
  senseOf(a) === senseOf(b) ||
  (alike ??= ALIKE_VERSES.map((list) => parseVerseList(list))).some((set) => set.includes(a) && set.includes(b));

/** Neighbouring rows that share a text. */
export const findGroups = (sameTexts: readonly number[][]): number[][] =>
  sameTexts
    .flatMap(runsOf)
    .filter((run) => run.some((row) => !meanTheSame(row, run[0])))
    .sort((a, b) => a[0] - b[0]);

/** Rows that share their text with a verse that means something else. At least one of each set is wrong. */
export function findCopies(sameTexts: readonly number[][], groups: readonly number[][]): number[] {
  const together = (a: number, b: number): boolean => groups.some((group) => group.includes(a) && group.includes(b));
  return sameTexts.filter((rows) => rows.some((row) => !meanTheSame(row, rows[0]) && !together(row, rows[0]))).flat();
}
