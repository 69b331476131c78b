import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createPieces } from '../../quran/pieces';
import type { Routes } from '../common/routes';
import { Paper } from '../common/screen';
import { useServices } from '../common/services';
import { useSheetCode } from '../common/use-sheet-code';
import { TranslationNotice } from '../downloads/translation-notice';
import { MiniPlayer } from '../player/mini-player';
import { HidingBar } from './hiding-bar';
import { ReaderBar } from './reader-bar';
import { createReader, ReaderContext, useReader, type OpenSheet } from './reader-context';
import { ReaderView } from './reader-view';
import { OtherViewWarmUp } from './reader-warm-up';

const sheets = createPieces(() => import('./reader-sheet'));

function LoadedSheet(open: NonNullable<OpenSheet>): ReactNode {
  const { openSheet } = useReader();
  const code = useSheetCode(sheets, () => openSheet(null));
  return code && <code.ReaderSheet {...open} />;
}

function OpenedSheet(): ReactNode {
  const open = useStore(useReader().sheet);
  return open && <LoadedSheet {...open} />;
}

const ReaderBody = memo(function ReaderBody() {
  const inMushaf = useStore(useReader().place, ({ view }) => view === 'mushaf');
  const [bare, setBare] = useState(false);
  const toggleBars = useCallback(() => setBare((was) => !was), []);
  const bars = !(bare && inMushaf);
  return (
    <Paper>
      <View style={!bars && styles.hidden}>
        <ReaderBar />
      </View>
      {!inMushaf && <TranslationNotice />}
      <ReaderView inMushaf={inMushaf} onTap={toggleBars} />
      <HidingBar />
      {bars && <MiniPlayer />}
      <OpenedSheet />
      <OtherViewWarmUp />
    </Paper>
  );
});

export function ReaderScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<Routes, 'Reader'>): ReactElement {
  const services = useServices();
  const [reader] = useState(() => {
    const start = { verse: params.verse, view: params.view ?? services.bookmark.getState().reading?.view ?? 'verse' };
    // The address follows the reader, so that a reload or a shared link opens the same place.
    return createReader(services, start, ({ verse, view }) => {
      if (navigation.isFocused()) navigation.setParams({ verse, view, reached: true });
    });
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

const styles = StyleSheet.create({ hidden: { display: 'none' } });
