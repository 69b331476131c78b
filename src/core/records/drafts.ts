import * as v from 'valibot';
import type { StoragePort } from '../ports/storage';
import { TimeSchema } from './entry';
import { NoteSchema } from './note';
import type { SaveResult } from './saving';
import { createStoredValue, type StoredValue } from './stored-value';

const DraftSchema = v.object({
  ...NoteSchema.entries,
  /** That of the saved note which the draft began from; null for a new note. */
  updatedAt: v.nullable(TimeSchema),
});

export type Draft = v.InferOutput<typeof DraftSchema>;

/** Notes being typed, newest first. They are stored at each keystroke, and stay in memory when that fails. */
export interface Drafts extends Omit<StoredValue<readonly Draft[]>, 'update'> {
  keep(draft: Draft): Promise<SaveResult>;
  discard(id: string): Promise<SaveResult>;
}

export function createDrafts(storage: StoragePort): Drafts {
  const { update, ...store } = createStoredValue<readonly Draft[]>({
    storage,
    key: 'drafts',
    version: 1,
    schema: v.array(DraftSchema),
    initial: [],
  });
  const without = (drafts: readonly Draft[], id: string): Draft[] => drafts.filter((draft) => draft.id !== id);
  return {
    ...store,
    keep: (draft) => update((drafts) => [draft, ...without(drafts, draft.id)]),
    discard: (id) => update((drafts) => without(drafts, id)),
  };
}
