import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';

/** A heading with a rule, and the rows under it. */
export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" color="accent" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.line },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: space.lg, backgroundColor: colors.line },
}));
