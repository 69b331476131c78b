import * as v from 'valibot';
import type { StoragePort } from '../ports/storage';
import { TimeSchema } from './entry';
import { NoteSchema, saysTheSame } from './note';
import type { SaveResult } from './saving';
import type { Undo } from './shelf';
import { createStoredValue, type StoredValue } from './stored-value';
import { undoable } from './undoable';

const DraftSchema = v.object({
  ...NoteSchema.entries,
  /** That of the saved note which the draft began from; null for a new note. */
  updatedAt: v.nullable(TimeSchema),
});

const KeptDraftSchema = v.object({
  ...DraftSchema.entries,
  /** The opening of the editor that typed it, since two tabs may each have a draft of one note. */
  sitting: v.optional(v.string()),
});

export type Draft = v.InferOutput<typeof DraftSchema>;
export type KeptDraft = v.InferOutput<typeof KeptDraftSchema>;

export const draftKey = ({ sitting, id }: KeptDraft): string => sitting ?? id;

export const withoutSitting = ({ sitting: _sitting, ...draft }: KeptDraft): Draft => draft;

const isSame = (a: KeptDraft, b: KeptDraft): boolean => draftKey(a) === draftKey(b) && saysTheSame(a, b);

/** A draft that was taken up belongs to its taker only until the tab that it came from types more. */
export const belongsTo = (draft: KeptDraft, key: string, takenUp?: KeptDraft): boolean =>
  draftKey(draft) === key || (!!takenUp && isSame(draft, takenUp));

/** Notes being typed, newest first. They are stored at each keystroke, and stay in memory when that fails. */
export interface Drafts extends Omit<StoredValue<readonly KeptDraft[]>, 'update'> {
  /** Replaces the draft of the same key, and the one that it took up. */
  keep(draft: KeptDraft, takenUp?: KeptDraft): Promise<SaveResult>;
  discard(key: string, takenUp?: KeptDraft): Promise<SaveResult>;
  /** Rejects if that cannot be stored, and the draft then stays. */
  remove(draft: KeptDraft): Promise<Undo>;
}

export function createDrafts(storage: StoragePort): Drafts {
  const { update, ...store } = createStoredValue<readonly KeptDraft[]>({
    storage,
    key: 'drafts',
    version: 1,
    schema: v.array(KeptDraftSchema),
    initial: [],
  });
  const without = (drafts: readonly KeptDraft[], key: string, takenUp?: KeptDraft): KeptDraft[] =>
    drafts.filter((draft) => !belongsTo(draft, key, takenUp));
  return {
    ...store,
    keep: (draft, takenUp) => update((drafts) => [draft, ...without(drafts, draftKey(draft), takenUp)]),
    discard: (key, takenUp) => update((drafts) => without(drafts, key, takenUp)),
    remove: (draft) =>
      undoable(
        update,
        (drafts) => drafts.filter((other) => !isSame(other, draft)),
        (drafts) => (drafts.some((other) => draftKey(other) === draftKey(draft)) ? drafts : [draft, ...drafts]),
      ),
  };
}
