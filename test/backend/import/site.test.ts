import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { importPacks, type PackJob } from '../../../backend/import/import-packs';
import { createReport } from '../../../backend/import/report';
import type { PackDraft } from '../../../backend/import/site/pack-files';
import { openSite } from '../../../backend/import/site/site';
import { createMirror } from '../../../backend/import/upstream/mirror';
import { temporaryFolder } from './editions';

const draft = (text: string, id = 'pack'): PackDraft => ({
  entry: { id, kind: 'tafsir', language: 'en', label: 'A pack' },
  render: (version) => JSON.stringify({ version, text }),
});

let dir: string;
beforeEach(() => {
  dir = temporaryFolder();
});

const fileOf = (version: number) => join(dir, `tafsirs/pack/v${version}.json`);
const textOf = (version: number) => JSON.parse(readFileSync(fileOf(version), 'utf8')).text;

async function publish(text: string) {
  const site = await openSite(dir);
  const { version } = await site.publishPack(draft(text));
  await site.writeCatalog();
  return version;
}

test('a run that stops before the catalog leaves the old site, and its versions are never reused', async () => {
  await publish('first');
  await (await openSite(dir)).publishPack(draft('interrupted'));
  expect((await openSite(dir)).pack('pack').version).toBe(1);

  expect(await publish('third')).toBe(3);
  expect([1, 2, 3].map(textOf)).toEqual(['first', 'interrupted', 'third']);
  expect(gunzipSync(readFileSync(join(dir, 'catalog.json.gz')))).toEqual(readFileSync(join(dir, 'catalog.json')));
});

test('going back to an earlier text is a new version, so that readers are offered it', async () => {
  expect([await publish('a'), await publish('b'), await publish('b'), await publish('a')]).toEqual([1, 2, 2, 3]);
});

test('lost files come back under their version only with the same bytes', async () => {
  await publish('a');
  rmSync(join(dir, 'tafsirs'), { recursive: true });
  expect([await publish('a'), textOf(1)]).toEqual([1, 'a']);
  rmSync(join(dir, 'tafsirs'), { recursive: true });
  expect(await publish('b')).toBe(2);
});

test('a damaged catalog stops the run instead of being replaced', async () => {
  writeFileSync(join(dir, 'catalog.json'), '{"packs":');
  await expect(openSite(dir)).rejects.toThrow(/is not a catalog/);
});

test('an id cannot leave its folder', async () => {
  await expect((await openSite(dir)).publishPack(draft('a', '../pack'))).rejects.toThrow(/Invalid format/);
});

describe('importing a pack', () => {
  async function run(job: Partial<PackJob>, includeUnstated = false) {
    const [site, report] = [await openSite(dir), createReport(() => {})];
    const defaults: PackJob = {
      kind: 'tafsir',
      id: 'pack',
      terms: 'open',
      read: async () => [],
      build: () => draft('a'),
    };
    await importPacks({ site, report, includeUnstated, upstream: createMirror(dir), cacheDir: join(dir, '.cache') }, [
      { ...defaults, ...job },
    ]);
    await site.writeCatalog();
    return [report.outcomes[0].status, site.catalog().packs.length];
  }

  test('builds it again only when an input changed or a file is gone', async () => {
    const build = jest.fn(() => draft('a'));
    const builds = async (job: Partial<PackJob>) => (await run({ ...job, build })) && build.mock.calls.splice(0).length;
    const read = async () => [Buffer.from('new')];
    expect([await builds({}), await builds({}), await builds({ read }), await builds({ read, settings: 1 })]).toEqual([
      1, 0, 1, 1,
    ]);
    rmSync(`${fileOf(1)}.gz`);
    expect(await builds({ read, settings: 1 })).toBe(1);
  });

  test('lists a source of unstated terms only while asked to', async () => {
    expect(await run({ terms: 'unstated' })).toEqual(['skipped', 0]);
    expect(await run({ terms: 'unstated' }, true)).toEqual(['published', 1]);
    expect(await run({ terms: 'unstated' })).toEqual(['withdrawn', 0]);
    expect((await openSite(dir)).catalog().packs).toEqual([]);
  });
});
