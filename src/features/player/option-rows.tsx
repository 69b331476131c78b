import Gauge from '@lucide/icons/icons/gauge';
import Headphones from '@lucide/icons/icons/headphones';
import Moon from '@lucide/icons/icons/moon';
import RepeatIcon from '@lucide/icons/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SLEEP_MINUTES, sourcesOf, SPEEDS } from '../../core/player/options';
import { useTranslation } from '../../i18n/translation';
import { verseOf, type VerseKey } from '../../quran/verse-key';
import { Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { joinFacts } from '../common/names';
import { useServices } from '../common/services';
import { useFormatDecimal } from '../downloads/use-format-decimal';
import { PickerRow } from './picker-row';
import { RepeatSheet } from './repeat-sheet';
import { useSetupRequest } from './setup-request';
import { useSourceNames } from './source-names';
import { usePlayer } from './use-player';
import { countText } from './use-step-caption';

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

function RepeatRow(): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const { repeat, pause } = usePlayer(({ options }) => options);
  const [openAt, setOpenAt] = useState<VerseKey>();

  const what =
    repeat.mode === 'range'
      ? t('player.verseRange', { first: verseOf(repeat.from), last: verseOf(repeat.to) })
      : t(`player.repeats.${repeat.mode}`);
  const repeated = repeat.mode === 'off' ? what : t('player.repeated', { what, number: countText(repeat.count) });
  return (
    <>
      <Divider />
      <Row
        icon={RepeatIcon}
        label={t('player.repeat')}
        detail={joinFacts(t, repeated, pause > 0 && t('player.pauseAfter'))}
        chevron
        onPress={() => setOpenAt(player.getState().step?.verse)}
      />
      {openAt && <RepeatSheet verse={openAt} onClose={() => setOpenAt(undefined)} />}
    </>
  );
}

export function OptionRows(): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const setup = useSetupRequest();
  const names = useSourceNames();
  const formatDecimal = useFormatDecimal();
  const { voices, speed } = usePlayer(({ options }) => options);
  const speeds = SPEEDS.map((value) => ({ value, label: t('player.speedValue', { speed: formatDecimal(value) }) }));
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
      <RepeatRow />
      <SleepRow />
      <PickerRow icon={Gauge} label={t('player.speed')} options={speeds} value={speed} onChange={player.setSpeed} />
    </>
  );
}
