import type { i18n as I18n } from 'i18next';
import type { Vocabulary } from '../../core/search/places/find-places';

/** What an interface language calls the surahs and the parts of the Quran. */
export function vocabularyOf(i18n: I18n, language: string): Vocabulary {
  const t = i18n.getFixedT(language);
  const words = (unit: 'verse' | 'juz' | 'hizb' | 'page'): string =>
    `${t(`quran.${unit}`)} ${t(`quran.${unit}Number`, { number: ' ' })}`;
  return {
    surahNames: i18n.getResource(language, 'translation', 'surahs'),
    unitWords: {
      surah: t('quran.surah'),
      verse: words('verse'),
      juz: words('juz'),
      hizb: words('hizb'),
      page: words('page'),
    },
  };
}
