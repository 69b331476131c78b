// npm run check:bundles: exports the app for every platform, which also finds imports that only the web accepts.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { exportApp } from '../expo-cli';
import { runCommand } from '../run-command';
import { assertNoStandIn, bundleSources } from './bundle-sources';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const BUDGET_MB = { bytecode: 5, assets: 7 };

function sizeOf(folder: string, paths: string[], what: keyof typeof BUDGET_MB): string {
  const files = [...new Set(paths)].map((path) => readFileSync(join(folder, path)));
  const megabytes = (parts: Buffer[]): string => (parts.reduce((sum, { length }) => sum + length, 0) / 1e6).toFixed(2);
  if (Number(megabytes(files)) > BUDGET_MB[what])
    throw new Error(`A phone's ${what} would take ${megabytes(files)} MB, over the budget of ${BUDGET_MB[what]}.`);
  return `${megabytes(files)} MB (${megabytes(files.map((file) => gzipSync(file)))} gzipped)`;
}

runCommand(async () => {
  const folder = mkdtempSync(join(tmpdir(), 'quran-bundles-'));
  try {
    // These bundles are never run, so the address need only pass the release check.
    await exportApp(folder, ['--platform', 'all', '--source-maps'], {
      EXPO_PUBLIC_BACKEND_URL: 'https://backend.invalid',
    });
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')) as ExportMetadata;
    for (const platform of ['android', 'ios', 'web']) {
      const sources = bundleSources(join(folder, '_expo/static/js', platform));
      assertNoStandIn(platform, sources);
      console.log(`${platform}: no stand-in among ${sources.length} modules`);
    }
    for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
      const assetPaths = assets.map(({ path }) => path);
      console.log(
        `${platform}: Hermes bytecode ${sizeOf(folder, [bundle], 'bytecode')}, assets ${sizeOf(folder, assetPaths, 'assets')}`,
      );
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
});
