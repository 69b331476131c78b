import { expect, test } from '@playwright/test';
import {
  button,
  distanceFromTop,
  expectAtTop,
  expectPage,
  mushafPage,
  openActions,
  openApp,
  verseRow,
} from '../support/app';

export function viewChecks() {
  test('2. page 50 toggles to its first verse, and back', async ({ page }) => {
    await openApp(page, '/page/50');
    await expectPage(page, 50);
    await button(page, 'Show verse view').click();
    await expect(verseRow(page, '3:1')).toBeInViewport({ ratio: 1 });
    await expect(page).toHaveURL('/3/1');
    await button(page, 'Show mushaf view').click();
    await expectPage(page, 50);
  });

  test('3. a page names the surah, juz and hizb of its first verse', async ({ page }) => {
    for (const [number, surah, juz, hizb] of [
      [21, 'Al-Baqarah', 1, 2],
      [22, 'Al-Baqarah', 2, 3],
      [121, "Al-Ma'idah", 6, 12],
      [604, 'Al-Ikhlas', 30, 60],
    ] as const) {
      await openApp(page, `/page/${number}`);
      await expect(mushafPage(page, number)).toHaveText(`${surah}Juz ${juz}Page ${number} · Hizb ${hizb}`);
    }
  });
}

export function bookmarkCheck() {
  test('6. after reading to 18:10 and closing the app, Continue reading opens 18:10', async ({ page, context }) => {
    await openApp(page, '/18/1');
    await verseRow(page, '18:1').hover();
    await expect(async () => {
      await page.mouse.wheel(0, Math.min(400, await distanceFromTop(page, '18:10')));
      await page.waitForTimeout(150);
      expect(Math.abs(await distanceFromTop(page, '18:10'))).toBeLessThan(10);
    }).toPass({ intervals: [0] });
    await page.close({ runBeforeUnload: true });

    const reopened = await context.newPage();
    await reopened.goto('/');
    await reopened.getByRole('button', { name: /Continue reading.*Al-Kahf 18:10/ }).click();
    await expectAtTop(reopened, '18:10');
  });
}

/** The mean lightness of what is on screen, from 0 to 255. */
async function lightness(page) {
  return page.evaluate(
    async (png) => {
      const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${png}`)).blob());
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const channels = canvas.getImageData(0, 0, image.width, image.height).data.filter((_, index) => index % 4 < 3);
      return channels.reduce((total, value) => total + value, 0) / channels.length;
    },
    (await page.screenshot()).toString('base64'),
  );
}

export function themeCheck() {
  test('12. the dark theme darkens every screen, the mushaf included', async ({ page }) => {
    const expectDark = async (shown) => {
      await expect(shown).toBeVisible();
      expect(await lightness(page), page.url()).toBeLessThan(70);
    };
    await openApp(page, '/settings');
    await expect(page.getByText('Text size')).toBeVisible();
    expect(await lightness(page)).toBeGreaterThan(200);
    await page.getByRole('radio', { name: 'Dark' }).click();
    await expectDark(page.getByRole('radio', { name: 'Dark', checked: true }));

    for (const [link, shown] of [
      ['/', page.getByTestId('continue-reading')],
      ['/search', page.getByRole('heading', { level: 1 })],
      ['/library', page.getByRole('heading', { level: 1 })],
      ['/settings/downloads', page.getByRole('heading', { level: 1 })],
      ['/page/50', page.getByTestId('mushaf-verse-3:1')],
      ['/2/255', verseRow(page, '2:255')],
    ] as const) {
      await page.goto(link);
      await expectDark(shown);
    }
    await openActions(page, '2:255');
    await expectDark(button(page, 'Copy'));
  });
}
