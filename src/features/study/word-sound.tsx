import Volume2 from '@lucide/icons/icons/volume-2';
import type { ReactElement } from 'react';
import { hasVerse, type AudioSource } from '../../catalog/audio-source';
import { timingOfWord, timingsOf } from '../../catalog/timings-pack';
import { openTimings } from '../../core/reading/timings';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { useServices } from '../common/services';
import { useCatalog } from '../downloads/use-catalog';

/** Plays one word, cut from the verse's recording. It is offered only where a reciter with timings has the verse. */
export function WordSound({ verse, word }: { verse: VerseKey; word: number }): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const { player, device } = services;
  const { catalog } = useCatalog();
  const timed = catalog?.audioSources.filter(
    (source) => hasVerse(source, verse) && catalog.packs.some(({ sourceId }) => sourceId === source.id),
  );
  if (!timed?.length) return null;

  async function play(sources: AudioSource[]): Promise<void> {
    const chosen = player.getState().options.voices.recitation?.id;
    for (const source of new Set([...sources.filter(({ id }) => id === chosen), ...sources])) {
      const pack = await openTimings(services, source.id);
      const timing = pack && timingOfWord(timingsOf(pack, verse), word);
      if (!pack) return device.toast(t('errors.checkConnection'), 'error');
      if (!timing) continue;
      if (await player.playClip(source, verse, timing.startMs, timing.endMs))
        device.toast(t('errors.checkConnection'), 'error');
      return;
    }
    device.toast(t('study.noSound'), 'error');
  }

  return <Button kind="secondary" icon={Volume2} label={t('study.hear')} onPress={() => void play(timed)} />;
}
