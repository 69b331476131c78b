import fc from 'fast-check';
import { commentaryOn, parseTafsirPack } from '../../src/catalog/tafsir-pack';
import { encodeTimings, parseTimingsPack, timingOfWord, timingsOf, wordAt } from '../../src/catalog/timings-pack';
import { encodeMeanings, meaningOfWord, meaningsOf, parseWordsPack } from '../../src/catalog/words-pack';

const head = { id: 'pack', language: 'en', direction: 'ltr', sourceId: 'reciter', version: 1 };

it.each([parseTafsirPack, parseWordsPack, parseTimingsPack])('%p refuses other JSON', (parse) => {
  const wrong = { '1:1': 1 };
  for (const json of [null, [], head, { ...head, entries: wrong, meanings: wrong, timings: wrong }]) {
    expect(() => parse(json)).toThrow();
  }
});

it('gives each verse of a group the same commentary, with its range', () => {
  const pack = parseTafsirPack({ ...head, entries: { '2:2': 'Alone', '2:9': 'One\nTwo' }, groups: [['2:9', '2:11']] });
  expect(commentaryOn(pack, '2:2')).toEqual({ paragraphs: ['Alone'], first: '2:2', last: '2:2' });
  for (const key of ['2:9', '2:10', '2:11']) {
    expect(commentaryOn(pack, key)).toEqual({ paragraphs: ['One', 'Two'], first: '2:9', last: '2:11' });
  }
  expect(commentaryOn(pack, '2:12')).toBeUndefined();
});

it('finds a meaning from each word that it covers', () => {
  const meanings = [
    { text: 'both', firstWord: 1, lastWord: 2 },
    { text: '', firstWord: 3, lastWord: 3 },
    { text: 'last', firstWord: 4, lastWord: 4 },
  ];
  const pack = parseWordsPack({ ...head, meanings: { '1:1': encodeMeanings(meanings) } });
  expect(meaningsOf(pack, '1:1')).toEqual(meanings);
  expect([1, 2, 4, 5].map((word) => meaningOfWord(meanings, word)?.text)).toEqual(['both', 'both', 'last', undefined]);
  expect(meaningsOf(pack, '1:2')).toEqual([]);
});

const readTimings = (text: string) => timingsOf(parseTimingsPack({ ...head, timings: { '1:1': text } }), '1:1');

it('names the word at a position, through a breath and a repeat', () => {
  const timings = readTimings('1,100,400 2,0,500 1,1000,300');
  expect([99, 100, 499, 500, 1500, 2000].map((ms) => wordAt(timings, ms))).toEqual([undefined, 1, 1, 2, 2, 1]);
  expect(timingOfWord(timings, 1)).toEqual({ word: 1, startMs: 100, endMs: 500 });
});

it.each(['', '1,0', '1,0,x 2,0,5'])('reads no timings from %j', (text) => expect(readTimings(text)).toEqual([]));

it('reads back any timings that were written', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(128), fc.nat(5000), fc.nat(5000)), { minLength: 1 }), (drawn) => {
      let at = 0;
      const timings = drawn.map(([word, pause, length]) => ({ word, startMs: (at += pause), endMs: (at += length) }));
      expect(readTimings(encodeTimings(timings))).toEqual(timings);
    }),
    { seed: 1 },
  );
});
