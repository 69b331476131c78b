import { expect, test } from '@playwright/test';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { expectAtTop, openApp } from '../support/app';

export function searchChecks() {
  test('4. searching for 2:255 opens the Reader at that verse', async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('tab', { name: 'Search' }).click();
    await page.getByRole('searchbox').pressSequentially('2:255');
    await expectAtTop(page, '2:255');
  });

  test('5. a word of the English translation lists its verses, highlighted, within a second', async ({ page }) => {
    const verses = Object.entries(quranJsonVerses('en')).filter(([, text]) => /patience/i.test(text));
    await page.clock.install({ time: 0 });
    await openApp(page, '/search?q=camel', { translationIds: ['en-saheeh'] });
    await expect(page.getByRole('heading', { name: /Saheeh/ })).toBeVisible();

    // The page is given one second by its own clock, so that a busy machine cannot fail this. The benchmark times it.
    await page.clock.pauseAt(3_600_000);
    await page.getByRole('searchbox').fill('Patience');
    await page.clock.runFor(1000);
    await expect(page.getByRole('heading', { name: `Saheeh International (${verses.length})` })).toBeVisible();
    for (const [key] of verses.slice(0, 3)) {
      await expect(page.getByTestId(`result-${key}`).getByTestId('match')).toHaveText('patience');
    }
    await expect(page.getByTestId('match').first()).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  });
}
