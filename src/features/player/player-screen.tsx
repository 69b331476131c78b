import BookOpen from 'lucide-react-native/icons/book-open';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasVerse } from '../../catalog/audio-source';
import { sourcesOf } from '../../core/player/options';
import type { VerseKey } from '../../quran/verse-key';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useNames } from '../common/names';
import { useNavigate, useOpenVerse } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { Artwork } from './artwork';
import { OptionRows } from './option-rows';
import { PlayButton } from './play-button';
import { PlayerFailure } from './player-failure';
import { SeekBar } from './seek-bar';
import { useSourceNames } from './source-names';
import { usePlayer } from './use-player';
import { useStepCaption } from './use-step-caption';

function NowPlaying({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { reference } = useNames();
  const { short } = useSourceNames();
  const caption = useStepCaption();
  const leftOut = usePlayer(
    ({ options, failure }) => !failure && sourcesOf(options.voices).find((source) => !hasVerse(source, verse)),
  );
  return (
    <View style={styles.titles}>
      <Text role="heading" aria-level={2} variant="display" centered>
        {reference(verse)}
      </Text>
      <Text color="inkSoft" centered>
        {caption}
      </Text>
      {leftOut && (
        <Text variant="caption" color="accent" centered>
          {t('player.leftOut', { name: short(leftOut) })}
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
  const verse = usePlayer(({ step }) => step?.verse);
  const readButton = verse && <IconButton icon={BookOpen} label={t('player.read')} onPress={() => openVerse(verse)} />;
  return (
    <Screen title={t('player.title')} actions={readButton} scroll>
      {verse ? (
        <View testID="full-player" style={styles.player}>
          <Artwork />
          <NowPlaying verse={verse} />
          <PlayerFailure />
          <SeekBar />
          <View style={styles.controls}>
            <IconButton
              icon={SkipBack}
              size={28}
              directional
              label={t('player.previous')}
              onPress={player.previous}
              style={styles.skip}
            />
            <PlayButton size={68} />
            <IconButton
              icon={SkipForward}
              size={28}
              directional
              label={t('player.next')}
              onPress={player.next}
              style={styles.skip}
            />
          </View>
          <OptionRows verse={verse} />
        </View>
      ) : (
        <EmptyState title={t('player.ended')} action={{ label: t('errors.backToReading'), onPress: goBack }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { width: '100%', maxWidth: 520, alignSelf: 'center' },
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
