import Heart from '@lucide/icons/icons/heart';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { Icon } from '../../ui/icon';
import { space } from '../../ui/tokens';
import { joinFacts } from '../common/names';
import { useVerseMarks } from './use-verse-marks';

export function VerseMarks({ verseKey }: { verseKey: VerseKey }): ReactElement | null {
  const { t } = useTranslation();
  const { favourite, note } = useVerseMarks(verseKey);
  if (!favourite && !note) return null;
  const label = joinFacts(t, favourite && t('library.favourite'), note && t('library.note.title'));
  return (
    <View accessible role="img" aria-label={label} style={styles.marks}>
      {favourite && <Icon icon={Heart} color="accent" size={16} filled />}
      {note && <Icon icon={NotebookPen} color="accent" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
