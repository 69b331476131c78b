import { expect, test } from '@playwright/test';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, expectAtTop, openApp } from './support/app';

const english = { translationIds: ['en-saheeh'] };

test('coming back from a reference does not jump again', async ({ page }) => {
  await openApp(page, '/search?q=2:255');
  await expectAtTop(page, '2:255');
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('2:255');
  await page.getByRole('radio', { name: 'Arabic' }).click();
  await page.waitForTimeout(600);
  await expect(page.getByTestId('result-2:255')).toBeVisible();
  await expect(page).toHaveURL('/search');
});

test('the query is in the link, and is still there after reading a result', async ({ page }) => {
  await openApp(page, '/search');
  await page.getByRole('searchbox').fill('قبور');
  await expect(page).toHaveURL(`/search?q=${encodeURIComponent('قبور')}`);
  await page.reload();
  await expect(page.getByTestId('result-22:7').getByTestId('quran-mark')).toHaveCount(1);
  await page.getByTestId('result-22:7').click();
  await expectAtTop(page, '22:7');
  await page.goBack();
  await expect(page.getByTestId('result-22:7')).toBeVisible();
});

test("the Reader's search icon searches by sound, and a result moves the Reader", async ({ page }) => {
  await openApp(page, '/18/10');
  await button(page, 'Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('kun fayakun');
  await expect(page.getByTestId('result-3:47').getByTestId('match')).toHaveText(/^kun fayak/);
  await page.getByTestId('result-3:47').click();
  await expectAtTop(page, '3:47');
});

test('one group scrolls to its end, and several open a page at a time', async ({ page }) => {
  await openApp(page, '/search?q=pharaoh', english);
  await page.getByRole('radio', { name: 'Translation' }).click();
  await page.getByTestId('result-2:49').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('result-89:10')).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await page.getByRole('searchbox').fill('joseph');
  await expect(page.getByTestId('result-6:84')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('heading', { name: 'Surahs (1)' })).toBeInViewport();
  await expect(page.getByTestId('result-12:10')).toHaveCount(0);
  await button(page, 'Show more').first().click();
  await expect(page.getByTestId('result-12:10')).toBeVisible();
});

for (const settings of [{ uiLanguage: 'en' }, { uiLanguage: 'kn', theme: 'dark' }, { uiLanguage: 'ar' }] as const) {
  test(`is accessible and whole on a small phone in ${settings.uiLanguage}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp(page, '/search', settings);
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expectNothingCutOff(page);
    await page.getByRole('searchbox').fill('maryam');
    await expect(page.getByTestId('quran-mark').first()).toBeVisible();
    await expectAccessible(page);
    await expectNothingCutOff(page);
  });
}
