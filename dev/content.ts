import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openSite } from '../backend/import/site/site';
import { CATALOG_PATH } from '../src/catalog/catalog';
import { runNode } from '../tools/run-node';
import { PROJECT_ROOT } from '../tools/source/packages';
import { publishStandInAudio } from './stand-in/audio';
import { publishStandInPacks } from './stand-in/packs';

/** Content that can be served without calling out. */
export interface DevContent {
  description: string;
  /** Brings the content up to date, and gives its folder. */
  prepare(): Promise<string>;
}

const cached = (name: string): string => join(PROJECT_ROOT, '.cache', name);

export const STAND_IN_FOLDER = cached('stand-in');

export const standInContent = (folder = STAND_IN_FOLDER): DevContent => ({
  description: "the stand-in: quran-json's ten translations, placeholder text for Kannada, and test tones for audio",
  async prepare() {
    const site = await openSite(folder);
    await publishStandInPacks(site);
    await publishStandInAudio(site);
    await site.writeCatalog();
    return folder;
  },
});

export const mirrorFolder = (): string => resolve(process.env.CONTENT_MIRROR || '../shared/upstream');

export const mirrorContent = (mirror: string): DevContent => ({
  description: `a copy of the real content, imported from the mirror in ${mirror}`,
  async prepare() {
    const folder = cached('mirror-content');
    const options = ['--mirror', mirror, '--out', folder, '--include-unstated', '--audio', 'all', '--quiet'];
    if (!(await runNode(['--import', 'tsx', 'backend/import/main.ts', ...options])))
      throw new Error(`The import from ${mirror} did not finish; its message is above.`);
    return folder;
  },
});

/** The most real content at hand. */
export function chooseContent(contentDir: string, mirror: string): DevContent {
  if (existsSync(join(contentDir, CATALOG_PATH)))
    return { description: `the content published in ${contentDir}`, prepare: async () => contentDir };
  return existsSync(mirror) ? mirrorContent(mirror) : standInContent();
}
