import * as v from 'valibot';
import type { Catalog } from '../../catalog/catalog';
import { PackEntrySchema, type PackEntry, type PackKind } from '../../catalog/pack-entry';
import { FAILURES, type Failure } from './failure';

export type PackRef = Pick<PackEntry, 'kind' | 'id'>;

export const PackRecordSchema = v.object({
  /** The version last asked for. */
  entry: PackEntrySchema,
  /** The verified version on the device, which stays readable while another downloads. */
  installed: v.optional(PackEntrySchema),
  /** Why the last download stopped. */
  failure: v.fallback(v.optional(v.picklist(FAILURES)), undefined),
});

/** What is kept of a pack across restarts. */
export type PackRecord = v.InferOutput<typeof PackRecordSchema>;

/** A `waiting` pack goes on by itself when the network returns, and a `paused` one when the reader says so. */
export type PackStatus = 'downloading' | 'waiting' | 'paused' | 'ready' | 'failed' | 'unavailable';

export interface PackState extends PackRecord {
  status: PackStatus;
  /** From 0 to 1, as far as known since the app started. */
  progress: number;
}

/** By `packKey`. A pack that was never asked for, or was removed, is absent. */
export type PacksState = Readonly<Record<string, PackState>>;

const STATUS_AFTER: Partial<Record<Failure, PackStatus>> = {
  offline: 'waiting',
  cancelled: 'paused',
  unavailable: 'unavailable',
};

export const statusAfter = (failure: Failure): PackStatus => STATUS_AFTER[failure] ?? 'failed';

export const packKey = ({ kind, id }: PackRef): string => `${kind}/${id}`;

export const packState = (packs: PacksState, ref: PackRef): PackState | undefined => packs[packKey(ref)];

export const isComplete = ({ entry, installed }: PackRecord): boolean => installed?.version === entry.version;

export function statusOf(record: PackRecord, running: boolean): PackStatus {
  if (isComplete(record)) return 'ready';
  if (record.failure) return statusAfter(record.failure);
  return running ? 'downloading' : 'waiting';
}

/** The packs of a kind that can be opened. */
export const installedPacks = (packs: PacksState, kind: PackKind): PackEntry[] =>
  Object.values(packs).flatMap(({ installed }) => (installed?.kind === kind ? [installed] : []));

/** The packs of a kind that have been asked for, whatever became of them. */
export const heldPacks = (packs: PacksState, kind: PackKind): PackEntry[] =>
  Object.values(packs).flatMap(({ entry }) => (entry.kind === kind ? [entry] : []));

export const packsOfKind = (catalog: Catalog | undefined, kind: PackKind): PackEntry[] =>
  catalog?.packs.filter((entry) => entry.kind === kind) ?? [];

export const findPack = (catalog: Catalog | undefined, { kind, id }: PackRef): PackEntry | undefined =>
  catalog?.packs.find((entry) => entry.kind === kind && entry.id === id);

/** What downloading it costs the reader. */
export const wireBytes = ({ gzip, sizeBytes }: PackEntry): number => gzip?.sizeBytes ?? sizeBytes;
