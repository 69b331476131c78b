import type { ReactElement } from 'react';
import { Text as NativeText, Platform, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { PackText } from './pack-text';
import type { ShownTranslation } from './use-shown-translations';

export interface Footnote {
  label: string;
  text: string;
}

/** Phones cannot raise a run of text, so the digits themselves are the raised ones. */
const raised = (label: string): string => label.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(digit)]);

/** Keeps a marker with its word, and apart from a marker before it. */
const NARROW_NO_BREAK_SPACE = '\u202f';

const MARKER_REACH = 19;

export function FootnoteMarker({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <NativeText role="button" aria-label={t('downloads.footnote', { label })} onPress={onPress} style={styles.reach}>
      <NativeText style={styles.label}>{NARROW_NO_BREAK_SPACE + raised(label)}</NativeText>
    </NativeText>
  );
}

interface FootnoteSheetProps {
  translation: ShownTranslation;
  footnotes: readonly Footnote[];
  onClose(): void;
}

export function FootnoteSheet({ translation, footnotes, onClose }: FootnoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const several = footnotes.length > 1;
  return (
    <Sheet
      title={several ? t('downloads.footnotes') : t('downloads.footnote', { label: footnotes[0].label })}
      onClose={onClose}
    >
      <View style={styles.notes}>
        {footnotes.map(({ label, text }, index) => (
          <PackText key={index} entry={translation.entry} direction={translation.pack.direction} selectable>
            {several && <NativeText style={styles.label}>{raised(label)} </NativeText>}
            {text}
          </PackText>
        ))}
        <Text variant="caption" color="inkSoft">
          {translation.translator}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Room for a thumb, taken without moving any text. The digits lie above a neighbouring marker's reach.
  reach: Platform.OS === 'web' ? { position: 'relative', padding: MARKER_REACH, margin: -MARKER_REACH } : {},
  label: { position: 'relative', zIndex: 1, color: colors.accent, fontFamily: 'System' },
  notes: { gap: space.md, paddingHorizontal: space.lg },
}));
