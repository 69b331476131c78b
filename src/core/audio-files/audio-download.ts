import * as v from 'valibot';
import { AudioSourceSchema } from '../../catalog/audio-source';
import { SizeSchema, VersionSchema } from '../../catalog/fields';
import { sum } from '../../quran/numbers';
import { VERSE_COUNT } from '../../quran/verse-key';
import { FAILURES } from '../downloads/failure';
import { union, without, type VerseSet } from './verse-set';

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
  bytesBySurah: v.record(v.string(), SizeSchema),
  /** Why downloading stopped. */
  failure: v.fallback(v.optional(v.picklist(FAILURES)), undefined),
});

/** What the device holds, and is to hold, of one source. */
export type AudioDownload = v.InferOutput<typeof AudioDownloadSchema>;

export type ChangeDownload = (change: (download: AudioDownload) => Partial<AudioDownload>) => void;

export const pendingVerses = ({ wanted, have, lacking }: AudioDownload): VerseSet =>
  without(wanted, union(have, lacking));

export const storedBytes = ({ bytesBySurah }: AudioDownload): number => sum(Object.values(bytesBySurah));
