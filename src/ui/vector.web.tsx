import { createElement, type ReactElement } from 'react';
import type { VectorProps } from './vector-props';

/** The browser's own elements, since react-native-svg's wrappers cost more than the shapes that they hold. */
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
    <svg
      aria-hidden
      data-testid={testID}
      style={{
        position: backdrop ? 'absolute' : 'relative',
        flex: 'none',
        width,
        height,
        margin: overhang && `${-overhang.y}px ${-overhang.x}px`,
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
      viewBox={viewBox}
      preserveAspectRatio="none"
    >
      {shapes.map(([tag, attributes], key) => createElement(tag, { ...attributes, key, pointerEvents: 'none' }))}
    </svg>
  );
}
