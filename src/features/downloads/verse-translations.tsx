import { memo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { verseTranslation } from '../../catalog/translation-text';
import { useTranslation } from '../../i18n/translation';
import { verseOf, type VerseKey } from '../../quran/verse-key';
import { Text } from '../../ui/text';
import { startAlign } from '../../ui/text-props';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { FootnoteMarker, FootnoteSheet, type Footnote } from './footnotes';
import { PackText } from './pack-text';
import { useShownTranslations, type ShownTranslation } from './use-shown-translations';

interface VerseProps {
  verseKey: VerseKey;
  /** On phones a text with footnotes takes the touches that would have reached the row around it. */
  onLongPress?(): void;
}

interface VerseTranslationProps extends VerseProps {
  translation: ShownTranslation;
  credited?: boolean;
}

export function VerseTranslation({
  verseKey,
  translation,
  credited,
  onLongPress,
}: VerseTranslationProps): ReactElement {
  const { t } = useTranslation();
  const { direction: layout } = useTheme();
  const [opened, setOpened] = useState<readonly Footnote[]>();
  const { entry, pack, translator } = translation;
  const verse = verseTranslation(pack, verseKey);
  const { parts = [], group = undefined } = verse.available ? verse : {};
  const footnotes = parts.filter((part) => part.kind === 'footnote');
  // A phone cannot make a marker's target larger than the marker, so there the whole text opens the footnotes too.
  const touch = Platform.OS !== 'web' && footnotes.length > 0 && { onPress: () => setOpened(footnotes), onLongPress };

  const aside = (text: string): ReactElement => (
    <Text variant="caption" color="inkSoft" style={{ textAlign: startAlign(pack.direction, layout) }}>
      {text}
    </Text>
  );

  return (
    <View>
      {group && aside(t('downloads.group', { first: verseOf(group.first), last: verseOf(group.last) }))}
      {verse.available ? (
        <PackText entry={entry} direction={pack.direction} {...touch}>
          {parts.map((part, index) =>
            part.kind === 'text' ? (
              part.text
            ) : (
              <FootnoteMarker key={index} label={part.label} onPress={() => setOpened([part])} />
            ),
          )}
        </PackText>
      ) : (
        aside(t('downloads.withheld'))
      )}
      {credited && aside(translator)}
      {opened && <FootnoteSheet translation={translation} footnotes={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}

/** A verse in each translation on show. */
export const VerseTranslations = memo(function VerseTranslations(props: VerseProps): ReactElement | null {
  const shown = useShownTranslations();
  if (shown.length === 0) return null;
  return (
    <View style={styles.translations}>
      {shown.map((translation) => (
        <VerseTranslation key={translation.entry.id} {...props} translation={translation} credited={shown.length > 1} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ translations: { gap: space.lg } });
