import * as v from 'valibot';
import { AudioSourceSchema, type AudioSource } from '../../catalog/audio-source';
import { SizeSchema, VersionSchema } from '../../catalog/fields';
import { FIRST_VERSE, VERSE_COUNT } from '../../quran/verse-key';
import { FAILURES } from '../downloads/failure';
import { overlap, union, verseSet, without, type VerseSet } from './verse-set';

const IndexSchema = v.pipe(SizeSchema, v.maxValue(VERSE_COUNT));
const VerseSetSchema = v.array(v.tuple([IndexSchema, IndexSchema]));

export const AudioDownloadSchema = v.object({
  source: AudioSourceSchema,
  /** The source's version when the first file, or the last update, was asked for. */
  version: VersionSchema,
  wanted: VerseSetSchema,
  have: VerseSetSchema,
  /** Verses whose own file was absent or damaged, which does not stop the others. */
  lacking: VerseSetSchema,
  /** An unfinished update: the version before it, and the verses still to be fetched anew. */
  renewal: v.optional(v.object({ from: VersionSchema, verses: VerseSetSchema })),
  bytes: SizeSchema,
  /** Why downloading stopped. */
  failure: v.fallback(v.optional(v.picklist(FAILURES)), undefined),
});

/** What the device holds, and is to hold, of one source. */
export type AudioDownload = v.InferOutput<typeof AudioDownloadSchema>;

export type ChangeDownload = (change: (download: AudioDownload) => Partial<AudioDownload>) => void;

/** Those on the device, less the ones that an update has yet to replace. */
export const finishedVerses = ({ have, renewal }: AudioDownload): VerseSet => without(have, renewal?.verses ?? []);

export const pendingVerses = (download: AudioDownload): VerseSet =>
  without(download.wanted, union(finishedVerses(download), download.lacking));

/** The reader cancelled it, or it does not fit. What it still lacks must then not hold up the next thing asked for. */
export const isGivenUp = (download: AudioDownload | undefined): boolean =>
  download?.failure === 'cancelled' || download?.failure === 'storage-full';

/** An unfinished update goes back to its earlier version, so that it is offered again. */
const withoutRest = ({ renewal, ...held }: AudioDownload): AudioDownload => ({
  ...held,
  wanted: held.have,
  version: renewal?.from ?? held.version,
});

export function afterAsking(held: AudioDownload | undefined, source: AudioSource, added: VerseSet): AudioDownload {
  if (!held) return { source, version: source.version, wanted: added, have: [], lacking: [], bytes: 0 };
  const base = isGivenUp(held) ? withoutRest(held) : held;
  return { ...base, source, wanted: union(base.wanted, added), lacking: [], failure: undefined };
}

/** What is left of an update once `done` is fetched or removed. */
export function renewalAfter({ renewal }: AudioDownload, done: VerseSet): AudioDownload['renewal'] {
  const verses = without(renewal?.verses ?? [], done);
  return renewal && verses.length > 0 ? { ...renewal, verses } : undefined;
}

const BASMALA = verseSet(FIRST_VERSE);

/** Surahs open with the recording of 1:1, so no download is of use offline without it. */
export const withBasmala = (verses: VerseSet): VerseSet => union(verses, BASMALA);

export function keptAfterRemoving({ wanted }: AudioDownload, verses: VerseSet): VerseSet {
  const rest = without(wanted, withBasmala(verses));
  return rest.length > 0 ? overlap(withBasmala(rest), wanted) : [];
}
