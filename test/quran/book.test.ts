import fc from 'fast-check';
import { HIZBS, JUZS, PAGES, QUARTERS } from '../../src/quran/divisions';
import { range } from '../../src/quran/numbers';
import { createPieces } from '../../src/quran/pieces';
import { createQuranText } from '../../src/quran/text';
import { packNumbers, readNumbers } from '../../src/quran/varints';
import { allVerses, nextVerse, parseVerseKey, previousVerse, verseAt, verseIndex } from '../../src/quran/verse-key';
import { QUARTER_SIGN } from '../../src/quran/words';
import { readPackageFile } from '../../tools/source/packages';
import { readSourceText } from '../../tools/source/text';
import { readGeneratedPiece } from '../../tools/step';

const packaged = readPackageFile('quran-json/dist/quran.json').toString();

test('a key parses only if its verse exists', () => {
  expect(['2:286', '002:005', '114:6'].map(parseVerseKey)).toEqual(['2:286', '2:5', '114:6']);
  for (const text of ['2:287', '0:1', '1:0', '115:1', '2', '2:1.5', '-1:1', ' 1:1', ''])
    expect(parseVerseKey(text)).toBeUndefined();
});

test('verses run on across surahs and stop at both ends', () => {
  expect(allVerses().map(verseIndex).map(verseAt)).toEqual(allVerses());
  expect(allVerses().map(nextVerse)).toEqual([...allVerses().slice(1), undefined]);
  expect(allVerses().map(previousVerse)).toEqual([undefined, ...allVerses().slice(0, -1)]);
});

test.each([
  [604, PAGES],
  [30, JUZS],
  [60, HIZBS],
  [240, QUARTERS],
])('%i parts hold every verse once', (count, division) => {
  const parts = range(1, count).flatMap((part) => division.verses(part).map((key) => [key, part]));
  expect(parts).toEqual(allVerses().map((key) => [key, division.of(key)]));
  expect([0, count + 1, 1.5].some(division.has)).toBe(false);
});

test('the bundled text is the package’s but for spaces, and each quarter sign opens a quarter', async () => {
  const texts = await Promise.all(allVerses().map(createQuranText(readGeneratedPiece).verse));
  const unspaced = (text) => text.replaceAll(' ', '');
  expect(texts.map(unspaced)).toEqual(
    JSON.parse(packaged).flatMap(({ verses }) => verses.map(({ text }) => unspaced(text))),
  );
  const signed = allVerses().filter((_, index) => texts[index].includes(QUARTER_SIGN));
  expect(signed).toHaveLength(199);
  expect(signed.map((key) => QUARTERS.firstVerse(QUARTERS.of(key)))).toEqual(signed);
});

test('one changed vowel in the package stops the build', () => {
  expect(() => readSourceText(packaged.replace('\u0650', '\u064e'))).toThrow('The Quran text has changed');
});

test('a piece that is cut short is refused', async () => {
  const text = createQuranText(async (name) => (await readGeneratedPiece(name)).subarray(0, 5000));
  await expect(text.load(1)).rejects.toThrow('damaged');
});

test('packed numbers read back', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 30)), (numbers) => {
      const reader = readNumbers(packNumbers(numbers));
      expect(numbers.map(() => reader.next())).toEqual(numbers);
      expect(() => reader.next()).toThrow('cut short');
    }),
    { seed: 1 },
  );
});

test('pieces load once, give way to newer ones, and are tried again after a failure', async () => {
  const fetchPart = jest.fn(async (part) => part * 10).mockRejectedValueOnce(new Error('offline'));
  const pieces = createPieces(fetchPart, 2);
  await expect(pieces.load(1)).rejects.toThrow('offline');
  for (const part of [1, 2, 1, 3]) await pieces.load(part);
  expect([1, 2, 3].map(pieces.peek)).toEqual([10, undefined, 30]);
  expect(fetchPart.mock.calls.flat()).toEqual([1, 1, 2, 3]);
});
