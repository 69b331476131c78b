import { expect, test, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { storageContract } from '../platform/storage-contract';

declare const port: any;
declare const heard: string[];

async function withPort(page: Page) {
  const contents = "export * from './src/platform/storage.web'; export * from './test/platform/storage-contract';";
  const [script] = buildSync({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    write: false,
    globalName: 'port',
  }).outputFiles;
  await page.goto('/health');
  await page.addScriptTag({
    content: `${script.text}; var heard = []; port.storage.onChangeElsewhere((keys) => heard.push(...keys));`,
  });
  return page;
}

test("the browser's storage port keeps the contract", async ({ page }) => {
  await withPort(page);
  for (const [name, [, expected]] of Object.entries(storageContract)) {
    expect(await page.evaluate((name) => port.storageContract[name][0](port.storage), name), name).toEqual(expected);
  }
});

test('other tabs hear of a change, and the writing tab does not', async ({ page, context }) => {
  const [writer, other] = [await withPort(page), await withPort(await context.newPage())];
  await writer.evaluate(async () => {
    await port.storage.set('small', '1');
    await port.storage.set('bulk/written', '1');
    await port.storage.remove('bulk/removed');
  });
  await expect.poll(() => other.evaluate(() => heard.sort())).toEqual(['bulk/removed', 'bulk/written', 'small']);
  expect(await writer.evaluate(() => heard)).toEqual([]);
});

test('both of its stores report when they are full', async ({ page, context, baseURL }) => {
  await withPort(page);
  await (await context.newCDPSession(page)).send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 1 });
  for (const key of ['small', 'bulk/large']) {
    const write = (key: string) => port.storage.set(key, 'x'.repeat(6e6)).catch((error: Error) => error.name);
    expect(await page.evaluate(write, key)).toBe('StorageFullError');
  }
});
