import { expect, test } from '@playwright/test';
import { gzipSync } from 'node:zlib';
import { expectPage } from './support/app';

test('a first visit shows a mushaf page within 0.75 MB, even from a host without Brotli', async ({ page, request }) => {
  await page.goto('/page/50');
  await expectPage(page, 50);
  const urls = await page.evaluate(() =>
    performance.getEntries().flatMap((entry) => ('transferSize' in entry ? entry.name : [])),
  );
  expect(urls.join()).toMatch(/font.*\.bin/);
  const sizes = await Promise.all(urls.map(async (url) => gzipSync(await (await request.get(url)).body()).length));
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(750_000);
});
