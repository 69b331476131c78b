import * as v from 'valibot';
import type { Bookmarks } from '../bookmark/bookmark';
import { TimeSchema } from '../records/entry';
import type { Favourite } from '../records/favourites';
import type { Note } from '../records/note';
import type { Settings } from '../settings/settings';

/** Something in a file that is imported in another form, or not at all. `subject` says which. */
export interface Remark {
  readonly kind:
    'range' | 'tags' | 'page' | 'split' | 'both' | 'older' | 'replaced' | 'otherMushaf' | 'unusedTag' | 'leftOut';
  readonly subject: string;
}

/** What a file holds, whichever app wrote it. */
export interface Contents {
  readonly favourites: Favourite[];
  readonly notes: Note[];
  readonly bookmark: Partial<Bookmarks>;
  readonly settings: Partial<Settings>;
  readonly remarks: Remark[];
}

export type JsonObject = Record<string, unknown>;

export interface FileFormat {
  recognises(file: JsonObject): boolean;
  /** `now` dates the records that carry no date. */
  read(file: JsonObject, now: string): Contents;
}

export type Refusal = 'tooLarge' | 'notText' | 'damaged' | 'foreign' | 'newer';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  constructor(readonly refusal: Refusal) {
    super(`The file cannot be imported: ${refusal}`);
  }
}

const SUBJECT_LENGTH = 120;

export const leftOut = (item: unknown): Remark => ({
  kind: 'leftOut',
  subject: (typeof item === 'string' ? item : JSON.stringify(item)).slice(0, SUBJECT_LENGTH),
});

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const listOf = (value: unknown): unknown[] => (value === undefined || value === null ? [] : [value].flat());

/** Contents with no records yet, which list the file's parts other than the `known` ones. */
export function startContents(file: JsonObject, known: readonly string[]): Contents {
  const unknown = Object.keys(file).filter((name) => !known.includes(name) && listOf(file[name]).length > 0);
  return { favourites: [], notes: [], bookmark: {}, settings: {}, remarks: unknown.map(leftOut) };
}

/** The items that fit the schema. The others are listed, so that one bad record hides no other. */
export function readItems<T>(items: unknown, schema: v.GenericSchema<unknown, T>, { remarks }: Contents): T[] {
  return listOf(items).flatMap((item) => {
    const parsed = v.safeParse(schema, item);
    if (!parsed.success) remarks.push(leftOut(item));
    return parsed.success ? [parsed.output] : [];
  });
}

export const NumberSchema = v.union([v.number(), v.pipe(v.string(), v.digits(), v.transform(Number))]);

export const MillisecondsSchema = v.pipe(
  v.number(),
  v.transform((ms) => new Date(ms).toJSON()),
  TimeSchema,
);

/** Tools that re-save JSON may change a time's zone or drop its fraction. */
export const IsoTimeSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), MillisecondsSchema);
