import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { shareText } from '../../../src/core/records/share-text';
import { surahById } from '../../../src/quran/surahs';
import { createQuranText } from '../../../src/quran/text';
import { allVerses, surahOf } from '../../../src/quran/verse-key';
import { readGeneratedPiece } from '../../../tools/step';

const quran = createQuranText(readGeneratedPiece);
const packOf = (verses, rest = {}) => ({ id: 'test', language: 'en', direction: 'ltr', version: 1, verses, ...rest });
const blocks = async (verses) => (await shareText(quran, verses)).split('\n\n');

test("every verse is shared as its own Arabic, the source's translation, the translator and the reference", async () => {
  const pack = packOf(quranJsonVerses('en'), { credit: { author: 'Saheeh International' } });
  for (const key of allVerses()) {
    expect(await blocks({ first: key, translations: [{ pack }] })).toEqual([
      await quran.verse(key),
      `${pack.verses[key]}\n— Saheeh International`,
      `(${surahById(surahOf(key)).nameTranslit} ${key})`,
    ]);
  }
});

test('a range numbers its verses, also across a juz, and holds each translation on show', async () => {
  const translations = [
    { pack: packOf({ '2:141': 'A', '2:142': 'B' }, { credit: { author: 'First' } }) },
    { pack: packOf({ '2:141': 'C', '2:142': 'D' }), label: 'Second' },
  ];
  expect(await blocks({ first: '2:141', last: '2:142', translations, surahName: 'Name' })).toEqual([
    `${await quran.verse('2:141')} ﴿١٤١﴾ ${await quran.verse('2:142')} ﴿١٤٢﴾`,
    '(141) A\n(142) B\n— First',
    '(141) C\n(142) D\n— Second',
    '(Name 2:141-142)',
  ]);
});

test('verses translated as one say so, and give their text once', async () => {
  const translations = [{ pack: packOf({ '1:2': 'Both', '1:3': 'Both' }, { groups: [['1:2', '1:3']] }) }];
  expect((await blocks({ first: '1:2', translations }))[1]).toBe('(2-3) Both');
  expect((await blocks({ first: '1:2', last: '1:3', translations }))[1]).toBe('(2-3) Both');
});

test('a withheld translation is left out with its translator', async () => {
  const translations = [{ pack: packOf({}, { withheld: ['1:2'] }), label: 'Someone' }];
  expect(await blocks({ first: '1:2', translations, surahName: 'Name' })).toEqual([
    await quran.verse('1:2'),
    '(Name 1:2)',
  ]);
});
