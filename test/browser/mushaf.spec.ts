import { expect, test } from '@playwright/test';
import { button, expectAtTop, expectPage, longPress, mushafPage, openApp } from './support/app';

const lines = (page, number) => mushafPage(page, number).getByTestId('quran-line');

test.describe('by touch', () => {
  test.use({ hasTouch: true, isMobile: true });

  for (const uiLanguage of ['en', 'ar']) {
    test(`swiping to the right turns to the next page (${uiLanguage})`, async ({ page, context }) => {
      await openApp(page, '/page/50', { uiLanguage });
      await expectPage(page, 50);
      const input = await context.newCDPSession(page);
      const touch = (type, ...touchPoints) => input.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', { x: 50, y: 400 });
      for (let x = 80; x <= 350; x += 30) await touch('touchMove', { x, y: 400 });
      await touch('touchEnd');
      await expectPage(page, 51);
      await expect(page).toHaveURL('/page/51');
    });
  }

  test('a brisk flick turns one page', async ({ page, context }) => {
    await openApp(page, '/page/39');
    await expect(lines(page, 40).first()).toBeAttached();
    const input = await context.newCDPSession(page);
    const start = Date.now() / 1000;
    for (let step = 0; step <= 10; step++) {
      await input.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : step < 10 ? 'touchMove' : 'touchEnd',
        touchPoints: step < 10 ? [{ x: 60 + 30 * step, y: 400 }] : [],
        timestamp: start + step * 0.008,
      });
    }
    await page.waitForTimeout(1500);
    await expectPage(page, 40);
  });

  test('lifting the finger after a long press chooses nothing in the sheet', async ({ page, context }) => {
    await openApp(page, '/page/50');
    await expectPage(page, 50);
    const input = await context.newCDPSession(page);
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 600 }] });
    await button(page, 'Copy').waitFor();
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await page.waitForTimeout(500);
    await button(page, 'Bookmark').tap({ timeout: 5000 });
    await expect(page.locator('[aria-live]').getByText('Bookmarked')).toBeVisible();
  });
});

test('keys and buttons turn pages, and stop at both covers', async ({ page }) => {
  await openApp(page, '/page/603');
  await expectPage(page, 603);
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await expectPage(page, 604);
  await expect(button(page, 'Next page')).toBeDisabled();
  await page.goto('/page/2');
  await button(page, 'Previous page').click();
  await expectPage(page, 1);
  await expect(button(page, 'Previous page')).toBeDisabled();
});

test('no turn is lost when keys come faster than pages are drawn', async ({ page }) => {
  await openApp(page, '/page/100');
  await expectPage(page, 100);
  for (let turn = 0; turn < 20; turn++) await page.keyboard.press('ArrowLeft');
  await expectPage(page, 120);
});

test('a tap hides and shows the bars, and all fifteen lines stay in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/page/3');
  for (const visible of [false, true]) {
    await lines(page, 3).nth(7).click();
    await expect(button(page, 'Settings')).toBeVisible({ visible });
    for (const index of [0, 14]) await expect(lines(page, 3).nth(index)).toBeInViewport({ ratio: 0.95 });
  }
});

test('a long press opens the actions of the verse under the finger', async ({ page }) => {
  await openApp(page, '/page/604');
  await expectPage(page, 604);
  await longPress(page, lines(page, 604).first(), 0.4);
  await expect(page.getByRole('dialog')).toContainText('Al-Ikhlas 112:2');
  await button(page, 'Bookmark').click();
  await expect(page.locator('[aria-live]').getByText('Bookmarked')).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await button(page, 'Back').click();
  await expect(page.getByTestId('continue-reading')).toContainText('Page 603');
  await page.getByRole('button', { name: /112:2.*Your bookmark/ }).click();
  await expectPage(page, 604);
});

test('the keyboard reaches each verse of the page in order, and no other', async ({ page }) => {
  await openApp(page, '/page/49');
  await page.getByTestId('mushaf-verse-2:283').focus();
  for (const key of ['2:284', '2:285', '2:286']) {
    await page.keyboard.press('Tab');
    await expect(page.getByTestId(`mushaf-verse-${key}`)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('2:286');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('mushaf-verse-2:286')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Previous page')).toBeFocused();
});

test('a wide screen has facing pages, odd on the right, and turning it keeps the exact verse', async ({ page }) => {
  await openApp(page, '/18/10');
  await button(page, 'Show mushaf view').click();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expectPage(page, 293);
  await expectPage(page, 294);
  expect((await mushafPage(page, 293).boundingBox()).x).toBeGreaterThan((await mushafPage(page, 294).boundingBox()).x);
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(mushafPage(page, 293)).not.toBeInViewport({ ratio: 0.01 });
  await expectPage(page, 294);
  await button(page, 'Show verse view').click();
  await expectAtTop(page, '18:10');
});

test('Large text reflows the same page and opens at the verse', async ({ page }) => {
  await openApp(page, '/18/14', { largeText: true, arabicSize: 44 });
  await button(page, 'Show mushaf view').click();
  await expect(page.getByTestId('mushaf-verse-18:14')).toBeInViewport();
  await expect(page.getByTestId('mushaf-verse-18:5')).not.toBeInViewport();
  await expect(mushafPage(page, 294).getByRole('button')).toHaveCount(11);
  await longPress(page, page.getByTestId('mushaf-verse-18:14'));
  await expect(page.getByRole('dialog')).toContainText('18:14');
});

test('a reload keeps the exact verse, and a link to another page goes to its first', async ({ page }) => {
  await openApp(page, '/18/10');
  await button(page, 'Show mushaf view').click();
  await expect(page).toHaveURL('/page/294');
  await page.reload();
  await button(page, 'Show verse view').click();
  await expectAtTop(page, '18:10');
  await page.goto('/page/295');
  await button(page, 'Show verse view').click();
  await expectAtTop(page, '18:16');
});

test('the place follows a page that scrolls, and turning the screen keeps it', async ({ page }) => {
  await openApp(page, '/page/604', { largeText: true, arabicSize: 44 });
  await page.getByTestId('mushaf-verse-113:1').evaluate((verse) => verse.scrollIntoView());
  await page.waitForFunction(() => localStorage.getItem('bookmark').includes('113:1'));
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByTestId('mushaf-verse-113:1')).toBeInViewport();
  await expect(page.getByTestId('mushaf-verse-112:1')).not.toBeInViewport();
  await button(page, 'Show verse view').click();
  await expect(page).toHaveURL('/113/1');
});
