import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { writeFullBackup } from '../../bench/library/full-backup';
import { quranJsonVerses } from '../../dev/stand-in/packs';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, openActions, openApp, verseRow } from './support/app';
import { chooseAction, libraryRows, noteField, pickBackup, showLibrary, swipe, writeNote } from './support/library';

const QURAN_APP = 'test/fixtures/imports/quranapp-bookmarks.json';

async function importBackup(page: Page, path: string) {
  await openApp(page, '/settings');
  await pickBackup(page, path);
  await button(page, 'Import').click();
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 60_000 });
}

async function exportBackup(page: Page) {
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await button(page, /^Save a backup/).click();
  return (await download).path();
}

const contentsOf = (path: string) => ({ ...JSON.parse(readFileSync(path, 'utf8')), exportedAt: undefined });

test('only a long sideways swipe deletes, by finger or mouse, and it opens nothing', async ({ page }) => {
  await importBackup(page, QURAN_APP);
  await showLibrary(page, 'Favourites');
  await swipe(libraryRows(page).first(), -60);
  await swipe(libraryRows(page).nth(1), 130, 200);
  await libraryRows(page).nth(2).hover();
  await page.mouse.down();
  const { y, height } = (await libraryRows(page).nth(2).boundingBox())!;
  await page.mouse.move(20, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Deleted: Al-Ikhlas 112:2')).toBeVisible();
  await expect(page.getByText('5 favourites')).toBeVisible();
});

test('a keyboard deletes a row, and Undo is the next stop', async ({ page }) => {
  await importBackup(page, QURAN_APP);
  await showLibrary(page, 'Notes');
  await button(page, /^Delete: .* 3:8/).press('Enter');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByText('2 notes')).toBeVisible();
});

test('lists sort by date or Quran order, and notes are filtered as the reader types', async ({ page }) => {
  await importBackup(page, QURAN_APP);
  await showLibrary(page, 'Favourites');
  await expect(libraryRows(page)).toContainText(['3:8', '112:1', '112:2', '112:3', '112:4', '2:255']);
  await button(page, 'Newest first').click();
  await expect(libraryRows(page)).toContainText(['2:255', '3:8', '112:1', '112:2', '112:3', '112:4']);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByLabel('Find in notes').pressSequentially('priere');
  await expect(libraryRows(page)).toHaveText([/Après la prière/]);
  await expect(page.getByLabel('Find in notes')).toHaveValue('priere');
});

test('a verse is favourited from the mushaf too, and then carries a mark', async ({ page }) => {
  await openApp(page, '/page/604');
  await page.getByTestId('mushaf-verse-112:1').press('Enter');
  await button(page, 'Favourite').click();
  await expect(page.getByText('Added to favourites')).toBeVisible();
  await expect(page.getByTestId('mushaf-mark-112:1')).toBeVisible();
});

test('text typed just before the tab closes is there next time', async ({ page, context }) => {
  await openApp(page, '/3/8');
  await chooseAction(page, '3:8', 'Note');
  await noteField(page).pressSequentially('Half a sen');
  await page.close();
  const next = await context.newPage();
  await showLibrary(next, 'Notes');
  await next.getByText('Not saved yet').click();
  await expect(noteField(next)).toHaveValue('Half a sen');
});

test("two tabs see each other's records, and both edits of one note are kept", async ({ page, context }) => {
  const other = await context.newPage();
  for (const tab of [page, other]) await openApp(tab, '/3/8');
  await chooseAction(other, '3:8', 'Favourite');
  await writeNote(page, '3:8', '<b>One</b>');
  for (const tab of [page, other]) {
    await expect(verseRow(tab, '3:8').getByRole('img', { name: 'Favourite · Note' })).toBeVisible();
    await chooseAction(tab, '3:8', '<b>One</b>');
    await expect(noteField(tab)).toHaveValue('<b>One</b>');
  }
  for (const [index, tab] of [page, other].entries()) {
    await noteField(tab).fill(`From tab ${index}`);
    await button(tab, 'Save').click();
    await expect(noteField(tab)).toBeHidden();
  }
  await showLibrary(page, 'Notes');
  await expect(libraryRows(page)).toHaveText([/From tab 1/, /From tab 0/]);
});

test('a browser without share options copies the verse instead', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await openApp(page, '/112/1', { translationIds: ['en-saheeh'] });
  const translation = quranJsonVerses('en')['112:1'];
  await expect(page.getByText(translation)).toBeVisible();
  await chooseAction(page, '112:1', 'Share');
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(translation);
});

test('a backup saved in one browser makes another equal to it', async ({ page, browser }) => {
  await openApp(page, '/3/8', { theme: 'dark' });
  await chooseAction(page, '3:8', 'Favourite');
  await chooseAction(page, '3:8', 'Bookmark');
  await writeNote(page, '3:8', 'ತಾಳ್ಮೆಯ ಬಗ್ಗೆ');
  const backup = await exportBackup(page);
  expect(contentsOf(backup)).toMatchObject({ favourites: [{ verseKey: '3:8' }], notes: [{ body: 'ತಾಳ್ಮೆಯ ಬಗ್ಗೆ' }] });

  const fresh = await browser.newPage();
  await importBackup(fresh, backup);
  expect(contentsOf(await exportBackup(fresh))).toEqual(contentsOf(backup));
  await fresh.close();
});

test('every verse as a favourite and 5,000 full Kannada notes fit', async ({ page }, { outputDir }) => {
  test.slow();
  const path = writeFullBackup(outputDir);
  await importBackup(page, path);
  await showLibrary(page, 'Favourites');
  await expect(page.getByText('6236 favourites')).toBeVisible();
  const notesOf = (file: string) => JSON.stringify(contentsOf(file).notes);
  expect(notesOf(await exportBackup(page)) === notesOf(path)).toBe(true);
});

test('its screens and sheets are accessible and whole on a small phone', async ({ page }) => {
  test.slow();
  async function check(shown: string) {
    await expect(page.getByText(shown).first()).toBeVisible();
    await expectAccessible(page);
    await expectNothingCutOff(page);
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/library');
  await check('No favourites yet');
  await page.goto('/settings');
  await pickBackup(page, QURAN_APP);
  await check('6 favourites');
  await button(page, 'Import').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await showLibrary(page, 'Favourites');
  await button(page, /^Delete: .* 3:8/).click();
  await check('Undo');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await check('Après la prière');
  await page.getByText('Après la prière').click();
  await check('Your note');
  await page.goto('/112/1');
  await openActions(page, '112:1');
  await button(page, 'Share several verses').click();
  await check('Share 112:1-2');
});
