import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import Moon from 'lucide-react-native/icons/moon';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SLEEP_MINUTES, sourcesOf, SPEEDS } from '../../core/player/options';
import { verseOf, type VerseKey } from '../../quran/verse-key';
import type { IconShape } from '../../ui/icon';
import { ChoiceRow, Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { joinFacts } from '../common/names';
import { useServices } from '../common/services';
import { RepeatSheet } from './repeat-sheet';
import { useSetupRequest } from './setup-request';
import { useSourceNames } from './source-names';
import { usePlayer } from './use-player';

interface PickerRowProps<T> {
  icon: IconShape;
  label: string;
  /** Shown in place of the chosen option's label. */
  detail?: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

function PickerRow<T>({ icon, label, detail, options, value, onChange }: PickerRowProps<T>): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(chosen: T): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Divider />
      <Row
        icon={icon}
        label={label}
        detail={detail ?? options.find((option) => option.value === value)?.label}
        chevron
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ChoiceRow
                key={option.label}
                label={option.label}
                chosen={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function SleepRow(): ReactElement {
  const { t } = useTranslation();
  const { player, clock } = useServices();
  const timer = usePlayer(({ options }) => options.timer);
  const countdown = timer === 'end-of-surah' ? null : timer;
  const minutesLeft = useStore(player.position, () =>
    countdown ? Math.ceil((countdown.endsAt - clock.now()) / 60_000) : 0,
  );
  const running = countdown && minutesLeft > 0 ? countdown.minutes : null;
  const options = [
    { value: null, label: t('player.off') },
    ...SLEEP_MINUTES.map((minutes: number) => ({ value: minutes, label: t('player.minutes', { minutes }) })),
    { value: 'end-of-surah' as const, label: t('player.endOfSurah') },
  ];
  const value = timer === 'end-of-surah' ? timer : running;
  const detail = running ? t('player.minutesLeft', { minutes: minutesLeft }) : undefined;
  return (
    <PickerRow icon={Moon} label={t('player.sleep')} {...{ detail, options, value }} onChange={player.setSleepTimer} />
  );
}

function RepeatRow({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { repeat, pause } = usePlayer(({ options }) => options);
  const [openAt, setOpenAt] = useState<VerseKey>();

  const what =
    repeat.mode === 'range'
      ? t('player.verseRange', { first: verseOf(repeat.from), last: verseOf(repeat.to) })
      : t(`player.repeats.${repeat.mode}`);
  const times =
    repeat.mode !== 'off' &&
    (repeat.count === 'forever' ? t('player.forever') : t('player.times', { number: repeat.count }));
  return (
    <>
      <Divider />
      <Row
        icon={RepeatIcon}
        label={t('player.repeat')}
        detail={joinFacts(t, what, times, pause > 0 && t('player.pauseAfter'))}
        chevron
        onPress={() => setOpenAt(verse)}
      />
      {openAt && <RepeatSheet verse={openAt} onClose={() => setOpenAt(undefined)} />}
    </>
  );
}

export function OptionRows({ verse }: { verse: VerseKey }): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const setup = useSetupRequest();
  const names = useSourceNames();
  const { voices, speed } = usePlayer(({ options }) => options);
  const speeds = SPEEDS.map((value) => ({
    value,
    label: t('player.speedValue', { speed: String(value).replace('.', t('downloads.size.decimalMark')) }),
  }));
  return (
    <>
      <Divider />
      <Row
        icon={Headphones}
        label={t('player.voice')}
        detail={joinFacts(t, ...sourcesOf(voices).map(names.full))}
        chevron
        onPress={setup.open}
      />
      <RepeatRow verse={verse} />
      <SleepRow />
      <PickerRow icon={Gauge} label={t('player.speed')} options={speeds} value={speed} onChange={player.setSpeed} />
    </>
  );
}
