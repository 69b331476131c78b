import { useCallback, type ComponentRef, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSize } from '../../ui/use-size';
import { useSideInset } from '../common/screen';
import { MushafPager } from './mushaf/mushaf-pager';
import { VerseView } from './verses/verse-view';

/** The room between the bars. A page waits to be fitted to it, while verses need only the window's width. */
export function ReaderView({ inMushaf, onTap }: { inMushaf: boolean; onTap(): void }): ReactElement {
  const window = useWindowDimensions();
  const width = window.width - 2 * useSideInset();
  const [size, onLayout] = useSize();
  // In a browser, `onLayout` comes only after the paint.
  const measure = useCallback(
    (view: ComponentRef<typeof View> | null) =>
      void (view && onLayout({ nativeEvent: { layout: view.getBoundingClientRect() } })),
    [onLayout],
  );
  return (
    <View
      testID="reader"
      ref={Platform.OS === 'web' && inMushaf ? measure : undefined}
      onLayout={onLayout}
      style={styles.room}
    >
      {inMushaf ? size && <MushafPager {...size} onTap={onTap} /> : <VerseView width={width} height={window.height} />}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
