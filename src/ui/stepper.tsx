import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/translation';
import { IconButton } from './button';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Shown in place of the number. */
  valueLabel?: string;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, step = 1, valueLabel, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          color="primary"
          label={t('common.decrease', { what: label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="label" centered accessibilityLiveRegion="polite" style={styles.value}>
          {valueLabel ?? t('common.number', { value })}
        </Text>
        <IconButton
          icon={Plus}
          color="primary"
          label={t('common.increase', { what: label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  value: { minWidth: space.xxl, flexShrink: 1 },
}));
