import { expect, test, type Locator, type Page } from '@playwright/test';
import { LANGUAGES } from '../../src/i18n/languages';
import { cutOffTexts, expectAccessible, expectNothingCutOff, fontsDrawn } from './support/access';
import { button, expectAtTop, openApp, verseRow } from './support/app';
import { TOURS } from './support/screens';
import { stringsOf } from './support/strings';
import { checkTours, enlargeText } from './support/tour-checks';

checkTours(TOURS);

test('the cut-off check finds text that sticks out, is shortened or is clipped', async ({ page }) => {
  const { privacy } = stringsOf('en').about;
  const text = page.getByText(privacy);
  await openApp(page, '/settings/about');
  for (const fault of [
    'white-space: nowrap',
    'white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    'height: 1em; overflow: hidden',
    'width: 200vw',
  ]) {
    await text.evaluate((element, style) => element.setAttribute('style', style), fault);
    expect(await page.evaluate(cutOffTexts), fault).toEqual([privacy]);
  }
  await text.evaluate((element) => element.removeAttribute('style'));
  await expectNothingCutOff(page);
});

test('axe finds a control without a name', async ({ page }) => {
  await openApp(page, '/settings/about');
  await button(page, 'Back').evaluate((element) => element.removeAttribute('aria-label'));
  await expect(expectAccessible(page)).rejects.toThrow('button-name');
});

test('text follows the browser’s text size', async ({ page }) => {
  await enlargeText(page, 200);
  await openApp(page, '/settings/about');
  await expect(page.getByText(stringsOf('en').about.privacy)).toHaveCSS('font-size', '32px');
});

/** Scrolls until rows have been reused, then tabs down through more rows than are drawn at once, and back up. */
async function expectTabOrder(page: Page, row: (number: number) => Locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row(25)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row(25).focus();
  for (const [key, step, count] of [['Tab', 1, 20] as const, ['Shift+Tab', -1, 20] as const]) {
    for (let done = 1; done <= count; done++) {
      const next = row((step > 0 ? 25 : 45) + step * done);
      await expect(next).toBeAttached();
      await page.keyboard.press(key);
      await expect(next).toBeFocused();
      await expect(next).toBeInViewport();
    }
  }
}

test('Tab goes through the verses in order after scrolling', async ({ page }) => {
  await openApp(page, '/26/2');
  await expectAtTop(page, '26:2');
  await expectTabOrder(page, (number) => verseRow(page, `26:${number}`).getByRole('button'));
});

test('Tab goes through Home’s index in order after scrolling', async ({ page }) => {
  const { surahs } = stringsOf('en');
  const row = (number: number) => page.locator('button', { has: page.getByText(surahs[number][0], { exact: true }) });
  await openApp(page);
  await expect(row(1)).toBeVisible();
  await expectTabOrder(page, row);
});

test('only the language in use is fetched, and another takes over without a restart', async ({ page }) => {
  const bodies: Promise<string>[] = [];
  page.on('response', (response) => response.url().endsWith('.js') && bodies.push(response.text()));
  async function fetched() {
    const code = (await Promise.all(bodies))
      .join()
      .replace(/\\u(\w{4})|\\x(\w{2})/g, (_, long, short) => String.fromCharCode(parseInt(long ?? short, 16)));
    return LANGUAGES.map((language) => language.code).filter((name) => code.includes(stringsOf(name).about.privacy));
  }

  await openApp(page, '/settings/language', { uiLanguage: 'kn' });
  await expect(page.getByRole('heading', { name: stringsOf('kn').settings.language })).toBeVisible();
  expect(await fetched()).toEqual(['kn']);

  await page.getByRole('radio', { name: /Urdu/ }).click();
  await expect(page.getByRole('heading', { name: stringsOf('ur').settings.language })).toHaveCSS('direction', 'rtl');
  expect(await fetched()).toEqual(['kn', 'ur']);
});

test('Urdu is set in Nastaliq, and "2:255" reads in order after the surah’s name', async ({ page }) => {
  await openApp(page, '/2/255', { uiLanguage: 'ur' });
  await verseRow(page, '2:255').getByRole('button').click();
  const title = '[aria-modal=true] h1';
  await expect
    .poll(() => fontsDrawn(page, title))
    .toContainEqual({ familyName: 'Noto Nastaliq Urdu', isCustomFont: true });

  const fromTheLeft = await page.locator(title).evaluate(({ firstChild }) => {
    const range = document.createRange();
    return [...firstChild!.textContent!]
      .map((character, index) => {
        range.setStart(firstChild!, index);
        range.setEnd(firstChild!, index + 1);
        return { character, left: range.getBoundingClientRect().left };
      })
      .sort((one, other) => one.left - other.left)
      .map(({ character }) => character)
      .join('');
  });
  expect(fromTheLeft.replace(/[\s\p{Cf}]/gu, '')).toMatch(/^2:255\p{Script=Arabic}+$/u);
});
