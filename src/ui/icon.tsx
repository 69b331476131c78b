import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from './palettes';
import { useTheme } from './theme';

/** Import each from `lucide-react-native/icons/NAME`; the package's index would bundle them all. */
export type IconShape = LucideIcon;

export interface IconProps {
  icon: IconShape;
  color?: ColorRole;
  size?: number;
  filled?: boolean;
  /** For an icon that points along the line, and so turns round in right-to-left languages. */
  directional?: boolean;
}

export function Icon({ icon: Shape, color = 'ink', size = 22, filled, directional }: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={directional && direction === 'rtl' && styles.mirrored}>
      <Shape color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
