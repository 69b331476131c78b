import BookOpen from '@lucide/icons/icons/book-open';
import SkipBack from '@lucide/icons/icons/skip-back';
import SkipForward from '@lucide/icons/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasVerse } from '../../catalog/audio-source';
import { sourcesOf } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { IconShape } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { joinFacts, useNames } from '../common/names';
import { useNavigate, useOpenVerse } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { Artwork, PLAYER_WIDTH } from './artwork';
import { OptionRows } from './option-rows';
import { PlayButton } from './play-button';
import { PlayerFailure } from './player-failure';
import { SeekBar } from './seek-bar';
import { useSourceNames } from './source-names';
import { usePlayer } from './use-player';
import { useStepCaption } from './use-step-caption';

function NowPlaying(): ReactElement | null {
  const { t } = useTranslation();
  const { reference } = useNames();
  const { short } = useSourceNames();
  const caption = useStepCaption();
  const { step, options, failure } = usePlayer((state) => state);
  if (!step) return null;
  const leftOut = !failure && sourcesOf(options.voices).find((source) => !hasVerse(source, step.verse));
  return (
    <View style={styles.titles}>
      <Text role="heading" aria-level={2} variant="display" centered>
        {reference(step.verse)}
      </Text>
      <Text color="inkSoft" centered>
        {caption}
      </Text>
      {leftOut && (
        <Text variant="caption" color="accent" centered>
          {joinFacts(t, short(leftOut), t('player.lacks'))}
        </Text>
      )}
    </View>
  );
}

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const { goBack } = useNavigate();
  const openVerse = useOpenVerse();
  const active = usePlayer(({ status }) => status !== 'idle');

  function read(): void {
    const { step } = player.getState();
    if (step) openVerse(step.verse);
  }

  const skipButton = (to: 'previous' | 'next', icon: IconShape): ReactElement => (
    <IconButton icon={icon} size={28} directional label={t(`player.${to}`)} onPress={player[to]} style={styles.skip} />
  );
  const readButton = active && <IconButton icon={BookOpen} label={t('player.read')} onPress={read} />;
  return (
    <Screen title={t('player.title')} actions={readButton} scroll>
      {active ? (
        <View testID="full-player" style={styles.player}>
          <Artwork />
          <NowPlaying />
          <PlayerFailure />
          <SeekBar />
          <View style={styles.controls}>
            {skipButton('previous', SkipBack)}
            <PlayButton size={68} />
            {skipButton('next', SkipForward)}
          </View>
          <OptionRows />
        </View>
      ) : (
        <EmptyState title={t('player.ended')} action={{ label: t('errors.backToReading'), onPress: goBack }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { width: '100%', maxWidth: PLAYER_WIDTH, alignSelf: 'center' },
  titles: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    marginBottom: space.lg,
  },
  skip: { width: 56, height: 56 },
});
