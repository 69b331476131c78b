import { v5 as nameBasedUuid } from 'uuid';
import { timeText } from '../records/entry';
import type { Favourite } from '../records/favourites';
import { isBlank, isTooLong, NOTE_LIMIT, type Note } from '../records/note';
import type { Contents } from './contents';

/** Changing this would make every earlier import look new. */
const ID_NAMESPACE = '6f1d4c1e-8a57-4b0c-9d3e-52a7c0b9e114';

/** The same parts always give the same id, so a second import knows a note even after it was edited here. */
export const derivedId = (...parts: (string | number)[]): string => nameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);

/** The rest of the text; else as much as fits up to a space; else as much as fits. */
const PART = new RegExp(`[^]{1,${NOTE_LIMIT}}$|[^]{${NOTE_LIMIT / 2},${NOTE_LIMIT - 1}}\\s|[^]{${NOTE_LIMIT}}`, 'gu');

/** Adds a note, as several in a row if it is too long for one. */
export function addNote({ notes, remarks }: Contents, note: Note): void {
  if (isBlank(note.body)) return;
  if (!isTooLong(note.body)) return void notes.push(note);
  remarks.push({ kind: 'split', subject: note.verseKey });
  note.body.match(PART)?.forEach((body, part) => {
    const later = (time: string): string => timeText(Date.parse(time) + part);
    const times = { createdAt: later(note.createdAt), updatedAt: later(note.updatedAt) };
    if (!isBlank(body)) notes.push({ ...note, ...times, id: derivedId(note.id, part), body });
  });
}

export const foreignNote = ({ verseKey, createdAt }: Favourite, body: string): Note => ({
  id: derivedId(verseKey, body),
  verseKey,
  target: 'arabic',
  packId: null,
  body,
  createdAt,
  updatedAt: createdAt,
});
