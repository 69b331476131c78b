import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from '../../i18n/translation';
import { surahOf, type VerseKey } from '../../quran/verse-key';

/** How places in the Quran are written in the interface's language. */
export interface Names {
  surah(id: number): string;
  meaning(id: number): string;
  /** A number or a key such as 2:255, in the language's digits. */
  number(value: number | string): string;
  /** Such as "Al-Baqarah 2:255". */
  reference(key: VerseKey): string;
}

function namesIn(t: TFunction): Names {
  const part = (id: number, index: 0 | 1): string => t(`surahs.${id}.${index}` as never);
  return {
    surah: (id) => part(id, 0),
    meaning: (id) => part(id, 1),
    number: (value) => t('common.number', { value }),
    reference: (verse) => t('quran.reference', { surah: part(surahOf(verse), 0), verse }),
  };
}

export function useNames(): Names {
  const { t } = useTranslation();
  return useMemo(() => namesIn(t), [t]);
}

/** Short facts on one line. Beside Arabic digits a dot would read as a zero, so the language gives the separator. */
export const joinFacts = (t: TFunction, ...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(t('common.separator'));
