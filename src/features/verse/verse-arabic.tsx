import Ellipsis from '@lucide/icons/icons/ellipsis';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EM } from '../../quran/mushaf/metrics';
import { reflow } from '../../quran/mushaf/typeset';
import type { VerseKey } from '../../quran/verse-key';
import { DirectionView } from '../../ui/direction';
import { Icon } from '../../ui/icon';
import { COLUMN_WIDTH, space } from '../../ui/tokens';
import { useSize } from '../../ui/use-size';
import { Behind, boxStyle, LineInk, QURAN_LEADING, unitOf } from './quran-line';
import { spokenAs } from './spoken';
import { useMushaf, usePlainPaint, useVerseText } from './use-mushaf';

const ELLIPSIS_EMS = 0.9;

interface VerseArabicProps {
  verseKey: VerseKey;
  size?: number;
  /** The width that it will have, if that is not a column's. It saves setting the lines twice. */
  width?: number;
  /** Word numbers, from 1. */
  marked?: readonly number[];
  /** Shows only so many lines: the first, or those round the first marked word. */
  maxLines?: number;
}

/** A verse quoted outside the Reader, as in a list or a sheet. */
export function VerseArabic({
  verseKey,
  size = 22,
  width,
  marked,
  maxLines = Infinity,
}: VerseArabicProps): ReactElement {
  const mushaf = useMushaf(verseKey).value;
  const paint = usePlainPaint();
  const columnWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const [measured, onLayout] = useSize();
  const margin = maxLines === Infinity ? 0 : size * ELLIPSIS_EMS;
  const measure = (((measured?.width ?? width ?? columnWidth) - margin * (maxLines === 1 ? 2 : 1)) / size) * EM;
  const lines = useMemo(
    () => (mushaf ? reflow(mushaf.verse(verseKey), measure, 'right') : []),
    [mushaf, verseKey, measure],
  );

  const height = Math.round(size * QURAN_LEADING);
  const markedLine = lines.findIndex(({ tokens }) => tokens.some(({ word }) => marked?.includes(word)));
  const from = Math.max(0, Math.min(markedLine, lines.length - maxLines));
  const shown = lines.slice(from, from + maxLines);
  // Half a verse can read as its opposite, so a cut is always marked.
  const cut = <Icon icon={Ellipsis} color="inkSoft" size={margin} />;
  return (
    <DirectionView
      direction="ltr"
      {...spokenAs(useVerseText(verseKey))}
      onLayout={onLayout}
      style={{ minHeight: height }}
    >
      {mushaf &&
        shown.map((line, index) => (
          <View key={index} style={styles.line}>
            {index === 0 && from > 0 && cut}
            <View style={boxStyle({ line, size, height })}>
              {line.tokens
                .filter(({ word }) => marked?.includes(word))
                .map((token) => (
                  <Behind key={token.word} {...{ line, size, height }} tokens={[token]} color="mark" />
                ))}
              <LineInk {...{ line, size, height, paint }} draw={mushaf.draw} />
            </View>
            {index === shown.length - 1 && from + shown.length < lines.length && (
              <View style={{ marginRight: -line.tokens[line.tokens.length - 1].left * unitOf({ line, size }) }}>
                {cut}
              </View>
            )}
          </View>
        ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row-reverse', alignItems: 'center' } });
