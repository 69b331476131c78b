import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createSite, FILES, PACK, RECORDING, SCRIPT } from './site';

let site, backend;
beforeAll(() => {
  site = createSite();
});
afterEach(() => void backend.kill('SIGKILL'));
afterAll(() => site.remove());

async function startBackend(settings = {}) {
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    CONTENT_DIR: site.contentDir,
    WEB_DIR: site.webDir,
    ...settings,
  };
  backend = spawn(process.execPath, ['--import', 'tsx', 'backend/serve/main.ts'], { env });
  let output = '';
  const address = await new Promise((resolve, reject) => {
    backend.on('exit', () => reject(new Error(output)));
    for (const stream of [backend.stdout, backend.stderr])
      stream.on('data', (chunk) => {
        output += chunk;
        const [, listening] = /Listening at (\S+)\n/.exec(output) ?? [];
        if (listening) resolve(listening);
      });
  });
  output = '';
  return { address, printedSinceStart: () => output };
}

test('serves over TLS, prints nothing about its readers, and stops cleanly', async () => {
  const [TLS_CERT, TLS_KEY] = [join(site.root, 'cert.pem'), join(site.root, 'key.pem')];
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...selfSigned, '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'pipe' });
  const { address, printedSinceStart } = await startBackend({ TLS_CERT, TLS_KEY });
  const read = async (path) => text((await once(get(address + path, { ca: readFileSync(TLS_CERT) }), 'response'))[0]);

  expect(await read('/catalog.json')).toBe(String(FILES.catalog));
  expect(await read('/absent.json')).toBe('Not Found\n');
  backend.kill('SIGTERM');
  expect(await once(backend, 'close')).toEqual([0, null]);
  expect(printedSinceStart()).toBe('');
});

test('holds 200 connections for 30 seconds with no error', async () => {
  const { address, printedSinceStart } = await startBackend();
  const paths = ['/catalog.json', `${PACK}.gz`, RECORDING, SCRIPT, '/page/50'];
  // In a process of its own, since Jest's sandbox would slow the client more than the server.
  const load = [require.resolve('autocannon'), '--json', '--connections', '200', '--duration', '30'];
  const { stdout } = await promisify(execFile)(process.execPath, [...load, ...paths.map((path) => address + path)]);
  const result = JSON.parse(stdout);

  process.stdout.write(
    `Backend under load: ${Math.round(result.requests.average)} requests/s, 99% within ${result.latency.p99} ms\n`,
  );
  expect(result).toMatchObject({ connections: 200, errors: 0, timeouts: 0, non2xx: 0 });
  expect(result['2xx']).toBeGreaterThan(200);
  expect(printedSinceStart()).toBe('');
}, 120_000);
