import { charactersOf, hasText } from '../../../../backend/import/fonts/characters';
import { uncovered } from '../../../../backend/import/fonts/coverage';
import { FONTS } from '../../../../backend/import/fonts/fonts';
import { openSite, type Site } from '../../../../backend/import/site/site';
import { mirrorContent, mirrorFolder } from '../../../../dev/content';
import { temporaryFolder } from '../editions';

let site: Site;

beforeAll(async () => {
  site = await openSite(process.env.CONTENT_DIR || (await mirrorContent(mirrorFolder()).prepare()));
}, 900_000);

test('each font goes to the languages that need it, and weighs under 260 kB', () => {
  const { packs } = site.catalog();
  const fonts = packs.filter(({ kind }) => kind === 'font');
  const languagesOf = (id: string) => new Set(packs.filter(({ fontId }) => fontId === id).map((pack) => pack.language));
  expect(Object.fromEntries(fonts.map(({ id }) => [id, [...languagesOf(id)].join(' ')]))).toEqual({
    'noto-naskh-arabic': 'ckb kmr-Arab ps sd ug',
    'noto-nastaliq-urdu': 'ur',
    'noto-sans-ethiopic': 'am',
    'noto-sans-khmer': 'km',
    'noto-sans-nko': 'nqo',
    'noto-sans-sinhala': 'si',
    'noto-sans-thaana': 'dv',
    'noto-serif': 'ak dag ff ha mos yo',
  });
  expect(fonts.filter(({ gzip }) => gzip.sizeBytes > 260_000)).toEqual([]);
});

test('every character of every verse, footnote, tafsir and word meaning has a font', async () => {
  const packs = site.catalog().packs.filter(hasText);
  const cacheDir = temporaryFolder();
  const boxes = {};
  for (const entry of packs) {
    const font = FONTS.find(({ id }) => id === entry.fontId);
    const characters = uncovered(await charactersOf({ site, cacheDir }, entry), font);
    if (characters.length > 0) boxes[entry.id] = characters;
  }
  expect(packs.length).toBeGreaterThan(130);
  // Two Ethiopic commas in a Latin text, which a system that has any Ethiopic font draws.
  expect(boxes).toEqual({ 'om-ababor': ['\u1363'] });
}, 300_000);
