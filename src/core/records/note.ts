import * as v from 'valibot';
import { IdSchema, VerseKeySchema } from '../../catalog/fields';
import { entryKey, NOTE_PREFIX, TimeSchema, type Entry } from './entry';
import type { Format } from './format';

export const NOTE_LIMIT = 2000;

/** In code points, so that an emoji or a rare letter counts as one. */
export const noteLength = (body: string): number => Array.from(body).length;

export const isTooLong = (body: string): boolean => body.length > NOTE_LIMIT && noteLength(body) > NOTE_LIMIT;

/** Keyboards for Arabic and Indian scripts leave invisible marks behind. */
export const isBlank = (body: string): boolean => !/[^\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/.test(body);

export const NoteSchema = v.object({
  id: IdSchema,
  verseKey: VerseKeySchema,
  target: v.picklist(['arabic', 'translation']),
  packId: v.nullable(v.string()),
  body: v.string(),
  createdAt: TimeSchema,
  updatedAt: TimeSchema,
});

export type Note = v.InferOutput<typeof NoteSchema>;

export const NOTE_FORMAT: Format<Note> = { version: 1, schema: NoteSchema };

export const noteKey = (note: Pick<Note, 'id' | 'verseKey' | 'createdAt'>): string =>
  `${entryKey(NOTE_PREFIX, note)}/${note.id}`;

export const noteIdOf = ({ key }: Entry): string => key.slice(key.lastIndexOf('/') + 1);

type Wording = Pick<Note, 'body' | 'target' | 'packId'>;

export const saysTheSame = (a: Wording, b: Wording): boolean =>
  a.body === b.body && a.target === b.target && a.packId === b.packId;
