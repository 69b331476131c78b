import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packPath, type PackEntry } from '../../../src/catalog/pack-entry';
import type { TafsirPack } from '../../../src/catalog/tafsir-pack';
import type { TranslationPack } from '../../../src/catalog/translation-pack';
import type { WordsPack } from '../../../src/catalog/words-pack';
import { readIfPresent, writeWhole } from '../disk';
import type { ImportRun } from '../run';

export type CharacterCounts = Record<string, number>;

const CODE_POINTS = 0x110000;

export function countCharacters(texts: Iterable<string>): CharacterCounts {
  const counts = new Uint32Array(CODE_POINTS);
  const seen: number[] = [];
  for (const text of texts) {
    for (let at = 0; at < text.length; at++) {
      const code = text.codePointAt(at) as number;
      if (counts[code]++ === 0) seen.push(code);
      if (code > 0xffff) at++;
    }
  }
  return Object.fromEntries(seen.map((code) => [String.fromCodePoint(code), counts[code]]));
}

export const hasText = ({ kind }: PackEntry): boolean => ['translation', 'tafsir', 'words'].includes(kind);

async function readTexts(dir: string, entry: PackEntry): Promise<string[]> {
  const json = await readFile(join(dir, packPath(entry)), 'utf8');
  const pack = JSON.parse(json) as Partial<TranslationPack & TafsirPack & WordsPack>;
  return [pack.verses, pack.footnotes, pack.entries, pack.meanings].flatMap((texts = {}) => Object.values(texts));
}

/** Of everything in a published pack that a reader can see. Kept by the pack's hash, so each version is read once. */
export async function charactersOf(
  { site, cacheDir }: Pick<ImportRun, 'site' | 'cacheDir'>,
  entry: PackEntry,
): Promise<CharacterCounts> {
  const file = entry.sha256 && join(cacheDir, 'characters', `${entry.sha256}.json`);
  const kept = file && (await readIfPresent(file));
  if (kept) return JSON.parse(kept.toString()) as CharacterCounts;
  const counts = countCharacters(await readTexts(site.dir, entry));
  if (file) await writeWhole(file, JSON.stringify(counts));
  return counts;
}
