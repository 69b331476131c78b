import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync } from 'node:zlib';
import { closeServer, createServer } from '../../../backend/serve/server';
import { readSettings } from '../../../backend/serve/settings';
import { backendContract } from './contract';
import { ask, createSite, FILES, PACK, SCRIPT } from './site';

async function start(site) {
  const server = createServer(site);
  await server.listen({ port: 0, host: '127.0.0.1' });
  return { port: server.addresses()[0].port, stop: (graceMs = 0) => closeServer(server, graceMs) };
}

describe('the backend contract', () => backendContract(start));

describe('our server', () => {
  const LARGE = 32 * 1024 * 1024;
  let site, server;
  beforeAll(() => {
    site = createSite();
    writeFileSync(join(site.contentDir, 'large.mp3'), Buffer.alloc(LARGE));
  });
  beforeEach(async () => (server = await start(site)));
  afterEach(() => server.stop());
  afterAll(() => site.remove());

  const beginDownload = async () => (await once(get(`http://127.0.0.1:${server.port}/large.mp3`), 'response'))[0];

  test('prefers Brotli where there is such a copy and the client takes it', async () => {
    const encodingOf = async (path, accepted) =>
      (await ask(server.port, path, { 'accept-encoding': accepted })).headers['content-encoding'];
    const { body } = await ask(server.port, SCRIPT, { 'accept-encoding': 'gzip, br' });
    expect(String(brotliDecompressSync(body))).toBe(String(FILES.script));
    expect(await encodingOf(SCRIPT, 'gzip, br')).toBe('br');
    expect(await encodingOf(SCRIPT, 'gzip, br;q=0')).toBe('gzip');
    expect(await encodingOf(PACK, 'gzip, br')).toBe('gzip');
  });

  test('never compresses a range, though Android asks for that', async () => {
    const { status, body } = await ask(server.port, PACK, { 'accept-encoding': 'gzip', range: 'bytes=10-19' });
    expect([status, String(body)]).toEqual([206, String(FILES.pack.subarray(10, 20))]);
  });

  test('answers 404 for a name longer than any file can have', async () => {
    expect((await ask(server.port, `/${'a'.repeat(5000)}.json`)).status).toBe(404);
  });

  test('finishes a download under way before it stops', async () => {
    const download = await beginDownload();
    const stopped = server.stop(600_000);
    expect((await buffer(download)).length).toBe(LARGE);
    await stopped;
    await expect(ask(server.port, '/health')).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  });

  test('stops even when a reader has stalled', async () => {
    const download = await beginDownload();
    await server.stop(10);
    await expect(buffer(download)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });
});

test.each([
  [{ PORT: 'eighty' }, /PORT must be from 0 to 65535, not "eighty"/],
  [{ PORT: '70000' }, /PORT must be/],
  [{ TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
  [{ TLS_CERT: 'absent.pem', TLS_KEY: 'absent.pem' }, /absent\.pem/],
])('the settings %j are refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
