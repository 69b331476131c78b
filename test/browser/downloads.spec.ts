import { expect, test, type Page } from '@playwright/test';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, openApp, verseRow } from './support/app';
import { controlConnection } from './support/connection';

const PACK = '/translations/en-saheeh/v1.json';
const CONTENT = /\/translations\/.+\.json|catalog\.json/;

const choice = (page: Page, name: string) => page.getByRole('checkbox', { name });
const verseText = async (page: Page, path: string) => (await (await page.request.get(path)).json()).verses['1:2'];

test('a pack cut off halfway resumes from there after the page is reloaded', async ({ page }) => {
  const gzipped = await (await page.request.get(`${PACK}.gz`)).body();
  const half = Math.ceil(gzipped.length / 2);
  const ranges: (string | undefined)[] = [];
  await page.route(`**${PACK}.gz`, async (route) => {
    ranges.push(route.request().headers().range);
    if (ranges.length === 1) await route.fulfill({ body: gzipped.subarray(0, half) });
    // The second request is left hanging.
    if (ranges.length > 2) await route.continue();
  });
  await openApp(page, '/1/2', { translationIds: ['en-saheeh'] });
  await expect(page.getByRole('progressbar', { name: 'English' })).toHaveAttribute('aria-valuenow', '50');
  await expect.poll(() => ranges.length).toBe(2);

  await page.reload();
  await expect(verseRow(page, '1:2')).toContainText(await verseText(page, PACK));
  expect(ranges).toEqual([undefined, `bytes=${half}-`, `bytes=${half}-`]);
});

test('without the backend, the cached catalog and downloaded packs work', async ({ page }) => {
  const text = await verseText(page, PACK);
  await openApp(page, '/settings/translations');
  await choice(page, 'Saheeh').click();
  await expect(choice(page, 'Saheeh')).toContainText('Downloaded');

  await page.route(CONTENT, (route) => route.abort());
  await page.reload();
  await expect(choice(page, 'Français')).toBeVisible();
  await page.goto('/1/2');
  await expect(verseRow(page, '1:2')).toContainText(text);
});

test('a translation chosen offline arrives with the network', async ({ page }) => {
  const setOnline = await controlConnection(page);
  await openApp(page, '/settings/translations');
  await expect(choice(page, 'Français')).toBeVisible();
  await setOnline(false);
  await choice(page, 'Français').click();
  await expect(page.getByText('This will download when you are online.')).toBeVisible();
  await setOnline(true);
  await expect(choice(page, 'Français')).toContainText('Downloaded');
});

test('first run with no catalog finishes, and its translation comes once the backend answers', async ({ page }) => {
  await controlConnection(page);
  await page.route(CONTENT, (route) => route.abort());
  await page.goto('/');
  for (const name of ['Continue', 'Continue', 'Start reading']) await button(page, name).click();
  await page.goto('/1/2');
  await expect(page.getByText('The download failed.')).toBeVisible();
  await page.unroute(CONTENT);
  await button(page, 'Retry').click();
  await expect(verseRow(page, '1:2')).toContainText(await verseText(page, PACK));
});

test('two tabs that download the same pack both end with it', async ({ page, context }) => {
  const tabs = [page, await context.newPage()];
  await Promise.all(tabs.map((tab) => openApp(tab, '/1/2', { translationIds: ['en-saheeh'] })));
  for (const tab of tabs) await expect(verseRow(tab, '1:2')).toContainText(await verseText(page, PACK));
});

for (const uiLanguage of ['en', 'kn', 'ar']) {
  test(`the screens are accessible and fit 320 px in ${uiLanguage}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.route('**/translations/ur-maududi/*', (route) => route.fulfill({ status: 404 }));
    for (const path of ['/settings/translations', '/settings/downloads']) {
      await openApp(page, path, { uiLanguage, translationIds: ['en-saheeh', 'ur-maududi'] });
      await expect(page.getByText(/Saheeh/)).toBeVisible();
      await expectAccessible(page);
      await expectNothingCutOff(page);
    }
  });
}

test('deleting a pack frees its space', async ({ page }) => {
  const usedBytes = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  await openApp(page, '/settings/downloads', { translationIds: ['en-saheeh'] });
  await expect(page.getByText(/Saheeh.*Downloaded/)).toBeVisible();
  expect(await usedBytes()).toBeGreaterThan(800_000);
  await button(page, /Delete · English/).click();
  await button(page, 'Delete').click();
  await expect.poll(usedBytes).toBeLessThan(200_000);
});
