import type { ReactElement } from 'react';
import type { InkProps } from './ink-props';

/** The browser's own elements, since react-native-svg's wrappers cost more than the paths that they hold. */
export function Ink({ frame, viewBox, paths }: InkProps): ReactElement {
  return (
    <svg aria-hidden style={frame} viewBox={viewBox} preserveAspectRatio="none">
      {paths.map(([color, data], index) => (
        <path key={index} d={data} fill={color} />
      ))}
    </svg>
  );
}
