import { expect, type Locator, type Page } from '@playwright/test';
import { derivedId } from '../../../src/core/backup/imported-notes';
import { writeBackup } from '../../../src/core/backup/own-format';
import { mushafPage, openApp, verseRow } from './app';
import { libraryRows } from './library';
import { fullPlayer, miniPlayer, openFullPlayer } from './listening';
import { patternsOf } from './strings';

/** What a reader can do and see on the top screen or sheet, by the keys of the strings that name it. */
function readerOf(page: Page, language: string) {
  const pattern = patternsOf(language);
  const find = (role, key: string) => page.getByRole(role, { name: pattern(key) }).filter({ visible: true });
  const sheet = page.locator('[aria-modal=true]').last();
  const inSheet = (role, key: string) => sheet.getByRole(role, { name: pattern(key) }).first();
  const press = async (key: string, role = 'button') =>
    ((await sheet.count()) ? inSheet(role, key) : find(role, key).first()).click();
  return {
    page,
    find,
    sheet,
    inSheet,
    press,
    text: (key: string) => page.getByText(pattern(key)).filter({ visible: true }),
    type: (text: string) => page.locator('input:visible, textarea:visible').first().fill(text),
    actionsOf: (key: string) =>
      verseRow(page, key)
        .getByRole('button', { name: pattern('reader.actions') })
        .click(),
    async pick(text: string) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('library.backup.import')]);
      await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
    },
  };
}

type Reader = ReturnType<typeof readerOf>;
/** A string presses the control that it names: "common.close", or with a role other than button "tab home.juzs". */
type Move = string | ((reader: Reader) => Promise<unknown>);
/** Its name, the moves that lead to it from the stop before, and what shows that its content has come. */
type Stop = [name: string, moves: Move[], content: string | ((reader: Reader) => Locator)];

export interface Tour {
  path: string;
  settings?: object;
  stops: Stop[];
}

const createdAt = '2025-09-24T10:00:00.000Z';
const note = { id: derivedId(1), verseKey: '3:8', target: 'arabic', packId: null, body: 'Learn this by heart.' };
const BACKUP = writeBackup(
  {
    favourites: ['2:255', '83:36'].map((verseKey) => ({ verseKey, createdAt })),
    notes: [{ ...note, createdAt, updatedAt: createdAt }],
    bookmark: {},
    settings: {},
  } as never,
  createdAt,
);

const [BACK, CLOSE] = ['common.back', 'common.close'];
const choices = ({ sheet }: Reader) => sheet.getByRole('radio');
const chooseFirst = (reader: Reader) => choices(reader).first().click();
/** Lets a toast come and go, since axe would measure its colours as it fades. */
const toast =
  (key: string) =>
  async ({ text }: Reader) => {
    await text(key).waitFor();
    await text(key).waitFor({ state: 'hidden' });
  };
const packs = ({ page }: Reader) => page.getByRole('checkbox');

