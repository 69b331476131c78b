import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Draft } from '../../core/records/drafts';
import { targetOf } from '../../core/records/note-editor';
import { useTranslation } from '../../i18n/translation';
import { Chips } from '../../ui/choices';
import { Divider } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useOpenTranslation, useShownTranslations } from '../downloads/use-shown-translations';
import { VerseTranslation } from '../downloads/verse-translations';
import { VerseArabic } from '../verse/verse-arabic';

interface NoteSubjectProps {
  draft: Draft;
  /** The translation that the note was on when it was opened. It stays a choice even if its pack was deleted. */
  firstPackId: string | null;
  onChange(changes: Partial<Draft>): void;
}

/** The verse with its translation, and the choice of which the note is on. */
export function NoteSubject({ draft, firstPackId, onChange }: NoteSubjectProps): ReactElement {
  const { t } = useTranslation();
  const translations = [...useShownTranslations(), useOpenTranslation(firstPackId)];
  const translationOf = (packId: string | null) => translations.find((each) => each?.entry.id === packId);
  const [fullHeight, setFullHeight] = useState<number>();

  const packIds = [...new Set(translations.map((each) => each?.entry.id ?? firstPackId))].filter((id) => id !== null);
  const nameOf = (packId: string): string =>
    (packIds.length > 1 && translationOf(packId)?.translator) || t('library.note.translation');
  const options = [
    { value: null, label: t('library.note.arabic') },
    ...packIds.map((value) => ({ value, label: nameOf(value) })),
  ];
  const translation = translationOf(draft.packId) ?? translations[0];

  return (
    <>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={(_, height) => setFullHeight(height)}
        style={[styles.verse, { maxHeight: fullHeight }]}
        contentContainerStyle={styles.content}
      >
        <VerseArabic verseKey={draft.verseKey} size={24} />
        {translation && <VerseTranslation verseKey={draft.verseKey} translation={translation} credited />}
      </ScrollView>
      <Divider />
      {packIds.length > 0 && (
        <>
          <Text variant="label" color="inkSoft" aria-hidden style={styles.about}>
            {t('library.note.about')}
          </Text>
          <Chips
            label={t('library.note.about')}
            options={options}
            value={draft.packId}
            onChange={(packId) => onChange(targetOf(packId))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The verse takes only the room that the field and the keyboard leave, and scrolls within it.
  verse: { flexBasis: 0, minHeight: 64 },
  about: { paddingHorizontal: space.lg, paddingTop: space.md, marginBottom: -space.xs },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
