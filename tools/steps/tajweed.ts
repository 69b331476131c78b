import { JUZS } from '../../src/quran/divisions';
import { range } from '../../src/quran/numbers';
import { encodeTajweed, versesOfPart } from '../../src/quran/pronunciation/tajweed-piece';
import { createShaper } from '../mushaf/shaper';
import { readSourceText } from '../source/text';
import type { StepOutput } from '../step';
import { verseGroups } from '../tajweed/glyph-groups';

export async function build(): Promise<StepOutput> {
  const { verses } = readSourceText();
  const shaper = await createShaper();
  const tajweedOf = (part: number): Uint8Array =>
    encodeTajweed(versesOfPart(part).map((key) => verseGroups(verses.get(key) as string, shaper)));
  return Object.fromEntries(range(1, JUZS.count).map((part) => [`tajweed-${part}`, tajweedOf(part)]));
}
