import type { VerseKey } from '../../quran/verse-key';
import type { ClockPort } from '../ports/clock';
import type { IdsPort } from '../ports/ids';
import { belongsTo, draftKey, withoutSitting, type Draft } from './drafts';
import { timeText } from './entry';
import { isBlank, noteIdOf, noteKey, saysTheSame, type Note } from './note';
import type { NoteReading } from './notes';
import type { Records } from './records';
import type { SaveResult } from './saving';

/** One sitting with one note. It changes no draft but its own and the one that it took up. */
export interface NoteEditor {
  readonly status: 'open';
  readonly initial: Draft;
  readonly isNew: boolean;
  /** Keeps what has been typed, as a draft. */
  keep(draft: Draft): Promise<SaveResult>;
  hasDraft(): boolean;
  /** These two reject on failure, and the draft then stays. */
  save(draft: Draft): Promise<void>;
  remove(): Promise<void>;
}

interface Needs {
  readonly records: Records;
  readonly clock: ClockPort;
  readonly ids: IdsPort;
}

export interface NotePlace {
  readonly verse: VerseKey;
  /** A note's id or a draft's key. Without it, the verse's unfinished new note is taken up, or else another begun. */
  readonly id?: string;
  /** The translation that a new note is on. */
  readonly packId?: string;
}

export const targetOf = (packId: string | null): Pick<Note, 'target' | 'packId'> => ({
  target: packId ? 'translation' : 'arabic',
  packId,
});

async function readNote({ notes }: Records, id: string | undefined): Promise<NoteReading> {
  try {
    const entry = id && (await notes.list()).find((each) => noteIdOf(each) === id);
    return entry ? (await notes.read([entry.key]))[0] : { status: 'absent' };
  } catch {
    return { status: 'failed' };
  }
}

/** Resolves to the editor, or to the reading of a note that cannot be edited. */
export async function openNote({ records, clock, ids }: Needs, place: NotePlace): Promise<NoteEditor | NoteReading> {
  const { notes, drafts } = records;
  await drafts.load();
  const named = drafts.getState().find((draft) => draftKey(draft) === place.id);
  const reading = await readNote(records, named?.id ?? place.id);
  const saved = reading.status === 'read' ? reading.value : undefined;
  const isWorthKeeping = (draft: Draft): boolean => !isBlank(draft.body) && !(saved && saysTheSame(saved, draft));
  // Another tab saved the note after such a draft began, so the draft no longer stands for the note.
  const isOvertaken = ({ updatedAt }: Draft): boolean => !!saved && saved.updatedAt !== updatedAt;
  const isWanted = (draft: Draft): boolean =>
    place.id ? draft.id === place.id && !isOvertaken(draft) : draft.verseKey === place.verse && !draft.updatedAt;

  const takenUp = named ?? drafts.getState().find(isWanted);
  const begun = takenUp && isWorthKeeping(takenUp) ? withoutSitting(takenUp) : saved;
  if (!begun && reading.status !== 'absent') return reading;
  const initial = begun ?? {
    id: ids.next(),
    verseKey: place.verse,
    ...targetOf(place.packId ?? null),
    body: '',
    createdAt: timeText(clock.now()),
    updatedAt: null,
  };

  const sitting = ids.next();
  const discard = (): Promise<SaveResult> => drafts.discard(sitting, takenUp);

  return {
    status: 'open',
    initial,
    isNew: !saved,
    keep: (draft) => (isWorthKeeping(draft) ? drafts.keep({ ...draft, sitting }, takenUp) : discard()),
    hasDraft: () => drafts.getState().some((draft) => belongsTo(draft, sitting, takenUp)),
    async save(draft) {
      await notes.save(draft);
      await discard();
    },
    async remove() {
      if (saved && !isOvertaken(initial)) await notes.remove(noteKey(saved));
      await discard();
    },
  };
}
