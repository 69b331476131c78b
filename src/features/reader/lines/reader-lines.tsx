import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { DrawGlyph } from '../../../quran/mushaf/outlines';
import type { Paint } from '../../../quran/mushaf/paths';
import { useReader } from '../reader-context';
import { Highlights } from './highlights';
import { maskOf, ReaderLine } from './reader-line';
import { TouchedLines, type TouchedLinesProps } from './touched-lines';

interface ReaderLinesProps extends Omit<TouchedLinesProps, 'children'> {
  draw: DrawGlyph;
  paint: Paint;
  /** Whether the line that begins this far down is to be drawn. */
  isNear?(y: number): boolean;
  /** What stands in a row that has no line. */
  titleAt?(index: number): ReactNode;
}

/** Lines of Quran text in the Reader, where they are touched, lit and hidden. They belong in a left-to-right view. */
export function ReaderLines({
  lines,
  size,
  height,
  draw,
  paint,
  isNear = () => true,
  titleAt,
  onTap,
}: ReaderLinesProps): ReactElement {
  const masks = useStore(useReader().hiding, (hiding) =>
    hiding.on ? lines.map((line) => line && maskOf(line, hiding)).join() : '',
  ).split(',');
  return (
    <TouchedLines {...{ lines, size, height, onTap }}>
      <Highlights {...{ lines, size, height }} />
      {lines.map((line, index) =>
        line && isNear(index * height) ? (
          <ReaderLine key={index} {...{ line, size, height, draw, paint }} top={index * height} mask={masks[index]} />
        ) : (
          <View key={index} aria-hidden style={[styles.row, { height }]}>
            {titleAt?.(index)}
          </View>
        ),
      )}
    </TouchedLines>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', justifyContent: 'center' } });
