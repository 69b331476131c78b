import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chooseContent, standInContent } from '../../dev/content';
import { audioPath } from '../../src/catalog/audio-source';
import { parseCatalog } from '../../src/catalog/catalog';
import { packPath } from '../../src/catalog/pack-entry';
import { parseTranslationPack } from '../../src/catalog/translation-pack';
import { allVerses } from '../../src/quran/verse-key';

let root;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'quran-dev-'));
});
afterEach(() => rmSync(root, { recursive: true }));

test('development serves published content, else the mirror, else the stand-in', async () => {
  const [content, mirror] = [join(root, 'content'), join(root, 'mirror')];
  mkdirSync(content);
  expect(chooseContent(content, mirror).description).toMatch(/^the stand-in/);
  mkdirSync(mirror);
  expect(chooseContent(content, mirror).description).toContain(`the mirror in ${mirror}`);
  writeFileSync(join(content, 'catalog.json'), '{"packs":[]}');
  expect(await chooseContent(content, mirror).prepare()).toBe(content);
});

test('the stand-in covers every verse, and labels what is not real', async () => {
  await standInContent(root).prepare();
  const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));
  const { packs, audioSources } = parseCatalog(readJson('catalog.json'));

  const opened = packs.map((entry) => ({ ...entry, ...parseTranslationPack(readJson(packPath(entry))) }));
  expect(opened.map(({ language }) => language).join(' ')).toBe('bn en es fr id kn ru sv tr ur zh');
  expect(opened.filter(({ direction }) => direction === 'rtl').map(({ id }) => id)).toEqual(['ur-maududi']);
  const kannada = opened.find(({ language }) => language === 'kn');
  expect([kannada.label, ...Object.values(kannada.verses)].filter((text) => !text.includes('Placeholder'))).toEqual([]);

  expect(audioSources.map(({ kind }) => kind).sort()).toEqual(['recitation', 'recitation', 'translation']);
  for (const { id, label, sizeBytes } of audioSources) {
    expect(label).toMatch(/^Test tones/);
    expect(allVerses().reduce((sum, key) => sum + statSync(join(root, audioPath(id, key))).size, 0)).toBe(sizeBytes);
  }
});
