import Check from '@lucide/icons/icons/check';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'>
> {
  /** A string, or an element where the text has a language of its own. */
  label: ReactNode;
  detail?: ReactNode;
  icon?: IconShape;
  leading?: ReactNode;
  /** Inside the row's own target, so it holds a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Shows that it leads to another screen. */
  chevron?: boolean;
}

export function Row({ label, detail, icon, leading, trailing, chevron, onPress, ...props }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon icon={icon} color="primary" /> : leading}
      <View style={styles.texts}>
        {typeof label === 'string' ? <Text>{label}</Text> : label}
        {typeof detail === 'string' ? (
          <Text variant="caption" color="inkSoft">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="inkSoft" size={18} directional />}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={styles.row}>
      {content}
    </View>
  );
}

type PlainRowProps = Pick<RowProps, 'label' | 'detail' | 'icon' | 'leading' | 'disabled' | 'testID'>;

/** The whole row is the switch, so that a screen reader meets one control with its label. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: PlainRowProps & { value: boolean; onChange(value: boolean): void }): ReactElement {
  const styles = useStyles();
  const knob = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return <Row {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={knob} />;
}

interface ChoiceRowProps extends PlainRowProps {
  chosen: boolean;
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function ChoiceRow({ chosen, role = 'radio', ...props }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const tick = (
    <View style={[styles.tick, styles[role], chosen && styles.tickOn]}>
      {chosen && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
  return <Row {...props} role={role} aria-checked={chosen} trailing={tick} />;
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
  track: { width: 46, padding: 3, borderRadius: 14, borderWidth: 1.5, borderColor: colors.inkSoft },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.inkSoft },
  thumbOn: { backgroundColor: colors.onPrimary },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inkSoft,
  },
  radio: { borderRadius: 12 },
  checkbox: { borderRadius: 4 },
  tickOn: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
