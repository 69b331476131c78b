import fc from 'fast-check';
import { cleanText, verseTranslation } from '../../src/catalog/translation-text';
import { parseVerseKey, versesOfSurah } from '../../src/quran/verse-key';

// The sentences here are made up, and translate nothing.
const KEY = parseVerseKey('2:12');

/** `style` writes the edition's other verses. */
const packWith = (text: string, footnotes = '', style = (verse: number) => 'words') => ({
  verses: { ...Object.fromEntries(versesOfSurah(1).map((key, at) => [key, style(at + 1)])), [KEY]: text },
  footnotes: { [KEY]: footnotes },
});

function partsOf(text: string, footnotes: string) {
  const translation = verseTranslation(packWith(text, footnotes), KEY);
  return (
    translation.available &&
    translation.parts.map((part) => (part.kind === 'text' ? part.text : [part.label, part.text]))
  );
}

test.each([
  ['one,[2] two.[3]', 'one, two.'],
  ['one [35], two [1] [2] three [138 b].', 'one, two three.'],
  ['one [1]two[2]three.[3]Four', 'one two three. Four'],
  ['un [1] : deux', 'un : deux'],
  ['[1] one ([2]two)', 'one (two)'],
  ['机*の上[1]に本', '机の上に本'],
  ['[All] of the [red] pens [2 or 3]', '[All] of the [red] pens [2 or 3]'],
  ['12. One', 'One'],
  ['૧૨. એક', 'એક'],
  ['१२) एक', 'एक'],
  ['12 One', 'One'],
  ['11-12: one', 'one'],
  ['12 pens', '12 pens'],
  ['12本', '12本'],
  ['12,000 Pens', '12,000 Pens'],
  ['13. One', '13. One'],
  ['twelve (12) pens', 'twelve (12) pens'],
])('%s reads as %s', (text, clean) => expect(cleanText(packWith(text), KEY)).toBe(clean));

test('an edition that numbers every verse loses just that number', () => {
  expect(
    cleanText(
      packWith('12 12 pens', '', (verse) => `${verse} words`),
      KEY,
    ),
  ).toBe('12 pens');
  const closing = (text: string) =>
    cleanText(
      packWith(text, '', (verse) => `words(${verse}).`),
      KEY,
    );
  expect([closing('forty (40) pens(12).'), closing('pens (11 ـ 13).')]).toEqual(['forty (40) pens.', 'pens.']);
});

test.each([
  [
    'each at its marker',
    'one[1] two [2].',
    '[1] First.\n[2]. Second.',
    ['one', ['1', 'First.'], ' two', ['2', 'Second.'], '.'],
  ],
  ['run together', 'one[7][8]', '[7] See [3]. [8] Next.', ['one', ['7', 'See [3].'], ['8', 'Next.']]],
  [
    'that mention each other',
    'a[1] b[2]',
    '[1] See [2] too.\n[2] Second.',
    ['a', ['1', 'See [2] too.'], ' b', ['2', 'Second.']],
  ],
  ['with no marker', 'one[1] two', '[1] First.\n[2] Second.', ['one', ['1', 'First.'], ' two', ['2', 'Second.']]],
  ['with no label', 'one', 'A remark.', ['one', ['*', 'A remark.']]],
  ['that are absent', 'one[1] two', '.', ['one', ' two']],
])('footnotes %s', (_, text, footnotes, parts) => expect(partsOf(text, footnotes)).toEqual(parts));

test('a withheld verse is unavailable, even from a pack that still holds its text', () => {
  for (const pack of [{ verses: {} }, { ...packWith('wrong'), withheld: [KEY] }]) {
    expect([verseTranslation(pack, KEY), cleanText(pack, KEY)]).toEqual([{ available: false }, undefined]);
  }
});

test('a verse in a group gives the range', () => {
  const groupIn = (...keys: string[]) =>
    verseTranslation({ ...packWith('one'), groups: [[parseVerseKey(keys[0]), parseVerseKey(keys[1])]] }, KEY);
  expect(groupIn('2:9', '2:12')).toMatchObject({ group: { first: '2:9', last: '2:12' } });
  expect(groupIn('3:9', '3:12')).toMatchObject({ group: undefined });
});

test('whatever the markers, no word of a verse or a footnote is lost or joined', () => {
  const pieces = (...units: string[]) =>
    fc.array(fc.constantFrom(' ', '\n', ',', '[1]', '[2]', '[3]', ...units)).map((all) => all.join(''));
  const words = (text: string) => text.match(/[a-z]+/g) ?? [];
  fc.assert(
    fc.property(pieces('pen', '[ink]'), pieces('cat', 'dog', 'hen'), (rest, footnotes) => {
      const text = `a${rest}`;
      const parts = partsOf(text, footnotes) || [];
      const clean = cleanText(packWith(text), KEY);
      expect(parts.filter((part) => typeof part === 'string').join('')).toBe(clean);
      expect(words(clean)).toEqual(words(text));
      expect(clean).not.toMatch(/\[\d\]/);
      expect(new Set(words(parts.filter(Array.isArray).join(' ')))).toEqual(new Set(words(footnotes)));
    }),
    { seed: 3, numRuns: 500 },
  );
});
