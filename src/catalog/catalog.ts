import * as v from 'valibot';
import { AudioSourceSchema, type AudioSource } from './audio-source';
import { PackEntrySchema, type PackEntry } from './pack-entry';

export const CATALOG_PATH = 'catalog.json';

export interface Catalog {
  packs: PackEntry[];
  audioSources: AudioSource[];
}

const ListsSchema = v.object({ packs: v.array(v.unknown()), audioSources: v.optional(v.array(v.unknown()), []) });

function understood<T>(schema: v.GenericSchema<unknown, T>, entries: unknown[]): T[] {
  return entries.flatMap((entry) => {
    const result = v.safeParse(schema, entry);
    return result.success ? [result.output] : [];
  });
}

/** Throws when `json` is no catalog. Skips entries that it does not understand, so a newer backend serves older apps. */
export function parseCatalog(json: unknown): Catalog {
  const { packs, audioSources } = v.parse(ListsSchema, json);
  return { packs: understood(PackEntrySchema, packs), audioSources: understood(AudioSourceSchema, audioSources) };
}
