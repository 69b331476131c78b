import { expect } from '@playwright/test';
import { appendFileSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../../tools/web/service-worker';
import { button, mushafPage, openApp } from './support/app';
import { goOffline, test, untilInstalled } from './support/own-site';

/** Turns the build into a next release: every script moves, and page and scripts say which release they are. */
async function publishNextRelease(webDir) {
  const scripts = join(webDir, '_expo/static/js/next');
  renameSync(join(webDir, '_expo/static/js/web'), scripts);
  const edit = (file, change) =>
    writeFileSync(file, change(readFileSync(file, 'utf8').replaceAll('static/js/web/', 'static/js/next/')));
  for (const name of readdirSync(scripts)) edit(join(scripts, name), (code) => `window.release='next';${code}`);
  edit(join(webDir, 'index.html'), (html) => html.replace('<body', '<body data-release="next"'));
  await writeServiceWorker(webDir);
}

const releaseOf = (page) =>
  page.evaluate(() => ({ page: document.body.dataset.release ?? 'first', scripts: window.release ?? 'first' }));

/** Looks for an update, as a browser does by itself, and gives the state in which its installation ends. */
const checkForUpdate = (page) =>
  page.evaluate(async () => {
    const registration = await (await navigator.serviceWorker.ready).update();
    const worker = registration.installing ?? registration.waiting;
    while (worker.state === 'installing') await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker.state;
  });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/page/50');
  await untilInstalled(page);
});

test('an update leaves open tabs on their version, and starts whole once they close', async ({
  page,
  context,
  site,
}) => {
  await page.evaluate(() => (window.neverReloaded = true));
  await publishNextRelease(site.webDir);
  site.requested.length = 0;
  expect(await checkForUpdate(page)).toBe('installed');
  expect(site.requested.filter((url) => url.endsWith('.bin'))).toEqual([]);

  // Settings is in a script that this tab has not loaded, and that the server no longer has.
  await expect(mushafPage(page, 50)).toBeInViewport();
  await goOffline(page, site);
  await button(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(await releaseOf(page)).toEqual({ page: 'first', scripts: 'first' });
  expect(await page.evaluate(() => window.neverReloaded)).toBe(true);
  await page.close();

  const seen = [];
  await expect(async () => {
    const tab = await context.newPage();
    await tab.goto('/page/300');
    await expect(mushafPage(tab, 300)).toBeInViewport();
    seen.push(await releaseOf(tab));
    await tab.close();
    expect(seen.at(-1)).toEqual({ page: 'next', scripts: 'next' });
  }).toPass();
  expect(seen.filter((release) => release.page !== release.scripts)).toEqual([]);
});

test('an update whose files change while it downloads is dropped', async ({ page, site }) => {
  await publishNextRelease(site.webDir);
  appendFileSync(join(site.webDir, 'index.html'), '<!-- from a third release -->');
  expect(await checkForUpdate(page)).toBe('redundant');

  await goOffline(page, site);
  await page.goto('/page/300');
  await expect(mushafPage(page, 300)).toBeInViewport();
  expect(await releaseOf(page)).toEqual({ page: 'first', scripts: 'first' });
});
