import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/translation';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import { opensWithBasmala, SURAH_COUNT, surahById } from '../../../quran/surahs';
import { firstVerseOfSurah } from '../../../quran/verse-key';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { Button, IconButton } from '../../../ui/button';
import { Medallion } from '../../../ui/ornaments/medallion';
import { Text } from '../../../ui/text';
import { column, space, TOUCH_TARGET } from '../../../ui/tokens';
import { joinFacts, useNames } from '../../common/names';
import { useSettings } from '../../common/services';
import { QURAN_LEADING } from '../../verse/quran-line';
import { Basmala, basmalaSize, SurahTitle } from '../../verse/surah-title';
import { useReader } from '../reader-context';

function useOpenSurah(): (surah: number) => () => void {
  const { place } = useReader();
  return (surah) => () => place.goTo(firstVerseOfSurah(surah));
}

function SurahFacts({ surah }: { surah: number }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const open = useOpenSurah();
  const { revelation, verseCount } = surahById(surah);
  const meaning = names.meaning(surah) !== names.surah(surah) && names.meaning(surah);
  return (
    <View style={styles.facts}>
      <IconButton
        icon={ChevronLeft}
        directional
        color="inkSoft"
        label={t('reader.previousSurah')}
        disabled={surah === 1}
        onPress={open(surah - 1)}
      />
      <Text variant="caption" color="inkSoft" centered style={styles.fill}>
        {joinFacts(t, meaning, t(`quran.${revelation}`), t('quran.verses', { count: verseCount }))}
      </Text>
      <IconButton
        icon={ChevronRight}
        directional
        color="inkSoft"
        label={t('reader.nextSurah')}
        disabled={surah === SURAH_COUNT}
        onPress={open(surah + 1)}
      />
    </View>
  );
}

interface SurahStartProps {
  mushaf: Mushaf;
  surah: number;
  width: number;
  /** Until it is drawn it keeps its room, so that the verses do not move. */
  drawn: boolean;
}

export function SurahStart({ mushaf, surah, width, drawn }: SurahStartProps): ReactElement {
  const size = useSettings(({ arabicSize }) => arabicSize);
  const titleHeight = Math.min(width / 7, 64);
  const basmalaHeight = opensWithBasmala(surah) ? basmalaSize(size, width) * QURAN_LEADING : 0;
  return (
    <View style={[column, styles.start, { minHeight: titleHeight + TOUCH_TARGET + basmalaHeight }]}>
      {drawn && (
        <>
          <SurahTitle {...{ mushaf, surah, width }} height={titleHeight} />
          <SurahFacts surah={surah} />
          {opensWithBasmala(surah) && <Basmala {...{ mushaf, surah, size, width }} />}
        </>
      )}
    </View>
  );
}

export function SurahEnd({ surah }: { surah: number }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const open = useOpenSurah();
  return (
    <View style={[column, styles.end]}>
      <Medallion size={56} />
      {surah < SURAH_COUNT && (
        <Button label={t('reader.onTo', { surah: names.surah(surah + 1) })} onPress={open(surah + 1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'center', marginTop: space.lg, marginBottom: space.sm },
  facts: { flexDirection: 'row', alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: space.xs },
  fill: { flex: 1 },
  end: { alignItems: 'center', gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.xxl },
});
