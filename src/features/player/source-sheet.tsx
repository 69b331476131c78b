import Download from '@lucide/icons/icons/download';
import Info from '@lucide/icons/icons/info';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AudioSource } from '../../catalog/audio-source';
import { isGivenUp } from '../../core/audio-files/audio-download';
import { bytesOf, recordedVerses } from '../../core/audio-files/sizes';
import { juzSet, overlap, surahSet, without, type VerseSet } from '../../core/audio-files/verse-set';
import { openTimings } from '../../core/reading/timings';
import { useTranslation } from '../../i18n/translation';
import { JUZS } from '../../quran/divisions';
import { range } from '../../quran/numbers';
import { SURAH_COUNT } from '../../quran/surahs';
import { surahOf, type VerseKey } from '../../quran/verse-key';
import { IconButton } from '../../ui/button';
import { Segments } from '../../ui/choices';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { joinFacts, useNames } from '../common/names';
import { useServices } from '../common/services';
import { CreditSheet } from '../downloads/credit-sheet';
import { useFormatBytes } from '../downloads/use-format-bytes';
import { DeleteAudio } from './delete-audio';
import { useSourceNames } from './source-names';
import { SourceStatus } from './source-status';

interface Part {
  name: string;
  verses: VerseSet;
}

const PartRow = memo(function PartRow({ source, name, verses }: Part & { source: AudioSource }) {
  const { t } = useTranslation();
  const { audioDownloads, packs, catalog } = useServices();
  const size = useFormatBytes()(useMemo(() => bytesOf(source, verses), [source, verses]));
  const useCovers = (set: 'have' | 'wanted'): boolean =>
    useStore(audioDownloads, (all) => without(verses, all[source.id]?.[set] ?? []).length === 0);
  const [have, wanted] = [useCovers('have'), useCovers('wanted')];
  const hasSome = useStore(audioDownloads, (all) => overlap(verses, all[source.id]?.have ?? []).length > 0);
  const givenUp = useStore(audioDownloads, (all) => isGivenUp(all[source.id]));
  const canDownload = !wanted || (givenUp && !have);
  const canDelete = wanted && (hasSome || !givenUp);

  function download(): void {
    void audioDownloads.download(source, verses);
    // So that the words are followed offline too.
    void openTimings({ packs, catalog }, source.id);
  }

  const actions = (
    <View style={styles.actions}>
      {canDelete && <DeleteAudio {...{ source, name, verses }} />}
      {canDownload && (
        <IconButton
          icon={Download}
          color="primary"
          label={joinFacts(t, t('downloads.download', { size }), name)}
          onPress={download}
        />
      )}
    </View>
  );
  const state = canDelete && t(have ? 'downloads.status.ready' : 'player.unfinished');
  return <Row label={name} detail={joinFacts(t, size, state)} trailing={actions} />;
});

/** Downloads a source whole, or by surah or juz. The surah of `verse` comes first. */
export function SourceSheet({
  source,
  verse,
  onClose,
}: {
  source: AudioSource;
  verse?: VerseKey;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const title = useSourceNames().full(source);
  const [list, setList] = useState<'surahs' | 'juzs'>('surahs');
  const [showsCredit, setShowsCredit] = useState(false);
  const [current] = useState(verse && surahOf(verse));

  const parts = useMemo(() => {
    const recorded = recordedVerses(source);
    const part = (name: string, set: VerseSet, verses = overlap(set, recorded)): Part[] =>
      verses.length > 0 ? [{ name, verses }] : [];
    const surah = (id: number): Part[] => part(joinFacts(t, names.number(id), names.surah(id)), surahSet(id));
    return {
      first: [...(current ? surah(current) : []), ...part(t('player.everything'), recorded)],
      surahs: range(1, SURAH_COUNT).flatMap(surah),
      juzs: range(1, JUZS.count).flatMap((number) => part(t('quran.juzNumber', { number }), juzSet(number))),
    };
  }, [source, current, names, t]);

  const row = (part: Part): ReactElement => <PartRow key={part.name} source={source} {...part} />;
  const lists = (['surahs', 'juzs'] as const).map((value) => ({ value, label: t(`home.${value}`) }));
  return (
    <Sheet title={title} onClose={onClose}>
      {parts.first.map(row)}
      <SourceStatus source={source} />
      <Segments label={t('settings.downloads')} options={lists} value={list} onChange={setList} />
      {parts[list].map(row)}
      <Row icon={Info} label={t('about.credits')} chevron onPress={() => setShowsCredit(true)} />
      {showsCredit && (
        <CreditSheet
          title={title}
          credit={source.credit ?? { author: source.label }}
          onClose={() => setShowsCredit(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
