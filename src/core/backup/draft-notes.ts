import type { Note } from '../records/note';
import type { Records } from '../records/records';
import { derivedId } from './imported-notes';

/** The drafts as a backup holds them. An unsaved edit becomes a second note, so that the saved text stays too. */
export async function draftNotes({ drafts }: Records): Promise<Note[]> {
  await drafts.load();
  return drafts.getState().map((draft) => ({
    ...draft,
    id: draft.updatedAt ? derivedId(draft.id, draft.verseKey, draft.body) : draft.id,
    updatedAt: draft.updatedAt ?? draft.createdAt,
  }));
}
