import { useEffect, useMemo, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { EM, MEASURE } from '../../../quran/mushaf/metrics';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import {
  fitLargeText,
  fitPage,
  isOpeningPage,
  openingMeasure,
  printedRows,
  reflowedRows,
  versesOn,
} from '../../../quran/mushaf/page-layout';
import type { Paint } from '../../../quran/mushaf/paths';
import { frameThickness, pageFrame } from '../../../ui/ornaments/compositions';
import { Ornamented } from '../../../ui/ornaments/ornamented';
import { space } from '../../../ui/tokens';
import type { Size } from '../../../ui/use-size';
import { Basmala, SurahTitle } from '../../verse/surah-title';
import { isNear, roughly } from '../near';
import { useReader } from '../reader-context';
import { ReaderLine } from '../reader-line';
import { TOUCH_ONLY, TouchedLines } from '../touched-lines';
import { PageVerses } from './page-verses';

/** The frame of the opening pages, as its height over its width. */
const FRAME_SHAPE = { least: 1.25, most: 1.6 };

interface PageTextProps extends Size {
  mushaf: Mushaf;
  paint: Paint;
  page: number;
  /** The size of "Large text", when that is on. */
  largeSize: number | false;
  current: boolean;
  onTap(): void;
}

/** A page's lines, fitted to a box, or scrolling in it when they are larger. */
export function PageText({
  mushaf,
  paint,
  page,
  largeSize,
  width,
  height,
  current,
  onTap,
}: PageTextProps): ReactElement {
  const { place } = useReader();
  const lines = useMemo(() => mushaf.page(page), [mushaf, page]);

  const framed = isOpeningPage(page) && !largeSize;
  const frameWidth = Math.max(fitPage(width, height).width, Math.min(width, height / FRAME_SHAPE.least));
  const frameHeight = Math.max(frameWidth * FRAME_SHAPE.least, Math.min(height, frameWidth * FRAME_SHAPE.most));
  const inset = 2 * (frameThickness(frameWidth) + space.sm);

  const measure = largeSize ? (width * EM) / largeSize : framed ? openingMeasure(lines) : MEASURE;
  const rows = useMemo(() => (largeSize ? reflowedRows : printedRows)(lines, measure), [largeSize, lines, measure]);
  const printedFit = framed
    ? fitPage(frameWidth - inset, frameHeight - inset, measure, lines.length)
    : fitPage(width, height);
  const fit = largeSize ? fitLargeText(width, largeSize) : printedFit;
  const { size, rowHeight } = fit;

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [scrolled, setScrolled] = useState(0);
  const scrolls = rows.length * rowHeight > height + 1;
  useEffect(() => {
    if (!scrolls) return;
    function showVerse(): void {
      const row = rows.findIndex((each) => versesOn(each).includes(place.getState().verse));
      // A verse that opens a surah comes with the title and basmala above it.
      const top =
        rows
          .slice(0, row)
          .map(({ kind }) => kind)
          .lastIndexOf('text') + 1;
      if (row >= 0) scroller.current?.scrollTo({ y: top * rowHeight, animated: false });
    }
    showVerse();
    return place.subscribe((now, before) => now.jumps !== before.jumps && showVerse());
  }, [place, rows, rowHeight, scrolls]);

  const text = (
    <View style={{ width: fit.width }}>
      <TouchedLines
        lines={rows.map((row) => (row.kind === 'text' ? row.line : undefined))}
        height={rowHeight}
        {...{ size, onTap }}
      >
        {rows.map((row, index) =>
          row.kind === 'text' && isNear(index * rowHeight, scrolled, height) ? (
            <ReaderLine key={index} line={row.line} height={rowHeight} draw={mushaf.draw} {...{ size, paint }} />
          ) : (
            <View key={index} aria-hidden style={[styles.centred, { height: rowHeight }]}>
              {row.kind === 'header' && (
                <SurahTitle
                  mushaf={mushaf}
                  surah={row.surah}
                  width={fit.width}
                  height={Math.min(rowHeight - 2, fit.width / 7.5)}
                />
              )}
              {row.kind === 'basmala' && <Basmala mushaf={mushaf} surah={row.surah} size={size} width={fit.width} />}
            </View>
          ),
        )}
      </TouchedLines>
      {current && <PageVerses rows={rows} fit={fit} />}
    </View>
  );
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScrollBeginDrag={() => place.scrolled()}
      onScroll={({ nativeEvent }) => setScrolled(roughly(nativeEvent.contentOffset.y))}
    >
      <Pressable {...TOUCH_ONLY} onPress={onTap} style={[styles.grow, styles.centred]}>
        {framed ? (
          <Ornamented composition={pageFrame} width={frameWidth} height={frameHeight}>
            {text}
          </Ornamented>
        ) : (
          text
        )}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', outlineWidth: 0 },
});
