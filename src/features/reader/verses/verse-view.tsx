import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useStore } from 'zustand';
import { PAGES } from '../../../quran/divisions';
import { surahOf, verseOf, versesOfSurah, type VerseKey } from '../../../quran/verse-key';
import { ListCell } from '../../../ui/list-cell';
import { useTheme } from '../../../ui/theme';
import { COLUMN_WIDTH, space } from '../../../ui/tokens';
import { useAfter } from '../../../ui/use-after';
import type { Size } from '../../../ui/use-size';
import { NotLoaded } from '../../common/not-loaded';
import { useServices, useSettings } from '../../common/services';
import { useKeys, useScrollKeys } from '../../common/use-keys';
import { useTransliterationWaiting } from '../../pronunciation/use-transliteration';
import { useDrawable } from '../../verse/use-mushaf';
import { useReader } from '../reader-context';
import { Scroller } from './scroller';
import { createScrolling } from './scrolling';
import { SurahEnd, SurahStart } from './surah-ends';
import { VerseRow } from './verse-row';

const MOST_ROWS_SHOWN = 12;
/** Enough for a fling to find its rows drawn. */
const DRAW_DISTANCE = 800;

/** Loads the next juz before its first row is due, which a fling would not wait for. */
function Ahead({ verses }: { verses: readonly VerseKey[] }): null {
  const ahead = useStore(useReader().place, ({ verse }) =>
    PAGES.firstVerse(PAGES.of(verses[verseOf(verse) + MOST_ROWS_SHOWN] ?? verses[verses.length - 1])),
  );
  useDrawable(ahead);
  useTransliterationWaiting(ahead);
  return null;
}

function SurahList({ surah, width, height }: Size & { surah: number }): ReactElement {
  const { clock } = useServices();
  const { place } = useReader();
  const [{ opening, verses, scrolling }] = useState(() => {
    const all = versesOfSurah(surah);
    return { opening: place.getState().verse, verses: all, scrolling: createScrolling(place, all, clock) };
  });
  const { attach, onLaidOut, onReaderInput, onScroll } = scrolling;
  const scroller = useCallback((props: ScrollViewProps) => <Scroller {...props} scrolling={scrolling} />, [scrolling]);
  useScrollKeys(onReaderInput);
  // A browser's own End would stop where the list has guessed that it ends.
  useKeys({ Home: () => place.goTo(verses[0]), End: () => place.goTo(verses[verses.length - 1]) });
  const { mushaf, retry } = useDrawable(opening);
  const waiting = useTransliterationWaiting(opening);
  const painted = useAfter(!!mushaf && !waiting, 200);
  if (!mushaf || waiting) return <NotLoaded retry={retry} />;

  const first = verseOf(opening) - 1;
  // What is off the screen waits until the rest has been painted. Near a surah's end, anything may be on it.
  const whole = painted || verses.length - first <= MOST_ROWS_SHOWN;
  const textWidth = Math.min(width, COLUMN_WIDTH) - 2 * space.lg;
  return (
    <View
      style={styles.fill}
      onTouchMove={onReaderInput}
      {...(Platform.OS === 'web' && { onWheel: onReaderInput, onMouseDown: onReaderInput, onKeyDown: onReaderInput })}
    >
      <FlashList
        CellRendererComponent={ListCell}
        renderScrollComponent={scroller}
        maintainVisibleContentPosition={{ disabled: true }}
        ref={attach}
        testID="verse-list"
        data={verses}
        keyExtractor={String}
        // The list guesses heights by type. With a type of their own, earlier rows do not shift as the first is measured.
        getItemType={(_, index) => (index < first ? 'earlier' : 'later')}
        renderItem={({ item, index }) =>
          !whole && index < first ? (
            <View style={styles.unmeasured} />
          ) : (
            <VerseRow verse={item} width={textWidth} screenHeight={height} scrolling={scrolling} />
          )
        }
        ListHeaderComponent={<SurahStart {...{ mushaf, surah }} width={textWidth} drawn={whole || first === 0} />}
        ListFooterComponent={whole ? <SurahEnd surah={surah} /> : null}
        initialScrollIndex={first || undefined}
        drawDistance={painted ? DRAW_DISTANCE : 0}
        overrideProps={{ initialDrawBatchSize: 1 }}
        onCommitLayoutEffect={onLaidOut}
        onContentSizeChange={onLaidOut}
        onScrollBeginDrag={onReaderInput}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        scrollEventThrottle={30}
      />
      {painted && <Ahead verses={verses} />}
    </View>
  );
}

/** One surah at a time. Whatever changes the rows' heights opens the list afresh, at the verse being read. */
export const VerseView = memo(function VerseView({ width, height }: Size) {
  const surah = useStore(useReader().place, ({ verse }) => surahOf(verse));
  const { language } = useTheme();
  const rows = useSettings((now) =>
    [now.arabicSize, now.transSize, now.translationIds, now.showTranslit, now.translitScript, now.wordByWord].join(),
  );
  return <SurahList key={[surah, width, language, rows].join()} {...{ surah, width, height }} />;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The list's own first guess.
  unmeasured: { height: 200 },
});
