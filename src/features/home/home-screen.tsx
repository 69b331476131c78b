import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import BookmarkIcon from '@lucide/icons/icons/bookmark';
import Languages from '@lucide/icons/icons/languages';
import SettingsIcon from '@lucide/icons/icons/settings';
import Unlink from '@lucide/icons/icons/unlink';
import X from '@lucide/icons/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '../../i18n/translation';
import { HIZBS, JUZS } from '../../quran/divisions';
import { range } from '../../quran/numbers';
import { SURAH_COUNT } from '../../quran/surahs';
import { FIRST_VERSE } from '../../quran/verse-key';
import { Announcement } from '../../ui/announcement';
import { IconButton } from '../../ui/button';
import { Segments } from '../../ui/choices';
import { ListCell } from '../../ui/list-cell';
import { Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { useNames } from '../common/names';
import { useNavigate, useOpenVerse, type TabRoutes } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices, useSettings } from '../common/services';
import { ReaderWarmUp } from '../reader/reader-warm-up';
import { ContinueCard } from './continue-card';
import { PartRow, SurahRow } from './index-rows';

const INDEXES = { surah: range(1, SURAH_COUNT), juz: range(1, JUZS.count), hizb: range(1, HIZBS.count) };

type IndexKind = keyof typeof INDEXES;

function BadLinkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Home'>>();
  if (!useRoute<RouteProp<TabRoutes, 'Home'>>().params?.badLink) return null;
  const close = (
    <IconButton icon={X} label={t('common.close')} onPress={() => navigation.setParams({ badLink: false })} />
  );
  return (
    <View role="alert">
      <Row icon={Unlink} label={<Announcement>{t('home.badLink')}</Announcement>} trailing={close} />
    </View>
  );
}

function Places(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const navigation = useNavigate();
  const openVerse = useOpenVerse();
  const { reading, marked } = useStore(useServices().bookmark);
  const onboarded = useSettings((settings) => settings.onboarded);
  return (
    <>
      <ContinueCard verseKey={reading?.verseKey} view={reading?.view} />
      <ReaderWarmUp verse={reading?.verseKey ?? FIRST_VERSE} afterMs={300} />
      {marked && marked.verseKey !== reading?.verseKey && (
        <Row
          icon={BookmarkIcon}
          label={names.reference(marked.verseKey)}
          detail={t('home.marked')}
          chevron
          onPress={() => openVerse(marked.verseKey, marked.view)}
        />
      )}
      {!onboarded && (
        <Row icon={Languages} label={t('home.setUp')} chevron onPress={() => navigation.navigate('FirstRun')} />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigate();
  const [kind, setKind] = useState<IndexKind>('surah');
  const options = (Object.keys(INDEXES) as IndexKind[]).map((value) => ({ value, label: t(`home.${value}s`) }));
  const header = (
    <>
      <BadLinkNotice />
      <Places />
      <Segments label={t('home.index')} options={options} value={kind} onChange={setKind} />
    </>
  );
  return (
    <Screen
      title={t('home.title')}
      actions={
        <IconButton icon={SettingsIcon} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      }
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={INDEXES[kind]}
        renderItem={({ item }) => (kind === 'surah' ? <SurahRow id={item} /> : <PartRow kind={kind} number={item} />)}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
