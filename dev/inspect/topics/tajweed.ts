import type { RuleSpan } from '../../../src/quran/pronunciation/recited-word';
import { recitedVerses } from '../recited-verses';

/** Rules are listed on the word where they start. The merging of two like letters has no name in this format. */
const isListed = ({ rule, carried }: RuleSpan): boolean => !carried && rule !== 'idgham_mithlayn';

export async function rows(): Promise<string[]> {
  return (await recitedVerses()).flatMap(([key, words]) =>
    words.flatMap(({ rules }, index) => rules.filter(isListed).map(({ rule }) => [key, index + 1, rule].join('\t'))),
  );
}
