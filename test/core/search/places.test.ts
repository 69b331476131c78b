import fc from 'fast-check';
import { findEnglishPlaces as find } from '../../../dev/inspect/bundled-search';
import { allVerses, parseVerseKey } from '../../../src/quran/verse-key';

const surahsFor = (query) => find(query).surahs.map(({ number }) => number);

test('every verse is found by its key, and jumps only when no digit could extend it', () => {
  const wrong = allVerses().filter((key) => {
    const { places, jump } = find(key);
    return places.length !== 1 || places[0].key !== key || !jump !== !!parseVerseKey(`${key}0`);
  });
  expect(wrong).toEqual([]);
});

test.each([
  '2 255',
  '2.255',
  ' 2 : 255 ',
  '[2:255]',
  'Q2:255',
  'Quran 2:255',
  '2:255-257',
  '2:255–7',
  '٢:٢٥٥',
  '۲:۲۵۵',
  '२:२५५',
  '೨:೨೫೫',
  '๒:๒๕๕',
  '２：２５５',
  '\u20682:255\u2069',
  'baqarah 255',
  'Bakara 255',
  '(Al-Baqarah 2:255)',
  'surah 2 verse 255',
  'البقرة ٢٥٥',
  'The Cow 255',
])('%j jumps to 2:255', (query) => {
  expect(find(query).jump?.key).toBe('2:255');
});

test.each([
  ['juz 30', 'juz', '78:1', true],
  ['juz 3', 'juz', '2:253', false],
  ['30th juz', 'juz', '78:1', true],
  ['para30', 'juz', '78:1', true],
  ['hizb 5', 'hizb', '2:253', false],
  ['page 50', 'page', '3:1', false],
  ['صفحة ٦٠٤', 'page', '112:1', true],
  ['2:25-26', 'verse', '2:25', true],
  ['Ayat al-Kursi', 'verse', '2:255', false],
  ['ayetel kürsi', 'verse', '2:255', false],
  ['آية الكرسي', 'verse', '2:255', false],
])('%s is a %s at %s', (query, unit, key, jumps) => {
  const { places, jump } = find(query);
  expect(places).toMatchObject([{ unit, key }]);
  expect(!!jump).toBe(jumps);
});

test.each(['0:0', '1:8', '115:1', '2:255-300', 'juz 31', 'page 605', 'hizb 0', 'baqarah 287', 'surah 115', '1:2:3:4'])(
  '%s is a reference to nothing',
  (query) => {
    expect(find(query)).toEqual({ places: [], surahs: [], isReference: true });
  },
);

test('a bare number is each thing that it may count', () => {
  const { places, surahs, jump } = find('40');
  expect([...surahs, ...places].map(({ unit }) => unit)).toEqual(['surah', 'hizb', 'page']);
  expect(jump).toBeUndefined();
});

test.each([
  ['verse 10 surah 18', '18:10', true],
  ['آية 10 سورة 18', '18:10', true],
  ['الآية ١٠ من السورة ١٨', '18:10', true],
  ['Quran, verse 10 of chapter 18', '18:10', true],
  ['10th verse of surah 18', '18:10', true],
  ['verse 10 of the 18th surah', '18:10', true],
  ['verse 10, 18th surah', '18:10', true],
  ['10 of surah 18', '18:10', true],
  ['verses 10-12 surah 18', '18:10', true],
  ['verse 10 surah 18 kahf', '18:10', true],
  ['10. ayet 18. sure', '18:10', true],
  ['18. sure 10. ayet', '18:10', false],
  ['verse 255 surah 2', '2:255', true],
  // One more digit gives 20:5, 26:200 and 114:6.
  ['ayat 5 surah 2', '2:5', false],
  ['verses 5-7 surah 2', '2:5', false],
  ['verse 200 surah 2', '2:200', false],
  ['verse 6 surah 11', '11:6', false],
  ['verse 10:18', '10:18', true],
  ['verse 10 18 quran', '10:18', true],
  ['verse 10:18, surah Yunus', '10:18', true],
  ['2 verse 255', '2:255', true],
])('numbers go with their words: %s is %s', (query, key, jumps) => {
  const { places, jump, isReference } = find(query);
  expect([places.map((place) => place.key), jump?.key, isReference]).toEqual([[key], jumps ? key : undefined, true]);
});

