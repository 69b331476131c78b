import { useMemo, type ReactElement } from 'react';
import { hasVerse, type AudioSource } from '../../catalog/audio-source';
import { recordedVerses } from '../../core/audio-files/sizes';
import { without } from '../../core/audio-files/verse-set';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { Text } from '../../ui/text';
import { joinFacts } from '../common/names';
import { useFormatBytes } from '../downloads/use-format-bytes';
import { useSourceNames } from './source-names';
import { useAudioDownload } from './use-audio-sources';

/** A source's name, how much of it is on the device, and whether it lacks `verse`. */
export function SourceLabel({ source, verse }: { source: AudioSource; verse?: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const formatBytes = useFormatBytes();
  const name = useSourceNames().short(source);
  const download = useAudioDownload(source);
  const recorded = useMemo(() => recordedVerses(source), [source]);

  function downloaded(): string {
    const total = formatBytes(source.sizeBytes);
    if (!download?.bytes) return joinFacts(t, t('player.notDownloaded'), total);
    const size = formatBytes(download.bytes);
    const whole = without(recorded, download.have).length === 0;
    return whole ? joinFacts(t, t('downloads.status.ready'), size) : t('player.partlyDownloaded', { size, total });
  }

  const about = joinFacts(t, source.languageName && source.label, source.synthetic && t('player.synthetic'));
  return (
    <>
      <Text>{name}</Text>
      {[about, downloaded()].filter(Boolean).map((line, index) => (
        <Text key={index} variant="caption" color="inkSoft">
          {line}
        </Text>
      ))}
      {verse && !hasVerse(source, verse) && (
        <Text variant="caption" color="accent">
          {t('player.lacks')}
        </Text>
      )}
    </>
  );
}
