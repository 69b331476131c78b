import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { contentCommand, type Surroundings } from '../../../backend/import/command';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { parseCatalog } from '../../../src/catalog/catalog';
import { packPath } from '../../../src/catalog/pack-entry';
import { parseTranslationPack } from '../../../src/catalog/translation-pack';

export type Verses = Record<string, string>;

export const ENGLISH = quranJsonVerses('en');

export const rowsOf = (verses: Verses) => Object.entries(verses).map(([key, text]) => ({ key, text }));

export const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

export const quranEncNotice = (version: string) => `Translation Info:\n# A fixture (v${version}-csv.1)`;

export const asQuranEnc = (verses: Verses, version = '1.0.0', footnotes: Verses = {}) =>
  [
    `${quoted(quranEncNotice(version))},,,,`,
    'id,sura,aya,translation,footnotes',
    ...rowsOf(verses).map(({ key, text }, at) =>
      [at + 1, ...key.split(':'), quoted(text), quoted(footnotes[key] ?? '')].join(),
    ),
  ].join('\n');

export const TANZIL_NOTICE = '# A fixture\n#  Last Update: May 1, 2020';

export const asTanzil = (verses: Verses) =>
  [...rowsOf(verses).map(({ key, text }) => `${key.replace(':', '|')}|${text}`), '', TANZIL_NOTICE].join('\n');

export const asSheet = (verses: Verses, delimiter = ',') =>
  [['surah', 'verse', 'text'], ...rowsOf(verses).map(({ key, text }) => [...key.split(':'), quoted(text)])]
    .map((cells) => cells.join(delimiter))
    .join('\n');

export const quranEncPath = (key: string, version: string) => `quranenc.com/downloads/csv/${key}_v${version}-csv.1.csv`;

const folders: string[] = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function temporaryFolder() {
  folders.unshift(mkdtempSync(join(tmpdir(), 'content-')));
  return folders[0];
}

/** An empty place to run `npm run content` in. It has no network but the one handed in. */
export function createWorkshop(network: Partial<Surroundings> = {}) {
  const root = temporaryFolder();
  const out = join(root, 'content');
  const readJson = (path: string) => JSON.parse(readFileSync(join(out, path), 'utf8'));
  const catalog = () => parseCatalog(readJson('catalog.json'));
  const entry = (id: string) => catalog().packs.find((pack) => pack.id === id);

  return {
    out,
    mirror: join(root, 'mirror'),
    catalog,
    entry,
    pack: (id: string) => parseTranslationPack(readJson(packPath(entry(id)))),
    write(path: string, data: string | Buffer) {
      mkdirSync(dirname(join(root, path)), { recursive: true });
      writeFileSync(join(root, path), data);
      return join(root, path);
    },
    remove: (path: string) => rmSync(join(root, path), { recursive: true }),
    /** Changes when a file is written again, even with the same bytes. */
    files: () =>
      Object.fromEntries(
        readdirSync(out, { recursive: true, encoding: 'utf8' })
          .map((path) => [path, statSync(join(out, path))] as const)
          .filter(([, stats]) => stats.isFile())
          .map(([path, { ino, mtimeMs, size }]) => [path, [ino, mtimeMs, size].join()]),
      ),
    async run(...args: string[]) {
      const lines: string[] = [];
      const code = await contentCommand(['--out', out, '--cache', join(root, 'cache'), ...args], {
        fetch: () => Promise.reject(new Error('This test has no network')),
        gapMs: 0,
        backoffMs: 1,
        ...network,
        print: (line) => lines.push(line),
      });
      return { code, output: lines.join('\n') };
    },
  };
}
