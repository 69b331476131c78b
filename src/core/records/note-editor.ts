import type { VerseKey } from '../../quran/verse-key';
import type { ClockPort } from '../ports/clock';
import type { IdsPort } from '../ports/ids';
import type { Draft } from './drafts';
import { timeText } from './entry';
import { isBlank, noteIdOf, noteKey, saysTheSame, type Note } from './note';
import type { NoteReading } from './notes';
import type { Records } from './records';
import type { SaveResult } from './saving';

/** One sitting with one note. */
export interface NoteEditor {
  readonly status: 'open';
  readonly initial: Draft;
  readonly isNew: boolean;
  /** Keeps what has been typed, as a draft. */
  keep(draft: Draft): Promise<SaveResult>;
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
  /** Without it, the verse's unfinished new note is taken up, or else another begun. */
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
  const [reading] = await Promise.all([readNote(records, place.id), drafts.load()]);
  const saved = reading.status === 'read' ? reading.value : undefined;
  const isWorthKeeping = (draft: Draft): boolean => !isBlank(draft.body) && !(saved && saysTheSame(saved, draft));
  const isWanted = ({ id, verseKey, updatedAt }: Draft): boolean =>
    place.id ? id === place.id : verseKey === place.verse && updatedAt === null;

  const begun = drafts.getState().filter(isWanted).find(isWorthKeeping) ?? saved;
  if (!begun && reading.status !== 'absent') return reading;
  const initial = begun ?? {
    id: ids.next(),
    verseKey: place.verse,
    ...targetOf(place.packId ?? null),
    body: '',
    createdAt: timeText(clock.now()),
    updatedAt: null,
  };

  return {
    status: 'open',
    initial,
    isNew: !saved,
    keep: (draft) => (isWorthKeeping(draft) ? drafts.keep(draft) : drafts.discard(draft.id)),
    async save(draft) {
      await notes.save(draft);
      await drafts.discard(draft.id);
    },
    async remove() {
      if (saved) await notes.remove(noteKey(saved));
      await drafts.discard(initial.id);
    },
  };
}
