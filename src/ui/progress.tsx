import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '../i18n/translation';
import { makeStyles, useTheme } from './theme';
import { space } from './tokens';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={useStyles().spinner} />;
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.line },
  done: { height: '100%', backgroundColor: colors.primary },
  spinner: { flexGrow: 1, padding: space.xl },
}));
