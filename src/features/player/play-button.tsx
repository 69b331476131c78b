import Pause from '@lucide/icons/icons/pause';
import Play from '@lucide/icons/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { isListening } from '../../core/player/player';
import { useTranslation } from '../../i18n/translation';
import { Icon } from '../../ui/icon';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useServices } from '../common/services';
import { usePlayer } from './use-player';

export function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const status = usePlayer((state) => state.status);
  return (
    <Touchable
      aria-label={t(isListening(status) ? 'player.pause' : 'player.play')}
      aria-busy={status === 'loading'}
      onPress={player.toggle}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2 }]}
    >
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon icon={status === 'playing' ? Pause : Play} color="onPrimary" size={Math.round(size * 0.42)} filled />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({ button: { alignItems: 'center', backgroundColor: colors.primary } }));
