import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

/** Lays its children out in a direction. Unlike `I18nManager`, it needs no restart. */
export function DirectionView({ direction, style, ...props }: ViewProps & { direction: Direction }): ReactElement {
  const directed = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directed} />;
}
