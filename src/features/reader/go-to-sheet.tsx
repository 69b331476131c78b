import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { asciiDigit } from '../../core/search/text/letters';
import { useTranslation } from '../../i18n/translation';
import { PAGES } from '../../quran/divisions';
import { SURAH_COUNT, surahById } from '../../quran/surahs';
import { surahOf, verseKey, verseOf } from '../../quran/verse-key';
import { Button } from '../../ui/button';
import { Segments } from '../../ui/choices';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/tokens';
import { joinFacts, useNames } from '../common/names';
import { useReader } from './reader-context';

type Field = 'surah' | 'verse' | 'page';

export function GoToSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { place } = useReader();
  const here = place.getState();
  const [by, setBy] = useState<'verse' | 'page'>(here.view === 'mushaf' ? 'page' : 'verse');
  const [typed, setTyped] = useState({
    surah: `${surahOf(here.verse)}`,
    verse: `${verseOf(here.verse)}`,
    page: `${PAGES.of(here.verse)}`,
  });

  function read(field: Field, max: number): number | undefined {
    const digits = typed[field].trim().replace(/./g, asciiDigit);
    return /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= max ? Number(digits) : undefined;
  }
  const surah = read('surah', SURAH_COUNT);
  const { verseCount } = surahById(surah ?? surahOf(here.verse));
  const page = read('page', PAGES.count);
  const target =
    by === 'verse'
      ? verseKey(surah ?? 0, read('verse', verseCount) ?? 0)
      : page === undefined
        ? undefined
        : PAGES.firstVerse(page);

  function go(): void {
    if (!target) return;
    place.goTo(target);
    onClose();
  }

  const input = (field: Field, max: number): ReactElement => (
    <View key={field} style={styles.field}>
      <TextField
        label={t(`quran.${field}`)}
        value={typed[field]}
        onChangeText={(text) => setTyped({ ...typed, ...(field === 'surah' && { verse: '1' }), [field]: text })}
        error={typed[field] && !read(field, max) ? t('reader.outOfRange', { min: 1, max }) : undefined}
        inputMode="numeric"
        enterKeyHint="go"
        selectTextOnFocus
        onSubmitEditing={go}
      />
    </View>
  );

  return (
    <Sheet
      title={t('reader.goTo')}
      onClose={onClose}
      footer={<Button label={t('reader.go')} disabled={!target} onPress={go} />}
    >
      <Segments
        label={t('reader.goTo')}
        options={(['verse', 'page'] as const).map((value) => ({ value, label: t(`quran.${value}`) }))}
        value={by}
        onChange={setBy}
      />
      <View style={styles.fields}>
        {by === 'page' ? input('page', PAGES.count) : [input('surah', SURAH_COUNT), input('verse', verseCount)]}
      </View>
      <Text color="inkSoft" centered>
        {target ? joinFacts(t, names.reference(target), t('quran.pageNumber', { number: PAGES.of(target) })) : ' '}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.md, padding: space.lg },
  field: { flex: 1 },
});
