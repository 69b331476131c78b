import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Mushaf } from '../../quran/mushaf/mushaf';
import { partOfVerse } from '../../quran/mushaf/part';
import { surahById } from '../../quran/surahs';
import { FIRST_VERSE } from '../../quran/verse-key';
import { titleFrame } from '../../ui/ornaments/compositions';
import { Ornamented } from '../../ui/ornaments/ornamented';
import { useNames } from '../common/names';
import { useTajweed } from '../pronunciation/use-tajweed';
import { Phrase } from './phrase';
import { spokenAs } from './spoken';
import { useMushaf, usePlainPaint, useVerseText } from './use-mushaf';

interface OpeningProps {
  mushaf: Mushaf;
  surah: number;
  width: number;
}

/** The basmala is this many times as wide as its size. */
const BASMALA_EMS = 8.5;

export const basmalaSize = (size: number, width: number): number => Math.min(size, width / BASMALA_EMS);

/** A surah's name in its frame, as the mushaf prints it. */
export const SurahTitle = memo(function SurahTitle({
  mushaf,
  surah,
  width,
  height,
}: OpeningProps & { height: number }) {
  return (
    <View accessible role="heading" aria-level={2} aria-label={useNames().surah(surah)}>
      <Ornamented composition={titleFrame} width={width} height={height}>
        <Phrase tokens={mushaf.title(surah)} draw={mushaf.draw} size={height * 0.5} height={height} color="primary" />
      </Ornamented>
    </View>
  );
});

export const Basmala = memo(function Basmala({ mushaf, surah, width, size }: OpeningProps & { size: number }) {
  const { paint } = useTajweed(partOfVerse(FIRST_VERSE), usePlainPaint());
  return (
    <View {...spokenAs(useVerseText(FIRST_VERSE))}>
      <Phrase tokens={mushaf.basmala(surah)} draw={mushaf.draw} paint={paint} size={basmalaSize(size, width)} />
    </View>
  );
});

/** The name alone, in the mushaf's hand. */
export function SurahName({ surah }: { surah: number }): ReactElement {
  const mushaf = useMushaf(FIRST_VERSE).value;
  const tokens = useMemo(() => mushaf?.title(surah).slice(1), [mushaf, surah]);
  return (
    <View {...spokenAs(surahById(surah).nameArabic)}>
      {mushaf && tokens && <Phrase tokens={tokens} draw={mushaf.draw} size={24} height={44} color="primary" />}
    </View>
  );
}
