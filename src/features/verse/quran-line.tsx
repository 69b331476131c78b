import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EM, INK_ABOVE, INK_BELOW, INK_BESIDE } from '../../quran/mushaf/metrics';
import type { DrawGlyph } from '../../quran/mushaf/outlines';
import { linePaths, type Paint } from '../../quran/mushaf/paths';
import type { PlacedToken, SetLine } from '../../quran/mushaf/typeset';
import type { ColorRole } from '../../ui/palettes';
import { useTheme } from '../../ui/theme';
import { Vector } from '../../ui/vector';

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

export interface LineInkProps extends LineBox {
  draw: DrawGlyph;
  paint: Paint;
  testID?: string;
}

/**
 * A line's outlines, in one Svg because Android draws each into a bitmap of its own size. It takes the room of
 * `boxStyle`, and overhangs it so that no mark is clipped.
 */
export const LineInk = memo(function LineInk({ draw, paint, line, size, height, testID }: LineInkProps) {
  const paths = useMemo(() => linePaths(line.tokens, draw, paint), [line, draw, paint]);
  const inkWidth = line.width + 2 * INK_BESIDE;
  const [unit, inkHeight] = [unitOf({ line, size }), (INK_HEIGHT * size) / EM];
  return (
    <Vector
      width={inkWidth * unit}
      height={inkHeight}
      overhang={{ x: INK_BESIDE * unit, y: (inkHeight - height) / 2 }}
      viewBox={`${-INK_BESIDE} ${-INK_ABOVE} ${inkWidth} ${INK_HEIGHT}`}
      shapes={paths.map(([fill, d]) => ['path', { d, fill }])}
      testID={testID}
    />
  );
});

interface BehindProps extends LineBox {
  tokens: readonly PlacedToken[];
  color: ColorRole;
  /** Where the line begins in the view that holds it. */
  top?: number;
}

/**
 * A tint behind a run of a line's tokens. It is a view of its own, so moving it redraws no outline. It belongs in a
 * left-to-right view as wide as the line.
 */
export function Behind({ tokens, color, top = 0, ...box }: BehindProps): ReactElement | null {
  const { colors } = useTheme();
  if (tokens.length === 0) return null;
  const left = tokens[tokens.length - 1].left - box.line.gap / 2;
  const right = tokens[0].left + tokens[0].width + box.line.gap / 2;
  const place = { top: top + 1, height: box.height - 2, left: left * unitOf(box), width: (right - left) * unitOf(box) };
  return <View testID={`quran-${color}`} style={[styles.tint, place, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ tint: { position: 'absolute', pointerEvents: 'none', borderRadius: 4 } });
