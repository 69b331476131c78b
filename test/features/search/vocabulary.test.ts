import { createPlaceFinder } from '../../../src/core/search/places/find-places';
import { vocabularyOf } from '../../../src/features/search/vocabulary';
import { createI18n, loadLanguage } from '../../../src/i18n/create-i18n';
import { LANGUAGES, matchLanguage } from '../../../src/i18n/languages';
import { SURAHS } from '../../../src/quran/surahs';

describe.each(LANGUAGES)('in $englishName', (language) => {
  const i18n = createI18n();
  const t = i18n.t as (key: string, values?: object) => string;
  let find;
  beforeAll(async () => {
    await loadLanguage(i18n, language);
    await i18n.changeLanguage(language.code);
    find = createPlaceFinder(vocabularyOf(i18n, language.code));
  });
  const surahsFor = (query) => find(query).surahs.map(({ number }) => number);

  test('every surah is first by its name, and among three by its meaning or its Arabic or Latin name', () => {
    const lost = SURAHS.flatMap(({ id, nameArabic, nameTranslit }) => {
      const name = t(`surahs.${id}.0`);
      return [
        ...[name, `${t('quran.surah')} ${name}`].filter((query) => surahsFor(query)[0] !== id),
        ...[t(`surahs.${id}.1`), nameArabic, nameTranslit].filter(
          (query) => !surahsFor(query).slice(0, 3).includes(id),
        ),
      ];
    });
    expect(lost).toEqual([]);
  });

  test('a verse of every surah is found as the interface writes it, and by name and number', () => {
    const lost = SURAHS.flatMap(({ id }) => {
      const [surah, verse] = [t(`surahs.${id}.0`), `${id}:3`];
      return [t('quran.reference', { surah, verse }), `${surah} ${t('quran.verseNumber', { number: 3 })}`].filter(
        (query) => find(query).places[0]?.key !== verse,
      );
    });
    expect(lost).toEqual([]);
  });

  test.each([
    ['juz', 30],
    ['hizb', 17],
    ['page', 589],
    ['page', 246],
  ])('%s %i is found as the interface writes it', (unit, number) => {
    for (const query of [t(`quran.${unit}Number`, { number }), `${t(`quran.${unit}`)} ${number}`, `${unit} ${number}`])
      expect([query, find(query).jump]).toMatchObject([query, { unit, number }]);
  });

  test("South Asia's names are found", () => {
    const names = {
      'Bani Israil': 17,
      Momin: 40,
      'Ha Meem Sajdah': 41,
      Dahr: 76,
      'Alam Nashrah': 94,
      Lahab: 111,
      'बनी इस्राईल': 17,
      লাহাব: 111,
      'بنی اسرائیل': 17,
      دہر: 76,
      لہب: 111,
    };
    expect(Object.fromEntries(Object.keys(names).map((name) => [name, surahsFor(name)[0]]))).toEqual(names);
  });
});

test.each([
  ['tr', ['18. sure 10. ayet', '10. ayet 18. sure', '18. surenin 10. ayeti']],
  ['zh-Hans', ['第18章第10节', '第 18 章第 10 节', '18章10节', '第10节第18章']],
  ['ko', ['18장 10절', '제18장제10절', '10절 18장']],
  ['kn', ['ಸೂರಃ 18 ವಚನ 10', 'ವಚನ 10 ಸೂರಃ 18', '18ನೇ ಸೂರಃ 10ನೇ ವಚನ', '೧೦ನೇ ವಚನ ೧೮ನೇ ಸೂರಃ']],
  ['uz', ['18-sura 10-oyat', '10-oyat 18-sura']],
  ['sw', ['sura ya 18 aya ya 10', 'aya ya 10 ya sura ya 18']],
  ['fr', ['verset 10 de la sourate 18']],
])('in %s each number goes with its word, in either order', async (code, queries) => {
  const i18n = createI18n();
  await loadLanguage(i18n, matchLanguage([code]));
  const find = createPlaceFinder(vocabularyOf(i18n, code));
  for (const query of queries) {
    expect([query, find(query).places]).toMatchObject([query, [{ key: '18:10' }]]);
    const whileTyped = Array.from(query, (_, at) => query.slice(0, at + 1));
    expect(whileTyped.filter((typed) => (find(typed).jump?.key ?? '18:10') !== '18:10')).toEqual([]);
  }
});
