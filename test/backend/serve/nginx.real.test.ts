import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { backendContract } from './contract';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function startNginx({ root, contentDir, webDir }) {
  const port = await freePort();
  const shipped = readFileSync(join(__dirname, '../../../backend/serve/nginx.conf'), 'utf8')
    .replace('listen 8080', `listen 127.0.0.1:${port}`)
    .replace('/srv/quran/content', contentDir)
    .replace('/srv/quran/dist', webDir);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`);
  writeFileSync(
    join(root, 'nginx.conf'),
    `pid nginx.pid; error_log error.log; events {} http { ${scratch.join('')}\n${shipped} }`,
  );

  // The command returns once nginx is listening.
  const nginx = (...args) => execFileSync('nginx', ['-p', root, '-c', 'nginx.conf', '-e', 'error.log', ...args]);
  nginx();
  return { port, stop: () => nginx('-s', 'stop') };
}

describe('the backend contract, with nginx', () => backendContract(startNginx));
