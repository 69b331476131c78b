import fc from 'fast-check';
import { packFile, searchFolder } from '../../../src/core/downloads/pack-files';
import { settle } from '../../fakes/clock';
import { published, sampleText, sampleTranslation, siteOf, specificationOnly } from '../../fakes/site';
import { newPhone, startDownloads } from './start-downloads';

const first = sampleTranslation({ id: 'en-one' });
const second = sampleTranslation({ id: 'en-one', version: 2 });
const { entry } = first;
const half = Math.ceil(first.gzipped.length / 2);

async function started(...others: ReturnType<typeof published>[]) {
  const phone = newPhone({ ...second.files, ...siteOf(first, ...others) });
  const app = startDownloads(phone);
  await app.packs.loaded;
  const restart = async () => {
    app.kill();
    const next = startDownloads(phone);
    await settle();
    return next;
  };
  return { ...phone, ...app, restart };
}

test('a pack shows its progress, and cannot be opened before it is ready', async () => {
  const { packs, network, stateOf } = await started();
  const release = network.hold('', half);
  const done = packs.download(entry);
  await settle();
  expect(stateOf(entry)).toMatchObject({ status: 'downloading', progress: 0.5 });
  await expect(packs.open('translation', entry.id)).rejects.toThrow('not downloaded');
  release();
  await done;
  expect((await packs.open('translation', entry.id)).verses['2:255']).toBe(sampleText(entry.id, '2:255'));
});

test('a stalled download is shown as running through three retries', async () => {
  const { packs, network, clock, stateOf } = await started();
  network.hold();
  void packs.download(entry);
  await clock.advance(4 * 15_000 + 7_000 - 1);
  expect(stateOf(entry)!.status).toBe('downloading');
  await clock.advance(1);
  expect(stateOf(entry)!.status).toBe('failed');
  expect(network.requests).toHaveLength(4);
});

test("a backend with only the specification's fields works, even if its size is rough", async () => {
  const plain = specificationOnly(sampleTranslation({ id: 'kn-01' }));
  const { packs, stateOf } = await started(plain);
  await packs.download({ ...plain.entry, sizeBytes: 1000 });
  expect(stateOf(plain.entry)).toMatchObject({ status: 'ready', progress: 1 });
});

test('a file that failed its hash is asked for past every cache', async () => {
  const { packs, network, clock } = await started();
  network.served.set(`${first.path}.gz`, Buffer.alloc(first.gzipped.length));
  void packs.download(entry);
  await clock.advance(7000);
  expect(network.requests.map(({ headers }) => headers['Cache-Control'])).toEqual([undefined, 'no-cache']);
});

test('a cancelled download stays stopped across a restart, and resumes where it was', async () => {
  const { packs, network, restart } = await started();
  const release = network.hold('', half);
  void packs.download(entry);
  await settle();
  packs.cancel(entry);
  await settle();
  release();
  const app = await restart();
  expect(app.stateOf(entry)!.status).toBe('paused');
  await app.packs.resume(entry);
  expect(app.stateOf(entry)!.status).toBe('ready');
  expect(network.requests.map(({ headers }) => headers.Range)).toEqual([undefined, `bytes=${half}-`]);
});

test('a pack asked for offline arrives with the network, even after a restart', async () => {
  const { packs, network, restart } = await started();
  network.setOnline(false);
  await packs.download(entry);
  const app = await restart();
  expect(app.stateOf(entry)!.status).toBe('waiting');
  network.setOnline(true);
  await settle();
  expect(app.stateOf(entry)!.status).toBe('ready');
});

test('coming back to the app retries what the network broke, but not what the backend did', async () => {
  const broken = sampleTranslation({ id: 'fr-broken' }, { verses: { '1:1': '' } });
  const { packs, network, clock, stateOf, foreground } = await started(broken);
  await packs.download(broken.entry);
  const release = network.hold();
  void packs.download(entry);
  await clock.advance(100_000);
  release();
  network.requests.length = 0;
  foreground();
  await settle();
  expect([stateOf(entry)!.status, stateOf(broken.entry)!.status]).toEqual(['ready', 'failed']);
  expect(network.requests).toHaveLength(1);
});

