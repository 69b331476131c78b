import { expect, test } from '@playwright/test';
import { packPath } from '../../../src/catalog/pack-entry';
import { button, verseRow } from '../support/app';
import { stringsOf } from '../support/strings';

/** Holds for the stand-in's Kannada placeholder and for the real translation alike. */
export function firstRunCheck() {
  test('1. a fresh install in Kannada has Kannada labels and the Kannada translation of 1:1', async ({
    page,
    request,
  }) => {
    const kn = stringsOf('kn');
    const { packs } = await (await request.get('/catalog.json')).json();
    const { verses } = await (
      await request.get(`/${packPath(packs.find(({ kind, language }) => kind === 'translation' && language === 'kn'))}`)
    ).json();

    await page.goto('/');
    await page.getByRole('radio', { name: 'ಕನ್ನಡ' }).click();
    await button(page, kn.firstRun.next).click();
    await expect(page.getByRole('checkbox', { name: 'ಕನ್ನಡ' })).toBeChecked();
    await button(page, kn.firstRun.next).click();
    await button(page, kn.firstRun.finish).click();

    await expect(page.getByRole('tab', { name: 'ಮುಖಪುಟ' })).toBeVisible();
    await page.getByText(kn.home.start).click();
    await expect(verseRow(page, '1:1')).toContainText(verses['1:1'].split(/\[\d/)[0]);
  });
}
