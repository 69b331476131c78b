import { expect, test, type Page } from '@playwright/test';
import { expectAccessible, expectNothingCutOff } from './support/access';
import { button, openApp, verseRow } from './support/app';

async function published(page: Page, id: string) {
  const { packs } = await (await page.request.get('/catalog.json')).json();
  const { version } = packs.find((entry: { id: string }) => entry.id === id);
  return (await page.request.get(`/translations/${id}/v${version}.json`)).json();
}

test('a footnote stays out of the text until its marker is tapped', async ({ page }) => {
  const { footnotes } = await published(page, 'en-saheeh');
  const [, label, note] = /^\[(\d+)\]\W*(.{40})/.exec(footnotes['1:2'])!;
  await openApp(page, '/1/2', { translationIds: ['en-saheeh'] });
  const marker = verseRow(page, '1:2').getByRole('button', { name: `Footnote ${label}` });
  const { width, height } = (await marker.boundingBox())!;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await expect(verseRow(page, '1:2')).not.toContainText(`[${label}]`);
  await expect(page.getByText(note)).toHaveCount(0);
  await marker.click();
  await expect(page.getByRole('dialog')).toContainText(note);
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await marker.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(note);
});

test('Dutch 29:5, whose source has the text of another verse, is called unavailable', async ({ page }) => {
  const { verses } = await published(page, 'nl-center');
  await openApp(page, '/29/5', { translationIds: ['nl-center'] });
  await expect(verseRow(page, '29:5')).toContainText('This verse is unavailable in this translation.');
  await expect(verseRow(page, '29:5').locator('[lang=nl]')).toHaveCount(0);
  await expect(verseRow(page, '29:6').locator('[lang=nl]')).toContainText(verses['29:6'].slice(0, 20));
});

test('Uyghur runs right to left in an English interface, and names the verses that it translates together', async ({
  page,
}) => {
  await openApp(page, '/4/161', { translationIds: ['ug-saleh'] });
  await expect(verseRow(page, '4:161')).toContainText('Verses 160 to 161, translated together');
  await expect(verseRow(page, '4:161').locator('[lang=ug]')).toHaveCSS('direction', 'rtl');
});

test("a pack's credit gives its source's version and notice", async ({ page }) => {
  const { credit } = await published(page, 'kn-hamza');
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/settings/downloads', { translationIds: ['kn-hamza'] });
  await button(page, /Credits · ಕನ್ನಡ/).click();
  for (const text of [credit.author, credit.publisher, credit.upstreamVersion, credit.notice]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await expectNothingCutOff(page);
});
