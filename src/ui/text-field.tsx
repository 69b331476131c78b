import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Announcement } from './announcement';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { textSize } from './text-props';
import { makeStyles, useTheme } from './theme';
import { radius, space, TOUCH_TARGET, typeScale } from './tokens';
import { useCramped } from './use-cramped';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** With an icon the label is the placeholder, as in a search box. Without one it stands above the field. */
  icon?: IconShape;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, icon: wanted, error, trailing, style, ...props }: TextFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  // A placeholder cannot wrap.
  const icon = useCramped() ? undefined : wanted;
  return (
    <View style={styles.field}>
      {!icon && (
        <Text variant="label" color="inkSoft" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          placeholder={icon ? label : undefined}
          placeholderTextColor={colors.inkSoft}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...props}
          style={[
            styles.input,
            !!icon && styles.afterIcon,
            !!trailing && styles.beforeTrailing,
            !!error && styles.wrong,
            style,
          ]}
        />
        {icon && (
          <View style={[styles.inset, styles.icon]}>
            <Icon icon={icon} color="inkSoft" size={20} />
          </View>
        )}
        <View style={[styles.inset, styles.trailing]}>{trailing}</View>
      </View>
      {!!error && (
        <Announcement role="alert" variant="caption" color="danger">
          {error}
        </Announcement>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, direction, fontFamily, leading }) => ({
  field: { gap: space.xs },
  input: {
    fontSize: textSize(typeScale.body, leading).fontSize,
    fontFamily,
    // Unlike Text, a TextInput's left and right are never swapped.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inkSoft,
  },
  afterIcon: { paddingStart: TOUCH_TARGET },
  beforeTrailing: { paddingEnd: TOUCH_TARGET },
  wrong: { borderColor: colors.danger },
  inset: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { start: space.md, pointerEvents: 'none' },
  trailing: { end: 0 },
}));
