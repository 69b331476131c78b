import type { LucideIconData } from '@lucide/icons';
import { memo } from 'react';
import type { ColorRole } from './palettes';
import { useTheme } from './theme';
import { Vector } from './vector';
import type { VectorShape } from './vector-props';

/** Import each from `@lucide/icons/icons/NAME`; the package's index would bundle them all. */
export type IconShape = LucideIconData;

export interface IconProps {
  icon: IconShape;
  color?: ColorRole;
  size?: number;
  filled?: boolean;
  /** For an icon that points along the line, and so turns round in right-to-left languages. */
  directional?: boolean;
}

const PEN = { strokeWidth: 1.75, strokeLinecap: 'round', strokeLinejoin: 'round' };

export const Icon = memo(function Icon({ icon, color = 'ink', size = 22, filled, directional }: IconProps) {
  const { colors, direction } = useTheme();
  const paint = { ...PEN, stroke: colors[color], fill: filled ? colors[color] : 'none' };
  return (
    <Vector
      width={size}
      height={size}
      viewBox="0 0 24 24"
      shapes={icon.node.map(([tag, attributes]) => [tag, { ...paint, ...attributes }] as VectorShape)}
      mirrored={directional && direction === 'rtl'}
    />
  );
});
