import { expect, test } from '@playwright/test';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { range } from '../../../src/quran/numbers';
import { button, openApp } from '../support/app';
import { chooseAction, libraryRows, noteField, showLibrary, swipe } from '../support/library';

export function libraryChecks() {
  test('7. thirty favourites appear in the Library, and swiping one away leaves 29', async ({ page }) => {
    test.slow();
    // Tall enough for the lists to draw all thirty rows at once.
    await page.setViewportSize({ width: 390, height: 6000 });
    const keys = range(1, 30).map((verse) => `89:${verse}`);
    const listed = (shown: string[]) => [...shown].reverse().map((key) => new RegExp(`^Al-Fajr ${key}\\b`));
    await openApp(page, '/89/1');
    for (const key of keys) await chooseAction(page, key, 'Favourite');
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect(libraryRows(page)).toHaveText(listed(keys), { useInnerText: true });

    await swipe(libraryRows(page).last(), -160);
    await expect(page.getByText('29 favourites')).toBeVisible();
    await page.reload();
    await expect(libraryRows(page)).toHaveText(listed(keys.slice(1)), { useInnerText: true });
  });

  test('8. the Library follows a note on the translation of 3:8 as it is added, edited and deleted', async ({
    page,
  }) => {
    await openApp(page, '/3/8', { translationIds: ['en-saheeh'] });
    await chooseAction(page, '3:8', 'Note');
    await expect(page.getByText(quranJsonVerses('en')['3:8']).filter({ visible: true })).toBeVisible();
    await page.getByRole('radio', { name: 'Translation' }).click();
    await noteField(page).fill('First thought');
    await button(page, 'Save').click();
    await expect(noteField(page)).toBeHidden();
    await showLibrary(page, 'Notes');
    await expect(libraryRows(page)).toHaveText([/3:8.*Translation.*First thought/]);

    await page.getByText('First thought').click();
    await noteField(page).fill('Second thought');
    await button(page, 'Save').click();
    await expect(noteField(page)).toBeHidden();
    await expect(libraryRows(page)).toHaveText([/3:8.*Translation.*Second thought/]);

    await page.getByText('Second thought').click();
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('No notes yet')).toBeVisible();
    await showLibrary(page, 'Notes');
    await expect(page.getByText('No notes yet')).toBeVisible();
  });
}
