import { packState } from '../../core/downloads/pack-state';
import { shareText } from '../../core/records/share-text';
import { surahOf, type VerseKey } from '../../quran/verse-key';
import { useNames } from '../common/names';
import { useServices } from '../common/services';
import { authorOf } from '../downloads/pack-names';

/** Makes what Share and Copy give. It waits for the translations, which the mushaf view has not opened. */
export function useSharedText(): (first: VerseKey, last?: VerseKey) => Promise<string> {
  const names = useNames();
  const { quranText, packs, settings } = useServices();
  return async (first, last) => {
    const entries = settings
      .getState()
      .translationIds.flatMap((id) => packState(packs.getState(), { kind: 'translation', id })?.installed ?? []);
    const translations = await Promise.all(
      entries.map(async (entry) => ({ pack: await packs.open('translation', entry.id), label: authorOf(entry) })),
    );
    return shareText(quranText, { first, last, translations, surahName: names.surah(surahOf(first)) });
  };
}
