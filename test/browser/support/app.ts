import { expect, type Page } from '@playwright/test';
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
