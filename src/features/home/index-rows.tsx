import { memo } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { HIZBS, JUZS, PAGES } from '../../quran/divisions';
import { surahById } from '../../quran/surahs';
import { firstVerseOfSurah } from '../../quran/verse-key';
import { NumberBadge } from '../../ui/ornaments/medallion';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';
import { joinFacts, useNames } from '../common/names';
import { useOpenVerse } from '../common/routes';
import { Mark } from '../search/mark';
import { SurahName } from '../verse/surah-title';

export const SurahRow = memo(function SurahRow({ id, marked }: { id: number; marked?: 'name' | 'meaning' }) {
  const { t, language } = useTranslation();
  const names = useNames();
  const openVerse = useOpenVerse();
  const cramped = useCramped();
  const { revelation, verseCount } = surahById(id);
  const [name, meaning] = [names.surah(id), names.meaning(id)];
  const page = (
    <Text variant="caption" color="inkSoft">
      {t('quran.pageNumber', { number: PAGES.of(firstVerseOfSurah(id)) })}
    </Text>
  );
  const aside = language === 'ar' ? page : <SurahName surah={id} />;
  return (
    <Row
      leading={<NumberBadge number={names.number(id)} />}
      label={<Text variant="heading">{marked === 'name' ? <Mark>{name}</Mark> : name}</Text>}
      detail={
        <View>
          {meaning !== name && (
            <Text variant="caption" color="inkSoft">
              {marked === 'meaning' ? <Mark>{meaning}</Mark> : meaning}
            </Text>
          )}
          <Text variant="caption" color="inkSoft">
            {joinFacts(t, t(`quran.${revelation}`), t('quran.verses', { count: verseCount }))}
          </Text>
          {cramped && aside}
        </View>
      }
      trailing={!cramped && aside}
      onPress={() => openVerse(firstVerseOfSurah(id))}
    />
  );
});

export const PartRow = memo(function PartRow({ kind, number }: { kind: 'juz' | 'hizb'; number: number }) {
  const { t } = useTranslation();
  const names = useNames();
  const openVerse = useOpenVerse();
  const verse = (kind === 'juz' ? JUZS : HIZBS).firstVerse(number);
  return (
    <Row
      leading={<NumberBadge number={names.number(number)} />}
      label={<Text variant="heading">{t(`quran.${kind}Number`, { number })}</Text>}
      detail={joinFacts(t, names.reference(verse), t('quran.pageNumber', { number: PAGES.of(verse) }))}
      chevron
      onPress={() => openVerse(verse)}
    />
  );
});
