import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../palettes';
import { useTheme } from '../theme';
import { Vector } from '../vector';
import type { VectorShape } from '../vector-props';
import type { Composition } from './compositions';
import { pathData } from './geometry';
import { ornamentOf } from './ornament';

interface DrawingProps {
  composition: Composition;
  width: number;
  height: number;
  color?: ColorRole;
}

const STROKE = 1;

const Drawing = memo(function Drawing({ composition, width, height, color = 'accent' }: DrawingProps) {
  const { colors, palette } = useTheme();
  const { line, solid, tint } = composition(ornamentOf(palette), width - 2 * STROKE, height - 2 * STROKE);
  const path = (outline: typeof line, paint: object): VectorShape[] =>
    outline?.length ? [['path', { d: pathData(outline), ...paint }]] : [];
  const shapes = [
    ...path(tint, { fill: colors[color], fillOpacity: 0.14 }),
    ...path(solid, { fill: colors[color] }),
    ...path(line, { fill: 'none', stroke: colors[color], strokeWidth: STROKE }),
  ];
  return <Vector backdrop {...{ width, height, shapes }} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`} />;
});

/** Draws a composition of the chosen style's ornament, with any children in its middle. */
export function Ornamented({ children, ...drawing }: DrawingProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.box, { width: drawing.width, height: drawing.height }]}>
      <Drawing {...drawing} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
