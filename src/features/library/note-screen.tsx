import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { openNote, type NoteEditor } from '../../core/records/note-editor';
import type { NoteReading } from '../../core/records/notes';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { Spinner } from '../../ui/progress';
import { useNames } from '../common/names';
import type { Routes } from '../common/routes';
import { Screen } from '../common/screen';
import { useServices } from '../common/services';
import { NoteForm } from './note-form';

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const services = useServices();
  const place = useRoute<RouteProp<Routes, 'Note'>>().params;
  const [opened, setOpened] = useState<NoteEditor | NoteReading>();

  useEffect(() => void openNote(services, place).then(setOpened), [services, place]);

  useEffect(
    () => () => {
      if (opened?.status === 'open' && opened.hasDraft()) services.device.toast(t('library.note.draftKept'));
    },
    [services, opened, t],
  );

  if (opened?.status === 'open') return <NoteForm key={opened.initial.id} editor={opened} />;
  const retry = { label: t('common.retry'), onPress: () => void openNote(services, place).then(setOpened) };
  return (
    <Screen title={names.reference(place.verse)} scroll>
      {!opened && <Spinner />}
      {opened?.status === 'newer' && <EmptyState title={t('library.note.newer')} />}
      {opened && opened.status !== 'newer' && <EmptyState title={t('library.notRead')} action={retry} />}
    </Screen>
  );
}
