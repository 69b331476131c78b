import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackState } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress';
import { space } from '../../ui/tokens';
import { joinFacts } from '../common/names';

interface DownloadStatusProps extends Pick<PackState, 'status' | 'failure' | 'progress'> {
  /** What is being downloaded, for screen readers. */
  name?: string;
  onCancel?(): void;
  onResume(): void;
}

/** How an unfinished download stands, with the one thing that can be done about it. */
export function DownloadStatus({
  name = '',
  status,
  failure,
  progress,
  onCancel,
  onResume,
}: DownloadStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  const running = status === 'downloading';
  const failed = status === 'failed' || status === 'unavailable';
  const action = t(running ? 'common.cancel' : status === 'paused' ? 'downloads.resume' : 'common.retry');
  return (
    <View style={styles.status}>
      <View style={styles.state}>
        <Announcement variant="caption" color={failed ? 'danger' : 'inkSoft'}>
          {failed ? t(`downloads.failure.${failure ?? 'unreachable'}`) : t(`downloads.status.${status}`)}
        </Announcement>
        {(running || (!failed && progress > 0)) && <ProgressBar label={name} fraction={progress} />}
      </View>
      <Button
        kind="secondary"
        label={action}
        aria-label={joinFacts(t, action, name)}
        onPress={(running && onCancel) || onResume}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  state: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: space.xs },
  action: { paddingVertical: space.sm },
});
