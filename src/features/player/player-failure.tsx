import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { Announcement } from '../../ui/announcement';
import { Button } from '../../ui/button';
import { space } from '../../ui/tokens';
import { useServices } from '../common/services';
import { useSetupRequest } from './setup-request';
import { usePlayer } from './use-player';

/** Why playing stopped, and the next thing to try. */
export function PlayerFailure(): ReactElement | null {
  const { t } = useTranslation();
  const { player } = useServices();
  const setup = useSetupRequest();
  const failure = usePlayer((state) => state.failure);
  const kind = usePlayer((state) => state.source?.kind ?? 'recitation');
  if (!failure) return null;

  function message(): string {
    if (failure === 'offline') return t(`player.offline.${kind}`);
    if (failure === 'unavailable') return t('player.noRecording');
    if (failure === 'unreachable') return t('errors.checkConnection');
    return failure === 'portal' || failure === 'storage-full'
      ? t(`downloads.failure.${failure}`)
      : t('player.unplayable');
  }

  return (
    <View style={styles.failure}>
      <Announcement role="alert" variant="caption" color="danger" style={styles.message}>
        {message()}
      </Announcement>
      {failure === 'unavailable' ? (
        <Button kind="secondary" label={t('player.chooseVoice')} onPress={setup.open} style={styles.action} />
      ) : (
        <Button kind="secondary" label={t('common.retry')} onPress={player.play} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  action: { paddingVertical: space.xs },
});
