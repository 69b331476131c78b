import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { useServices } from '../common/services';
import { useSharedText } from '../library/use-shared-text';
import { usePlayFrom } from '../player/use-play-from';
import { useReader } from './reader-context';

export interface VerseAction {
  label: string;
  run(verse: VerseKey): void;
}

/** What can be done to a verse at one stroke, from its sheet or a screen reader's menu. */
export function useVerseActions(): Record<'play' | 'bookmark' | 'copy', VerseAction> {
  const { t } = useTranslation();
  const sharedText = useSharedText();
  const { bookmark, device } = useServices();
  const { place } = useReader();

  async function mark(verse: VerseKey): Promise<void> {
    place.flush();
    if ((await bookmark.mark(verse, place.getState().view)) === 'saved') device.toast(t('reader.bookmarked'));
  }

  async function copy(verse: VerseKey): Promise<void> {
    await device.copy(await sharedText(verse));
    device.toast(t('reader.copied'));
  }

  return {
    play: { label: t('player.playFromHere'), run: usePlayFrom() },
    bookmark: { label: t('reader.bookmark'), run: (verse) => void mark(verse) },
    copy: {
      label: t('reader.copy'),
      run: (verse) => void copy(verse).catch(() => device.toast(t('reader.copyFailed'), 'error')),
    },
  };
}
