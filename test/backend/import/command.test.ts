import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { sha256 } from '../../../tools/source/packages';
import { asQuranEnc, asSheet, asTanzil, createWorkshop, ENGLISH, quranEncNotice, quranEncPath } from './editions';

const URDU = quranJsonVerses('ur');
const URDU_FILE = 'mirror/tanzil.net/trans/ur.maududi';
const FOOTNOTES = { '1:1': '[1] A footnote,\r\non two lines. ' };

function withMirror() {
  const shop = createWorkshop();
  const release = (key: string, version: string, verses = ENGLISH) =>
    shop.write(`mirror/${quranEncPath(key, version)}`, asQuranEnc(verses, version, FOOTNOTES));
  release('english_saheeh', '1.0.9');
  shop.write(URDU_FILE, asTanzil(URDU));
  return { ...shop, release, publish: () => shop.run('--mirror', shop.mirror, '--only', 'translation') };
}

describe('from a mirror', () => {
  test('--quiet gives just the totals', async () => {
    const shop = withMirror();
    const { output } = await shop.run('--mirror', shop.mirror, '--only', 'en-saheeh,kn-hamza', '--quiet');
    expect(output.trim().split('\n')).toEqual([
      '1 published',
      '1 absent: kn-hamza',
      expect.stringMatching(/^In the catalog/),
    ]);
  });

  test('publishes what is sound, text unchanged, and reports the rest', async () => {
    const shop = withMirror();
    shop.release('english_rwwad', '1.0.0', { ...ENGLISH, '2:2': '' });
    const { code, output } = await shop.publish();

    expect(code).toBe(0);
    expect(output).toMatch(/refused +translation en-rwwad\n +Empty: 2:2/);
    expect(output).toMatch(/absent +translation kn-hamza/);
    expect(output).toMatch(/skipped +translation ko-choi\n.*--include-unstated/);
    expect(shop.catalog().packs.map(({ id }) => id)).toEqual(['en-saheeh', 'noto-nastaliq-urdu', 'ur-maududi']);
    expect(shop.pack('en-saheeh')).toMatchObject({
      version: 1,
      verses: ENGLISH,
      footnotes: FOOTNOTES,
      credit: { publisher: 'QuranEnc.com', upstreamVersion: '1.0.9', notice: quranEncNotice('1.0.9'), terms: 'open' },
    });

    const [json, zipped] = ['', '.gz'].map((end) =>
      readFileSync(join(shop.out, `translations/ur-maududi/v1.json${end}`)),
    );
    expect(gunzipSync(zipped).equals(json)).toBe(true);
    expect(shop.entry('ur-maududi')).toMatchObject({
      direction: 'rtl',
      languageName: 'اردو',
      languageEnglishName: 'Urdu',
      preferred: false,
      credit: { terms: 'non-commercial' },
      sizeBytes: json.length,
      sha256: sha256(json),
      gzip: { sizeBytes: zipped.length, sha256: sha256(zipped) },
    });
  });

  test('a second run writes nothing, with its cache or without', async () => {
    const shop = withMirror();
    await shop.publish();
    const files = shop.files();
    expect((await shop.publish()).output).toContain('3 unchanged');
    shop.remove('cache');
    expect((await shop.publish()).output).toContain('3 unchanged');
    expect(shop.files()).toEqual(files);
  });

  test('changed text gets a new version beside the old, less any wrong verse', async () => {
    const shop = withMirror();
    await shop.publish();
    const { 'catalog.json': _, 'catalog.json.gz': __, ...packFiles } = shop.files();
    shop.release('english_saheeh', '1.0.10', { ...ENGLISH, '1:1': ENGLISH['30:33'] });

    expect((await shop.publish()).output).toContain('Withheld. Same text as a different verse: 1:1, 30:33');
    const pack = shop.pack('en-saheeh');
    expect(pack).toMatchObject({ version: 2, withheld: ['1:1', '30:33'] });
    expect([pack.verses['1:1'], pack.footnotes]).toEqual([undefined, undefined]);
    expect(shop.entry('ur-maududi').version).toBe(1);
    expect(shop.files()).toMatchObject(packFiles);
  });

  test('a pack stays listed when its source goes away or goes bad', async () => {
    const shop = withMirror();
    await shop.publish();
    const files = shop.files();
    shop.remove(URDU_FILE);
    shop.write(`mirror/${quranEncPath('english_saheeh', '2.0.0')}`, '<html></html>');
    expect((await shop.publish()).output.match(/Version 1 stays published/g)).toHaveLength(2);
    expect(shop.files()).toEqual(files);
  });

  test('a file that cannot be written fails its own pack alone, and the run', async () => {
    const shop = withMirror();
    shop.write('content/translations/en-saheeh', 'in the way');
    expect(await shop.publish()).toMatchObject({ code: 1, output: expect.stringContaining('1 failed: en-saheeh') });
    expect(shop.catalog().packs.map(({ id }) => id)).toEqual(['noto-nastaliq-urdu', 'ur-maududi']);
  });
});

