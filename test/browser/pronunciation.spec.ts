import { expect, test, type Locator } from '@playwright/test';
import { tajweedColors } from '../../src/features/pronunciation/tajweed-colors';
import kn from '../../src/i18n/locales/kn.json';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, mushafPage, openApp, verseRow } from './support/app';

const coloursIn = async (where: Locator, dark: boolean) => {
  const fills = await where.locator('path').evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
  return Object.entries(tajweedColors(dark)).flatMap(([group, color]) => (fills.includes(color) ? [group] : []));
};

test('transliteration is on and tajweed off at first, and Settings changes both in the open Reader', async ({
  page,
}) => {
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await openApp(page, '/112/1');
  const verse = verseRow(page, '112:1');
  await expect(verse).toContainText('Qul huwallaahu ahad');
  expect(await coloursIn(verse, false)).toEqual([]);
  expect(requested.filter((url) => /tajweed-\d/.test(url))).toEqual([]);

  await button(page, 'Settings').click();
  await button(page, /^Alphabet/).click();
  await page.getByRole('radio', { name: /^देवनागरी/ }).click();
  await page.getByRole('switch', { name: /^Tajweed colours/ }).click();
  await page.goBack();
  await expect(verse.locator('[lang=hi]')).toContainText('हुवल्लाहु अहद्');
  await expect.poll(() => coloursIn(verse, false)).toEqual(['silent', 'echo']);
});

test('a mushaf page on which a juz starts is coloured to its last line, in the dark too', async ({ page }) => {
  await openApp(page, '/page/121', { tajweed: true, theme: 'dark' });
  await expect.poll(() => coloursIn(mushafPage(page, 121), true)).toEqual(['silent', 'hum', 'echo', 'hold2', 'hold4']);
  const colouredLines = mushafPage(page, 121).locator(
    `svg:has(${Object.values(tajweedColors(true)).map((color) => `[fill="${color}"]`)})`,
  );
  await expect(colouredLines).toHaveCount(15);
});

test('the legend, the scripts and the key fit a small phone in Kannada', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/settings', { uiLanguage: 'kn', tajweed: true });
  await expect(page.getByText(kn.pronunciation.rules.hold6, { exact: true })).toBeVisible();
  await expectNothingCutOff(page);
  for (const name of [kn.pronunciation.script, kn.pronunciation.key]) {
    await button(page, new RegExp(`^${name}`)).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectNothingCutOff(page);
    await expectAccessible(page);
    await page.keyboard.press('Escape');
  }
});
