import { expect, type Locator, type Page } from '@playwright/test';
import { button, openActions } from './app';

export const libraryRows = (page: Page) => page.getByTestId('library-row');

export const noteField = (page: Page) => page.getByRole('textbox', { name: 'Your note' });

export async function showLibrary(page: Page, segment: 'Favourites' | 'Notes' | 'Bookmark') {
  await page.goto('/library');
  await page.getByRole('tab', { name: segment }).click();
}

export async function chooseAction(page: Page, key: string, action: string) {
  await openActions(page, key);
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

export async function writeNote(page: Page, key: string, body: string) {
  await chooseAction(page, key, 'Note');
  await noteField(page).fill(body);
  await button(page, 'Save').click();
  await expect(noteField(page)).toBeHidden();
}

/** Draws a finger from the middle of an element. Playwright's own touch screen can only tap. */
export async function swipe(element: Locator, right: number, down = 0) {
  const { x, y, width, height } = (await element.boundingBox())!;
  const devtools = await element.page().context().newCDPSession(element.page());
  const at = (part: number) => [{ x: x + width / 2 + right * part, y: y + height / 2 + down * part }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 8; step++) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 8) });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Picks a file to import, on the Settings screen. */
export async function pickBackup(page: Page, path: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /QuranApp/ }).click();
  await (await chooser).setFiles(path);
}
