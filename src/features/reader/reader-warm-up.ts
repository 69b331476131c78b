import { useEffect } from 'react';
import { PAGES } from '../../quran/divisions';
import { printedRows } from '../../quran/mushaf/page-layout';
import { linePaths } from '../../quran/mushaf/paths';
import type { VerseKey } from '../../quran/verse-key';
import { usePackFont } from '../downloads/use-pack-font';
import { useShownTranslations } from '../downloads/use-shown-translations';
import { useTransliterationWaiting } from '../pronunciation/use-transliteration';
import { useDrawable, useVerseText } from '../verse/use-mushaf';

/** Loads what the Reader needs to show a verse, so that it opens with every row whole. Draws nothing. */
export function ReaderWarmUp({ verse }: { verse: VerseKey }): null {
  const [first, second] = useShownTranslations();
  usePackFont(first?.entry.fontId);
  usePackFont(second?.entry.fontId);
  const { mushaf, paint } = useDrawable(verse);
  // Drawing the page once reads its letters from the font.
  useEffect(() => {
    if (!mushaf) return;
    for (const row of printedRows(mushaf.page(PAGES.of(verse))))
      if (row.kind === 'text') linePaths(row.line.tokens, mushaf.draw, paint);
  }, [mushaf, paint, verse]);
  useVerseText(verse);
  useTransliterationWaiting(verse);
  return null;
}
