import type { Locator, Page } from '@playwright/test';
import type { Settings } from '../../src/core/settings/settings';
import { PALETTE_NAMES } from '../../src/ui/palettes';
import { button, mushafPage, openActions, verseRow } from '../../test/browser/support/app';
import { chooseAction, libraryRows, showLibrary, writeNote } from '../../test/browser/support/library';

export interface Shot {
  path: string;
  settings?: Partial<Settings>;
  /** The language of the translation on show. */
  reads?: string;
  viewport?: { width: number; height: number };
  act?(page: Page): Promise<unknown>;
  /** What must show before the picture is taken. */
  shows(page: Page): Locator;
}

const mushaf = (number: number, settings?: Shot['settings']): Shot => ({
  path: `/page/${number}`,
  settings,
  shows: (page) => mushafPage(page, number).getByTestId('quran-line'),
});

const verses = (key: string, reads: string, settings?: Shot['settings']): Shot => ({
  path: `/${key}`,
  reads,
  settings: { uiLanguage: reads, ...settings },
  shows: (page) => verseRow(page, key).locator(`[lang=${reads}]`),
});

const home = (settings?: Shot['settings']): Shot => ({
  path: '/18/10',
  settings,
  async act(page) {
    await verseRow(page, '18:10').waitFor();
    await page.getByRole('button').first().click();
  },
  shows: (page) => page.getByTestId('continue-reading'),
});

const search = (q: string, settings?: Shot['settings']): Shot => ({
  path: `/search?${new URLSearchParams({ q })}`,
  reads: 'en',
  settings,
  shows: (page) => page.getByTestId(/^result-/),
});

const after = (shot: Shot, act: Shot['act'], shows: Shot['shows']): Shot => ({
  ...shot,
  async act(page) {
    await shot.act?.(page);
    await act?.(page);
  },
  shows,
});

const sheet = (page: Page): Locator => page.getByRole('dialog');
const miniPlayer = (page: Page): Locator => page.getByTestId('mini-player').filter({ visible: true });

const listening = (settings?: Shot['settings']): Shot =>
  after(
    verses('1:7', 'en', settings),
    async (page) => {
      await chooseAction(page, '1:7', 'Play from here');
      await sheet(page)
        .getByRole('radio', { name: /Husary|slow/ })
        .click();
      await button(page, 'Play').click();
      // Far enough into the verse for a word to be lit.
      await page.waitForTimeout(2000);
    },
    miniPlayer,
  );

const player = (settings?: Shot['settings']): Shot =>
  after(
    listening(settings),
    (page) => miniPlayer(page).getByRole('button').first().click(),
    (page) => page.getByTestId('full-player'),
  );

const library = (
  segment: 'Favourites' | 'Notes',
  keep: (page: Page, key: string, note: string) => Promise<void>,
): Shot =>
  after(
    verses('1:1', 'en', { palette: 'andalusian' }),
    async (page) => {
      for (const [key, note] of [
        ['94:5', 'Said again in the next verse. Ask why in Thursday’s class.'],
        ['20:114', 'Teach the children the prayer at the end before term starts.'],
        ['13:28', 'For sleepless nights.'],
        ['2:255', 'Learn by heart this month, one line a day.'],
      ]) {
        await page.goto(`/${key}`);
        await keep(page, key, note);
        await page.getByText(/Added to favourites|Note saved/).waitFor();
      }
      await showLibrary(page, segment);
    },
    libraryRows,
  );

/** Opens a study sheet, with its English pack if the content has one. */
const study = (key: string, ...buttons: string[]): Shot =>
  after(
    verses(key, 'en', { tajweed: true }),
    async (page) => {
      await openActions(page, key);
      for (const name of buttons) await button(page, name).click();
      await page.waitForLoadState('networkidle');
      const english = page.getByRole('radio', { name: /^English/ });
      if (await english.count()) await english.click();
    },
    sheet,
  );

const wordSheet = (key: string): Shot => study(key, 'Study the words', 'Get word meanings');

/** Each picture of docs/images, as its rows of screens. */
export const PICTURES: Record<string, Shot[][]> = {
  hero: [[home(), mushaf(1), verses('1:1', 'kn'), player({ theme: 'dark', palette: 'persian' })]],
  views: [[mushaf(50), verses('3:1', 'en'), mushaf(604, { theme: 'dark', tajweed: true })]],
  search: [[search('patience'), search('alhamdulillah'), search('الصلاة', { theme: 'dark' })]],
  player: [
    [
      listening(),
      player(),
      after(
        player(),
        async (page) => {
          await button(page, /^Repeat/).click();
          await page.getByRole('radio', { name: 'Range' }).click();
        },
        sheet,
      ),
    ],
  ],
  library: [
    [
      after(verses('2:255', 'en', { palette: 'andalusian' }), (page) => openActions(page, '2:255'), sheet),
      library('Favourites', (page, key) => chooseAction(page, key, 'Favourite')),
      library('Notes', writeNote),
    ],
  ],
  study: [
    [
      after(
        { ...wordSheet('1:2'), settings: { wordByWord: true } },
        (page) => button(page, 'Close').click(),
        (page) => page.getByTestId('word-cell'),
      ),
      wordSheet('1:7'),
      study('1:2', 'Tafsir (commentary)'),
    ],
  ],
  styles: [
    PALETTE_NAMES.map((palette) => mushaf(1, { palette })),
    PALETTE_NAMES.map((palette) => home({ palette, theme: 'dark' })),
  ],
  'facing-pages': [[{ ...mushaf(3), viewport: { width: 1180, height: 820 } }]],
  'right-to-left': [
    [
      home({ uiLanguage: 'ur', palette: 'mughal' }),
      verses('1:1', 'ur', { palette: 'mughal' }),
      home({ uiLanguage: 'ar', theme: 'dark' }),
    ],
  ],
};
