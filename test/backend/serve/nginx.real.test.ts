import getPort from 'get-port';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backendContract } from './contract';

async function startNginx({ root, contentDir, webDir }) {
  const port = await getPort({ host: '127.0.0.1' });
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
