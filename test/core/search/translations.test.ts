import fc from 'fast-check';
import { indexVerses } from '../../../bench/search/index-text';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { fold } from '../../../src/core/search/text/fold';
import { termsOf } from '../../../src/core/search/text/terms';
import { entriesOf, itemOf, packWordIndex, unpackWordIndex } from '../../../src/core/search/text/word-index';
import { findTranslation } from '../../../src/core/search/translations/find-translation';
import { searchIn } from './helpers';

test('the exact phrase ranks first, then whole words in any order, then parts of words', () => {
  const find = searchIn('a bored cartwright', 'the car is red', 'one red car', 'a red boat', 'redder cars');
  expect(find('red car')).toEqual(['one «red car»', 'the «car» is «red»', '«redder cars»', 'a «bored cartwright»']);
});

test('a phrase runs across punctuation, and alone is highlighted', () => {
  expect(searchIn('tea, then cake', 'cake - [or] tea, or milk')('cake or tea')).toEqual([
    '«cake» - [«or»] «tea», or milk',
  ]);
});

test('a word is not highlighted inside others where it stands alone', () => {
  expect(searchIn('the other one')('the')).toEqual(['«the» other one']);
});

test.each([
  ['either apostrophe, or none', "the Qur'an, read", ['quran', 'Qur’an', "QUR'AN"], "the «Qur'an», read"],
  ['an elided French word', 'il n’épargne rien', ['epargne', "n'épargne", 'n epargne'], 'il «n’épargne» rien'],
  ['a hyphenated word', 'a well-known way', ['well known', 'wellknown', 'known'], 'a «well-known» way'],
  ['two words typed as one', 'for ever more', ['forever'], '«for ever» more'],
  ['ligatures', 'son œuvre', ['oeuvre', 'ŒUVRE'], 'son «œuvre»'],
  ['German sharp s', 'die Straße', ['STRASSE'], 'die «Straße»'],
  ['Turkish dotless i', 'Işık geldi', ['ışık', 'IŞIK', 'isik'], '«Işık» geldi'],
  ['Turkish dotted I', 'İyilik yap', ['iyilik', 'İYİLİK', 'IYILIK'], '«İyilik» yap'],
  ['Vietnamese', 'con đường dài', ['duong', 'ĐƯỜNG', 'đường'.normalize('NFD')], 'con «đường» dài'],
  ['Russian yo', 'яркие звезды', ['звёзды'], 'яркие «звезды»'],
  ['Greek', 'ο κόσμος', ['ΚΟΣΜΟΣ', 'κοσμος'], 'ο «κόσμος»'],
  ['Urdu from an Arabic keyboard', 'ایک کہانی', ['كهاني'], 'ایک «کہانی»'],
  ['a Persian half space', 'او می\u200cرود', ['میرود', 'می رود', 'مي\u200cرود'], 'او «می\u200cرود»'],
  ['Hindi nukta and nasal signs', 'यहाँ ज़मीन है', ['यहां जमीन', 'यहाँ \u095bमीन'], '«यहाँ ज़मीन» है'],
  ['a Kannada vowel sign typed in parts', 'ಒಂದು ಕೋಟೆ.', ['ಕೋಟೆ', 'ಕೋಟೆ'.normalize('NFD')], 'ಒಂದು «ಕೋಟೆ».'],
  ['a Kannada word with a non-joiner and an ending', 'ಬಸ್\u200cನಲ್ಲಿ ಬಾ', ['ಬಸ್ನಲ್ಲಿ', 'ಬಸ್'], '«ಬಸ್\u200cನಲ್ಲಿ» ಬಾ'],
  ['Malayalam final consonants', 'അവൻ വന്നു', ['അവന്\u200d'], '«അവൻ» വന്നു'],
  ['digits of any script', '১২ দিন', ['12'], '«১২» দিন'],
  ['Thai, with spaces or without', 'ฉันกินข้าว ที่บ้าน', ['ข้าวที่', 'ข้าว ที่'], 'ฉันกิน«ข้าว ที่»บ้าน'],
  ['Thai sara am typed in parts', 'เขาทำงาน', ['ทำ', 'ท\u0e4d\u0e32'], 'เขา«ทำ»งาน'],
  ['Chinese across punctuation', '今天下雨，我们在家。', ['下雨我们'], '今天«下雨，我们»在家。'],
  ['Chinese words apart', '今天下雨，我们在家。', ['在家 今天', '今天在家'], '«今天»下雨，我们«在家»。'],
  ['one Chinese character', '今天下雨', ['雨'], '今天下«雨»'],
])('folds %s', (_, sentence, queries, shown) => {
  const find = searchIn(sentence);
  for (const query of queries) expect([query, find(query)]).toEqual([query, [shown]]);
});

test.each([
  ['Hindi', 'दिन', 'दान'],
  ['Kannada', 'ಕಾಲು', 'ಕೀಲು'],
  ['Kannada', 'ಮನೆ', 'ಮನೋ'],
  ['Bengali', 'করছে', 'করছো'],
  ['Thai', 'กิน', 'กัน'],
  ['Thai', 'ข้าว', 'ข่าว'],
  ['Japanese', 'かき', 'かぎ'],
])('%s marks are letters: %s is not %s', (_, word, other) => {
  expect(searchIn(other, word)(word)).toEqual([`«${word}»`]);
});

test('Vietnamese words with the accents that were typed come first', () => {
  expect(searchIn('con ma', 'nhưng mà', 'ba má')('má')).toEqual(['ba «má»', 'con «ma»', 'nhưng «mà»']);
});

test('one letter is a word, or the start of the last word', () => {
  const find = searchIn('a cat', 'that cat sat');
  expect(find('a')).toEqual(['«a» cat']);
  expect(find('cat s')).toEqual(['that «cat sat»']);
});

test('words that name parts of an object are words like any other', () => {
  expect(searchIn('__proto__ constructor 7 toString')('constructor')).toEqual(['__proto__ «constructor» 7 toString']);
});

test.each(['en', 'bn', 'ur', 'zh'])(
  'a stored index gives back every verse of the %s translation unchanged',
  (language) => {
    const verses = Object.values(quranJsonVerses(language));
    const index = unpackWordIndex(packWordIndex(indexVerses(verses)));
    const textAt = (verse) => Array.from(entriesOf(index, verse), (entry) => itemOf(index.written, entry)).join(' ');
    expect(verses.map((_, verse) => textAt(verse))).toEqual(verses);
  },
);

const anyText = fc.string({ unit: fc.constantFrom(..."aAéİı ß'’-,.|\n\u0301\u200cأیکಕೊ್ที่ำ真主。😀0٣"), maxLength: 24 });

test('folding is settled after once, whatever the Unicode form', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(fold(fold(text))).toBe(fold(text));
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('whatever is found is the untouched text, with highlights in order inside it', () => {
  let found = 0;
  fc.assert(
    fc.property(fc.array(anyText, { minLength: 5, maxLength: 7 }), fc.nat(20), (texts, cut) => {
      const index = indexVerses(texts);
      for (const { key, text, spans } of texts.flatMap((one) =>
        findTranslation(index, termsOf(one.slice(cut % 4, cut))).first(7),
      )) {
        found++;
        expect(text).toBe(texts[Number(key.slice(2)) - 1]);
        const edges = [0, ...spans.flat(), text.length];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      }
    }),
    { seed: 2, numRuns: 100 },
  );
  expect(found).toBeGreaterThan(100);
});
