import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

interface ChoicesProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** Underlined tabs that switch what a screen lists. */
export function Segments<T>({ label, options, value, onChange }: ChoicesProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.segmentOn]}
        >
          <Text variant="label" color={option.value === value ? 'primary' : 'inkSoft'} centered>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** One choice among a few short ones. They wrap, so that long labels are never cut. */
export function Chips<T>({ label, options, value, onChange }: ChoicesProps<T>): ReactElement {
  const styles = useStyles();
  const chip = (option: { value: T; label: string }, chosen = option.value === value): ReactElement => (
    <Touchable
      key={String(option.value)}
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(option.value)}
      style={[styles.chip, chosen && styles.chipOn]}
    >
      <Text variant="label" color={chosen ? 'onPrimary' : 'ink'} centered>
        {option.label}
      </Text>
    </Touchable>
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => chip(option))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.sm,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  segmentOn: { borderColor: colors.primary },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chipOn: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
