import { expect, test } from '@playwright/test';
import { packPath } from '../../src/catalog/pack-entry';
import { expectAccessible } from './support/access';
import { button, expectAtTop, expectPage, longPress, mushafPage, openActions, openApp, verseRow } from './support/app';
import { lendEar, startListening } from './support/listening';

async function served(request, id) {
  const { packs } = await (await request.get('/catalog.json')).json();
  return (await request.get(`/${packPath(packs.find((pack) => pack.id === id))}`)).json();
}

async function restartWithoutBackend(page) {
  await page.route(/\/(audio|words|tafsirs|timings|translations)\/|catalog\.json/, (route) => route.abort());
  await page.reload();
}

test('word by word shows sounds at once, and each word’s meaning after a download, offline too', async ({
  page,
  request,
}) => {
  const meanings = (await served(request, 'en-words')).meanings['1:2'].split('\t');
  const cells = verseRow(page, '1:2').getByTestId('word-cell');
  await openApp(page, '/1/2', { wordByWord: true });
  await expect(cells.nth(1)).toContainText(/lillaah/i);

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /Word meanings/ }).click();
  await page.getByRole('radio', { name: /^English/ }).click();
  await button(page, 'Back').click();
  await expect(cells).toContainText(meanings);
  await expectAccessible(page);
  await restartWithoutBackend(page);
  await expect(cells).toContainText(meanings);
});

test('a word’s sheet, opened from the mushaf, has its meaning, letters, sound and other places', async ({
  page,
  request,
}) => {
  const meanings = (await served(request, 'en-words')).meanings['112:1'].split('\t');
  const ear = await lendEar(page);
  const sheet = page.getByRole('dialog');
  async function openFirstWord() {
    await expectPage(page, 604);
    await longPress(page, mushafPage(page, 604).getByTestId('quran-line').first(), 0.97);
    await button(page, 'Study the words').click();
  }
  async function hear() {
    await button(page, 'Hear it').click();
    await page.waitForFunction(() => [...(window as any).ear.elements].some((media) => media.played.length));
    await expect.poll(ear.soundingCount).toBe(0);
    expect(await page.evaluate(() => (window as any).ear.ended.length)).toBe(0);
  }

  await openApp(page, '/page/604');
  await openFirstWord();
  await button(page, 'Get word meanings').click();
  await page.getByRole('radio', { name: /^English/ }).click();
  await expect(page.getByTestId('word-facts')).toContainText(meanings[0]);
  await expect(sheet).toContainText(/qaaf.*laam/is);
  await hear();
  await expectAccessible(page);

  await restartWithoutBackend(page);
  await openFirstWord();
  await button(page, 'Next word').click();
  await expect(page.getByTestId('word-facts')).toContainText(meanings[1]);
  await button(page, 'Previous word').click();
  await button(page, 'Al-Baqarah 2:80').click();
  await expectPage(page, 12);
});

test('the recited word is lit in the Arabic and the transliteration, and comes out of hiding', async ({ page }) => {
  const row = verseRow(page, '1:2');
  await openApp(page, '/1/2');
  await openActions(page, '1:2');
  await button(page, 'Hide words to memorise').click();
  await row.evaluate((element) => {
    const seen = ((window as any).seen = new Map());
    const all = (id) => element.querySelectorAll(`[data-testid=${id}]`);
    new MutationObserver(() => {
      const [mark] = all('quran-mark');
      if (mark)
        seen.set(all('transliteration-lit')[0]?.textContent, [
          mark.getBoundingClientRect().x,
          all('hidden-word').length,
        ]);
    }).observe(element, { subtree: true, childList: true, attributes: true });
  });
  await startListening(page, /al-Husary/);
  await expect(verseRow(page, '1:3').getByTestId('quran-highlight')).toBeVisible();
  await expectAtTop(page, '1:3');

  const seen = (await page.evaluate(() => [...(window as any).seen])).slice(-3);
  expect(seen.map(([word]) => word).join(' ')).toMatch(/lillaahi.* rabbi.*aalameen/i);
  expect(seen.map(([, [, hidden]]) => hidden)).toEqual([2, 1, 0]);
  const places = seen.map(([, [x]]) => x);
  expect(places).toEqual([...new Set<number>(places)].sort((a, b) => b - a));
});

test('tafsir is marked as commentary, credited, pages by verse and works offline', async ({ page, request }) => {
  const { entries, credit } = await served(request, 'en-mukhtasar');
  const commentary = page.getByTestId('commentary');
  await openApp(page, '/1/7');
  await openActions(page, '1:7');
  await button(page, 'Tafsir (commentary)').click();
  await page.getByRole('radio', { name: /^English/ }).click();
  await expect(commentary).toContainText(entries['1:7'].split('\n')[0]);
  await expect(commentary).toContainText(credit.author);
  await expect(page.getByRole('heading', { name: 'Commentary, not the Quran’s own words' })).toBeVisible();
  await expectAccessible(page);

  await restartWithoutBackend(page);
  await openActions(page, '1:7');
  await button(page, 'Tafsir (commentary)').click();
  await button(page, 'Next verse').click();
  await expect(commentary).toContainText(entries['2:1'].split('\n')[0]);
  await button(page, 'Previous verse').click();
  await expect(commentary).toContainText(entries['1:7'].split('\n')[0]);
});
