import { useCallback } from 'react';
import { JUZS } from '../../quran/divisions';
import type { Mushaf } from '../../quran/mushaf/mushaf';
import { partOfVerse } from '../../quran/mushaf/part';
import type { Paint } from '../../quran/mushaf/paths';
import type { VerseKey } from '../../quran/verse-key';
import type { ColorRole } from '../../ui/palettes';
import { useTheme } from '../../ui/theme';
import { useServices } from '../common/services';
import { usePiece, type Loaded } from '../common/use-piece';
import { useTajweed } from '../pronunciation/use-tajweed';

export const useMushaf = (key: VerseKey): Loaded<Mushaf> => usePiece(useServices().mushaf, partOfVerse(key));

export const useVerseText = (key: VerseKey): string | undefined =>
  usePiece(useServices().quranText, JUZS.of(key)).value?.get(key);

/** Words in one colour, and markers in the accent. */
export function usePlainPaint(color: ColorRole = 'ink'): Paint {
  const { colors } = useTheme();
  return useCallback(({ word }) => ({ color: word ? colors[color] : colors.accent }), [colors, color]);
}

/** A verse's piece with the reader's tajweed colours. It is given once both are there, so that nothing is drawn twice. */
export function useDrawable(key: VerseKey): { mushaf?: Mushaf; paint: Paint; retry?(): void } {
  const { value, retry } = useMushaf(key);
  const { paint, waiting } = useTajweed(partOfVerse(key), usePlainPaint());
  return { mushaf: waiting ? undefined : value, paint, retry };
}
