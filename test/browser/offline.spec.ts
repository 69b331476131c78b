import { expect } from '@playwright/test';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { quranJsonVerses } from '../../dev/stand-in/packs';
import { button, mushafPage, openApp, verseRow } from './support/app';
import { choose, lendEar } from './support/listening';
import { goOffline, test, untilInstalled } from './support/own-site';

test('the browser can install it as an app', async ({ page, context }) => {
  await page.goto('/page/1');
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // Every test runs in a private window, where nothing can be installed.
  expect([...errors, ...installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')]).toEqual([]);

  const { display, icons } = JSON.parse(data);
  const widthOf = (src) =>
    page.evaluate(async (url) => (await createImageBitmap(await (await fetch(url)).blob())).width, src);
  expect(display).toBe('standalone');
  expect(await Promise.all(icons.map(({ src }) => widthOf(src)))).toEqual([192, 512, 512]);
});

test('after one visit, every link opens offline', async ({ page, context, site }) => {
  await page.goto('/page/1');
  await untilInstalled(page);
  await page.close();
  const tab = await context.newPage();
  await goOffline(tab, site);

  for (const [link, shown] of [
    ['/page/604', mushafPage(tab, 604)],
    ['/juz/30', mushafPage(tab, 582)],
    ['/2/255', verseRow(tab, '2:255')],
    ['/search?q=kahf', tab.getByText('Al-Kahf').first()],
    ['/library', tab.getByText('Favourites').first()],
    ['/2/999', tab.getByTestId('continue-reading')],
  ]) {
    await tab.goto(link);
    await expect(shown, link).toBeInViewport();
  }

  const files = readdirSync(site.webDir, { recursive: true }).filter(
    (name) => name !== 'sw.js' && statSync(join(site.webDir, name)).isFile(),
  );
  const sizes = await tab.evaluate(
    (names) => Promise.all(names.map(async (name) => (await (await fetch(`/${name}`)).blob()).size)),
    files,
  );
  expect(sizes).toEqual(files.map((name) => statSync(join(site.webDir, name)).size));
});

test('downloads are read, searched and heard offline', async ({ page, site }) => {
  const meaning = quranJsonVerses('en')['112:3'];
  const ear = await lendEar(page);
  await openApp(page, '/112/3', { translationIds: ['en-saheeh'] });
  await expect(verseRow(page, '112:3')).toContainText(meaning);
  await button(page, 'Play from here').click();
  await choose(page, /Test tones, short/);
  await button(page, 'Downloads · Test tones, short').click();
  await button(page, /^Download .* 112 /)
    .first()
    .click();
  await expect(page.getByText(/kB · Downloaded/).first()).toBeVisible();
  await untilInstalled(page);
  await goOffline(page, site);

  await page.goto(`/search?${new URLSearchParams({ q: meaning })}`);
  await expect(page.getByText('112:3')).toBeVisible();
  await page.goto('/112/3');
  await expect(verseRow(page, '112:3')).toContainText(meaning);
  await button(page, 'Play from here').click();
  await ear.expectHeard(['tones-short 112:3', 'tones-short 112:4']);
});

test('the rest of the app is not fetched until the first page shows', async ({ page, site }) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/*.bin', (route) => released.then(() => route.continue()));
  await page.clock.install();
  await page.goto('/page/50');

  await page.clock.runFor(60_000);
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
  expect(site.requested).not.toContain('/sw.js');

  release();
  await expect(mushafPage(page, 50)).toBeInViewport();
  await untilInstalled(page);
});
