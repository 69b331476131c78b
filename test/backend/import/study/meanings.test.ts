import { gzipSync } from 'node:zlib';
import { meaningsJobs } from '../../../../backend/import/study/meanings';
import { ourWords } from '../../../../backend/import/study/our-words';
import { meaningsOf, parseWordsPack } from '../../../../src/catalog/words-pack';
import { surahOf, verseOf } from '../../../../src/quran/verse-key';

/** A made-up language, with a word of its own for each Arabic one. */
const gloss = (word: string) => word.replace(/./g, (letter) => String.fromCharCode(97 + (letter.charCodeAt(0) % 26)));
const glosses = (key) => ourWords().get(key).map(gloss);

const build = (file: Buffer) =>
  meaningsJobs(undefined)
    .find(({ id }) => id === 'de-words')
    .build([file]);

const EDITS = {
  '8:6': (words) => words.splice(3, 2, 'joined'),
  '13:37': (words) => words.pop(),
  '15:7': (words) => words.splice(0, 1, 'first', 'second'),
  '1:2': (words) => words.splice(1, 1, ['filling', 'its transliteration']),
  '1:4': (words) => words.splice(1, 1, '[]'),
  '2:2': (words) => words.pop(),
  '2:255': (words) => words.splice(10, 1) && words.push('padding'),
  '2:20': (words) => words.push(...words.splice(-2).reverse()),
};

let pack, notes;
beforeAll(async () => {
  const verses = {};
  for (const key of ourWords().keys()) {
    const words = glosses(key);
    EDITS[key]?.(words);
    const entries = [...words, `(${verseOf(key)})`].map((word) => (Array.isArray(word) ? word : [word, '']));
    verses[surahOf(key) * 1000 + verseOf(key)] = entries;
  }
  const built = await build(gzipSync(JSON.stringify({ verses })));
  [pack, notes] = [parseWordsPack(JSON.parse(built.render(1))), built.notes];
});

const texts = (key) => meaningsOf(pack, key).map(({ text }) => text);

it('puts each meaning on its word', () => expect(texts('2:282')).toEqual(glosses('2:282')));

it('spreads one meaning over two words that the source counts as one', () => {
  expect(meaningsOf(pack, '8:6').slice(3, 5)).toEqual([
    { text: 'joined', firstWord: 4, lastWord: 5 },
    { text: glosses('8:6')[5], firstWord: 6, lastWord: 6 },
  ]);
});

it('sees when the source parted those words and lost its last meaning instead', () => {
  expect(texts('13:37')).toEqual([...glosses('13:37').slice(0, -1), '']);
});

it('joins two meanings of what we write as one word', () => {
  expect(texts('15:7')).toEqual(['first second', ...glosses('15:7').slice(1)]);
});

it('shows neither English filling nor bare punctuation', () => {
  expect(meaningsOf(pack, '1:2')[0]).toEqual({ text: glosses('1:2')[0], firstWord: 1, lastWord: 2 });
  expect(texts('1:4')[1]).toBe('');
});

it.each(['2:2', '2:20', '2:255'])('gives none to %s, which is short, swapped or shifted', (key) => {
  expect(texts(key)).toEqual([]);
  expect(notes[0]).toContain(` ${key},`);
});

it('refuses a file that is no list of meanings', () => {
  expect(() => build(Buffer.from('<html>'))).toThrow('Not gzipped JSON');
  expect(() => build(gzipSync('{"verses":{"1001":["a"]}}'))).toThrow('not in the expected format');
  expect(() => build(gzipSync('{"verses":{}}'))).toThrow('6236 verses are missing or suspect');
});
