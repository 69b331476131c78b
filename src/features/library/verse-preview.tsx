import type { ReactElement } from 'react';
import { cleanText } from '../../catalog/translation-text';
import type { VerseKey } from '../../quran/verse-key';
import { typeScale } from '../../ui/tokens';
import { useSettings } from '../common/services';
import { PackText } from '../downloads/pack-text';
import { useOpenTranslation } from '../downloads/use-shown-translations';
import { VerseArabic } from '../verse/verse-arabic';

/** The opening words of a verse and of its translation. */
export function VersePreview({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const translation = useOpenTranslation(useSettings(({ translationIds }) => translationIds[0]));
  return (
    <>
      <VerseArabic verseKey={verseKey} maxLines={1} />
      {translation && (
        <PackText
          entry={translation.entry}
          direction={translation.pack.direction}
          size={typeScale.body}
          color="inkSoft"
          numberOfLines={2}
        >
          {cleanText(translation.pack, verseKey)}
        </PackText>
      )}
    </>
  );
}