test('a word between two numbers may count either, so neither opens by itself', () => {
  const { places, jump } = find('10. ayet 18');
  expect([places.map(({ key }) => key), jump]).toEqual([['10:18', '18:10'], undefined]);
});

test.each(['verse 10', 'verse 8 surah 1', 'verse 2 surah 255', 'verses 5-9 surah 1', 'verse 10 surah 18-19'])(
  '%s is no place, although its numbers could make one',
  (query) => {
    expect(find(query)).toMatchObject({ places: [], surahs: [] });
  },
);

test.each([
  ['18. Al-Kahf', 18],
  ['36 yasin', 36],
  ['surah 18 kahf', 18],
  ['١٨ الكهف', 18],
  ['18th surah', 18],
])('%s is surah %i', (query, number) => {
  expect(find(query)).toMatchObject({ places: [], surahs: [{ number }], isReference: true });
  expect(find(query).jump).toBeUndefined();
});

test.each([
  ['verse 255 of baqarah', '2:255'],
  ['verses 255-257 of The Cow', '2:255'],
  ['255. ayet Bakara suresi', '2:255'],
  ['آية ٢٥٥ من سورة البقرة', '2:255'],
  ['verse 18 of surah kahf', '18:18'],
  // One more letter gives An-Nasr.
  ['verse 3 of nas', '114:3'],
])('%s is %s, and waits since the name may go on', (query, key) => {
  expect(find(query)).toMatchObject({ places: [{ key }], surahs: [], isReference: true });
  expect(find(query).jump).toBeUndefined();
});

test('a number and a word that are only like a surah are looked for as text too', () => {
  expect(find('2 cows')).toMatchObject({ surahs: [{ number: 2 }], isReference: false });
});

test.each(['7 cows', '7th heaven', '10 kahf', 'page 2 baqarah'])('%s is text', (query) => {
  expect(find(query)).toEqual({ places: [], surahs: [], isReference: false });
});

test('the basmala as one character leads to 1:1, unless it only opens a pasted text', () => {
  for (const query of ['\ufdfd', ' \u200f\ufdfd\ufe0f. '])
    expect(find(query)).toMatchObject({ places: [{ unit: 'verse', key: '1:1' }], isReference: true });
  expect(find('\ufdfd patience').places).toEqual([]);
  expect(find('\ufdfd 2:255').jump?.key).toBe('2:255');
});

test.each([
  [36, ['Yaseen', 'ya sin', 'Yâsîn suresi', 'Ясин', 'یٰسین', 'यासीन']],
  [2, ['baqara', 'Bakara', 'The Cow', 'cow', 'albaqarah', 'Suratul Baqarah', 'baq', 'سورہ بقرہ', 'baqraah']],
  [55, ['al-rahman', 'Rehman', 'the beneficent']],
  [42, ['Ach-Choura', 'shura']],
  [26, ["Ash-Shu'ara", 'Şuarâ']],
  [17, ['Bani Israil', 'isra']],
  [67, ['Tabarak', 'Mülk']],
])('surah %i is found however it is spelt', (surah, names) => {
  expect(names.map((name) => [name, surahsFor(name)[0]])).toEqual(names.map((name) => [name, surah]));
});

test.each(['patience', 'paradise', 'forgiveness', 'x', 'the'])('%s is no surah', (word) => {
  expect(surahsFor(word)).toEqual([]);
});

test('whatever is typed, only verses that exist are offered', () => {
  const part = fc.oneof(
    fc.nat(700).map(String),
    fc.constantFrom(':', ' ', '-', '.', 'juz', 'page', 'surah', 'nur', 'al', '٣', 'constructor'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 6 }), (parts) => {
      const { places, surahs } = find(parts.join(''));
      return [...places, ...surahs].every(({ key }) => parseVerseKey(key) === key);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
