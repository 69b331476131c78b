import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { EM, MEASURE } from '../../../quran/mushaf/metrics';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import {
  fitLargeText,
  fitPage,
  isOpeningPage,
  openingMeasure,
  printedRows,
  reflowedRows,
} from '../../../quran/mushaf/page-layout';
import type { Paint } from '../../../quran/mushaf/paths';
import { frameThickness, pageFrame } from '../../../ui/ornaments/compositions';
import { Ornamented } from '../../../ui/ornaments/ornamented';
import { space } from '../../../ui/tokens';
import type { Size } from '../../../ui/use-size';
import { Basmala, SurahTitle } from '../../verse/surah-title';
import { isNear } from '../lines/near';
import { ReaderLines } from '../lines/reader-lines';
import { TOUCH_ONLY } from '../lines/touched-lines';
import { PageVerses } from './page-verses';
import { ScrollingPage } from './scrolling-page';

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
  const setLines = useMemo(() => rows.map((row) => (row.kind === 'text' ? row.line : undefined)), [rows]);

  function titleAt(index: number): ReactNode {
    const row = rows[index];
    if (row.kind === 'text') return null;
    const opening = { mushaf, surah: row.surah, width: fit.width };
    if (row.kind === 'basmala') return <Basmala {...opening} size={size} />;
    return <SurahTitle {...opening} height={Math.min(rowHeight - 2, fit.width / 7.5)} />;
  }

  function sheet(scrolled: number): ReactElement {
    const text = (
      <View style={{ width: fit.width }}>
        <ReaderLines
          {...{ size, paint, titleAt, onTap }}
          lines={setLines}
          height={rowHeight}
          draw={mushaf.draw}
          isNear={(y) => isNear(y, scrolled, height)}
        />
        {current && <PageVerses rows={rows} fit={fit} />}
      </View>
    );
    return (
      <Pressable {...TOUCH_ONLY} onPress={onTap} style={styles.sheet}>
        {framed ? (
          <Ornamented composition={pageFrame} width={frameWidth} height={frameHeight}>
            {text}
          </Ornamented>
        ) : (
          text
        )}
      </Pressable>
    );
  }

  const fits = Math.max(rows.length * rowHeight, framed ? frameHeight : 0) <= height + 1;
  return fits ? sheet(0) : <ScrollingPage {...{ rows, rowHeight }}>{sheet}</ScrollingPage>;
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', outlineWidth: 0 },
});
