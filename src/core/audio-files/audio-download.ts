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
  /** The source's version when the first file was asked for. */
  version: VersionSchema,
  wanted: VerseSetSchema,
  have: VerseSetSchema,
  /** Verses whose own file was absent or damaged, which does not stop the others. */
  lacking: VerseSetSchema,
  bytes: SizeSchema,
  /** Why downloading stopped. */
  failure: v.fallback(v.optional(v.picklist(FAILURES)), undefined),
});

/** What the device holds, and is to hold, of one source. */
export type AudioDownload = v.InferOutput<typeof AudioDownloadSchema>;

export type ChangeDownload = (change: (download: AudioDownload) => Partial<AudioDownload>) => void;

export const pendingVerses = ({ wanted, have, lacking }: AudioDownload): VerseSet =>
  without(wanted, union(have, lacking));

/** The reader cancelled it, or it does not fit. What it still lacks must then not hold up the next thing asked for. */
export const isGivenUp = (download: AudioDownload | undefined): boolean =>
  download?.failure === 'cancelled' || download?.failure === 'storage-full';

export function afterAsking(held: AudioDownload | undefined, source: AudioSource, added: VerseSet): AudioDownload {
  if (!held) return { source, version: source.version, wanted: added, have: [], lacking: [], bytes: 0 };
  const wanted = union(isGivenUp(held) ? held.have : held.wanted, added);
  return { ...held, source, wanted, lacking: [], failure: undefined };
}

const BASMALA = verseSet(FIRST_VERSE);

/** Surahs open with the recording of 1:1, so no download is of use offline without it. */
export const withBasmala = (verses: VerseSet): VerseSet => union(verses, BASMALA);

export function keptAfterRemoving({ wanted }: AudioDownload, verses: VerseSet): VerseSet {
  const rest = without(wanted, withBasmala(verses));
  return rest.length > 0 ? overlap(withBasmala(rest), wanted) : [];
}
