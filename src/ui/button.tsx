import type { ReactElement } from 'react';
import { Icon, type IconProps, type IconShape } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'primary', quiet: 'primary', danger: 'danger' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconShape;
}

export function Button({ label, kind = 'primary', icon, style, ...props }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon icon={icon} color={LABEL_COLORS[kind]} size={18} />}
      <Text variant="label" color={LABEL_COLORS[kind]} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'>, IconProps {
  /** What a screen reader says for it. */
  label: string;
}

export function IconButton({
  label,
  icon,
  color,
  size,
  filled,
  directional,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon {...{ icon, color, size, filled, directional }} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { borderColor: colors.primary },
  quiet: { borderColor: 'transparent' },
  danger: { borderColor: colors.danger },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', borderRadius: TOUCH_TARGET },
}));
