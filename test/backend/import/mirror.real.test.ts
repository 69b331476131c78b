import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { decodeQul } from '../../../backend/import/formats/qul';
import { SOURCES } from '../../../backend/import/translations/import-translations';
import { mirrorFolder } from '../../../dev/content';
import { packPath, type PackEntry } from '../../../src/catalog/pack-entry';
import { verseTranslation } from '../../../src/catalog/translation-text';
import { parsePack } from '../../../src/core/downloads/parse-pack';
import { allVerses, parseVerseKey } from '../../../src/quran/verse-key';
import { sha256 } from '../../../tools/source/packages';
import { createWorkshop, temporaryFolder } from './editions';

const fromMirror = (path: string) => readFileSync(join(mirrorFolder(), path));
const AUDIT: Record<string, string>[] = parse(fromMirror('audit.tsv'), {
  delimiter: '\t',
  quote: false,
  columns: true,
});
const FIT = AUDIT.filter(({ status }) => status === 'default' || status === 'alt');
const idOf = (edition: string) => SOURCES.find(({ key }) => key === edition).id;

const shop = createWorkshop();
let output: string;

beforeAll(() => {
  const options = [
    '--mirror',
    mirrorFolder(),
    '--out',
    shop.out,
    '--cache',
    temporaryFolder(),
    '--include-unstated',
    '--audio',
    'none',
  ];
  output = execFileSync(process.execPath, ['--import', 'tsx', 'backend/import/main.ts', ...options], {
    encoding: 'utf8',
  });
}, 900_000);

/** Key, text and footnotes, read without the importer's parsers. */
async function upstreamRows({ source, path }: Record<string, string>): Promise<string[][]> {
  const file = fromMirror(path);
  if (source === 'QUL copy') return Object.entries(await decodeQul(file)).map(([key, { t }]) => [key, t]);
  const row =
    source === 'Tanzil' ? /^\ufeff?(\d+)\|(\d+)\|([^\r\n]*)/gm : /^\d+,(\d+),(\d+),"((?:[^"]|"")*)","((?:[^"]|"")*)"/gm;
  return [...file.toString().matchAll(row)].map(([, surah, verse, ...cells]) => [
    `${surah}:${verse}`,
    ...cells.map((cell) => (source === 'Tanzil' ? cell : cell.replaceAll('""', '"'))),
  ]);
}

test('the audit’s fit editions are published: 62 languages on stated terms, and 80 in all', () => {
  const translations = shop.catalog().packs.filter(({ kind }) => kind === 'translation');
  const languages = (packs: PackEntry[]) => new Set(packs.map(({ language }) => language.split('-')[0])).size;
  expect(translations.map(({ id }) => id)).toEqual(FIT.map(({ edition }) => idOf(edition)).sort());
  expect(languages(translations.filter(({ credit }) => credit.terms !== 'unstated'))).toBe(62);
  expect(languages(translations)).toBe(80);
});

test('editions with shifted or empty verses are refused, and the verses named', () => {
  expect(output).toMatch(/refused +translation ta-omar\n.*21:1, 22:1.*112:1/);
  expect(output).toMatch(/refused +translation aa-hamza\n.*3:65-74\n.*35:11-43/);
  expect(output).toMatch(/refused +translation pl-bielawskiego\n.*17:32-80/);
  expect(output).toMatch(/refused +translation lg-foundation\n.*Empty: 11:123, 12:111/);
});

test('every pack opens in the app, and costs at most 40% of its size on the wire', () => {
  for (const entry of shop.catalog().packs) {
    if (entry.kind === 'font') continue;
    const zipped = readFileSync(join(shop.out, `${packPath(entry)}.gz`));
    const json = gunzipSync(zipped);
    expect([sha256(zipped), sha256(json)]).toEqual([entry.gzip.sha256, entry.sha256]);
    expect(parsePack(entry.kind, entry, json.toString()).id).toBe(entry.id);
    expect([entry.id, zipped.length <= 0.4 * json.length]).toEqual([entry.id, true]);
  }
}, 300_000);

test.each([
  ['dutch_center', '29:5'],
  ['gujarati_omari', '3:30'],
  ['punjabi_arif', '4:174'],
  ['croatian_rwwad', '98:1'],
  ['japanese_saeedsato', '37:67'],
  ['oromo_ababor', '5:103'],
  ['vietnamese_rwwad', '89:4'],
  ['Korean/Korean', '40:45'],
])('%s %s is unavailable', (edition, key) => {
  expect(verseTranslation(shop.pack(idOf(edition)), parseVerseKey(key))).toEqual({ available: false });
});

test.each(FIT)('$edition keeps its text, words and footnotes in every verse', async (audited) => {
  const pack = shop.pack(idOf(audited.edition));
  expect(shop.entry(pack.id)).toMatchObject({ direction: audited.direction, preferred: audited.status === 'default' });

  for (const [, one, other] of audited.defects.matchAll(/(\d+:\d+)=(\d+:\d+)/g)) {
    const shown = [one, other].map((key) => verseTranslation(pack, parseVerseKey(key)));
    expect([one, shown.some((verse) => !verse.available || verse.group)]).toEqual([one, true]);
  }

  const rows = await upstreamRows(audited);
  expect(rows.map(([key]) => key).sort()).toEqual(allVerses().sort());
  // Uyghur joins verse numbers with a tatweel, and Indonesian labels two footnotes with a "b".
  const letters = (text: string) => text.replace(/\d b\]|[\s\p{N}\p{P}\u00ad\u0640\u200d]/gu, '');
  const faulty = rows.filter(([key, text, footnotes = '']) => {
    const shown = verseTranslation(pack, parseVerseKey(key));
    if (!shown.available) return false;
    const notes = new Map(shown.parts.flatMap((part) => (part.kind === 'footnote' ? [[part.label, part.text]] : [])));
    return (
      pack.verses[key] !== text ||
      (footnotes.trim() && pack.footnotes[key] !== footnotes) ||
      (shown.text !== text && letters(shown.text) !== letters(text)) ||
      letters([...notes.values()].join('')).length !== letters(footnotes).length ||
      /\[\p{Nd}+\]/u.test(shown.text) ||
      (/number-prefix=62\d\d/.test(audited.defects) && /^\p{Nd}+[.)]/u.test(shown.text))
    );
  });
  expect(faulty).toEqual([]);
});
