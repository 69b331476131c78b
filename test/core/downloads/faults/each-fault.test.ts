import { gzipSync } from 'node:zlib';
import { MAX_CATALOG_BYTES } from '../../../../src/core/catalog/fetch-catalog';
import { MAX_FILE_BYTES } from '../../../../src/core/downloads/transfer';
import { fingerprint, published, sampleTranslation, specificationOnly } from '../../../fakes/site';
import { startFaultyServer, type Fault, type FaultyServer } from './faulty-server';
import { startTrial } from './trial';

const pack = sampleTranslation({ id: 'en-one' });
const plain = specificationOnly(pack);
const half = pack.gzipped.length >> 1;
const always = (fault: Fault): Fault[] => Array(10).fill(fault);

let server: FaultyServer;
beforeAll(async () => void (server = await startFaultyServer()));
afterAll(() => server.close());

describe('a broken connection', () => {
  test.each(['cut', 'quiet-cut', 'stall'] as const)('%s halfway: no byte is fetched twice', async (type) => {
    const trial = startTrial(server, pack);
    expect(await trial.download([{ type, at: half }])).toMatchObject({ status: 'ready' });
    expect(server.offsets).toEqual([0, half]);
    expect(server.bytesRead).toBe(pack.gzipped.length);
    expect(trial.holds()).toBe(true);
    expect(trial.fileNames()).toEqual(['v1.json']);
  });

  test('a file cut at any byte resumes from that byte', async () => {
    const bytes = pack.gzipped.subarray(0, 200);
    for (let at = 0; at < bytes.length; at++) {
      const { app, phone } = startTrial(server, pack);
      Object.assign(server, { files: { small: bytes }, faults: [{ type: 'cut', at }] });
      await app().transfer({ from: 'small', to: 'small', expected: fingerprint(bytes) });
      expect(server.offsets).toEqual([0, at]);
      expect(phone.files.contents.get('small')!.equals(bytes)).toBe(true);
    }
  });

  test('a trickle that takes minutes is never cut', async () => {
    expect(await startTrial(server, pack).download([{ type: 'trickle' }])).toMatchObject({ status: 'ready' });
    expect(server.offsets).toEqual([0]);
  });

  test('a download that is cut again and again but gains ground gets through', async () => {
    expect(await startTrial(server, pack).download(always({ type: 'cut', at: 100 }))).toMatchObject({
      status: 'ready',
    });
    expect(server.offsets).toHaveLength(11);
  });

  test.each<Fault>([
    { type: 'no-answer' },
    { type: 'stall', at: 0 },
    { type: 'hang-up' },
    { type: 'status', status: 500 },
  ])('%j is retried three times with backoff, then fails and can be resumed', async (fault) => {
    const trial = startTrial(server, pack);
    const state = await trial.download([{ type: 'cut', at: half }, ...always(fault)]);
    expect(state).toMatchObject({ status: 'failed', failure: 'unreachable', installed: undefined });
    expect(trial.pauses).toEqual([1000, 2000, 4000]);
    expect(await trial.download()).toMatchObject({ status: 'ready' });
    expect(server.offsets).toEqual([0, half, half, half, half]);
  });
});

describe('a wrong answer', () => {
  test('404 makes the pack unavailable, with no retry', async () => {
    const trial = startTrial(server, pack);
    expect(await trial.download([{ type: 'status', status: 404 }])).toMatchObject({ status: 'unavailable' });
    expect(server.offsets).toHaveLength(1);
  });

  test.each<Fault>([{ type: 'ignore-range' }, { type: 'wrong-range' }, { type: 'status', status: 416 }])(
    '%j in answer to Range starts the file again, even with no hash to tell',
    async (fault) => {
      const trial = startTrial(server, plain);
      await trial.download([{ type: 'cut', at: half }, fault]);
      expect(trial.holds()).toBe(true);
    },
  );

  test.each(['portal', 'unlabelled-portal'] as const)('%s: it is named, and spoils nothing', async (type) => {
    const trial = startTrial(server, pack);
    const state = await trial.download([{ type: 'cut', at: half }, ...always({ type })]);
    expect(state).toMatchObject({ status: 'failed', failure: 'portal' });
    expect(await trial.download()).toMatchObject({ status: 'ready' });
    expect(server.offsets.at(-1)).toBe(half);
  });

  // Same length, and different on both sides of the cut: joined halves would parse.
  const changed = { ...plain, bytes: Buffer.from(plain.bytes.toString().replaceAll('Sample', 'Second')) };

  test.each([
    ['honours If-Range', { type: 'none' }, true],
    ['ignores If-Range', { type: 'ignore-if-range' }, true],
    ['sends no ETag', { type: 'none' }, false],
  ] as const)('a file changed midway is never spliced when the server %s', async (_, fault, sendsEtags) => {
    const trial = startTrial(server, plain);
    server.sendsEtags = sendsEtags;
    await trial.download([{ type: 'cut', at: half }, ...always({ type: 'hang-up' })]);
    server.files[plain.path] = changed.bytes;
    await trial.download([fault]);
    expect(trial.holds(changed)).toBe(true);
  });

  test('one spoiled byte is noticed, and the file fetched again', async () => {
    const trial = startTrial(server, pack);
    await trial.download([{ type: 'flip', at: 4 }]);
    expect(server.offsets).toEqual([0, 0]);
    expect(trial.holds()).toBe(true);
  });
});

