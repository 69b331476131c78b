import { statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_ROOT } from '../../tools/source/packages';
import { importAudio } from './audio/import-audio';
import { AUDIO_OPTIONS, planAudio, type AudioPlan } from './audio/plan';
import { importFonts } from './fonts/import-fonts';
import { createReport, type Status } from './report';
import type { ImportRun } from './run';
import { lockSite } from './site/lock';
import { openSite } from './site/site';
import { importStudy } from './study/import-study';
import { summarise } from './summary';
import { importTranslations } from './translations/import-translations';
import { importOwnFile, OWN_FILE_OPTIONS, planOwnFile } from './translations/own-file';
import { createLiveUpstream, type LiveOptions } from './upstream/live';
import { createMirror } from './upstream/mirror';
import { USAGE } from './usage';

const OPTIONS = {
  out: { type: 'string', default: join(PROJECT_ROOT, 'content') },
  cache: { type: 'string', default: join(PROJECT_ROOT, '.cache', 'content') },
  mirror: { type: 'string' },
  'include-unstated': { type: 'boolean', default: false },
  only: { type: 'string', multiple: true },
  withdraw: { type: 'string', multiple: true },
  quiet: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h' },
  ...OWN_FILE_OPTIONS,
  ...AUDIO_OPTIONS,
} as const;

export interface Surroundings extends Omit<LiveOptions, 'cacheDir' | 'progress'> {
  print(line: string): void;
}

async function importUpstreams(run: ImportRun, audio: AudioPlan): Promise<void> {
  await importTranslations(run);
  await Promise.all([importStudy(run), importAudio(run, audio)]);
}

function withdraw({ site, report }: ImportRun, id: string): void {
  const kind = site.pack(id)?.kind ?? 'audio';
  if (kind === 'font') throw new Error(`${id} is a font. It goes with the last pack that needs it.`);
  if (!site.withdraw(id)) throw new Error(`The catalog does not list ${id}`);
  report.add({ kind, id, status: 'withdrawn' });
}

/** `npm run content`. Gives the exit code. */
export async function contentCommand(args: string[], { print, ...network }: Surroundings): Promise<number> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) {
    print(USAGE);
    return 0;
  }
  const { out, mirror, cache: cacheDir } = values;
  if (mirror !== undefined && !statSync(mirror, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--mirror "${mirror}" is not a folder`);
  }
  const ownFile = planOwnFile(values);
  const byHand = ownFile !== undefined || values.withdraw !== undefined;
  const stray = ['only', ...Object.keys(AUDIO_OPTIONS)].find((name) => name in values);
  if (byHand && stray) throw new Error(`--${stray} does not go with --add or --withdraw. Run it separately.`);
  const audio = await planAudio(values);
  const only = values.only?.flatMap((list) => list.split(/[\s,]+/)).filter(Boolean);

  const unlock = await lockSite(out, () => print(`Waiting for another run to release ${out}`));
  try {
    const site = await openSite(out);
    const report = createReport(print, values.quiet);
    const upstream =
      mirror === undefined
        ? createLiveUpstream({ ...network, cacheDir: join(cacheDir, 'downloads'), progress: report.progress })
        : createMirror(mirror);
    const run = { upstream, site, report, cacheDir, only, includeUnstated: values['include-unstated'] };

    for (const id of values.withdraw ?? []) withdraw(run, id);
    if (ownFile) await importOwnFile(run, ownFile);
    if (!byHand) await importUpstreams(run, audio);
    await importFonts(run);
    await site.writeCatalog();
    print(summarise(report.outcomes, site.catalog()));

    const unknown = only?.find((name) => !report.outcomes.some(({ id, kind }) => name === id || name === kind));
    if (unknown) throw new Error(`--only names ${unknown}, which is not a source or a kind`);
    // Upstreams always hold some unfit editions. A file that was asked for by name has to get through.
    const failures: Status[] = ownFile ? ['failed', 'refused'] : ['failed'];
    return report.outcomes.some(({ status }) => failures.includes(status)) ? 1 : 0;
  } finally {
    await unlock();
  }
}
