import { useCallback } from 'react';
import { isChosen } from '../../core/player/options';
import type { VerseKey } from '../../quran/verse-key';
import { useServices } from '../common/services';
import { useSetupRequest } from './setup-request';

/** Plays from a verse, after asking for a voice if none was ever chosen. */
export function usePlayFrom(): (verse: VerseKey) => void {
  const { player } = useServices();
  const setup = useSetupRequest();
  return useCallback(
    (verse) => (isChosen(player.getState().options.voices) ? player.playFrom(verse) : setup.open(verse)),
    [player, setup],
  );
}