describe('a bad pack', () => {
  const wrong = '0'.repeat(64);
  const listedAs = (fields: object) => ({ ...pack, entry: { ...pack.entry, ...fields } });
  const gzippedAs = (bytes: Buffer) => ({
    ...listedAs({ gzip: fingerprint(bytes) }),
    files: { [`${pack.path}.gz`]: bytes },
  });

  test.each([
    ['a wrong hash of the gzip', listedAs({ gzip: { ...pack.entry.gzip, sha256: wrong } })],
    ['a wrong hash of the JSON', listedAs({ sha256: wrong })],
    ['a wrong hash and no gzip', listedAs({ sha256: wrong, gzip: undefined })],
    ['a size past the limit', listedAs({ sizeBytes: MAX_FILE_BYTES + 1 })],
    ['a gzip bomb', gzippedAs(gzipSync(Buffer.alloc(40_000_000)))],
    ['no gzip in its gzip file', gzippedAs(pack.bytes)],
    ['half its JSON', published({ id: 'en-one' }, pack.bytes.subarray(0, 5000))],
    ['a verse missing', sampleTranslation({ id: 'en-one' }, { verses: { '2:255': undefined } })],
    ["another pack's text", published({ id: 'fr-other' }, pack.bytes)],
  ])('with %s fails as damaged and leaves no file', async (_, bad) => {
    const trial = startTrial(server, bad);
    expect(await trial.download()).toMatchObject({ status: 'failed', failure: 'damaged', installed: undefined });
    expect(trial.fileNames()).toEqual([]);
    expect(server.offsets.length).toBeLessThanOrEqual(2);
  });

  test.each([
    ['its listed size', pack, pack.gzipped.length],
    ['the limit', plain, MAX_FILE_BYTES],
  ])('without end is cut off at %s', async (_, endless, limit) => {
    const trial = startTrial(server, endless);
    expect(await trial.download(always({ type: 'endless' }))).toMatchObject({ failure: 'damaged' });
    expect(server.bytesRead).toBeLessThanOrEqual(2 * (limit + 2 ** 20));
    expect(trial.fileNames()).toEqual([]);
  });
});

describe('a bad catalog', () => {
  const body = (text: string): Fault => ({ type: 'body', body: Buffer.from(text) });

  test.each([
    ['is oversized', body(JSON.stringify({ packs: [], padding: 'x'.repeat(MAX_CATALOG_BYTES) })), 'damaged'],
    ['has no end', { type: 'endless' }, 'damaged'],
    ['is half a JSON text', body('{"packs":['), 'damaged'],
    ['has only unreadable packs', body('{"packs":[{"id":1}]}'), 'damaged'],
    ['has no list of packs', body('{"error":"Try later"}'), 'damaged'],
    ["is a portal's page", { type: 'portal' }, 'portal'],
    ['stalls', { type: 'stall', at: 10 }, 'unreachable'],
    ['is not there', { type: 'status', status: 404 }, 'unavailable'],
  ] as const)('that %s is named, and the cached one stays', async (_, fault, failure) => {
    const { catalog } = startTrial(server, pack).app();
    await catalog.load();
    server.faults = always(fault);
    expect((await catalog.refresh())!.packs).toEqual([pack.entry]);
    expect(catalog.client.getQueryState(catalog.query.queryKey)!.error).toMatchObject({ failure });
  });

  test('cannot name a path outside the downloads', async () => {
    const { catalog } = startTrial(server, pack).app();
    const ids = ['../notes', 'a/../../b', '..', '/abs', 'a\\b', '%2e%2e', pack.entry.id];
    server.faults = [body(JSON.stringify({ packs: ids.map((id) => ({ ...pack.entry, id })) }))];
    expect((await catalog.load())!.packs).toEqual([pack.entry]);
  });
});

describe('the device', () => {
  test('a disk known to be too full is reported before any request', async () => {
    const trial = startTrial(server, pack);
    trial.phone.files.capacity = pack.bytes.length;
    expect(await trial.download()).toMatchObject({ status: 'failed', failure: 'storage-full' });
    expect(server.offsets).toEqual([]);
  });

  test.each([
    ['downloading', half],
    ['unpacking', pack.bytes.length],
  ])('a disk that fills while %s loses the partial file', async (_, capacity) => {
    const trial = startTrial(server, pack);
    expect(await trial.download([{ type: 'disk-fills', capacity }])).toMatchObject({ failure: 'storage-full' });
    expect(trial.fileNames()).toEqual([]);
    trial.phone.files.capacity = Infinity;
    expect(await trial.download()).toMatchObject({ status: 'ready' });
  });

  test('an app killed midway goes on from what it had written', async () => {
    const trial = startTrial(server, { ...pack, entry: { ...pack.entry, gzip: undefined } });
    await trial.download([{ type: 'kill', at: 150_000 }]);
    expect(server.offsets[1]).toBeGreaterThan(150_000 - 32 * 1024);
    expect(trial.holds()).toBe(true);
  });
});
