import type { PackJob } from '../../../../backend/import/import-packs';
import { createMirror } from '../../../../backend/import/upstream/mirror';
import { mirrorFolder } from '../../../../dev/content';

export const mirror = createMirror(mirrorFolder());

/** Each job's pack by its id, as the app's parser reads it. */
export async function buildPacks<T>(jobs: PackJob[], parse: (json: unknown) => T): Promise<Record<string, T>> {
  const packs = {};
  for (const job of jobs) packs[job.id] = parse(JSON.parse((await job.build(await job.read())).render(1)));
  return packs;
}

/** The highest sum of any stretch of `gains`. */
export function bestStretch(gains: number[]): number {
  let total = 0;
  return Math.max(0, ...gains.map((gain) => (total = Math.max(0, total + gain))));
}
