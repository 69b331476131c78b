import { withoutSitting, type Draft } from '../records/drafts';
import type { Note } from '../records/note';
import type { Records } from '../records/records';
import { derivedId } from './imported-notes';

/** Never the note's own id: the note may be saved with other words, which an edit of this copy must not replace. */
const idInBackup = ({ id, verseKey, body }: Draft): string => derivedId(id, verseKey, body);

/** The drafts as a backup holds them: each a note of its own, beside any saved note that it began from. */
export async function draftNotes({ drafts }: Records): Promise<Note[]> {
  await drafts.load();
  return drafts.getState().map((draft) => ({
    ...withoutSitting(draft),
    id: idInBackup(draft),
    updatedAt: draft.updatedAt ?? draft.createdAt,
  }));
}

/** Some files hold a new note's draft under the note's own id. */
const isCopyOf = (draft: Draft, { id, body }: Note): boolean =>
  body === draft.body && (id === idInBackup(draft) || (id === draft.id && !draft.updatedAt));

/** Leaves out the notes of a file that are still drafts on this device. */
export async function withoutDrafts({ drafts }: Records, notes: readonly Note[]): Promise<Note[]> {
  await drafts.load();
  return notes.filter((note) => !drafts.getState().some((draft) => isCopyOf(draft, note)));
}
