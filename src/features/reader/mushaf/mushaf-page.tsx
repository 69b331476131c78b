import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/translation';
import { HIZBS, JUZS, PAGES } from '../../../quran/divisions';
import { fitPage } from '../../../quran/mushaf/page-layout';
import { surahOf } from '../../../quran/verse-key';
import { DirectionView } from '../../../ui/direction';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { COLUMN_WIDTH, TOUCH_TARGET, typeScale } from '../../../ui/tokens';
import { useAfter } from '../../../ui/use-after';
import type { Size } from '../../../ui/use-size';
import { joinFacts, useNames } from '../../common/names';
import { NotLoaded } from '../../common/not-loaded';
import { useSettings } from '../../common/services';
import { useDrawable } from '../../verse/use-mushaf';
import { PageText } from './page-text';

const HEADER_HEIGHT = 32;
const FOOTER_HEIGHT = TOUCH_TARGET;
const MARGIN = 0.03;

interface MushafPageProps extends Size {
  page: number;
  /** The pages on either side are drawn ahead, but kept from screen readers and the keyboard. */
  current: boolean;
  onTap(): void;
}

export const MushafPage = memo(function MushafPage({ page, width, height, current, onTap }: MushafPageProps) {
  const { t } = useTranslation();
  const names = useNames();
  const { direction } = useTheme();
  const largeSize = useSettings(({ largeText, arabicSize }) => largeText && arabicSize);
  const first = PAGES.firstVerse(page);
  const { mushaf, paint, retry } = useDrawable(first);
  const box = {
    width: Math.min(width * (1 - 2 * MARGIN), COLUMN_WIDTH),
    height: height - HEADER_HEIGHT - FOOTER_HEIGHT,
  };

  // What cannot be seen yet waits until the page in view has been painted.
  const ready = useAfter(current ? 'current' : 'beside');

  // The page keeps its printed proportions, so its running heads do not grow with the system's text size.
  const head = { variant: 'caption', allowFontScaling: false, style: styles.head } as const;
  return (
    <View
      testID={`mushaf-page-${page}`}
      aria-hidden={!current}
      {...(Platform.OS === 'web' && { inert: !current })}
      style={{ width, height }}
    >
      <DirectionView
        direction={direction}
        style={[styles.header, { width: largeSize ? box.width : fitPage(box.width, box.height).width }]}
      >
        <Text {...head} color="primary">
          {names.surah(surahOf(first))}
        </Text>
        <Text {...head} color="primary">
          {t('quran.juzNumber', { number: JUZS.of(first) })}
        </Text>
      </DirectionView>
      <View style={styles.body}>
        {mushaf ? (
          (current || ready) && (
            <PageText {...{ mushaf, paint, page, largeSize, onTap }} {...box} current={ready === 'current'} />
          )
        ) : (
          <NotLoaded retry={retry} />
        )}
      </View>
      <View style={styles.footer}>
        <Text {...head} color="inkSoft" centered>
          {joinFacts(t, t('quran.pageNumber', { number: page }), t('quran.hizbNumber', { number: HIZBS.of(first) }))}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: { height: FOOTER_HEIGHT, justifyContent: 'center' },
  head: { fontSize: typeScale.label, lineHeight: HEADER_HEIGHT },
  body: { flex: 1 },
});
