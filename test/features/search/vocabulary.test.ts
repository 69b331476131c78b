import { createPlaceFinder } from '../../../src/core/search/places/find-places';
import { vocabularyOf } from '../../../src/features/search/vocabulary';
import { createI18n, loadLanguage } from '../../../src/i18n/create-i18n';
import { LANGUAGES } from '../../../src/i18n/languages';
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
