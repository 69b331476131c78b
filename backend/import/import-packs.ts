import pLimit from 'p-limit';
import type { Terms } from '../../src/catalog/fields';
import type { PackKind } from '../../src/catalog/pack-entry';
import type { Outcome } from './report';
import { importSource, type ImportRun } from './run';
import { hasPackFiles, type PackDraft } from './site/pack-files';
import { hashInputs, readStamp, writeStamp } from './stamps';

export interface PackJob {
  kind: PackKind;
  /** Unique among packs of every kind. */
  id: string;
  terms: Terms;
  /** Whatever the pack depends on, other than the files and the importer's code. Must be JSON. */
  settings?: unknown;
  read(): Promise<Buffer[]>;
  /** Called only when an input has changed. Throws `Refusal` for a source that is not fit. */
  build(files: Buffer[]): BuiltPack | Promise<BuiltPack>;
}

export interface BuiltPack extends PackDraft {
  /** Lines for the report. */
  notes?: string[];
}

// While one pack is parsed, others compress on zlib's threads. More would only cost memory.
const PACKS_AT_ONCE = 3;

async function importPack(run: ImportRun, job: PackJob): Promise<Pick<Outcome, 'status' | 'notes'>> {
  const files = await job.read();
  const inputs = hashInputs(files, job.settings);
  const listed = run.site.pack(job.id);
  const stamp = await readStamp(run, job.id);
  if (listed && stamp?.inputs === inputs && stamp.sha256 === listed.sha256 && hasPackFiles(run.site.dir, listed)) {
    return { status: 'unchanged', notes: stamp.notes };
  }

  const { notes = [], ...draft } = await job.build(files);
  const { sha256 } = await run.site.publishPack(draft);
  await writeStamp(run, job.id, { inputs, sha256, notes });
  return { status: sha256 === listed?.sha256 ? 'unchanged' : 'published', notes };
}

/** Reads, builds, publishes and reports each pack. */
export async function importPacks(run: ImportRun, jobs: readonly PackJob[]): Promise<void> {
  const limit = pLimit(PACKS_AT_ONCE);
  await Promise.all(jobs.map((job) => limit(() => importSource(run, job, () => importPack(run, job)))));
}
