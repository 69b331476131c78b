import fc from 'fast-check';
import { JUZS } from '../../../src/quran/divisions';
import { notationOf } from '../../../src/quran/pronunciation/notation';
import { createQuranSounds } from '../../../src/quran/pronunciation/sounds-piece';
import { createQuranTajweed, decodeTajweed, encodeTajweed } from '../../../src/quran/pronunciation/tajweed-piece';
import { allVerses, verseAt } from '../../../src/quran/verse-key';
import { readGeneratedPiece } from '../../../tools/step';
import { recite } from './recited';

test('the bundled sounds of every verse are its own', async () => {
  const sounds = createQuranSounds(readGeneratedPiece);
  const wrong = [];
  for (const key of allVerses()) {
    if ((await sounds.load(JUZS.of(key))).wordsOf(key).join() !== notationOf(recite(key)).join()) wrong.push(key);
  }
  expect(wrong).toEqual([]);
});

test('any colouring survives encoding', () => {
  const word = fc.array(fc.integer({ min: 0, max: 6 }), { maxLength: 30, size: 'max' });
  const property = fc.property(fc.array(fc.array(word), { minLength: 1 }), (verses) => {
    const keys = verses.map((_, index) => verseAt(100 + index));
    const part = decodeTajweed(encodeTajweed(verses), keys);
    const read = verses.map((words, verse) =>
      words.map((groups, index) => groups.map((_, glyph) => part.groupsOf(keys[verse], index + 1)[glyph] ?? 0)),
    );
    expect(read).toEqual(verses);
    expect(part.groupsOf(verseAt(99), 1)).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 50 });
});

test.each([createQuranSounds, createQuranTajweed])('a piece that is cut short is refused', async (create) => {
  const cut = async (name: string) => (await readGeneratedPiece(name)).subarray(0, 2000);
  await expect(create(cut).load(3)).rejects.toThrow('damaged');
});
