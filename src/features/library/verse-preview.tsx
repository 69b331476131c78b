import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cleanText } from '../../catalog/translation-text';
import type { VerseKey } from '../../quran/verse-key';
import { typeScale } from '../../ui/tokens';
import { useSettings } from '../common/services';
import { PackText } from '../downloads/pack-text';
import { useOpenTranslation } from '../downloads/use-shown-translations';
import { QURAN_LEADING } from '../verse/quran-line';
import { VerseArabic } from '../verse/verse-arabic';

const ARABIC_SIZE = 22;

/** The opening words of a verse and of its translation. */
export function VersePreview({ verseKey }: { verseKey: VerseKey }): ReactElement {
  const translation = useOpenTranslation(useSettings(({ translationIds }) => translationIds[0]));
  // Each row may need another piece of the Quran, and the list should not wait while they are asked for.
  const isListShown = useDeferredValue(true, false);
  return (
    <>
      <View style={styles.arabic}>
        {isListShown && <VerseArabic verseKey={verseKey} size={ARABIC_SIZE} maxLines={1} />}
      </View>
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

const styles = StyleSheet.create({ arabic: { minHeight: Math.round(ARABIC_SIZE * QURAN_LEADING) } });
