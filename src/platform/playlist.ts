import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import type { OpenPlaylist } from '../core/ports/audio';

/** Under the 250 ms between a browser's time updates, or every other one would be dropped. */
const TICK_MS = 200;

export const configureSession = (): Promise<void> =>
  setAudioModeAsync({ interruptionMode: 'doNotMixPersistent', playsInSilentMode: true, shouldPlayInBackground: true });

export const openPlaylist: OpenPlaylist = (firstUri, onEvent) => {
  const playlist = createAudioPlaylist({ sources: [{ uri: firstUri }], updateInterval: TICK_MS, loop: 'none' });
  const subscription = playlist.addListener('playlistStatusUpdate', (status) =>
    onEvent({ finishedIndex: status.didJustFinish ? status.currentIndex : undefined, failed: 'error' in status }),
  );
  let onLockScreen = false;
  // Phones seek asynchronously, and report the old position meanwhile.
  let seeking: { positionMs: number } | undefined;

  return {
    status() {
      const { currentIndex, playing, currentTime, duration } = playlist.currentStatus;
      return {
        index: currentIndex,
        playing,
        positionMs: seeking?.positionMs ?? (currentTime * 1000 || 0),
        durationMs: duration * 1000,
      };
    },
    add: (uri) => playlist.add({ uri }),
    remove: (index) => playlist.remove(index),
    skipTo: (index) => playlist.skipTo(index),
    seekTo(positionMs) {
      const seek = (seeking = { positionMs });
      const settle = (): void => {
        if (seeking === seek) seeking = undefined;
      };
      playlist.seekTo(positionMs / 1000).then(settle, settle);
    },
    play: () => playlist.play(),
    pause: () => playlist.pause(),
    adjust({ speed, volume }) {
      playlist.playbackRate = speed;
      playlist.volume = volume;
    },
    announce(nowPlaying) {
      if (onLockScreen) playlist.updateLockScreenMetadata(nowPlaying);
      else playlist.setActiveForLockScreen(true, nowPlaying, { showNextTrack: true, showPreviousTrack: true });
      onLockScreen = true;
    },
    close() {
      subscription.remove();
      // On phones `destroy` alone leaves the sound on.
      playlist.pause();
      playlist.destroy();
      playlist.release();
    },
  };
};
