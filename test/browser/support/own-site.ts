import { test as base, type Page } from '@playwright/test';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { closeServer, createServer } from '../../../backend/serve/server';
import { readSettings } from '../../../backend/serve/settings';
import { STAND_IN_FOLDER } from '../../../dev/content';

/** Tests with the service worker, on a copy of the build that they may change and a server that they may cut off. */
export const test = base.extend({
  serviceWorkers: 'allow',
  async site({ browserName }, provide) {
    const webDir = mkdtempSync(join(tmpdir(), `quran-${browserName}-`));
    cpSync(readSettings(process.env).webDir, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    const site = { webDir, url: '', requested: [], reachable: true };
    const server = createServer({ contentDir: STAND_IN_FOLDER, webDir });
    server.addHook('onRequest', async ({ url, headers, socket }) => {
      site.requested.push(url);
      // Only the browser sends this header, so a test's own requests still get through.
      if (!site.reachable && headers['sec-fetch-site']) socket.destroy();
    });
    site.url = await server.listen({ host: '127.0.0.1', port: 0 });
    await provide(site);
    await closeServer(server, 0);
    rmSync(webDir, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

export const untilInstalled = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        if (navigator.serviceWorker.controller) resolve(true);
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve(true));
      }),
  );

/** Also empties the HTTP cache, which would otherwise hide a file that was not precached. */
export async function goOffline(page: Page, site) {
  site.reachable = false;
  await page.context().setOffline(true);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}
