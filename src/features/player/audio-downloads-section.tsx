import Plus from '@lucide/icons/icons/plus';
import { useState, type ReactElement } from 'react';
import type { AudioSource } from '../../catalog/audio-source';
import { voicesIn } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { sourcesFor } from './default-voices';
import { DeleteAudio } from './delete-audio';
import { NoSources } from './no-sources';
import { SourceEntry } from './source-entry';
import { SourceLabel } from './source-label';
import { useSourceNames } from './source-names';
import { SourceSheet } from './source-sheet';
import { useAudioSources } from './use-audio-sources';

const VOICES = voicesIn('both');

export function AudioDownloadsSection(): ReactElement {
  const { t } = useTranslation();
  const names = useSourceNames();
  const { sources, held } = useAudioSources();
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState<AudioSource>();

  const row = (source: AudioSource): ReactElement => (
    <Row key={source.id} label={<SourceLabel source={source} />} chevron onPress={() => setOpened(source)} />
  );
  const sourceSheet = opened && <SourceSheet source={opened} onClose={() => setOpened(undefined)} />;
  return (
    <Section title={t('player.audio')}>
      {held.map((source) => (
        <SourceEntry
          key={source.id}
          source={source}
          action={<DeleteAudio source={source} name={names.short(source)} />}
        >
          {row(source)}
        </SourceEntry>
      ))}
      <Row icon={Plus} label={t('player.addAudio')} chevron onPress={() => setAdding(true)} />
      {adding ? (
        <Sheet title={t('player.addAudio')} onClose={() => setAdding(false)}>
          {sources.length === 0 && <NoSources />}
          {VOICES.filter((voice) => sourcesFor(sources, voice).length > 0).map((voice) => (
            <Section key={voice} title={t(`player.modes.${voice}`)}>
              {sourcesFor(sources, voice).map(row)}
            </Section>
          ))}
          {sourceSheet}
        </Sheet>
      ) : (
        sourceSheet
      )}
    </Section>
  );
}
