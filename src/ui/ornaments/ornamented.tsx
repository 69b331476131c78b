import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorRole } from '../palettes';
import { useTheme } from '../theme';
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
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {!!tint?.length && <Path d={pathData(tint)} fill={colors[color]} fillOpacity={0.14} />}
        {!!solid?.length && <Path d={pathData(solid)} fill={colors[color]} />}
        {!!line?.length && <Path d={pathData(line)} fill="none" stroke={colors[color]} strokeWidth={STROKE} />}
      </Svg>
    </View>
  );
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

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
