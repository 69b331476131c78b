import Download from '@lucide/icons/icons/download';
import Play from '@lucide/icons/icons/play';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AudioSource } from '../../catalog/audio-source';
import { regionalForm } from '../../core/downloads/languages';
import { isChosen, SOURCE_MODES, voicesIn, type Voice } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { Button, IconButton } from '../../ui/button';
import { Chips, Segments } from '../../ui/choices';
import { ChoiceRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { joinFacts } from '../common/names';
import { useServices } from '../common/services';
import { useShownTranslations } from '../downloads/use-shown-translations';
import { sourcesFor, withDefaults } from './default-voices';
import { NoSources } from './no-sources';
import { useSetupRequest } from './setup-request';
import { SourceEntry } from './source-entry';
import { SourceLabel } from './source-label';
import { useSourceNames } from './source-names';
import { SourceSheet } from './source-sheet';
import { useAudioSources } from './use-audio-sources';
import { usePlayer } from './use-player';

export function AudioSetupSheet(): ReactElement {
  const { t, language } = useTranslation();
  const { player, device } = useServices();
  const names = useSourceNames();
  const setup = useSetupRequest();
  const verseToPlay = useStore(setup, (request) => request.verse);
  const verse = usePlayer(({ step }) => verseToPlay ?? step?.verse);
  const { sources } = useAudioSources();
  const [tab, setTab] = useState<Voice>('meaning');
  const [downloading, setDownloading] = useState<AudioSource>();

  const read = useShownTranslations().map(({ entry }) => entry.language);
  const languages = [...read, language].map((code) => regionalForm(code, device.languages()));
  const voices = withDefaults(
    usePlayer(({ options }) => options.voices),
    sources,
    languages,
    verse,
  );
  const modes = SOURCE_MODES.filter((mode) => isChosen({ ...voices, mode }));
  const voice = voices.mode === 'both' ? tab : voices.mode;
  const tabs = voicesIn(voices.mode).map((value) => ({ value, label: t(`player.lists.${value}`) }));

  function finish(): void {
    player.setVoices(voices);
    if (verseToPlay) player.playFrom(verseToPlay);
    setup.close();
  }

  if (sources.length === 0) {
    return (
      <Sheet title={t('player.chooseVoice')} onClose={setup.close}>
        <NoSources />
      </Sheet>
    );
  }

  const footer = (
    <Button icon={verseToPlay && Play} label={t(verseToPlay ? 'player.play' : 'common.done')} onPress={finish} />
  );
  return (
    <Sheet title={t('player.chooseVoice')} onClose={setup.close} footer={footer}>
      <Chips
        label={t('player.title')}
        options={modes.map((value) => ({ value, label: t(`player.modes.${value}`) }))}
        value={voices.mode}
        onChange={(mode) => player.setVoices({ ...voices, mode })}
      />
      {tabs.length > 1 ? (
        <Segments label={t('player.voice')} options={tabs} value={voice} onChange={setTab} />
      ) : (
        <Section title={tabs[0].label} />
      )}
      {sourcesFor(sources, voice).map((source) => (
        <SourceEntry
          key={source.id}
          source={source}
          action={
            <IconButton
              icon={Download}
              color="primary"
              label={joinFacts(t, t('settings.downloads'), names.short(source))}
              onPress={() => setDownloading(source)}
            />
          }
        >
          <ChoiceRow
            label={<SourceLabel source={source} verse={verse} />}
            chosen={source.id === voices[voice]?.id}
            onPress={() => player.setVoices({ ...voices, [voice]: source })}
          />
        </SourceEntry>
      ))}
      {downloading && <SourceSheet source={downloading} verse={verse} onClose={() => setDownloading(undefined)} />}
    </Sheet>
  );
}
