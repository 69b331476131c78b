import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COUNT, PAUSES, type Repeat } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { surahById } from '../../quran/surahs';
import { surahOf, verseOf, versesOfSurah, type VerseKey } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { Chips } from '../../ui/choices';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { space } from '../../ui/tokens';
import { useServices } from '../common/services';
import { Slider } from './slider';
import { usePlayer } from './use-player';

const MODES = ['off', 'verse', 'range', 'surah'] as const;
const PAUSE_NAMES = ['none', 'short', 'equal', 'long'] as const;
/** The stepper's step past the largest count. */
const FOREVER = MAX_COUNT + 1;

interface Form {
  mode: Repeat['mode'];
  count: number;
  eachVerse: number;
  from: number;
  to: number;
}

function formOf(repeat: Repeat, verse: VerseKey): Form {
  const { mode, count, eachVerse } = { count: 3, eachVerse: 1, ...repeat };
  const [from, to] =
    repeat.mode === 'range'
      ? [verseOf(repeat.from), verseOf(repeat.to)]
      : [verseOf(verse), Math.min(verseOf(verse) + 4, surahById(surahOf(verse)).verseCount)];
  return { mode, count: count === 'forever' ? FOREVER : count, eachVerse, from, to };
}

function VerseField(props: { label: string; value: number; max: number; onChange(value: number): void }): ReactElement {
  const { onChange, ...field } = props;
  return (
    <>
      <Stepper {...props} min={1} />
      <View style={styles.slider}>
        <Slider {...field} valueText={String(field.value)} min={1} step={1} onSlide={onChange} />
      </View>
    </>
  );
}

/** The repeat takes effect on closing, so that playing does not jump about while a range is being chosen. */
export function RepeatSheet({ verse, onClose }: { verse: VerseKey; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const { repeat, pause } = usePlayer(({ options }) => options);
  const [form, setForm] = useState(() => formOf(repeat, verse));
  const change = (fields: Partial<Form>): void => setForm((current) => ({ ...current, ...fields }));
  const { mode, count, eachVerse, from, to } = form;
  const verses = versesOfSurah(surahOf(verse));

  function close(): void {
    const chosen = {
      mode,
      count: count === FOREVER ? ('forever' as const) : count,
      eachVerse,
      from: verses[from - 1],
      to: verses[to - 1],
    };
    player.setRepeat(chosen);
    onClose();
  }

  return (
    <Sheet title={t('player.repeat')} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
      <Chips
        label={t('player.repeat')}
        options={MODES.map((value) => ({ value, label: t(`player.repeats.${value}`) }))}
        value={mode}
        onChange={(value) => change({ mode: value })}
      />
      {mode === 'range' && (
        <>
          <VerseField
            label={t('player.from')}
            value={from}
            max={verses.length}
            onChange={(value) => change({ from: value, to: Math.max(to, value) })}
          />
          <VerseField
            label={t('player.to')}
            value={to}
            max={verses.length}
            onChange={(value) => change({ from: Math.min(from, value), to: value })}
          />
        </>
      )}
      {mode !== 'off' && (
        <Stepper
          label={t('player.count')}
          value={count}
          min={1}
          max={FOREVER}
          valueLabel={count === FOREVER ? t('player.forever') : t('player.times', { number: count })}
          onChange={(value) => change({ count: value })}
        />
      )}
      {(mode === 'range' || mode === 'surah') && (
        <Stepper
          label={t('player.eachVerse')}
          value={eachVerse}
          min={1}
          max={MAX_COUNT}
          valueLabel={t('player.times', { number: eachVerse })}
          onChange={(value) => change({ eachVerse: value })}
        />
      )}
      <Section title={t('player.pauseAfter')}>
        <Chips
          label={t('player.pauseAfter')}
          options={PAUSES.map((value, index) => ({ value, label: t(`player.pauses.${PAUSE_NAMES[index]}`) }))}
          value={pause}
          onChange={player.setPause}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ slider: { paddingHorizontal: space.lg } });
