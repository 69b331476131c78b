import { expect, test } from '@playwright/test';
import { searchBundled } from '../../dev/inspect/bundled-search';
import { packPath } from '../../src/catalog/pack-entry';
import { packsIn } from '../../src/core/downloads/languages';
import { LANGUAGES } from '../../src/i18n/languages';
import { button, verseRow } from './support/app';
import { REAL_TOURS } from './support/screens';
import { stringsOf } from './support/strings';
import { checkTours } from './support/tour-checks';

checkTours(REAL_TOURS);

const translations = async (request) =>
  (await (await request.get('/catalog.json')).json()).packs.filter(({ kind }) => kind === 'translation');
const versesOf = async (request, entry) => (await (await request.get(`/${packPath(entry)}`)).json()).verses;

for (const [locale, name, id] of [
  ['es-MX', /^Español \(Latinoamérica\)/, 'es-419-noor'],
  ['es-ES', /^Español Spanish/, 'es-noor'],
] as const) {
  test.describe(`on a device set to ${locale}`, () => {
    test.use({ locale });

    test(`first run preselects Spanish and ${id}`, async ({ page, request }) => {
      const { firstRun, home } = stringsOf('es');
      await page.goto('/');
      await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Español/);
      await button(page, firstRun.next).click();
      await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(name);
      await button(page, firstRun.next).click();
      await button(page, firstRun.finish).click();
      await expect(page.getByText(home.start)).toBeVisible();

      // The two editions address people differently here.
      await page.goto('/109/2');
      const entry = (await translations(request)).find((pack) => pack.id === id);
      await expect(verseRow(page, '109:2')).toContainText((await versesOf(request, entry))['109:2']);
    });
  });
}

test('each language’s example search finds thirty verses or more in the translation suggested for it', async ({
  request,
}) => {
  const entries = await translations(request);
  for (const { code } of LANGUAGES) {
    const query = stringsOf(code).search.examples.wordQuery;
    const found =
      code === 'ar'
        ? (await searchBundled()(query, 'arabic')).arabic
        : (await searchBundled(await versesOf(request, packsIn(entries, code)[0]))(query, 'translation'))
            .translations[0].found;
    expect.soft(found.first(30), `${code}: ${query}`).toHaveLength(30);
  }
});
