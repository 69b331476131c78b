import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import * as v from 'valibot';
import { IdSchema } from '../../../src/catalog/fields';
import { PackEntrySchema, packPath, type PackEntry } from '../../../src/catalog/pack-entry';
import { sha256 } from '../../../tools/source/packages';
import { listIfPresent, readIfPresent, writeWhole } from '../disk';

/** A pack that has no version yet. */
export interface PackDraft {
  entry: Omit<PackEntry, 'version' | 'sizeBytes' | 'sha256' | 'gzip'>;
  /** The file's content. It must be the same for the same version. */
  render(version: number): string | Uint8Array;
}

const compress = promisify(gzip);
// Level 9 takes over twice as long on Indic text to save 1%. With one large chunk, zlib never waits for the main thread.
const GZIP = { level: 7, chunkSize: 1 << 20 };

export const hasPackFiles = (dir: string, entry: PackEntry): boolean =>
  ['', '.gz'].every((suffix) => existsSync(join(dir, packPath(entry) + suffix)));

/** Writes the draft as the next version, unless the latest one already holds the same bytes. */
export async function writePackFiles(dir: string, draft: PackDraft, listed?: PackEntry): Promise<PackEntry> {
  v.parse(IdSchema, draft.entry.id);
  const fileOf = (version: number): string => join(dir, packPath({ ...draft.entry, version }));
  const render = (version: number): Buffer => Buffer.from(draft.render(version));

  // An interrupted run, or a withdrawal, leaves versions on disk that the catalog does not list.
  const onDisk = (await listIfPresent(dirname(fileOf(1)))).map((name) => /^v(\d+)\.\w+(\.gz)?$/.exec(name)?.[1] ?? 0);
  let version = Math.max(1, listed?.version ?? 0, ...onDisk.map(Number));
  let data = render(version);
  const latest = await readIfPresent(fileOf(version));
  const taken = latest || listed?.version === version || existsSync(`${fileOf(version)}.gz`);
  if (taken && !(latest?.equals(data) ?? listed?.sha256 === sha256(data))) data = render(++version);

  const file = fileOf(version);
  if (!existsSync(file)) await writeWhole(file, data);
  // Another zlib may compress differently, and a published file must not change.
  let zipped = await readIfPresent(`${file}.gz`);
  if (!zipped) await writeWhole(`${file}.gz`, (zipped = await compress(data, GZIP)));

  return v.parse(PackEntrySchema, {
    ...draft.entry,
    version,
    sizeBytes: data.length,
    sha256: sha256(data),
    gzip: { sizeBytes: zipped.length, sha256: sha256(zipped) },
  });
}
