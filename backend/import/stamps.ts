import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { PackEntry } from '../../src/catalog/pack-entry';
import { PROJECT_ROOT, sha256 } from '../../tools/source/packages';
import { readIfPresent, writeWhole } from './disk';
import type { ImportRun } from './run';

/** What a published pack was made from, so that the next run need not make it again. */
export interface Stamp {
  inputs: string;
  sha256: PackEntry['sha256'];
  notes: string[];
}

const CODE_FOLDERS = ['backend/import', 'src/catalog'];
let codeHash: string | undefined;

function hashCode(): string {
  const files = CODE_FOLDERS.map((folder) => join(PROJECT_ROOT, folder)).flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  );
  const sources = files.filter((file) => file.endsWith('.ts')).sort();
  return sha256(sources.map((file) => readFileSync(file, 'utf8')).join());
}

/** The importer's own code counts as an input: a changed rule judges every source again. */
export const hashInputs = (files: readonly Uint8Array[], settings: unknown): string =>
  sha256(JSON.stringify([(codeHash ??= hashCode()), settings, files.map(sha256)]));

const stampFile = ({ cacheDir, site }: ImportRun, id: string): string =>
  join(cacheDir, 'stamps', sha256(resolve(site.dir)).slice(0, 16), `${id}.json`);

export async function readStamp(run: ImportRun, id: string): Promise<Stamp | undefined> {
  const data = await readIfPresent(stampFile(run, id));
  return data && (JSON.parse(data.toString()) as Stamp);
}

export const writeStamp = (run: ImportRun, id: string, stamp: Stamp): Promise<void> =>
  writeWhole(stampFile(run, id), JSON.stringify(stamp));
