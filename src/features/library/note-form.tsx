import Check from '@lucide/icons/icons/check';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Draft } from '../../core/records/drafts';
import { isBlank, isTooLong, NOTE_LIMIT, noteLength } from '../../core/records/note';
import type { NoteEditor } from '../../core/records/note-editor';
import { failureOf } from '../../core/records/saving';
import { useTranslation } from '../../i18n/translation';
import { Button, IconButton } from '../../ui/button';
import { ConfirmSheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { textSize } from '../../ui/text-props';
import { useTheme } from '../../ui/theme';
import { space, typeScale } from '../../ui/tokens';
import { useCramped } from '../../ui/use-cramped';
import { useNames } from '../common/names';
import { useNavigate } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { directionOf } from './note-preview';
import { NoteSubject } from './note-subject';

export function NoteForm({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { device } = useServices();
  const { direction } = useTheme();
  const navigation = useNavigate();
  const { height } = useWindowDimensions();
  const [draft, setDraft] = useState(editor.initial);
  const [error, setError] = useState<string>();
  const [step, setStep] = useState<'typing' | 'asking' | 'storing'>('typing');
  const tooLong = isTooLong(draft.body);

  async function change(changes: Partial<Draft>): Promise<void> {
    const next = { ...draft, ...changes };
    setDraft(next);
    setError((await editor.keep(next)) === 'full' ? t('errors.save.full') : undefined);
  }

  async function finish(store: () => Promise<void>, message: string): Promise<void> {
    setStep('storing');
    try {
      await store();
      device.toast(message);
      if (navigation.isFocused()) navigation.goBack();
    } catch (failure) {
      setError(t(`errors.save.${failureOf(failure)}`));
      setStep('typing');
    }
  }

  function save(): void {
    if (!isBlank(draft.body)) void finish(() => editor.save(draft), t('library.note.saved'));
    else if (editor.isNew) setError(t('library.note.blank'));
    else setStep('asking');
  }

  const saving = { label: t('common.save'), disabled: step === 'storing' || tooLong, onPress: save };
  const saveButton = useCramped() ? (
    <IconButton {...saving} icon={Check} color="primary" size={32} />
  ) : (
    <Button {...saving} style={styles.save} />
  );
  return (
    <Screen title={names.reference(draft.verseKey)} actions={saveButton} scroll>
      <NoteSubject draft={draft} firstPackId={editor.initial.packId} onChange={change} />
      <View style={styles.form}>
        <TextField
          label={t('library.note.body')}
          value={draft.body}
          onChangeText={(body) => void change({ body })}
          error={tooLong ? t('library.note.tooLong', { limit: NOTE_LIMIT }) : error}
          readOnly={step === 'storing'}
          autoFocus={editor.isNew}
          multiline
          style={[
            styles.body,
            { height: height / 4, textAlign: directionOf(draft.body, direction) === 'rtl' ? 'right' : 'left' },
          ]}
        />
        <View style={styles.under}>
          <Text variant="caption" color={tooLong ? 'danger' : 'inkSoft'}>
            {t('library.note.length', { length: noteLength(draft.body), limit: NOTE_LIMIT })}
          </Text>
          {editor.initial.body !== '' && (
            <Button kind="danger" icon={Trash} label={t('common.delete')} onPress={() => setStep('asking')} />
          )}
        </View>
      </View>
      {step === 'asking' && (
        <ConfirmSheet
          title={t('library.note.confirmDelete')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void finish(editor.remove, t('library.note.deleted'))}
          onClose={() => setStep('typing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginHorizontal: space.md, paddingVertical: space.sm },
  form: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  body: { ...textSize(typeScale.body, 1.6), minHeight: 120, textAlignVertical: 'top' },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
