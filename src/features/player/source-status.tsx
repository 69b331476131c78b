import type { ReactElement } from 'react';
import type { AudioSource } from '../../catalog/audio-source';
import { finishedVerses, pendingVerses } from '../../core/audio-files/audio-download';
import { bytesOf } from '../../core/audio-files/sizes';
import { countOf } from '../../core/audio-files/verse-set';
import { statusAfter } from '../../core/downloads/pack-state';
import { useTranslation } from '../../i18n/translation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { useServices } from '../common/services';
import { DownloadStatus } from '../downloads/download-status';
import { useFormatBytes } from '../downloads/use-format-bytes';
import { useSourceNames } from './source-names';
import { useAudioDownload } from './use-audio-sources';

/** How a source's download stands, unless all is well. */
export function SourceStatus({ source }: { source: AudioSource }): ReactElement | null {
  const { t } = useTranslation();
  const { audioDownloads } = useServices();
  const formatBytes = useFormatBytes();
  const name = useSourceNames().short(source);
  const download = useAudioDownload(source);
  if (!download) return null;
  const { wanted, lacking, failure, version } = download;
  const resume = (): void => void audioDownloads.resume(source.id);

  if (pendingVerses(download).length > 0) {
    const status = failure ? statusAfter(failure) : 'downloading';
    const progress = countOf(finishedVerses(download)) / countOf(wanted);
    return (
      <DownloadStatus
        {...{ name, status, failure, progress }}
        onCancel={() => audioDownloads.pause(source.id)}
        onResume={resume}
      />
    );
  }
  if (version < source.version) {
    const label = t('downloads.update', { size: formatBytes(bytesOf(source, wanted)) });
    const update = <Button kind="secondary" label={label} onPress={() => void audioDownloads.renew(source)} />;
    return <Row label={null} detail={t('player.newer')} trailing={update} />;
  }
  if (lacking.length === 0) return null;
  const retry = <Button kind="secondary" label={t('common.retry')} onPress={resume} />;
  return <Row label={null} detail={t('player.lacking', { number: countOf(lacking) })} trailing={retry} />;
}