test('the old version is read until the new one is verified, and then goes', async () => {
  const { packs, network, files, stateOf } = await started();
  await packs.download(entry);
  const release = network.hold('', half);
  void packs.download(second.entry);
  await settle();
  expect((await packs.open('translation', entry.id)).version).toBe(1);
  packs.cancel(entry);
  expect(stateOf(entry)).toMatchObject({ status: 'ready', entry });
  release();
  await packs.download(second.entry);
  expect(packs.peek('translation', entry.id)).toBeUndefined();
  expect((await packs.open('translation', entry.id)).version).toBe(2);
  expect([...files.contents.keys()]).toEqual([packFile(second.entry)]);
});

test('a failed update that the catalog has withdrawn is dropped on retrying', async () => {
  const { packs, catalog, stateOf } = await started();
  await packs.download(entry);
  await packs.download({ ...entry, version: 3 });
  expect(stateOf(entry)).toMatchObject({ status: 'unavailable', installed: entry });
  await catalog.load();
  await packs.resume(entry);
  expect(stateOf(entry)!.status).toBe('ready');
});

test('the old version is kept when the new one cannot be recorded', async () => {
  const { packs, files, ports } = await started();
  await packs.download(entry);
  ports.storage.failWrites('full');
  await packs.download(second.entry);
  expect(files.contents.has(packFile(entry))).toBe(true);
});

test.each([
  ['has gone', undefined],
  ['no longer parses', Buffer.from('{"id":')],
])('a pack whose file %s is fetched again', async (_, bytes) => {
  const { packs, files } = await started();
  await packs.download(entry);
  await files.remove(packFile(entry));
  if (bytes) await files.append(packFile(entry), bytes);
  await expect(packs.open('translation', entry.id)).rejects.toThrow();
  await settle();
  expect((await packs.open('translation', entry.id)).id).toBe(entry.id);
});

test('three translations stay in memory, and reading one for search displaces none', async () => {
  const all = ['aa', 'bb', 'cc', 'dd'].map((id) => sampleTranslation({ id }));
  const { packs } = await started(...all);
  for (const pack of all) await packs.download(pack.entry).then(() => packs.open('translation', pack.entry.id));
  expect((await packs.read('translation', 'aa')).id).toBe('aa');
  expect(all.map((pack) => packs.peek('translation', pack.entry.id)?.id)).toEqual([undefined, 'bb', 'cc', 'dd']);
});

test('a font comes with the first pack that needs it, and goes with the last, as does a search index', async () => {
  const font = published({ id: 'thaana', kind: 'font', language: 'dv' }, Buffer.from([0, 1, 0, 0]));
  const [one, two] = ['dv-one', 'dv-two'].map((id) => sampleTranslation({ id, fontId: 'thaana' }));
  const { packs, catalog, files } = await started(font, one, two);
  await catalog.load();
  await Promise.all([packs.download(one.entry), packs.download(two.entry)]);
  await files.append(`${searchFolder('dv-two')}/index`, Buffer.from('index'));
  await packs.remove(one.entry);
  expect(files.pathOf((await packs.open('font', 'thaana')).uri)).toBe(packFile(font.entry));
  await packs.remove(two.entry);
  expect([packs.getState(), files.contents.size]).toEqual([{}, 0]);
});

test('whatever is tapped and however fast, the last tap decides', async () => {
  const tap = fc.constantFrom('download', 'update', 'cancel', 'remove', 'offline', 'online');
  const taps = fc.array(fc.tuple(tap, fc.nat(150)), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(taps, fc.boolean(), async (steps, endsByRemoving) => {
      const { packs, network, files, clock, stateOf } = await started();
      const actions = {
        download: () => packs.download(entry),
        update: () => packs.download(second.entry),
        cancel: () => packs.cancel(entry),
        remove: () => packs.remove(entry),
        offline: () => network.setOnline(false),
        online: () => network.setOnline(true),
      };
      for (const [name, ticks] of steps) {
        void actions[name]();
        for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      }
      actions.online();
      void (endsByRemoving ? actions.remove() : actions.update());
      await clock.advance(7000);
      expect(stateOf(entry)?.status).toBe(endsByRemoving ? undefined : 'ready');
      expect([...files.contents.keys()]).toEqual(endsByRemoving ? [] : [packFile(second.entry)]);
    }),
    { numRuns: 150, seed: 3 },
  );
});
