import type { ClockPort } from '../ports/clock';
import type { IdsPort } from '../ports/ids';
import { inBatches, type Pair } from './batches';
import type { Draft } from './drafts';
import { NOTE_PREFIX, timeText } from './entry';
import { decode, encode, type Decoded } from './format';
import { isBlank, isTooLong, NOTE_FORMAT, noteKey, saysTheSame, type Note } from './note';
import { setAside } from './saving';
import { createShelf, type RecordList, type ShelfOptions, type Undo } from './shelf';

export type NoteReading = Decoded<Note> | { status: 'failed' };

/** A change resolves once it is stored, and rejects if it could not be. */
export interface Notes extends RecordList {
  /** One reading for each storage key. Never rejects. */
  read(keys: readonly string[]): Promise<NoteReading[]>;
  /** If the note has changed since the draft began, as in another tab, both texts are kept. */
  save(draft: Draft): Promise<Note>;
  remove(key: string): Promise<Undo>;
  /** Stores these with their own ids and dates. */
  add(notes: readonly Note[]): Promise<void>;
}

export interface NotesOptions extends ShelfOptions {
  readonly clock: ClockPort;
  readonly ids: IdsPort;
}

const pairOf = (note: Note): Pair => [noteKey(note), encode(NOTE_FORMAT, note)];

export function createNotes(options: NotesOptions): Notes {
  const { storage, clock, ids } = options;
  const { edit, ...list } = createShelf(NOTE_PREFIX, options);

  async function readBatch(keys: readonly string[]): Promise<NoteReading[]> {
    try {
      return (await storage.getMany(keys)).map((text) => decode(NOTE_FORMAT, text));
    } catch {
      if (keys.length === 1) return [{ status: 'failed' }];
      // On iOS one unreadable note fails all that are asked for with it.
      return readEach(keys.map((key) => [key]));
    }
  }

  async function readEach(batches: readonly string[][]): Promise<NoteReading[]> {
    const readings: NoteReading[] = [];
    for (const batch of batches) readings.push(...(await readBatch(batch)));
    return readings;
  }

  return {
    ...list,
    read: (keys) => readEach(inBatches(keys)),

    save: (draft) =>
      edit(async ({ put }) => {
        if (isBlank(draft.body) || isTooLong(draft.body)) throw new RangeError('A note must not be blank or too long');
        const stored = decode(NOTE_FORMAT, await storage.get(noteKey(draft)));
        const old = stored.status === 'read' ? stored.value : undefined;
        if (old && saysTheSame(old, draft)) return old;
        // An edit is always later than what it edits, even if the device's clock was put back.
        const now = timeText(Math.max(clock.now(), Date.parse(draft.updatedAt ?? draft.createdAt) + 1));
        const note: Note =
          stored.status === 'absent' || old?.updatedAt === draft.updatedAt
            ? { ...draft, updatedAt: draft.updatedAt ? now : draft.createdAt }
            : { ...draft, id: ids.next(), createdAt: now, updatedAt: now };
        await put([pairOf(note)]);
        return note;
      }),

    remove: (key) =>
      edit(async ({ take }) => {
        const text = await storage.get(key);
        if (text !== null && decode(NOTE_FORMAT, text).status !== 'read') await setAside(storage, key, text);
        return take([key]);
      }),

    add: (notes) => edit(({ put }) => put(notes.map(pairOf))),
  };
}
