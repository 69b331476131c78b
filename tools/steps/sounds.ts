import { JUZS } from '../../src/quran/divisions';
import { range } from '../../src/quran/numbers';
import { notationOf } from '../../src/quran/pronunciation/notation';
import { reciteVerse } from '../../src/quran/pronunciation/recite';
import { encodeSounds } from '../../src/quran/pronunciation/sounds-piece';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';

export function build(): StepOutput {
  const { verses } = readSourceText();
  const soundsOf = (juz: number): string =>
    encodeSounds(JUZS.verses(juz).map((key) => notationOf(reciteVerse(verses.get(key) as string))));
  return Object.fromEntries(range(1, JUZS.count).map((juz) => [`sounds-${juz}`, soundsOf(juz)]));
}
