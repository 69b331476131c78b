import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import type { AudioSource } from '../../catalog/audio-source';
import type { VerseSet } from '../../core/audio-files/verse-set';
import { useTranslation } from '../../i18n/translation';
import { IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/sheet';
import { joinFacts } from '../common/names';
import { useServices } from '../common/services';

/** A button that asks, then deletes some verses of a source, or all of it. */
export function DeleteAudio({
  source,
  name,
  verses,
}: {
  source: AudioSource;
  name: string;
  verses?: VerseSet;
}): ReactElement {
  const { t } = useTranslation();
  const { audioDownloads } = useServices();
  const [asking, setAsking] = useState(false);

  function remove(): void {
    setAsking(false);
    void audioDownloads.remove(source.id, verses);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="inkSoft"
        label={joinFacts(t, t('common.delete'), name)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('downloads.deleteTitle', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
