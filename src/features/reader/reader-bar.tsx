import BookOpen from '@lucide/icons/icons/book-open';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import Play from '@lucide/icons/icons/play';
import Rows3 from '@lucide/icons/icons/rows-3';
import Search from '@lucide/icons/icons/search';
import Settings from '@lucide/icons/icons/settings';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../i18n/translation';
import { HIZBS, JUZS, PAGES } from '../../quran/divisions';
import { surahOf, type VerseKey } from '../../quran/verse-key';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { Touchable } from '../../ui/touchable';
import { joinFacts, useNames } from '../common/names';
import { useNavigate } from '../common/routes';
import { useServices } from '../common/services';
import { useKeys } from '../common/use-keys';
import { usePlayFrom } from '../player/use-play-from';
import { useReader } from './reader-context';

/** Below this width, five icons leave no room for a surah's name beside them. */
const ONE_ROW_WIDTH = 350;

function Whereabouts({ inline }: { inline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const styles = useStyles();
  const { place, openSheet } = useReader();
  const usePart = (of: (verse: VerseKey) => number): number =>
    useStore(place, ({ verse, view }) => of(view === 'mushaf' ? PAGES.firstVerse(PAGES.of(verse)) : verse));
  const surah = names.surah(usePart(surahOf));
  const parts = joinFacts(
    t,
    t('quran.juzNumber', { number: usePart(JUZS.of) }),
    t('quran.hizbNumber', { number: usePart(HIZBS.of) }),
  );
  return (
    <Touchable
      aria-label={joinFacts(t, surah, parts, t('reader.goTo'))}
      onPress={() => openSheet({ kind: 'go-to' })}
      style={[styles.place, inline && styles.inline]}
    >
      <View style={styles.surah}>
        <Text variant="heading" style={styles.name}>
          {surah}
        </Text>
        <Icon icon={ChevronDown} color="inkSoft" size={16} />
      </View>
      <Text variant="caption" color="inkSoft">
        {parts}
      </Text>
    </Touchable>
  );
}

function ViewToggle(): ReactElement {
  const { t } = useTranslation();
  const { place } = useReader();
  const inMushaf = useStore(place, ({ view }) => view === 'mushaf');
  return (
    <IconButton
      icon={inMushaf ? Rows3 : BookOpen}
      label={t(inMushaf ? 'reader.showVerses' : 'reader.showMushaf')}
      onPress={place.toggleView}
    />
  );
}

export const ReaderBar = memo(function ReaderBar() {
  const { t } = useTranslation();
  const { player } = useServices();
  const navigation = useNavigate();
  const playFrom = usePlayFrom();
  const { place } = useReader();
  const { width, fontScale } = useWindowDimensions();
  const oneRow = width / fontScale >= ONE_ROW_WIDTH;

  const play = (): void => playFrom(place.getState().verse);
  const search = (): void => navigation.navigate('ReaderSearch');
  useKeys({ '/': search, v: place.toggleView, ' ': () => (player.getState().step ? player.toggle() : play()) });

  const actions = (
    <>
      <ViewToggle />
      <IconButton icon={Play} label={t('player.playFromHere')} onPress={play} />
      <IconButton icon={Search} label={t('tabs.search')} onPress={search} />
      <IconButton icon={Settings} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </>
  );
  const title = (
    <View role="heading" aria-level={1}>
      <Whereabouts inline={!oneRow} />
    </View>
  );
  return (
    <View style={useStyles().bar}>
      <TopBar onBack={navigation.goBack} title={oneRow && title} actions={actions} />
      {!oneRow && title}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  place: { borderRadius: radius.control },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -6,
    paddingHorizontal: space.lg,
  },
  surah: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  name: { flexShrink: 1 },
}));
