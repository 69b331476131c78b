import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EM, INK_ABOVE, INK_BELOW, INK_BESIDE } from '../../quran/mushaf/metrics';
import type { DrawGlyph } from '../../quran/mushaf/outlines';
import { linePaths, type Paint } from '../../quran/mushaf/paths';
import type { PlacedToken, SetLine } from '../../quran/mushaf/typeset';
import type { ColorRole } from '../../ui/palettes';
import { useTheme } from '../../ui/theme';
import { Ink } from './ink';

/** Line height of reflowed Quran text, as a multiple of its size. */
export const QURAN_LEADING = 2;

export interface LineBox {
  line: SetLine;
  /** The font size, and the height that the line takes, in points. */
  size: number;
  height: number;
}

/** Points for each font unit along the line. */
export const unitOf = ({ line, size }: Omit<LineBox, 'height'>): number => (size / EM) * line.stretch;

export const boxStyle = (box: LineBox): { width: number; height: number } => ({
  width: box.line.width * unitOf(box),
  height: box.height,
});

const INK_HEIGHT = INK_ABOVE + INK_BELOW;
const FLOATING = { position: 'absolute', pointerEvents: 'none' } as const;

/**
 * A line's outlines, in one Svg because Android draws each into a bitmap of its own size. The Svg overhangs the line's
 * box so that no mark is clipped. Like `Behind`, it belongs in a left-to-right view of `boxStyle`.
 */
export const LineInk = memo(function LineInk({
  draw,
  paint,
  line,
  size,
  height,
}: LineBox & { draw: DrawGlyph; paint: Paint }) {
  const paths = useMemo(() => linePaths(line.tokens, draw, paint), [line, draw, paint]);
  const inkWidth = line.width + 2 * INK_BESIDE;
  const [unit, inkHeight] = [unitOf({ line, size }), (INK_HEIGHT * size) / EM];
  const frame = {
    ...FLOATING,
    left: -INK_BESIDE * unit,
    top: (height - inkHeight) / 2,
    width: inkWidth * unit,
    height: inkHeight,
  };
  return <Ink frame={frame} viewBox={`${-INK_BESIDE} ${-INK_ABOVE} ${inkWidth} ${INK_HEIGHT}`} paths={paths} />;
});

/** A tint behind a run of a line's tokens. It is a view of its own, so moving it redraws no outline. */
export function Behind({
  tokens,
  color,
  ...box
}: LineBox & { tokens: readonly PlacedToken[]; color: ColorRole }): ReactElement | null {
  const { colors } = useTheme();
  if (tokens.length === 0) return null;
  const left = tokens[tokens.length - 1].left - box.line.gap / 2;
  const right = tokens[0].left + tokens[0].width + box.line.gap / 2;
  const place = { left: left * unitOf(box), width: (right - left) * unitOf(box), backgroundColor: colors[color] };
  return <View testID={`quran-${color}`} style={[styles.tint, place]} />;
}

const styles = StyleSheet.create({
  tint: { ...FLOATING, top: 1, bottom: 1, borderRadius: 4 },
});
