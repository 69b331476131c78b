import { entryKey, NOTE_PREFIX, type Entry } from '../records/entry';
import { noteIdOf, noteKey, saysTheSame, type Note } from '../records/note';
import type { NoteReading, Notes } from '../records/notes';
import { leftOut, type Remark } from './contents';
import { derivedId } from './imported-notes';

type Verdict = 'store' | 'same' | 'older' | 'both' | 'unknown';

interface Merged {
  readonly notes: Note[];
  readonly replacements: Note[];
  readonly remarks: Remark[];
}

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

const beginningOf = (note: Omit<Entry, 'key'>): string => entryKey(NOTE_PREFIX, note);

/** Those of `incoming` that `entries` hold under another id, as when a backed-up draft was then saved unchanged. */
async function findTwins(notes: Notes, entries: readonly Entry[], incoming: readonly Note[]): Promise<Set<Note>> {
  const beginnings = new Set(incoming.map(beginningOf));
  const begunAlike = entries.filter((entry) => beginnings.has(beginningOf(entry)));
  const readings = await notes.read(begunAlike.map(({ key }) => key));
  const here = readings.flatMap((reading) => (reading.status === 'read' ? [reading.value] : []));
  const hasTwin = (note: Note): boolean =>
    here.some((other) => saysTheSame(other, note) && beginningOf(other) === beginningOf(note));
  return new Set(incoming.filter(hasTwin));
}

/** The notes to store so that the device has all that the file has, and loses no text of its own. */
export async function mergeNotes(notes: Notes, file: readonly Note[]): Promise<Merged> {
  const entries = await notes.list();
  const idsHere = new Set(entries.map(noteIdOf));
  const idsInFile = new Set(file.map(({ id }) => id));
  const shared = entries.filter((entry) => idsInFile.has(noteIdOf(entry)));
  const readings = await notes.read(shared.map(({ key }) => key));
  const known = new Map(shared.map((entry, index) => [noteIdOf(entry), readings[index]]));
  const sharedIds = new Set(known.keys());
  const onlyHere = entries.filter((entry) => !idsInFile.has(noteIdOf(entry)));
  const onlyInFile = file.filter(({ id }) => !idsHere.has(id));
  const twins = await findTwins(notes, onlyHere, onlyInFile);
  const merged: Merged = { notes: [], replacements: [], remarks: [] };

  function store(note: Note): void {
    if (sharedIds.has(note.id)) {
      merged.replacements.push(note);
      merged.remarks.push({ kind: 'replaced', subject: note.verseKey });
    } else merged.notes.push(note);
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
    if (twins.has(note)) continue;
    const verdict = judge(note, known.get(note.id));
    if (verdict === 'store') store(note);
    if (verdict === 'both') storeCopy(note);
    if (verdict === 'older') merged.remarks.push({ kind: 'older', subject: note.verseKey });
    if (verdict === 'unknown') merged.remarks.push(leftOut(`${note.verseKey} ${note.body}`));
  }
  return merged;
}
