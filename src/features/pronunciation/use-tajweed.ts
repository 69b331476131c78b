import { useMemo } from 'react';
import type { Paint } from '../../quran/mushaf/paths';
import { TAJWEED_GROUPS } from '../../quran/pronunciation/tajweed-groups';
import { createQuranTajweed } from '../../quran/pronunciation/tajweed-piece';
import { FIRST_VERSE } from '../../quran/verse-key';
import { useTheme } from '../../ui/theme';
import { serviceHook, useSettings } from '../common/services';
import { usePiece } from '../common/use-piece';
import { tajweedColors } from './tajweed-colors';

const useQuranTajweed = serviceHook(({ bundle }) => createQuranTajweed(bundle.read));

export interface Tajweed {
  paint: Paint;
  /** The colours are on their way. Whatever is drawn meanwhile is drawn twice. */
  waiting: boolean;
}

/**
 * Adds tajweed colours to `plain` for the words of one mushaf part, if the reader has them on. Words without a verse
 * are a basmala's, which takes the colours of 1:1 in part 1.
 */
export function useTajweed(part: number, plain: Paint): Tajweed {
  const on = useSettings((settings) => settings.tajweed);
  const { value: tajweed, retry } = usePiece(useQuranTajweed(), on ? part : undefined);
  const { dark } = useTheme();

  const paint = useMemo<Paint>(() => {
    if (!tajweed) return plain;
    const colors = [undefined, ...TAJWEED_GROUPS.map((group) => tajweedColors(dark)[group])];
    return (token) => {
      const painted = plain(token);
      const groups = tajweed.groupsOf(token.key ?? FIRST_VERSE, token.word);
      return painted && { ...painted, glyphColors: groups.map((group) => colors[group]) };
    };
  }, [tajweed, plain, dark]);

  return { paint, waiting: on && !tajweed && !retry };
}
