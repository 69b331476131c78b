import * as v from 'valibot';
import { parseVerseKey, verseIndex, type VerseKey } from '../../quran/verse-key';
import { BULK_PREFIX } from '../ports/storage';

export const FAVOURITE_PREFIX = `${BULK_PREFIX}favourite/`;
export const NOTE_PREFIX = `${BULK_PREFIX}note/`;

/** As `toISOString` writes a time, so that texts sort as their times do. */
export const TimeSchema = v.pipe(
  v.string(),
  v.check((text) => text.length === 24 && new Date(text).toJSON() === text),
);

export const timeText = (ms: number): string => new Date(ms).toISOString();

/** What a record's storage key tells. The keys are the only index, so no index can disagree with the records. */
export interface Entry {
  readonly key: string;
  readonly createdAt: string;
  readonly verseKey: VerseKey;
}

export const entryKey = (prefix: string, { createdAt, verseKey }: Omit<Entry, 'key'>): string =>
  `${prefix}${createdAt}/${verseKey}`;

export function parseEntry(key: string): Entry | undefined {
  const [, , createdAt, verse = ''] = key.split('/');
  const verseKey = parseVerseKey(verse);
  return verseKey && !Number.isNaN(Date.parse(createdAt)) ? { key, createdAt, verseKey } : undefined;
}

export type Order = 'date' | 'quran';

/** An imported range has one date for all its verses, which then stand in their own order. */
function newestFirst(a: Entry, b: Entry): number {
  if (a.createdAt === b.createdAt) return verseIndex(a.verseKey) - verseIndex(b.verseKey);
  return a.createdAt > b.createdAt ? -1 : 1;
}

/** Newest first, or from Al-Fatihah on with each verse's oldest first. `entries` must come oldest first. */
export function sortEntries(entries: readonly Entry[], order: Order): Entry[] {
  if (order === 'date') return [...entries].reverse().sort(newestFirst);
  const byVerse: Entry[][] = [];
  for (const entry of entries) (byVerse[verseIndex(entry.verseKey)] ??= []).push(entry);
  return byVerse.flat();
}
