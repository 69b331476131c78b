import { expect, test } from '@playwright/test';
import { button, distanceFromTop, expectAtTop, openApp, verseRow } from './support/app';

test('Tab comes into the verses at the one being read, from either side', async ({ page }) => {
  await openApp(page, '/2/100');
  await expect(button(page, /^Next: /)).toBeAttached();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Actions for 2:100')).toBeFocused();
  await button(page, 'Settings').focus();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Actions for 2:100')).toBeFocused();
  await expectAtTop(page, '2:100');
});

test('scroll keys work as soon as a screen opens, and Home and End reach a surah’s ends', async ({ page }) => {
  await openApp(page, '/2/255');
  await expect(verseRow(page, '2:253')).toBeAttached();
  await page.keyboard.press('PageDown');
  await expect.poll(() => distanceFromTop(page, '2:255')).toBeLessThan(-500);
  await page.keyboard.press('End');
  await expect(verseRow(page, '2:286')).toBeInViewport();
  await page.keyboard.press('Home');
  await expect(button(page, 'Next surah')).toBeInViewport();

  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toBeInViewport();
  await page.keyboard.press('PageDown');
  await expect(page.getByTestId('continue-reading')).not.toBeInViewport();
});

test('the focus never passes to another verse with a reused row', async ({ page }) => {
  await openApp(page, '/26/2');
  await button(page, 'Actions for 26:2').focus();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(verseRow(page, '26:2')).toHaveCount(0, { timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(page.getByTestId('verse-list')).toBeFocused();
});

test('going back returns to the control that opened a screen', async ({ page }) => {
  const surah = page.getByRole('button', { name: /^4 An-Nisa/ });
  await openApp(page);
  await page.keyboard.press('Tab');
  await surah.press('Enter');
  await button(page, 'Show mushaf view').waitFor();
  await button(page, 'Settings').press('Enter');
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(button(page, 'Settings')).toBeFocused();
  await page.goBack();
  await expect(surah).toBeFocused();
});
