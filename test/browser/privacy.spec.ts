import { expect } from '@playwright/test';
import { button, mushafPage, openApp, verseRow } from './support/app';
import { lendEar, startListening } from './support/listening';
import { test, untilInstalled } from './support/own-site';

test('the app contacts no host but its backend, and tells it nothing', async ({ page, context, site }) => {
  const requests = [];
  const blocked = [];
  context.on('request', (request) => /^(blob|data):/.test(request.url()) || requests.push(request));
  // The page's policy would hide an attempt from the network, so attempts count too.
  await context.exposeFunction('noteBlocked', (what) => blocked.push(what));
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => window.noteBlocked(event.blockedURI)),
  );
  const ear = await lendEar(page);

  await openApp(page, '/112/3', { translationIds: ['en-saheeh', 'ur-maududi'] });
  await expect(verseRow(page, '112:3')).toBeVisible();
  await startListening(page, /Test tones, short/);
  await ear.expectHeard(['tones-short 112:3']);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('drowsiness');
  await expect(page.getByText('2:255')).toBeVisible();
  await untilInstalled(page);
  for (const link of ['/library', '/settings/downloads', '/settings/about']) {
    await page.goto(link);
    await expect(page.getByRole('heading').first()).toBeVisible();
  }
  await page.goto('/page/50');
  await expect(mushafPage(page, 50)).toBeVisible();

  const urls = requests.map((request) => request.url());
  expect(urls).toContain(`${site.url}/translations/en-saheeh/v1.json.gz`);
  expect(urls.filter((url) => new URL(url).origin !== site.url || url.includes('drowsiness'))).toEqual([]);
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([]);
  expect(await context.cookies()).toEqual([]);
  expect(blocked).toEqual([]);

  // The same server by another name is another origin.
  const elsewhere = `${site.url.replace('127.0.0.1', 'localhost')}/health`;
  await expect(page.evaluate((url) => fetch(url), elsewhere)).rejects.toThrow('Failed to fetch');
  await expect.poll(() => blocked).toEqual([elsewhere]);
});
