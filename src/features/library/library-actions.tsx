import Heart from '@lucide/icons/icons/heart';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import StickyNote from '@lucide/icons/icons/sticky-note';
import type { ReactElement } from 'react';
import type { Entry } from '../../core/records/entry';
import { noteIdOf } from '../../core/records/note';
import { useTranslation } from '../../i18n/translation';
import type { VerseKey } from '../../quran/verse-key';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useNavigate } from '../common/routes';
import { useServices } from '../common/services';
import { NotePreview } from './note-preview';
import { ShareActions } from './share-actions';
import { useLoaded, whole } from './use-loaded';
import { useNote } from './use-note';
import { useSaveFailure } from './use-save-failure';
import { useVerseMarks } from './use-verse-marks';

function SavedNoteRow({ entry, onPress }: { entry: Entry; onPress(): void }): ReactElement {
  const preview = <NotePreview reading={useNote(entry.key)} lines={1} />;
  return <Row leading={<Icon icon={StickyNote} color="accent" />} label={preview} chevron onPress={onPress} />;
}

interface LibraryActionsProps {
  verseKey: VerseKey;
  /** The translation in front of the reader, which a new note is then on. */
  packId?: string;
  onClose(): void;
}

export function LibraryActions({ verseKey, packId, onClose }: LibraryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { records, device } = useServices();
  const { navigate } = useNavigate();
  const showFailure = useSaveFailure();
  const { favourite } = useVerseMarks(verseKey);
  const notes = useLoaded(records.notes, whole).entries.filter((entry) => entry.verseKey === verseKey);

  function toggleFavourite(): void {
    onClose();
    records.favourites.toggle(verseKey).then((change) => device.toast(t(`library.${change}`)), showFailure);
  }

  function openNote(id?: string): void {
    onClose();
    navigate('Note', { verse: verseKey, id, packId });
  }

  return (
    <>
      <Row
        leading={<Icon icon={Heart} color="primary" filled={favourite} />}
        label={t(favourite ? 'library.unfavourite' : 'library.favourite')}
        onPress={toggleFavourite}
      />
      <Row icon={NotebookPen} label={t('library.note.title')} onPress={() => openNote()} />
      {notes.map((entry) => (
        <SavedNoteRow key={entry.key} entry={entry} onPress={() => openNote(noteIdOf(entry))} />
      ))}
      <ShareActions first={verseKey} onClose={onClose} />
    </>
  );
}
