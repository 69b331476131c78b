import type { Page } from '@playwright/test';

/** Has the page say that it is online, even on a machine with no network, until the returned switch is turned off. */
export async function controlConnection(page: Page) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true, writable: true }));
  return async (online: boolean) => {
    await page.context().setOffline(!online);
    await page.evaluate((onLine) => {
      Object.assign(navigator, { onLine });
      dispatchEvent(new Event(onLine ? 'online' : 'offline'));
    }, online);
  };
}
