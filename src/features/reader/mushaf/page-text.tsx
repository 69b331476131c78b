import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EM, MEASURE } from '../../../quran/mushaf/metrics';
import type { Mushaf } from '../../../quran/mushaf/mushaf';
import {
  fitLargeText,
  fitPage,
  isOpeningPage,
  longestLine,
  printedRows,
  reflowedRows,
} from '../../../quran/mushaf/page-layout';
import type { Paint } from '../../../quran/mushaf/paths';
import { frameThickness, pageFrame } from '../../../ui/ornaments/compositions';
import { Ornamented } from '../../../ui/ornaments/ornamented';
import { space } from '../../../ui/tokens';
import type { Size } from '../../../ui/use-size';
import { useSettings } from '../../common/services';
import { Basmala, SurahTitle } from '../../verse/surah-title';
import { ReaderLine } from '../reader-line';
import { PageVerses } from './page-verses';

/** The frame of the opening pages, as its height over its width. */
const FRAME_SHAPE = { least: 1.25, most: 1.6 };

interface PageTextProps extends Size {
  mushaf: Mushaf;
  paint: Paint;
  page: number;
  current: boolean;
  onTap(): void;
}

/** A page's lines, fitted to a box. */
export function PageText({ mushaf, paint, page, width, height, current, onTap }: PageTextProps): ReactElement {
  const largeSize = useSettings(({ largeText, arabicSize }) => largeText && arabicSize);
  const lines = useMemo(() => mushaf.page(page), [mushaf, page]);

  const framed = isOpeningPage(page) && !largeSize;
  const frameWidth = fitPage(width, height).width;
  const frameHeight = Math.max(frameWidth * FRAME_SHAPE.least, Math.min(height, frameWidth * FRAME_SHAPE.most));
  const inset = 2 * (frameThickness(frameWidth) + space.md);

  const measure = largeSize ? (width * EM) / largeSize : framed ? longestLine(lines) : MEASURE;
  const rows = useMemo(() => (largeSize ? reflowedRows : printedRows)(lines, measure), [largeSize, lines, measure]);
  const printedFit = framed
    ? fitPage(frameWidth - inset, frameHeight - inset, measure, lines.length)
    : fitPage(width, height);
  const fit = largeSize ? fitLargeText(width, largeSize) : printedFit;
  const { size, rowHeight } = fit;

  const text = (
    <View style={{ width: fit.width }}>
      {rows.map((row, index) =>
        row.kind === 'text' ? (
          <ReaderLine key={index} line={row.line} height={rowHeight} draw={mushaf.draw} {...{ size, paint, onTap }} />
        ) : (
          <View key={index} aria-hidden style={[styles.opening, { height: rowHeight }]}>
            {row.kind === 'header' ? (
              <SurahTitle
                mushaf={mushaf}
                surah={row.surah}
                width={fit.width}
                height={Math.min(rowHeight - 2, fit.width / 8.4)}
              />
            ) : (
              <Basmala mushaf={mushaf} surah={row.surah} size={size} width={fit.width} />
            )}
          </View>
        ),
      )}
      {current && <PageVerses rows={rows} fit={fit} />}
    </View>
  );
  return framed ? (
    <Ornamented composition={pageFrame} width={frameWidth} height={frameHeight}>
      {text}
    </Ornamented>
  ) : (
    text
  );
}

const styles = StyleSheet.create({ opening: { alignItems: 'center', justifyContent: 'center' } });
