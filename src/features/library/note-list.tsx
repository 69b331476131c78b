import { memo, useState, type ReactElement } from 'react';
import { draftKey, type KeptDraft } from '../../core/records/drafts';
import type { Entry } from '../../core/records/entry';
import { noteIdOf } from '../../core/records/note';
import { useTranslation } from '../../i18n/translation';
import { EmptyState } from '../../ui/empty-state';
import { FilterField } from '../../ui/filter-field';
import { Spinner } from '../../ui/progress';
import { Divider } from '../../ui/section';
import { Text } from '../../ui/text';
import { useNavigate } from '../common/routes';
import { useServices } from '../common/services';
import { EmptyList } from './empty-list';
import { EntryList } from './entry-list';
import { ListHeader, type Ordering } from './list-header';
import { BodyPreview, NotePreview } from './note-preview';
import { RecordRow } from './record-row';
import { useFilteredNotes } from './use-filtered-notes';
import { useLoaded, whole } from './use-loaded';
import { useNote } from './use-note';

const PREVIEW_LINES = 3;

const NoteRow = memo(function NoteRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { notes } = useServices().records;
  const { navigate } = useNavigate();
  const reading = useNote(entry.key);
  return (
    <RecordRow
      verseKey={entry.verseKey}
      time={entry.createdAt}
      kind={reading?.status === 'read' ? t(`library.note.${reading.value.target}`) : undefined}
      onOpen={() => navigate('Note', { verse: entry.verseKey, id: noteIdOf(entry) })}
      remove={() => notes.remove(entry.key)}
    >
      <NotePreview reading={reading} lines={PREVIEW_LINES} />
    </RecordRow>
  );
});

function DraftRow({ draft }: { draft: KeptDraft }): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useServices().records;
  const { navigate } = useNavigate();
  return (
    <>
      <RecordRow
        verseKey={draft.verseKey}
        time={draft.createdAt}
        onOpen={() => navigate('Note', { verse: draft.verseKey, id: draftKey(draft) })}
        remove={() => drafts.remove(draft)}
      >
        <Text variant="label" color="accent">
          {t('library.note.draft')}
        </Text>
        <BodyPreview body={draft.body} lines={PREVIEW_LINES} />
      </RecordRow>
      <Divider />
    </>
  );
}

export function NoteList({ order, onOrder }: Ordering): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const { status, entries } = useLoaded(records.notes, whole);
  const drafts = useLoaded(records.drafts, whole);
  const [query, setQuery] = useState('');
  const { matches, isDone } = useFilteredNotes(entries, order, query);

  if (entries.length === 0 && (drafts.length === 0 || status !== 'ready')) {
    return (
      <EmptyList
        status={status}
        retry={records.notes.load}
        title={t('library.noNotes')}
        message={t('library.howToNote')}
      />
    );
  }
  const header = (
    <>
      <FilterField label={t('library.filter')} value={query} onChangeText={setQuery} />
      <ListHeader count={isDone ? t('library.noteCount', { count: matches.length }) : ''} {...{ order, onOrder }} />
      {!query && drafts.map((draft) => <DraftRow key={draftKey(draft)} draft={draft} />)}
    </>
  );
  const noMatch = query && matches.length === 0 ? <EmptyState title={t('library.noMatch')} /> : undefined;
  return <EntryList entries={matches} row={NoteRow} header={header} footer={isDone ? noMatch : <Spinner />} />;
}