/** Every screen and sheet that the stand-in content can fill. */
export const TOURS: Record<string, Tour> = {
  'first run, Home and empty lists': {
    path: '/',
    settings: { onboarded: false, translationsChosen: false, translationIds: [] },
    stops: [
      ['first run: language', [], 'firstRun.language'],
      ['first run: translation', ['firstRun.next'], packs],
      ['first run: look', ['firstRun.next'], 'palettes.sahel'],
      ['Home: surahs', ['firstRun.finish'], 'surahs.2.1'],
      ['Home: hizbs', ['tab home.hizbs'], 'quran.hizbNumber'],
      ['Library: empty', ['tab tabs.library'], 'library.noFavourites'],
    ],
  },
  search: {
    path: '/search',
    stops: [
      ['Search: examples', [], 'search.examples.sound'],
      ['Search: verses', [(r) => r.type('mercy')], (r) => r.page.getByTestId('match').getByText('mercy')],
      ['Search: places', [(r) => r.type('18')], 'quran.hizbNumber'],
      ['Search: nothing', [(r) => r.type('2:999')], 'search.noSuchPlace'],
    ],
  },
  reading: {
    path: '/83/1',
    stops: [
      ['verse view', [], (r) => verseRow(r.page, '83:1').locator('[lang=ur]')],
      ['verse actions', [(r) => r.actionsOf('83:1')], 'study.words'],
      ['sharing a range', ['library.shareRange'], 'library.lastVerse'],
      ['hidden words', ['study.hide'], (r) => r.page.getByTestId('hidden-word')],
      ['go to', ['study.stopHiding', (r) => r.page.locator('h1 button').click()], 'reader.go'],
      ['mushaf view', [CLOSE, 'reader.showMushaf'], (r) => mushafPage(r.page, 587).getByTestId('quran-line')],
      ['Home: continue reading', [BACK], 'home.continue'],
      ['Library: bookmark', ['tab tabs.library', 'tab library.bookmark'], (r) => libraryRows(r.page)],
    ],
  },
  listening: {
    path: '/83/1',
    stops: [
      ['voices', ['player.playFromHere', (r) => choices(r).nth(2).click()], 'player.lists.meaning'],
      ['mini player', ['player.play', 'player.pause'], (r) => miniPlayer(r.page)],
      ['full player', [(r) => openFullPlayer(r.page)], (r) => fullPlayer(r.page)],
      ['repeat', ['player.repeat', 'radio player.repeats.range'], 'player.to'],
      ['sleep timer', [CLOSE, 'player.sleep'], choices],
      ['speed', [CLOSE, 'player.speed'], choices],
    ],
  },
  'settings and downloads': {
    path: '/settings',
    settings: { tajweed: true },
    stops: [
      ['Settings', [], 'pronunciation.rules.hold6'],
      ['alphabets', ['pronunciation.script'], choices],
      ['letters', [CLOSE, 'pronunciation.key'], 'pronunciation.sounds.dad'],
      ['app language', [CLOSE, 'settings.language'], (r) => r.page.getByText('Kiswahili')],
      ['translations', [BACK, 'settings.translations'], packs],
      ['About', [BACK, 'about.title'], 'about.privacy'],
      ['Downloads', [BACK, 'settings.downloads'], (r) => r.find('button', 'common.delete')],
      ['credits', ['about.credits'], 'downloads.credit.author'],
      ['deleting a pack', [CLOSE, 'common.delete'], 'downloads.deleteMessage'],
      ['audio to download', [CLOSE, 'player.addAudio'], 'player.modes.meaning'],
      ['audio by surah', [(r) => r.sheet.getByText('Test tones, short').click()], 'player.everything'],
    ],
  },
  'backups and the Library': {
    path: '/settings',
    stops: [
      ['a refused backup', [(r) => r.pick('{"other":1}')], (r) => r.sheet.getByRole('alert')],
      ['importing a backup', [CLOSE, (r) => r.pick(BACKUP)], 'library.backup.willAdd'],
      [
        'Library: favourites',
        ['library.backup.confirm', toast('library.backup.imported'), BACK, 'tab tabs.library'],
        (r) => libraryRows(r.page).locator('[lang=en]'),
      ],
      ['Library: notes', ['tab library.notes'], (r) => r.page.getByText(note.body)],
      ['note editor', [(r) => r.page.getByText(note.body).click()], 'library.note.body'],
      ['deleting a note', ['common.delete'], 'library.note.confirmDelete'],
    ],
  },
};

/** The rest: only real content has footnotes, word meanings and commentary. */
export const REAL_TOURS: Record<string, Tour> = {
  study: {
    path: '/1/1',
    settings: { wordByWord: true },
    stops: [
      ['footnote', ['downloads.footnote'], (r) => r.sheet.locator('[lang=en]')],
      ['choosing a tafsir', [CLOSE, (r) => r.actionsOf('1:1'), 'study.tafsir'], choices],
      ['tafsir', [chooseFirst], (r) => r.page.getByTestId('commentary')],
      ['choosing meanings', [CLOSE, (r) => r.actionsOf('1:1'), 'study.words', 'study.getMeanings'], choices],
      ['word', [chooseFirst], 'study.elsewhere'],
      ['word by word', [CLOSE], (r) => r.page.getByTestId('word-cell')],
    ],
  },
};

/** Takes a tour, and calls `look` at each stop once its content shows. */
export async function takeTour(page: Page, tour: Tour, settings, look: (stop: string) => Promise<unknown>) {
  const reader = readerOf(page, settings.uiLanguage);
  await openApp(page, tour.path, { translationIds: ['en-saheeh', 'ur-maududi'], ...settings, ...tour.settings });
  for (const [name, moves, content] of tour.stops) {
    for (const move of moves) {
      if (typeof move === 'string') await reader.press(...(move.split(' ').reverse() as [string, string?]));
      else await move(reader);
    }
    await expect((typeof content === 'string' ? reader.text(content) : content(reader)).first(), name).toBeVisible();
    await look(name);
  }
}
