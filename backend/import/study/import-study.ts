import { importPacks } from '../import-packs';
import type { ImportRun } from '../run';
import { meaningsJobs } from './meanings';
import { tafsirJobs } from './tafsirs';
import { timingsJobs } from './timings';

export const importStudy = (run: ImportRun): Promise<void> =>
  importPacks(run, [...tafsirJobs(run.upstream), ...meaningsJobs(run.upstream), ...timingsJobs(run.upstream)]);
