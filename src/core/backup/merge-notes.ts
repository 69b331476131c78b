import { noteIdOf, noteKey, saysTheSame, type Note } from '../records/note';
import type { NoteReading, Notes } from '../records/notes';
import { leftOut, type Remark } from './contents';
import { derivedId } from './imported-notes';

type Verdict = 'store' | 'same' | 'older' | 'both' | 'unknown';

function judge(incoming: Note, reading: NoteReading | undefined): Verdict {
  if (!reading || reading.status === 'absent') return 'store';
  if (reading.status === 'failed') return 'unknown';
  if (reading.status !== 'read' || reading.value.verseKey !== incoming.verseKey) return 'both';
  const here = reading.value;
  if (saysTheSame(here, incoming)) return 'same';
  if (noteKey(here) !== noteKey(incoming)) return 'both';
  if (here.updatedAt > incoming.updatedAt) return 'older';
  // A note that was edited here as well may hold words that the file's later text lacks.
  const losesNothing = here.updatedAt === here.createdAt || incoming.body.includes(here.body);
  return here.updatedAt < incoming.updatedAt && losesNothing ? 'store' : 'both';
}

/** The notes to store so that the device has all that the file has, and loses no text of its own. */
export async function mergeNotes(notes: Notes, file: readonly Note[]): Promise<{ notes: Note[]; remarks: Remark[] }> {
  const entries = await notes.list();
  const idsHere = new Set(entries.map(noteIdOf));
  const idsInFile = new Set(file.map(({ id }) => id));
  const shared = entries.filter((entry) => idsInFile.has(noteIdOf(entry)));
  const readings = await notes.read(shared.map(({ key }) => key));
  const known = new Map(shared.map((entry, index) => [noteIdOf(entry), readings[index]]));
  const merged = { notes: [] as Note[], remarks: [] as Remark[] };

  function store(note: Note): void {
    merged.notes.push(note);
    idsHere.add(note.id);
    known.set(note.id, { status: 'read', value: note });
  }

  function storeCopy(note: Note): void {
    const id = derivedId(note.id, note.verseKey, note.body);
    if (idsHere.has(id) || idsInFile.has(id)) return;
    store({ ...note, id });
    merged.remarks.push({ kind: 'both', subject: note.verseKey });
  }

  for (const note of file) {
    const verdict = judge(note, known.get(note.id));
    if (verdict === 'store') store(note);
    if (verdict === 'both') storeCopy(note);
    if (verdict === 'older') merged.remarks.push({ kind: 'older', subject: note.verseKey });
    if (verdict === 'unknown') merged.remarks.push(leftOut(`${note.verseKey} ${note.body}`));
  }
  return merged;
}
