// npm run build [-- --out DIR] [-- --quick]. A quick build has no service worker and no compressed files.
import { loadProjectEnv } from '@expo/env';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exportApp } from '../expo-cli';
import { runCommand } from '../run-command';
import { PROJECT_ROOT } from '../source/packages';
import { precompress } from './compress';
import { finishPage } from './page';

function backendOrigin(): string | undefined {
  loadProjectEnv(PROJECT_ROOT, { mode: 'production', silent: true });
  const url = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (!url) return undefined;
  if (/^https?:\/\//i.test(url) && URL.canParse(url)) return new URL(url).origin;
  throw new Error(`EXPO_PUBLIC_BACKEND_URL must be an address such as https://quran.example.org, not "${url}".`);
}

async function assertReplaceable(folder: string): Promise<void> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  if (names.length > 0 && (!names.includes('_expo') || names.includes('catalog.json')))
    throw new Error(
      `${folder} holds files that are not a web build, and building would delete them. Name another folder.`,
    );
}

runCommand(async () => {
  const { values } = parseArgs({ options: { out: { type: 'string', default: 'dist' }, quick: { type: 'boolean' } } });
  const out = resolve(values.out);
  const origin = backendOrigin();
  await assertReplaceable(out);

  // The last good build stays in place until this one is whole.
  const staging = await mkdtemp(join(tmpdir(), 'quran-web-'));
  try {
    await exportApp(staging, ['--platform', 'web']);
    await rm(join(staging, 'metadata.json'), { force: true });

    const offline = values.quick ? undefined : await import('./service-worker');
    const page = join(staging, 'index.html');
    const options = { backendOrigin: origin, inlineScript: offline?.registrationScript() };
    await writeFile(page, finishPage(await readFile(page, 'utf8'), options));
    if (offline) {
      await offline.writeServiceWorker(staging);
      await precompress(staging);
    }

    await rm(out, { recursive: true, force: true });
    await cp(staging, out, { recursive: true });
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
  console.log(`The web build is in ${out}`);
});
