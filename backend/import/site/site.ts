import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import * as v from 'valibot';
import { AudioSourceSchema, type AudioSource } from '../../../src/catalog/audio-source';
import { CATALOG_PATH, parseCatalog, type Catalog } from '../../../src/catalog/catalog';
import { PackEntrySchema, type PackEntry } from '../../../src/catalog/pack-entry';
import { readIfPresent, writeWhole } from '../disk';
import { writePackFiles, type PackDraft } from './pack-files';

/** The folder that the backend serves. What its catalog lists stays listed until it is replaced or withdrawn. */
export interface Site {
  readonly dir: string;
  /** The catalog as it would be written now. */
  catalog(): Catalog;
  pack(id: string): PackEntry | undefined;
  publishPack(draft: PackDraft): Promise<PackEntry>;
  /** Changes what the catalog says about a published pack, and none of its files. */
  amendPack(id: string, fields: Pick<PackEntry, 'fontId' | 'preferred'>): void;
  /** Call it once the recordings are in place. */
  listAudioSource(source: AudioSource): void;
  /** Takes a pack or audio source out of the catalog. Its files stay, for downloads under way. */
  withdraw(id: string): boolean;
  /** Readers see nothing of a run until this. */
  writeCatalog(): Promise<void>;
}

function readCatalog(file: string, text: string | undefined): Catalog {
  try {
    return parseCatalog(text === undefined ? { packs: [] } : JSON.parse(text));
  } catch (cause) {
    throw new Error(`${file} is not a catalog. Restore it, or delete it to start a new one`, { cause });
  }
}

const byId = <T extends { id: string }>(items: T[]): Map<string, T> => new Map(items.map((item) => [item.id, item]));

const sorted = <T extends { id: string }>(items: Map<string, T>): T[] =>
  [...items.values()].sort((a, b) => (a.id < b.id ? -1 : 1));

export async function openSite(dir: string): Promise<Site> {
  const file = join(dir, CATALOG_PATH);
  let written = (await readIfPresent(file))?.toString();
  const published = readCatalog(file, written);
  const packs = byId(published.packs);
  const audioSources = byId(published.audioSources);
  const catalog = (): Catalog => ({ packs: sorted(packs), audioSources: sorted(audioSources) });

  return {
    dir,
    catalog,
    pack: (id) => packs.get(id),
    async publishPack(draft) {
      const { id, kind } = draft.entry;
      const listed = packs.get(id);
      if (listed && listed.kind !== kind) throw new Error(`The id ${id} belongs to a ${listed.kind} pack`);
      const entry = await writePackFiles(dir, draft, listed);
      packs.set(id, entry);
      return entry;
    },
    amendPack(id, fields) {
      packs.set(id, v.parse(PackEntrySchema, { ...packs.get(id), ...fields }));
    },
    listAudioSource(source) {
      audioSources.set(source.id, v.parse(AudioSourceSchema, source));
    },
    withdraw: (id) => packs.delete(id) || audioSources.delete(id),
    async writeCatalog() {
      // A first run that published nothing must not leave what looks like a site.
      if (written === undefined && packs.size + audioSources.size === 0) return;
      const text = JSON.stringify(catalog());
      const zipped = gzipSync(text, { level: 9 });
      if (!(await readIfPresent(`${file}.gz`))?.equals(zipped)) await writeWhole(`${file}.gz`, zipped);
      if (text !== written) await writeWhole(file, text);
      written = text;
    },
  };
}
