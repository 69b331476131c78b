import { searchBundled } from '../../../dev/inspect/bundled-search';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { ENDS_WORD } from '../../../src/core/search/sound/alphabet';
import { SOUND_PIECE, unpackSoundIndex } from '../../../src/core/search/sound/sound-index';
import { notationOf } from '../../../src/quran/pronunciation/notation';
import { reciteVerse } from '../../../src/quran/pronunciation/recite';
import { SCRIPTS } from '../../../src/quran/pronunciation/scripts';
import { textOfRuns, transliterate } from '../../../src/quran/pronunciation/transliterate';
import { wordsOf } from '../../../src/quran/words';
import { readSourceText } from '../../../tools/source/text';
import { readGeneratedPiece } from '../../../tools/step';
import { keysOf } from './helpers';

const { verses } = readSourceText();
const ask = searchBundled();

test('the sounds of every verse part into its words', async () => {
  const { sounds, verseStarts } = unpackSoundIndex(await readGeneratedPiece(SOUND_PIECE));
  const wordsIn = (verse) =>
    sounds.subarray(verseStarts[verse], verseStarts[verse + 1]).filter((sound) => sound & ENDS_WORD).length;
  expect([...verses].filter(([, text], verse) => wordsIn(verse) !== wordsOf(text).length)).toEqual([]);
});

test.each([
  ['English', 'inna lillahi wa inna ilayhi rajiun'],
  ['South Asian', 'Innalillahe wa inna ilaihe rajeoon'],
  ['Indonesian', "innaa lillaahi wa innaa ilaihi rooji'uun"],
  ['Turkish', 'İnnâ lillâhi ve innâ ileyhi râciûn'],
  ['French', "inna lillahi oua inna ilayhi radji'oune"],
  ['chat', 'inna lillahi wa inna ilayhi raji3oun'],
  ['mistyped', 'inna lilalhi wa inna ilayhi rakiun'],
])('%s spelling finds the verse, and its words', async (_, query) => {
  expect((await ask(query)).sound.first(1)).toEqual([{ key: '2:156', words: [6, 7, 8, 9, 10] }]);
});

test('a phrase is found wherever it is', async () => {
  const { sound, arabic } = { ...(await ask('kun fayakun')), arabic: (await ask('كن فيكون')).arabic };
  expect(keysOf(sound, 8).sort()).toEqual(keysOf(arabic, 8).sort());
});

test.each(Object.keys(SCRIPTS))('words copied from the %s transliteration find their verse', async (id) => {
  for (const key of ['1:7', '2:256', '12:4', '18:10', '36:40', '55:33', '97:4', '113:4']) {
    const runs = transliterate(notationOf(reciteVerse(verses.get(key))), SCRIPTS[id]);
    const query = textOfRuns(runs.slice(1, 7));
    expect([query, keysOf((await ask(query)).sound, 1)]).toEqual([query, [key]]);
  }
});

test.each([
  ['a missing letter', (word) => word.slice(0, 2) + word.slice(3)],
  ['two letters swapped', (word) => word[0] + word[2] + word[1] + word.slice(3)],
])('three words with %s nearly always find their verse', async (_, mistype) => {
  const texts = [...verses].filter((_, at) => at % 40 === 0);
  let [asked, found] = [0, 0];
  for (const [key, text] of texts) {
    const words = textOfRuns(transliterate(notationOf(reciteVerse(text)), SCRIPTS.latin))
      .split(' ')
      .slice(1, 4);
    if (words.length < 3 || words[1].length < 4 || keysOf((await ask(words.join(' '))).sound, 1)[0] !== key) continue;
    asked++;
    if (keysOf((await ask(`${words[0]} ${mistype(words[1])} ${words[2]}`)).sound, 3).includes(key)) found++;
  }
  expect(asked).toBeGreaterThan(50);
  expect(found / asked).toBeGreaterThan(0.97);
});

test('a query may run on into the next verse', async () => {
  const latin = (key) => textOfRuns(transliterate(notationOf(reciteVerse(verses.get(key))), SCRIPTS.latin));
  expect((await ask(`${latin('112:1')} ${latin('112:2')}`)).sound.first(1)).toEqual([
    { key: '112:1', words: [1, 2, 3, 4] },
  ]);
});

test('the name of a verse brings no others that only sound like it', async () => {
  expect(await ask('ayatul kursi')).toMatchObject({ places: [{ key: '2:255' }], sound: { count: 0 } });
});

test('words of a translation seldom bring verses that only sound like them', async () => {
  const english = quranJsonVerses('en');
  const askWithEnglish = searchBundled(english);
  const words = [
    ...new Set(
      Object.values(english)
        .slice(0, 100)
        .join(' ')
        .match(/\b[a-z]{4,}\b/g),
    ),
  ];
  let noisy = 0;
  for (const word of words) if ((await askWithEnglish(word)).sound.count > 0) noisy++;
  expect(noisy / words.length).toBeLessThan(0.1);
});
