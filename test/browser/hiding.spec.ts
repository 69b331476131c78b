import { expect, test } from '@playwright/test';
import { button, mushafPage, openActions, openApp, verseRow } from './support/app';

test('hidden words come back by word and by verse in both views, while lines and markers stay', async ({ page }) => {
  await openApp(page, '/112/1');
  const row = verseRow(page, '112:1');
  await openActions(page, '112:1');
  const before = await row.boundingBox();
  await button(page, 'Hide words to memorise').click();
  await expect(row.getByTestId('hidden-word')).toHaveCount(4);
  await expect(row.getByTestId('quran-line').locator('path')).toHaveCount(1);
  expect(await row.boundingBox()).toEqual(before);

  await button(page, 'Show word').click();
  await expect(row.getByTestId('hidden-word')).toHaveCount(3);
  await row.getByTestId('hidden-word').first().click({ force: true });
  await expect(row.getByTestId('hidden-word')).toHaveCount(2);

  await button(page, 'Show mushaf view').click();
  const hidden = mushafPage(page, 604).getByTestId('hidden-word');
  await expect(hidden).toHaveCount(56);
  await button(page, 'Show verse').click();
  await expect(hidden).toHaveCount(54);
  await hidden.first().click({ force: true });
  await expect(hidden).toHaveCount(53);
  await button(page, 'Hide again').click();
  await expect(hidden).toHaveCount(58);
  await button(page, 'Stop hiding').click();
  await expect(hidden).toHaveCount(0);
});
