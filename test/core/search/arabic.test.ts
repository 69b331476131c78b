import { searchBundled } from '../../../dev/inspect/bundled-search';
import { loadArabicIndex } from '../../../src/core/search/arabic/arabic-index';
import { occurrencesOf } from '../../../src/core/search/arabic/occurrences';
import { foldWords } from '../../../src/core/search/text/fold';
import { entriesOf, itemOf } from '../../../src/core/search/text/word-index';
import { wordsOf } from '../../../src/quran/words';
import { modernSpellings } from '../../../tools/search/modern-spelling';
import { readSourceText } from '../../../tools/source/text';
import { readGeneratedPiece } from '../../../tools/step';
import { keysOf } from './helpers';

const { verses } = readSourceText();
const ask = searchBundled();
const find = async (query) => (await ask(query)).arabic;
const wordAt = (key, word) => wordsOf(verses.get(key))[word - 1];

test('every word of every verse is indexed at its place, as the mushaf spells it', async () => {
  const index = await loadArabicIndex(readGeneratedPiece);
  const wrong = [...verses].filter(([, text], verse) => {
    const spellings = Array.from(entriesOf(index, verse), (entry) => itemOf(index.spellings, entry).split(/[ |]/));
    const words = wordsOf(text);
    return (
      spellings.length !== words.length || words.some((word, at) => !spellings[at].includes(foldWords(word).join('')))
    );
  });
  expect(wrong).toEqual([]);
});

test.each([
  ['waw for alif', '2:3', 5, 'الصلاة'],
  ['an unwritten alif', '1:2', 4, 'العالمين'],
  ['an alif that stays unwritten', '1:1', 3, 'الرحمن'],
  ['ya for alif', '91:2', 3, 'تلاها'],
  ['a small ya', '106:2', 1, 'إيلافهم'],
  ['one lam for two', '92:1', 1, 'والليل'],
  ['a silent letter', '51:47', 3, 'بأيد'],
  ['a hamza without a seat', '2:189', 1, 'يسألونك'],
  ['a joined vocative', '20:17', 4, 'يا موسى'],
])('%s is respelt, found and highlighted', async (_, key, word, modern) => {
  expect(modernSpellings(wordAt(key, word))[0]).toBe(modern);
  expect((await find(modern)).first(Infinity)).toContainEqual({ key, words: [word] });
});

test.each([
  ['ha for ta marbuta', 'الصلاه', 'الصلاة'],
  ['an Urdu keyboard', 'الصلاۃ', 'الصلاة'],
  ['a Persian keyboard', 'یا زکریا', 'يا زكريا'],
  ['another seat for hamza', 'مسؤولا', 'مسئولا'],
  ['stretching and invisible characters', '\u202b«الـصـلاة\u200c»\u202c', 'الصلاة'],
  ['presentation forms', '\ufdf2', 'الله'],
])('%s finds the same verses', async (_, typed, plain) => {
  const expected = keysOf(await find(plain)).sort();
  expect(expected).not.toEqual([]);
  expect(keysOf(await find(typed)).sort()).toEqual(expected);
});

test('a word is found with or without its prefix, and as typed first', async () => {
  expect(keysOf(await find('قبور'))).toContain('22:7');
  expect(keysOf(await find('والقبور'))).toContain('22:7');
  expect(keysOf(await find('والعصر'))[0]).toBe('103:1');
  expect(keysOf(await find('و العصر'))[0]).toBe('103:1');
});

test.each(['1:7', '2:72', '2:282', '20:94', '112:4'])('%s is found when pasted whole, with its number', async (key) => {
  expect(keysOf(await find(`﴿${verses.get(key)}﴾ ٧`))[0]).toBe(key);
});

test('a word that the Quran lacks finds nothing', async () => {
  expect((await find('حاسوب')).count).toBe(0);
});

describe('occurrences of a word', () => {
  const at = (key, word) => occurrencesOf(readGeneratedPiece, { key, word });

  test('are its places in order, whatever its case ending', async () => {
    const places = await at('1:1', 3);
    expect(places.slice(0, 3)).toEqual([
      { key: '1:1', word: 3 },
      { key: '1:3', word: 1 },
      { key: '2:163', word: 8 },
    ]);
    expect(new Set(places.map(({ key, word }) => foldWords(wordAt(key, word))[0])).size).toBe(1);
  });

  test('leave out a word with the same letters and other vowels', async () => {
    expect(foldWords(wordAt('114:4', 1))).toEqual(foldWords(wordAt('91:9', 3)));
    expect(await at('114:4', 1)).toContainEqual({ key: '114:6', word: 1 });
    expect(await at('114:4', 1)).not.toContainEqual({ key: '91:9', word: 3 });
  });

  test('are none for a word that the verse lacks', async () => {
    expect([await at('1:1', 0), await at('1:1', 5)]).toEqual([[], []]);
  });
});
