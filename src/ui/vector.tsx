import { createElement, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import type { VectorProps, VectorShape } from './vector-props';

const ELEMENTS: Record<VectorShape[0], ComponentType<object>> = { path: Path, circle: Circle, rect: Rect, line: Line };

/** A drawing that screen readers and touches pass over. A view sizes it, since an Svg rounds its own size down. */
export function Vector({
  width,
  height,
  viewBox,
  shapes,
  overhang,
  backdrop,
  mirrored,
  testID,
}: VectorProps): ReactElement {
  return (
    <View
      aria-hidden
      testID={testID}
      style={[
        { width, height, pointerEvents: 'none' },
        overhang && { marginHorizontal: -overhang.x, marginVertical: -overhang.y },
        backdrop && styles.backdrop,
        mirrored && styles.mirrored,
      ]}
    >
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {shapes.map(([tag, attributes], key) => createElement(ELEMENTS[tag], { ...attributes, key }))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute' }, mirrored: { transform: [{ scaleX: -1 }] } });
