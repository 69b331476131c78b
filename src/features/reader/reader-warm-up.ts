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
  useDrawable(verse);
  useVerseText(verse);
  useTransliterationWaiting(verse);
  return null;
}
