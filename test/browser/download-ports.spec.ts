import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import { filesContract } from '../platform/files-contract';
import { networkContract } from '../platform/network-contract';

declare const ports: any;

const MODULES = [
  'src/platform/files.web',
  'src/platform/http',
  'test/platform/files-contract',
  'test/platform/network-contract',
];

test.beforeEach(async ({ page }) => {
  const stdin = { contents: MODULES.map((path) => `export * from './${path}';`).join(''), resolveDir: '.' };
  const { outputFiles } = buildSync({ stdin, bundle: true, write: false, globalName: 'ports' });
  await page.goto('/health');
  await page.addScriptTag({ content: outputFiles[0].text });
});

test("the browser's files port keeps the contract", async ({ page }) => {
  for (const [name, [, expected]] of Object.entries(filesContract)) {
    expect(await page.evaluate((name) => ports.filesContract[name][0](ports.files), name), name).toEqual(expected);
  }
});

test("the browser's network port keeps the contract", async ({ page }) => {
  for (const [name, [, expected]] of Object.entries(networkContract)) {
    const run = (name: string) => ports.networkContract[name][0](ports, '/translations/en-saheeh/v1.json.gz');
    expect(await page.evaluate(run, name), name).toEqual(expected);
  }
});

test("a file's URI outlives the file, until it is released", async ({ page }) => {
  const seen = await page.evaluate(async () => {
    await ports.files.append('verse.mp3', new Uint8Array(3));
    const { uri, release } = await ports.files.openUri('verse.mp3');
    await ports.files.remove('verse.mp3');
    const { size, type } = await (await fetch(uri)).blob();
    release();
    return [size, type, await ports.outcome(fetch(uri))];
  });
  expect(seen).toEqual([3, 'audio/mpeg', 'rejected']);
});

test('a browser out of room reports a full storage', async ({ page, context, baseURL }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 100_000 });
  const write = () => ports.files.append('large', new Uint8Array(1_000_000)).catch((error: Error) => error.name);
  expect(await page.evaluate(write)).toBe('StorageFullError');
});
