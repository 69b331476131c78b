import { memo } from 'react';
import { View } from 'react-native';
import type { Bookmark } from '../../core/bookmark/bookmark';
import { useTranslation } from '../../i18n/translation';
import { JUZS, PAGES } from '../../quran/divisions';
import { surahById } from '../../quran/surahs';
import { FIRST_VERSE } from '../../quran/verse-key';
import { band } from '../../ui/ornaments/compositions';
import { Medallion } from '../../ui/ornaments/medallion';
import { Ornamented } from '../../ui/ornaments/ornamented';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useCramped } from '../../ui/use-cramped';
import { Touchable } from '../../ui/touchable';
import { useSize } from '../../ui/use-size';
import { joinFacts, useNames } from '../common/names';
import { useOpenVerse } from '../common/routes';

const BAND_HEIGHT = 18;

export const ContinueCard = memo(function ContinueCard({ verseKey, view }: Partial<Bookmark>) {
  const { t } = useTranslation();
  const names = useNames();
  const openVerse = useOpenVerse();
  const styles = useStyles();
  const cramped = useCramped();
  const [size, onLayout] = useSize();
  return (
    <Touchable testID="continue-reading" onPress={() => openVerse(verseKey ?? FIRST_VERSE, view)} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.texts}>
          {verseKey && (
            <Text variant="label" color="gilt">
              {t('home.continue')}
            </Text>
          )}
          <Text variant="title" color="onPanel">
            {verseKey ? names.reference(verseKey) : t('home.start')}
          </Text>
          <Text variant="caption" color="onPanel">
            {verseKey
              ? joinFacts(
                  t,
                  t('quran.pageNumber', { number: PAGES.of(verseKey) }),
                  t('quran.juzNumber', { number: JUZS.of(verseKey) }),
                )
              : t('quran.verses', { count: surahById(1).verseCount })}
          </Text>
        </View>
        {!cramped && <Medallion size={84} color="gilt" />}
      </View>
      <View onLayout={onLayout} style={styles.band}>
        {size && <Ornamented composition={band} width={size.width} height={BAND_HEIGHT} color="gilt" />}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
  band: { height: BAND_HEIGHT, opacity: 0.7, overflow: 'hidden' },
}));
