import { expect, test } from '@playwright/test';
import { quranJsonVerses } from '../../dev/stand-in/packs';
import { button, distanceFromTop, expectAtTop, expectPage, longPress, openApp, verseRow } from './support/app';

const english = quranJsonVerses('en');

test('2:282 opens at the top with two translations at the largest sizes, and stays there through every change', async ({
  page,
}) => {
  await openApp(page, '/2/282', { translationIds: ['en-saheeh', 'ur-maududi'], arabicSize: 44, transSize: 28 });
  await expect(verseRow(page, '2:282')).toContainText(english['2:282']);
  await expect(verseRow(page, '2:282')).toContainText(quranJsonVerses('ur')['2:282']);
  await expectAtTop(page, '2:282');
  expect(await verseRow(page, '2:282').getByTestId('quran-line').count()).toBeLessThan(25);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(verseRow(page, '2:282')).toHaveCSS('width', '688px');
  await expectAtTop(page, '2:282');

  await button(page, 'Settings').click();
  await button(page, 'Decrease: Arabic size').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('button', { name: /App language/ }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await button(page, 'رجوع').click();
  await button(page, 'رجوع').click();
  await expectAtTop(page, '2:282');
  expect((await button(page, 'رجوع').boundingBox()).x).toBeGreaterThan(700);
});

test('scrolling through a tall verse leaves none of its lines undrawn', async ({ page }) => {
  await openApp(page, '/2/282', { arabicSize: 44 });
  await expect(verseRow(page, '2:280')).toBeAttached();
  await expectAtTop(page, '2:282');
  await page.mouse.move(200, 400);
  for (let step = 0; step < 3; step++) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(200);
    await expect
      .poll(() =>
        page.evaluate(() =>
          [100, 800].map((y) => !!document.elementFromPoint(200, y).closest('[data-testid=quran-line]')),
        ),
      )
      .toEqual([true, true]);
  }
});

test('scrolling back from where a link opened moves evenly through the verses before it', async ({ page }) => {
  await openApp(page, '/26/200');
  await expectAtTop(page, '26:200');
  await expect(verseRow(page, '26:199')).toBeAttached();
  await page.mouse.move(200, 400);
  for (let verse = 199; verse > 190; verse--) {
    await expect(verseRow(page, `26:${verse}`)).toBeAttached();
    await page.mouse.wheel(0, await distanceFromTop(page, `26:${verse}`));
    await expect(page).toHaveURL(`/26/${verse}`);
    await expectAtTop(page, `26:${verse}`);
  }
});

test('what is on screen never jumps as tall verses above it are measured', async ({ page }) => {
  await openApp(page, '/2/255', { translationIds: ['en-saheeh', 'ur-maududi'] });
  await expect(verseRow(page, '2:254')).toContainText(quranJsonVerses('ur')['2:254']);
  await expect(verseRow(page, '2:254')).toContainText(english['2:254']);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -50);

  const jumps = await page.getByTestId('verse-list').evaluate(async (list) => {
    const rowOnScreen = () => {
      const row = document.elementFromPoint(200, 100).closest<HTMLElement>('[data-testid^="verse-2:"]');
      return { verse: row?.dataset.testid, top: row?.getBoundingClientRect().top };
    };
    const found = [];
    for (let frame = 0; frame < 300; frame++) {
      list.scrollTop -= 40;
      const before = rowOnScreen();
      await new Promise(requestAnimationFrame);
      const top = list.querySelector(`[data-testid="${before.verse}"]`)?.getBoundingClientRect().top;
      if (!(Math.abs(top - before.top) < 2)) found.push({ ...before, to: top });
    }
    return found;
  });
  expect(jumps).toEqual([]);
  await expect(page).toHaveURL(/\/2\/24\d$/);
});

test('a surah’s last verse stays in view when its translation arrives late', async ({ page }) => {
  await page.route('**/translations/**', (route) => setTimeout(() => route.continue(), 2500));
  await openApp(page, '/1/7', { translationIds: ['en-saheeh'], transSize: 28 });
  await expect(verseRow(page, '1:7')).toContainText(english['1:7']);
  await expect(verseRow(page, '1:7')).toBeInViewport({ ratio: 0.9 });
});

test('a link opens at once on a first visit, and brings the translation in the device’s language', async ({ page }) => {
  await page.goto('/2/255');
  await expect(verseRow(page, '2:255')).toContainText(english['2:255']);
  await expectAtTop(page, '2:255');
  await page.goto('/juz/30');
  await expect(verseRow(page, '78:1')).toBeInViewport();
  await page.goto('/page/50');
  await expectPage(page, 50);
  await page.goto('/2');
  await expectPage(page, 2);
});

test('an invalid link leads to Home with a message', async ({ page }) => {
  await page.goto('/2/287');
  await expect(page.getByRole('alert')).toHaveText('That link does not lead to a place in the Quran.');
  await expect(page.getByText('Start with Al-Fatiha')).toBeVisible();
});

test('reading moves on to the next surah and back, and to any verse', async ({ page }) => {
  await openApp(page, '/112/4');
  await button(page, 'Next: Al-Falaq').click();
  await expect(verseRow(page, '113:1')).toBeInViewport();
  await button(page, 'Previous surah').click();
  await expect(verseRow(page, '112:1')).toBeInViewport();

  for (const verse of ['200', '20']) {
    await button(page, /Go to$/).click();
    await page.getByRole('textbox', { name: 'Surah' }).fill('26');
    await page.getByRole('textbox', { name: 'Verse' }).fill(verse);
    await page.keyboard.press('Enter');
    await expectAtTop(page, `26:${verse}`);
  }
  await longPress(page, verseRow(page, '26:20'));
  await expect(page.getByRole('dialog')).toContainText("Ash-Shu'ara 26:20");
});

test('the browser’s Back leaves the Reader in one step, however far it has moved', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /Al-Baqarah/ }).click();
  await button(page, 'Next surah').click();
  await expect(page).toHaveURL('/3/1');
  await page.goBack();
  await expect(page.getByTestId('continue-reading')).toContainText('3:1');
});

test('a covered screen keeps its scroll position, and takes no keys', async ({ page }) => {
  const row = page.locator('button', { has: page.getByText('Maryam', { exact: true }) });
  await openApp(page);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.click();
  await button(page, 'Back').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(row).toBeInViewport({ ratio: 1 });
});
