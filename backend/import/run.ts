import type { Terms } from '../../src/catalog/fields';
import { AbsentError, messageOf, Refusal } from './errors';
import type { Outcome, Report } from './report';
import type { Site } from './site/site';
import type { Upstream } from './upstream/upstream';

/** What every step of an import is handed. */
export interface ImportRun {
  upstream: Upstream;
  site: Site;
  report: Report;
  /** Never served, and safe to delete. */
  cacheDir: string;
  includeUnstated: boolean;
  /** The ids and kinds to import. Without it, all are. */
  only?: readonly string[];
}

/** Imports one source if its terms allow, and reports the outcome. Never throws, so one source cannot stop the rest. */
export async function importSource(
  { site, report, includeUnstated, only }: ImportRun,
  { kind, id, terms }: { kind: string; id: string; terms: Terms },
  work: () => Promise<Pick<Outcome, 'status' | 'notes'>>,
): Promise<void> {
  if (only && !only.includes(id) && !only.includes(kind)) return;
  if (terms === 'unstated' && !includeUnstated) {
    const status = site.withdraw(id) ? 'withdrawn' : 'skipped';
    return report.add({ kind, id, status, notes: ['Its terms are unstated: it needs --include-unstated.'] });
  }
  try {
    report.add({ kind, id, ...(await work()) });
  } catch (error) {
    const status = error instanceof AbsentError ? 'absent' : error instanceof Refusal ? 'refused' : 'failed';
    const kept = site.pack(id);
    const notes = [...messageOf(error).split('\n'), ...(kept ? [`Version ${kept.version} stays published.`] : [])];
    report.add({ kind, id, status, notes });
  }
}
