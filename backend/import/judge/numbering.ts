import { leadingNumber } from '../../../src/catalog/verse-numbers';
import { verseAt, verseOf } from '../../../src/quran/verse-key';

/** Rows that open with the number of another verse. */
export function findMisnumbered(texts: readonly string[]): number[] {
  const numbers = texts.map(leadingNumber);
  // In an edition that does not number its verses, a leading number belongs to the sentence.
  if (numbers.filter(Boolean).length < texts.length / 2) return [];
  return numbers.flatMap((number, row) => {
    const verse = verseOf(verseAt(row));
    return number && (verse < number.first || verse > number.last) ? [row] : [];
  });
}
