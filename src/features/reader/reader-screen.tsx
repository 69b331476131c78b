import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { lazy, memo, Suspense, useCallback, useEffect, useState, type ComponentRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createReading } from '../../core/reading/reading';
import { useSize } from '../../ui/use-size';
import type { Routes } from '../common/routes';
import { Paper } from '../common/screen';
import { useServices } from '../common/services';
import { TranslationNotice } from '../downloads/translation-notice';
import { MiniPlayer } from '../player/mini-player';
import { HidingBar } from './hiding-bar';
import { MushafPager } from './mushaf/mushaf-pager';
import { ReaderBar } from './reader-bar';
import { ReaderContext, useReader, type OpenSheet, type Reader } from './reader-context';
import { VerseView } from './verses/verse-view';

const ReaderSheet = lazy(() => import('./reader-sheet'));

function OpenedSheet(): ReactElement {
  const open = useStore(useReader().sheet);
  return <Suspense>{open && <ReaderSheet {...open} />}</Suspense>;
}

const ReaderBody = memo(function ReaderBody() {
  const inMushaf = useStore(useReader().place, ({ view }) => view === 'mushaf');
  const [size, onLayout] = useSize();
  const [bare, setBare] = useState(false);
  const toggleBars = useCallback(() => setBare((was) => !was), []);
  const bars = !(bare && inMushaf);
  // In a browser, `onLayout` comes only after the first paint.
  const measure = useCallback(
    (view: ComponentRef<typeof View> | null) =>
      void (view && onLayout({ nativeEvent: { layout: view.getBoundingClientRect() } })),
    [onLayout],
  );
  return (
    <Paper>
      <View style={!bars && styles.hidden}>
        <ReaderBar />
      </View>
      {!inMushaf && <TranslationNotice />}
      <View testID="reader" ref={Platform.OS === 'web' ? measure : undefined} onLayout={onLayout} style={styles.page}>
        {size && (inMushaf ? <MushafPager {...size} onTap={toggleBars} /> : <VerseView {...size} />)}
      </View>
      <HidingBar />
      {bars && <MiniPlayer />}
      <OpenedSheet />
    </Paper>
  );
});

export function ReaderScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<Routes, 'Reader'>): ReactElement {
  const services = useServices();
  const [reader] = useState((): Reader => {
    const start = { verse: params.verse, view: params.view ?? services.bookmark.getState().reading?.view ?? 'verse' };
    const sheet = createStore<OpenSheet>(() => null);
    return {
      // The address follows the reader, so that a reload or a shared link opens the same place.
      ...createReading(
        services,
        start,
        ({ verse, view }) => navigation.isFocused() && navigation.setParams({ verse, view, reached: true }),
      ),
      sheet,
      openSheet: (open) => sheet.setState(open, true),
    };
  });

  useFocusEffect(reader.attend);
  useEffect(() => {
    if (!params.reached) reader.place.goTo(params.verse, params.view);
  }, [reader, params]);

  return (
    <ReaderContext value={reader}>
      <ReaderBody />
    </ReaderContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' }, hidden: { display: 'none' } });
