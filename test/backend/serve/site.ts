import { chmodSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, gzipSync } from 'node:zlib';

export const PACK = '/translations/en-test/v3.json';
export const RECORDING = '/audio/tones/002255.mp3';
export const SCRIPT = '/_expo/static/js/web/index-0123abcd.js';
export const PRIVATE = 'not for readers';

const numbers = (count) => Array.from({ length: count }, (_, index) => (index * 7919) % 65521);
export const FILES = {
  catalog: Buffer.from('{"packs":[]}'),
  pack: Buffer.from(JSON.stringify(numbers(50_000))),
  recording: Buffer.from(numbers(60_000)),
  page: Buffer.from('<!doctype html><div id="root"></div>'),
  script: Buffer.from('console.log(1);'.repeat(200)),
};
export const PACK_GZIP = gzipSync(FILES.pack);

/** A content folder and a web build, with private files beside them, hidden in them and linked from them. */
export function createSite() {
  const root = mkdtempSync(join(tmpdir(), '.quran-site-'));
  // nginx's workers may run as another user.
  chmodSync(root, 0o755);
  const files = {
    'content/catalog.json': FILES.catalog,
    [`content${PACK}`]: FILES.pack,
    [`content${PACK}.gz`]: PACK_GZIP,
    [`content${RECORDING}`]: FILES.recording,
    'dist/index.html': FILES.page,
    'dist/sw.js': FILES.script,
    'dist/manifest.webmanifest': '{}',
    'dist/assets/node_modules/@scope/back icon.0123@2x.png': 'image',
    [`dist${SCRIPT}`]: FILES.script,
    [`dist${SCRIPT}.gz`]: gzipSync(FILES.script),
    [`dist${SCRIPT}.br`]: brotliCompressSync(FILES.script),
    'private.txt': PRIVATE,
    'content-old/private.txt': PRIVATE,
    'content/.work/private.txt': PRIVATE,
    'dist/.env': PRIVATE,
  };
  for (const [path, data] of Object.entries(files)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), data);
  }
  symlinkSync(join(root, 'private.txt'), join(root, 'content/linked.txt'));
  symlinkSync(join(root, 'content-old'), join(root, 'content/linked'));
  symlinkSync(join(root, 'private.txt'), join(root, 'dist/sw.js.gz'));
  symlinkSync(join(root, 'dist'), join(root, 'current'));
  return {
    root,
    contentDir: join(root, 'content'),
    webDir: join(root, 'current'),
    remove: () => rmSync(root, { recursive: true }),
  };
}

/** Unlike fetch, sends the path as it is written and leaves the body as it arrived. */
export function ask(port, path, headers = {}, method = 'GET') {
  return new Promise((resolve, reject) => {
    request({ host: '127.0.0.1', port, path, headers, method, agent: false }, (response) =>
      buffer(response).then(
        (body) => resolve({ status: response.statusCode, headers: response.headers, body }),
        reject,
      ),
    )
      .on('error', reject)
      .end();
  });
}