describe('a translator’s own file', () => {
  const add = (file: string, id = 'own', language = 'en_gb') => [
    '--add',
    file,
    '--id',
    id,
    '--language',
    language,
    '--translator',
    'A translator',
  ];

  test('is published, outlives later runs, and can be withdrawn', async () => {
    const shop = withMirror();
    expect((await shop.run(...add(shop.write('own.csv', asSheet(ENGLISH, ';'))))).code).toBe(0);
    await shop.publish();
    expect(shop.pack('own')).toMatchObject({
      language: 'en-GB',
      verses: ENGLISH,
      credit: { author: 'A translator', terms: 'own' },
    });
    expect(shop.entry('own')).toMatchObject({ preferred: true, languageEnglishName: 'British English' });

    await shop.run('--withdraw', 'own');
    expect(shop.entry('own')).toBeUndefined();
    expect(shop.files()).toHaveProperty(['translations/own/v1.json']);
  });

  test('fails the run when refused, and passes once its fault is withheld', async () => {
    const shop = createWorkshop();
    const args = add(shop.write('own.txt', asTanzil({ ...ENGLISH, '2:2': '' })), 'own', 'en');
    expect((await shop.run(...args)).code).toBe(1);
    expect(shop.files()).toEqual({});
    expect((await shop.run(...args, '--withhold', '2:2')).code).toBe(0);
    expect(shop.pack('own').withheld).toEqual(['2:2']);
    expect(shop.entry('own').preferred).toBe(false);
  });

  test('is refused under a language that is written the other way', async () => {
    const shop = createWorkshop();
    const { output } = await shop.run(...add(shop.write('own.csv', asSheet(URDU)), 'own', 'hi'));
    expect(output).toContain('not in the usual script of "hi"');
  });

  test('two runs at once both end up in the catalog', async () => {
    const shop = createWorkshop();
    const file = shop.write('own.csv', asSheet(ENGLISH));
    await Promise.all(['one', 'two'].map((id) => shop.run(...add(file, id))));
    expect(shop.catalog().packs.map(({ id }) => id)).toEqual(['one', 'two']);
  });

  test.each([
    [add('x.csv', '../up'), /needs --id/],
    [add('x.csv', 'EN-Saheeh'), /belongs to a listed source/],
    [add('x.csv', 'own', 'Kannada'), /needs --language/],
    [[...add('x.csv'), '--withhold', '1:9'], /"1:9" is not a verse/],
    [['--id', 'own'], /needs --add/],
    [['--mirror', 'no-such-folder'], /is not a folder/],
    [['--miror', '.'], /Unknown option/],
  ])('%j stops before anything is written', async (args, message) => {
    const shop = createWorkshop();
    await expect(shop.run(...args)).rejects.toThrow(message);
    expect(existsSync(shop.out)).toBe(false);
  });
});
