import { test, type Page } from '@playwright/test';
import { expectAccessible, expectNothingCutOff } from './access';
import { takeTour, type Tour } from './screens';

const SMALL_PHONE = { width: 320, height: 640 };

/** As the browser's own text size setting does. */
export async function enlargeText(page: Page, percent: number) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}

const LOOKS = [
  { uiLanguage: 'en', theme: 'light' },
  { uiLanguage: 'ar', theme: 'dark' },
] as const;

const FITTINGS = [
  ['kn', 100],
  ['ta', 100],
  ['de', 100],
  ['ur', 100],
  // Tamil's words are the widest of the four.
  ['ta', 200],
] as const;

export function checkTours(tours: Record<string, Tour>) {
  for (const [name, tour] of Object.entries(tours)) {
    for (const look of LOOKS) {
      test(`${name}: axe finds no violation in ${look.uiLanguage}, ${look.theme}`, ({ page }) =>
        takeTour(page, tour, look, (stop) => expectAccessible(page, stop)));
    }

    for (const [uiLanguage, percent] of FITTINGS) {
      test(`${name}: nothing is cut off at 320 px in ${uiLanguage}, with text at ${percent}%`, async ({ page }) => {
        await page.setViewportSize(SMALL_PHONE);
        await enlargeText(page, percent);
        await takeTour(page, tour, { uiLanguage }, async (stop) => {
          await page.evaluate(() => document.fonts.ready);
          await expectNothingCutOff(page, stop);
        });
      });
    }
  }
}
