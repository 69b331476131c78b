// Before the service worker has the whole app, its parts come over the network when they are first needed.
import { expect, test, type Page } from '@playwright/test';
import { button, expectAtTop, openActions, openApp } from './support/app';
import { stringsOf } from './support/strings';

const { errors, settings } = stringsOf('en');
const toast = (page: Page) => page.locator('[aria-live]').getByText(errors.checkConnection).first();

async function lose(page: Page, chunk: string) {
  const pattern = `**/${chunk}-*.js`;
  await page.route(pattern, (route) => route.abort());
  return () => page.unroute(pattern);
}

test('the app waits for its language, and starts when that arrives', async ({ page }) => {
  const restore = await lose(page, 'en');
  await openApp(page, '/2/255');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await restore();
  await expectAtTop(page, '2:255');
});

test('a language that did not arrive can be chosen again', async ({ page }) => {
  const kannada = page.getByRole('radio', { name: /Kannada/ });
  const restore = await lose(page, 'kn');
  await openApp(page, '/settings/language');
  await kannada.click();
  await expect(toast(page)).toBeVisible();
  await restore();
  await kannada.click();
  await expect(page.getByRole('heading', { name: stringsOf('kn').settings.language })).toBeVisible();
});

test('first run keeps a language that is still on its way', async ({ page }) => {
  const held = new Promise<() => void>((resolve) =>
    page.route('**/kn-*.js', (route) => resolve(() => route.continue())),
  );
  await page.goto('/');
  await page.getByRole('radio', { name: /Kannada/ }).click();
  await button(page, 'Continue').click();
  (await held)();
  await expect(page.getByRole('heading', { name: stringsOf('kn').firstRun.translation })).toBeVisible();
});

test('a screen that did not arrive can be tried again', async ({ page }) => {
  const restore = await lose(page, 'other-screens');
  await openApp(page, '/2/255');
  await button(page, 'Settings').click();
  await expect(page.getByText(errors.notLoaded)).toBeVisible();
  await restore();
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: settings.title })).toBeVisible();
});

test('a sheet that did not arrive leaves the reader reading, and opens next time', async ({ page }) => {
  const restore = await lose(page, 'reader-sheet');
  await openApp(page, '/2/255');
  await button(page, 'Actions for 2:255').click();
  await expect(toast(page)).toBeVisible();
  await expect(page.getByTestId('quran-highlight')).toHaveCount(0);
  await restore();
  await openActions(page, '2:255');
});
