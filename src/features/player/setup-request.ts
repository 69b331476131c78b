import { createStore } from 'zustand/vanilla';
import type { VerseKey } from '../../quran/verse-key';
import { serviceHook } from '../common/services';

interface SetupRequest {
  open: boolean;
  /** The verse to play once a voice is chosen. */
  verse?: VerseKey;
}

export const useSetupRequest = serviceHook(() => {
  const { setState, ...store } = createStore<SetupRequest>(() => ({ open: false }));
  return {
    ...store,
    open: (verse?: VerseKey) => setState({ open: true, verse }),
    close: () => setState({ open: false }),
  };
});
