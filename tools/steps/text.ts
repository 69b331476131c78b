import { JUZS } from '../../src/quran/divisions';
import { range } from '../../src/quran/numbers';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

export function build(): StepOutput {
  const { verses } = readSourceText();
  const textOf = (juz: number): string =>
    JUZS.verses(juz)
      .map((key) => verses.get(key))
      .join('\n');
  return Object.fromEntries(range(1, JUZS.count).map((juz) => [`text-${juz}`, textOf(juz)]));
}
