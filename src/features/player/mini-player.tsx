import SkipForward from '@lucide/icons/icons/skip-forward';
import X from '@lucide/icons/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { column, space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useNames } from '../common/names';
import { useNavigate } from '../common/routes';
import { useServices } from '../common/services';
import { PlayButton } from './play-button';
import { PlayerFailure } from './player-failure';
import { usePlayer } from './use-player';
import { useStepCaption } from './use-step-caption';

/** Apart from the buttons, which a change of verse need not draw again. */
function Summary(): ReactElement {
  const names = useNames();
  const verse = usePlayer(({ step }) => step?.verse);
  return (
    <>
      <Text variant="label">{verse && names.reference(verse)}</Text>
      <Text variant="caption" color="inkSoft">
        {useStepCaption()}
      </Text>
    </>
  );
}

/** Takes a row of its own, so that it covers nothing. */
export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { player } = useServices();
  const { navigate } = useNavigate();
  const styles = useStyles();
  if (!usePlayer(({ step }) => !!step)) return null;
  return (
    <View testID="mini-player" style={styles.bar}>
      <View style={column}>
        <View style={styles.row}>
          <Touchable accessibilityHint={t('player.open')} onPress={() => navigate('Player')} style={styles.summary}>
            <Summary />
          </Touchable>
          <PlayButton size={TOUCH_TARGET} />
          <IconButton icon={SkipForward} directional label={t('player.next')} onPress={player.next} />
          <IconButton icon={X} color="inkSoft" label={t('player.stop')} onPress={player.stop} />
        </View>
        <PlayerFailure />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  summary: { flex: 1, minHeight: 60, paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.xs },
}));
