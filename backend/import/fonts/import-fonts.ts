import type { PackEntry } from '../../../src/catalog/pack-entry';
import { listSome, messageOf } from '../errors';
import { importPacks } from '../import-packs';
import type { ImportRun } from '../run';
import { charactersOf, hasText } from './characters';
import { uncovered } from './coverage';
import { fontJob } from './font-pack';
import { fontFor, FONTS } from './fonts';

const codeOf = (character: string): string =>
  `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;

async function chooseFont(run: ImportRun, entry: PackEntry): Promise<void> {
  const { kind, id } = entry;
  try {
    const counts = await charactersOf(run, entry);
    const font = fontFor(counts);
    run.site.amendPack(id, { fontId: font?.id });
    const boxes = uncovered(counts, font).map(codeOf).sort();
    if (boxes.length > 0) run.report.progress(`Readers of ${id} may see boxes: no font has ${listSome(boxes)}`);
  } catch (error) {
    run.report.add({ kind, id, status: 'failed', notes: [`Its font could not be chosen: ${messageOf(error)}`] });
  }
}

/** Names the font of every pack in the catalog, publishes those fonts, and withdraws any that no pack needs. */
export async function importFonts(run: ImportRun): Promise<void> {
  const { site, report } = run;
  for (const entry of site.catalog().packs.filter(hasText)) await chooseFont(run, entry);

  const { packs } = site.catalog();
  const needed = new Set(packs.map(({ fontId }) => fontId));
  // A pack that --only names must not be published without its font.
  await importPacks({ ...run, only: undefined }, FONTS.filter(({ id }) => needed.has(id)).map(fontJob));
  for (const { kind, id } of packs) {
    if (kind === 'font' && !needed.has(id) && site.withdraw(id)) report.add({ kind, id, status: 'withdrawn' });
  }
}
