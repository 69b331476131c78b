import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { ask, createSite, FILES, PACK, PACK_GZIP, PRIVATE, RECORDING, SCRIPT } from './site';

const BROWSER = { 'accept-encoding': 'gzip, deflate, br' };
const OTHER_ORIGIN = { origin: 'https://app.example.org' };

/** What the app needs of any server. `start` takes the folders and gives `{ port, stop }`. */
export function backendContract(start) {
  let site, server;
  const get = (...args) => ask(server.port, ...args);

  beforeAll(async () => {
    site = createSite();
    server = await start(site);
  });
  afterAll(async () => {
    await server?.stop();
    site.remove();
  });

  test.each([
    ['/catalog.json', /^application\/json/, /^no-cache$/, FILES.catalog],
    [PACK, /^application\/json/, /immutable/, FILES.pack],
    [RECORDING, /^audio\/mpeg$/, /max-age=86400$/, FILES.recording],
    [SCRIPT, /javascript/, /immutable/, FILES.script],
    ['/sw.js', /javascript/, /^no-cache$/, FILES.script],
    ['/manifest.webmanifest?v=1', /^application\/manifest\+json/, /^no-cache$/, Buffer.from('{}')],
    ['/assets/node_modules/@scope/back%20icon.0123@2x.png', /^image\/png$/, /immutable/, Buffer.from('image')],
  ])('serves %s as %s, cached as %s', async (path, type, caching, bytes) => {
    const { status, headers, body } = await get(path);
    expect(status).toBe(200);
    expect(body.equals(bytes)).toBe(true);
    expect(headers['content-length']).toBe(String(bytes.length));
    expect(headers['content-type']).toMatch(type);
    expect(headers['cache-control']).toMatch(caching);
  });

  test('answers HEAD with the size and no body', async () => {
    const { status, headers, body } = await get(RECORDING, {}, 'HEAD');
    expect([status, headers['content-length'], body.length]).toEqual([200, '60000', 0]);
  });

  test('answers 304 to the ETag that it gave', async () => {
    const { etag } = (await get('/catalog.json')).headers;
    expect(etag).toMatch(/^"/);
    expect(await get('/catalog.json', { 'if-none-match': etag })).toMatchObject({ status: 304, headers: { etag } });
    expect((await get('/catalog.json', { 'if-none-match': '"older"' })).status).toBe(200);
  });

  test.each([
    [PACK, FILES.pack],
    [SCRIPT, FILES.script],
  ])('sends the compressed copy of %s to a client that takes it', async (path, bytes) => {
    const { headers, body } = await get(path, { 'accept-encoding': 'gzip' });
    expect(headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
    expect(headers['content-type']).toBe((await get(path)).headers['content-type']);
    expect(gunzipSync(body).equals(bytes)).toBe(true);
  });

  test('serves a gzipped pack asked for by name as an opaque file', async () => {
    const { headers, body } = await get(`${PACK}.gz`, BROWSER);
    expect(headers['content-encoding']).toBeUndefined();
    expect(headers['content-type']).toBe('application/gzip');
    expect(body.equals(PACK_GZIP)).toBe(true);
  });

  test.each([
    [`${PACK}.gz`, BROWSER, PACK_GZIP],
    [RECORDING, BROWSER, FILES.recording],
    [PACK, { 'accept-encoding': 'identity' }, FILES.pack],
  ])('resumes %s, unless it has changed', async (path, accepted, bytes) => {
    const first = (await get(path, accepted)).headers;
    for (const validator of [first.etag, first['last-modified']]) {
      const rest = await get(path, { ...accepted, range: 'bytes=1000-', 'if-range': validator });
      expect(rest.status).toBe(206);
      expect(rest.headers['content-range']).toBe(`bytes 1000-${bytes.length - 1}/${bytes.length}`);
      expect(rest.headers['content-encoding']).toBeUndefined();
      expect(rest.body.equals(bytes.subarray(1000))).toBe(true);
    }
    const changed = await get(path, { ...accepted, range: 'bytes=1000-', 'if-range': '"older"' });
    expect([changed.status, changed.body.length]).toEqual([200, bytes.length]);
    expect((await get(path, { ...accepted, range: `bytes=${bytes.length}-` })).status).toBe(416);
  });

  test('lets a page on another origin resume or renew a download, and see a 404', async () => {
    const wanted = {
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'range,if-range,cache-control',
    };
    const preflight = await get(`${PACK}.gz`, { ...OTHER_ORIGIN, ...wanted }, 'OPTIONS');
    expect(preflight).toMatchObject({ status: 204, headers: { 'access-control-allow-origin': '*' } });
    expect(preflight.headers['access-control-allow-headers']).toMatch(/^Range, If-Range.*, Cache-Control/);

    const part = await get(`${PACK}.gz`, { ...OTHER_ORIGIN, range: 'bytes=5-' });
    expect(part.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
    expect(part.headers['access-control-expose-headers']).toMatch(/Content-Range, ETag/);
    expect((await get('/audio/tones/001001.mp3', OTHER_ORIGIN)).headers['access-control-allow-origin']).toBe('*');
  });

  test.each([
    '/',
    '/2/255',
    '/2/',
    '/page/50',
    '/search?q=a.json',
    '/library',
    '/2/999',
    '/2.255',
    '/no/such/link',
    '/audio',
  ])('answers the link %s with the app', async (path) => {
    const { status, headers, body } = await get(path, BROWSER);
    expect([status, String(body)]).toEqual([200, String(FILES.page)]);
    expect(headers).toMatchObject({
      'content-type': expect.stringMatching(/^text\/html/),
      'cache-control': 'no-cache',
      'content-security-policy': "frame-ancestors 'none'",
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['set-cookie']).toBeUndefined();
  });

  test.each([
    '/translations/en-test/v4.json',
    '/translations/en-test/v4.json.gz',
    '/audio/tones/001001.mp3',
    '/catalog.json/v1.json',
    '/_expo/static/js/web/index-older.js',
    '/assets/text-1.0123.bin',
  ])('answers 404, never cached, for the missing file %s', async (path) => {
    expect(await get(path, BROWSER)).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  });

  test.each([
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/audio/..%2f..%2fprivate.txt',
    '/%252e%252e/private.txt',
    '/..%5cprivate.txt',
    '/../content-old/private.txt',
    '/.work/private.txt',
    '/%2ework/private.txt',
    '/.env',
    '/linked.txt',
    '/linked/private.txt',
    '/catalog.json%00.txt',
    '/%e0%a4.json',
  ])('refuses %s', async (path) => {
    const { status, body } = await get(path);
    expect([400, 404]).toContain(status);
    expect(String(body)).not.toContain(PRIVATE);
  });

  test('does not follow a compressed copy that links out of its folder', async () => {
    expect(String((await get('/sw.js', BROWSER)).body)).toBe(String(FILES.script));
  });

  test.each(['POST', 'PUT', 'DELETE'])('refuses %s', async (method) => {
    expect((await get('/catalog.json', {}, method)).status).toBe(405);
  });

  test('is healthy only while it has a catalog', async () => {
    const catalog = join(site.contentDir, 'catalog.json');
    renameSync(catalog, `${catalog}.away`);
    const without = await get('/health');
    renameSync(`${catalog}.away`, catalog);
    expect([without.status, (await get('/health')).status]).toEqual([503, 200]);
  });
}
