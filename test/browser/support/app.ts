import { expect, type Locator, type Page } from '@playwright/test';
import type { Settings } from '../../../src/core/settings/settings';

/** Opens a link as a reader who is past first run and has these settings. Later changes survive a reload. */
export async function openApp(page: Page, path = '/', settings: Partial<Settings> = {}) {
  const stored = JSON.stringify({ version: 1, value: { onboarded: true, translationsChosen: true, ...settings } });
  await page.addInitScript((text) => {
    if (location.protocol.startsWith('http') && !localStorage.getItem('settings'))
      localStorage.setItem('settings', text);
  }, stored);
  await page.goto(path);
}

export const verseRow = (page: Page, key: string) => page.getByTestId(`verse-${key}`);

export const mushafPage = (page: Page, number: number) => page.getByTestId(`mushaf-page-${number}`);

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function openActions(page: Page, key: string) {
  await verseRow(page, key)
    .getByRole('button', { name: /^Actions for/ })
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** How far a verse's row is below the top of the list, or Infinity while it is not drawn. */
export const distanceFromTop = (page: Page, key: string) =>
  page.evaluate((verse) => {
    const top = (id: string) => document.querySelector(`[data-testid="${id}"]`)?.getBoundingClientRect().top;
    return (top(`verse-${verse}`) ?? Infinity) - (top('reader') ?? 0);
  }, key);

export const expectAtTop = (page: Page, key: string) =>
  expect.poll(async () => Math.abs(await distanceFromTop(page, key)), key).toBeLessThan(2);

export async function expectPage(page: Page, number: number) {
  await expect(mushafPage(page, number)).toBeInViewport({ ratio: 0.99 });
  await expect(mushafPage(page, number).getByTestId('quran-line').first()).toBeVisible();
}

export async function longPress(page: Page, target: Locator, across = 0.5) {
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.move(x + width * across, y + height / 2);
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}
