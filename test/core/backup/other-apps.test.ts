import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { noteLength } from '../../../src/core/records/note';
import { PAGES } from '../../../src/quran/divisions';
import { openDevice } from '../records/open-device';
import { expectHarmlessAgain, importFile } from './import-file';

const fixture = (name) => readFileSync(`${__dirname}/../../fixtures/imports/${name}`);
const planOf = (file) => importFile(openDevice(), file);

describe('Quran for Android', () => {
  test('bookmarks become favourites with their dates, and tags a note', async () => {
    const device = openDevice();
    const { remarks } = await importFile(device, fixture('quran_android.backup'));
    expect(await device.everything()).toMatchObject({
      favourites: [
        { verseKey: '2:255', createdAt: '2023-11-14T22:13:20.000Z' },
        { verseKey: '3:8', createdAt: '2023-11-14T22:13:21.234Z' },
        { verseKey: PAGES.firstVerse(293) },
      ],
      notes: [{ verseKey: '2:255', body: '#To memorise\n#دعاء' }],
      bookmark: [{ marked: { verseKey: '18:10', page: 294, updatedAt: '2023-11-14T22:13:24.000Z' } }],
    });
    expect(remarks).toEqual([
      { kind: 'leftOut', subject: 'recentPages' },
      { kind: 'tags', subject: '2:255' },
      { kind: 'page', subject: '293' },
      { kind: 'unusedTag', subject: 'Empty' },
    ]);
    await expectHarmlessAgain(device, fixture('quran_android.backup'));
  });

  test('pages of another mushaf are listed, and its verses imported', async () => {
    const plan = await planOf({
      pageType: 'naskh',
      bookmarks: [{ page: 50 }, { sura: 1, ayah: 2, page: 2 }],
      readingBookmark: { type: 'page', page: 610 },
    });
    expect(plan).toMatchObject({ favourites: [{ verseKey: '1:2' }] });
    expect(plan.bookmark).toEqual({});
    expect(plan.remarks).toEqual(['50', '610'].map((subject) => ({ kind: 'otherMushaf', subject })));
  });

  test.each([
    { bookmarks: [] },
    { tags: [{ id: 1, name: 'One' }] },
    { pageType: 'madani' },
    { readingBookmark: { page: 50 } },
    { bookmarks: [{ sura: null, ayah: null, page: 3, tags: [9] }] },
  ])('%j imports, and harmlessly again', async (file) => {
    const device = openDevice();
    await importFile(device, file);
    await expectHarmlessAgain(device, file);
  });

  test('a verse that does not exist is listed, and not replaced by its page', async () => {
    const plan = await planOf({ bookmarks: [{ sura: 1, ayah: 8, page: 1 }] });
    expect(plan).toMatchObject({
      favourites: [],
      remarks: [{ kind: 'leftOut', subject: '{"sura":1,"ayah":8,"page":1}' }],
    });
  });
});

describe('QuranApp', () => {
  const withOne = (fields) => ({
    version: 1,
    bookmarks: [{ cn: 1, fvn: 1, tvn: 1, dt: '2024-03-09 21:05:00', ...fields }],
  });
  const evening = new Date(2024, 2, 9, 21, 5).toISOString();

  test('bookmarks become favourites at their local time, and a range one for each verse', async () => {
    const device = openDevice();
    const { remarks } = await importFile(device, fixture('quranapp-bookmarks.json'));
    expect(await device.favourited()).toEqual(['2:255', '112:1', '112:2', '112:3', '112:4', '3:8']);
    expect((await device.favourites.list())[0].createdAt).toBe(evening);
    expect(await device.bodies()).toEqual(['(112:1-4) Après la prière', 'ತಾಳ್ಮೆಯ ಬಗ್ಗೆ']);
    expect(remarks).toEqual([{ kind: 'range', subject: '112:1-4' }]);
  });

  test('a second import does not undo an edit or add the old text again', async () => {
    const device = openDevice();
    await importFile(device, withOne({ nt: 'Old' }));
    await device.edit((await device.allNotes())[0], 'New');
    await expectHarmlessAgain(device, withOne({ nt: 'Old' }));
  });

  test('numbers in quotes are read', async () => {
    expect((await planOf(withOne({ cn: '2', fvn: '5', tvn: '5' }))).favourites[0].verseKey).toBe('2:5');
  });

  test('a time in Arabic digits is read', async () => {
    expect((await planOf(withOne({ dt: '٢٠٢٤-٠٣-٠٩ ٢١:٠٥:٠٠' }))).favourites[0].createdAt).toBe(evening);
  });

  test('an unreadable time is listed, and its note kept', async () => {
    const plan = await planOf(withOne({ dt: '03/09/2024', nt: 'Kept' }));
    expect(plan).toMatchObject({ notes: [{ body: 'Kept' }], remarks: [{ subject: '{"dt":"03/09/2024"}' }] });
  });

  test.each([{ tvn: 8 }, { fvn: 3, tvn: 2 }, { cn: 115 }])('a bookmark with %j is listed', async (fields) => {
    expect(await planOf(withOne(fields))).toMatchObject({ favourites: [], remarks: [{ kind: 'leftOut' }] });
  });

  test('an over-long note becomes several that hold all of it in order', async () => {
    const run = fc.tuple(fc.constantFrom('a', '🌙', 'ತಾಳ್ಮೆ ', 'line\n'), fc.integer({ min: 1, max: 2500 }));
    const text = fc
      .array(run, { maxLength: 4 })
      .map((runs) => runs.map(([unit, count]) => unit.repeat(count)).join(''));
    const property = fc.asyncProperty(text, async (start) => {
      const nt = start + 'z'.repeat(2001);
      const device = openDevice();
      const { remarks } = await importFile(device, withOne({ nt }));
      const bodies = await device.bodies();
      expect(bodies.join('')).toBe(nt);
      expect(bodies.every((body) => noteLength(body) <= 2000 && body.isWellFormed())).toBe(true);
      expect(remarks).toEqual([{ kind: 'split', subject: '1:1' }]);
    });
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
