import fc from 'fast-check';
import { BackupError } from '../../../src/core/backup/contents';
import { exportBackup } from '../../../src/core/backup/export';
import { planImport } from '../../../src/core/backup/import';
import { derivedId } from '../../../src/core/backup/imported-notes';
import { readFile } from '../../../src/core/backup/read-file';
import { isBlank, noteKey } from '../../../src/core/records/note';
import { VERSE_COUNT, verseAt } from '../../../src/quran/verse-key';
import { documentOf } from '../../fakes/documents';
import { expectOldOrNew, openDevice } from '../records/open-device';
import { expectHarmlessAgain, exported, importFile } from './import-file';

const NOW = '2027-02-01T00:00:00.000Z';

async function usedDevice() {
  const device = openDevice();
  await device.favourites.toggle('2:255');
  await device.write('3:8', 'ತಾಳ್ಮೆ 🌙\n"quoted" \\ <b>', { target: 'translation', packId: 'kn-01' });
  await device.write('3:8', ' Café ');
  await device.favourites.toggle('1:1');
  await device.bookmark.mark('18:10', 'verse');
  await device.bookmark.moveTo('36:1', 'mushaf');
  await device.settings.set({ uiLanguage: 'kn', translationIds: ['kn-01'], theme: 'dark' });
  return device;
}

test('export, wipe and import gives equal records, and importing again changes nothing', async () => {
  const [old, fresh] = [await usedDevice(), openDevice()];
  await importFile(fresh, await exported(old));
  await expectHarmlessAgain(fresh, await exported(old));
  expect(await fresh.restart().everything()).toEqual(await old.everything());
});

test('text that was never saved reaches a new device as notes, and is not doubled on the old one', async () => {
  const [old, fresh] = [openDevice(), openDevice()];
  await old.write('3:8', 'Saved');
  const [saved] = await old.allNotes();
  await old.records.drafts.keep({ ...saved, body: 'Being edited' });
  await old.records.drafts.keep({ ...saved, id: derivedId('another'), body: 'Just begun', updatedAt: null });
  await importFile(fresh, await exported(old));
  expect((await fresh.allNotes()).map(({ body }) => body).sort()).toEqual(['Being edited', 'Just begun', 'Saved']);
  await expectHarmlessAgain(fresh, await exported(old));
  await expectHarmlessAgain(old, await exported(old));
});

test('any notes make the round trip', async () => {
  const body = fc.string({ unit: 'binary', minLength: 1 }).filter((text) => !isBlank(text));
  const property = fc.asyncProperty(fc.array(fc.tuple(fc.nat(VERSE_COUNT - 1).map(verseAt), body)), async (notes) => {
    const [old, fresh] = [openDevice(), openDevice()];
    for (const [key, text] of notes) await old.write(key, text);
    await importFile(fresh, await exported(old));
    expect(await fresh.allNotes()).toEqual(await old.allNotes());
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});

test('the plan names what will be added, and writes nothing', async () => {
  const device = openDevice();
  await device.favourites.toggle('1:1');
  const plan = await planImport(device, await readFile(documentOf(await exported(await usedDevice())), NOW));
  expect(plan).toMatchObject({
    isRestore: false,
    favourites: [{ verseKey: '2:255' }],
    notes: [{ verseKey: '3:8' }, { verseKey: '3:8' }],
    bookmark: { reading: { verseKey: '36:1' }, marked: { verseKey: '18:10' } },
    settings: { theme: 'dark' },
    remarks: [],
  });
  expect(device.storage.counts.writes).toBe(1);
});

test("an import keeps the device's own records, its later place and, if asked, its settings", async () => {
  const device = openDevice();
  device.clock.skip(60_000);
  await device.write('5:1', 'Mine');
  await device.bookmark.moveTo('5:1', 'verse');
  await importFile(device, await exported(await usedDevice()), false);
  expect(await device.bodies()).toEqual([expect.stringContaining('ತಾಳ್ಮೆ'), ' Café ', 'Mine']);
  expect(device.bookmark.getState()).toMatchObject({ reading: { verseKey: '5:1' }, marked: { verseKey: '18:10' } });
  expect(device.settings.getState().theme).toBe('system');
});

test("a new phone takes the backup's place, although the reader has just looked at a page", async () => {
  const device = openDevice();
  device.clock.skip(60_000);
  await device.bookmark.moveTo('1:1', 'mushaf');
  await importFile(device, await exported(await usedDevice()));
  expect(device.bookmark.getState().reading.verseKey).toBe('36:1');
});

test('a failed or interrupted import leaves each record old or new, and a second try finishes it', async () => {
  const [other, device] = [await usedDevice(), openDevice()];
  const [shared] = await other.allNotes();
  await device.notes.add([shared]);
  await device.write('5:1', 'Mine');
  await other.edit(shared, 'Edited elsewhere');
  const file = await exported(other);
  await expectOldOrNew(
    device,
    (each) => importFile(each, file),
    async (restarted, after) => {
      await importFile(restarted, file);
      expect(await restarted.everything()).toEqual(after);
    },
  );
});

const escape = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
const sortKeys = (_, value) =>
  value?.constructor?.name === 'Object' ? Object.fromEntries(Object.entries(value).sort()) : value;

test.each([
  ['a byte order mark and Windows line ends', (json) => `\ufeff${json.replaceAll('\n', '\r\n')}`],
  ['sorted keys and tabs', (json) => JSON.stringify(JSON.parse(json), sortKeys, '\t')],
  ['escapes for all but ASCII', (json) => json.replace(/[^\n -~]/g, escape)],
  ['times without a fraction', (json) => json.replaceAll('.000Z', '+00:00')],
  ['no nulls', (json) => JSON.stringify(JSON.parse(json), (_, value) => value ?? undefined)],
])('a backup re-saved with %s imports the same', async (_, resave) => {
  const [old, fresh] = [await usedDevice(), openDevice()];
  expect((await importFile(fresh, resave(await exported(old)))).remarks).toEqual([]);
  expect(await fresh.everything()).toEqual(await old.everything());
});

test('a backup cut off at any byte is called damaged', async () => {
  const bytes = Buffer.from((await exported(await usedDevice())).trimEnd());
  for (let length = 0; length < bytes.length; length++) {
    await expect(readFile(documentOf(bytes.subarray(0, length)), NOW)).rejects.toMatchObject({ refusal: 'damaged' });
  }
});

test.each([
  ['newer', (json) => json.replace('"version": 1', '"version": 2')],
  ['newer', () => ({ version: 2, bookmarks: [{ cn: 1, fvn: 1 }] })],
  ['notText', (json) => Buffer.from(`\ufeff${json}`, 'utf16le')],
  ['notText', (json) => Buffer.from(json, 'latin1')],
  ['damaged', (json) => `// Mine\n${json}`],
  ['foreign', () => 'sura,ayah\n1,1'],
  ['foreign', () => ({ name: 'a package', version: 1, tags: ['one'] })],
  ['foreign', () => ({ bookmarks: [{ url: 'https://example.org' }] })],
  ['foreign', () => []],
  ['foreign', () => 'null'],
])('file %# is refused as %s and changes nothing', async (refusal, spoil) => {
  const device = openDevice();
  await expect(importFile(device, spoil(await exported(await usedDevice())))).rejects.toMatchObject({ refusal });
  expect(device.storage.counts.writes).toBe(0);
});

test('an oversized file is refused unread', async () => {
  const read = jest.fn();
  await expect(readFile({ sizeBytes: 100_000_001, read }, NOW)).rejects.toMatchObject({ refusal: 'tooLarge' });
  expect(read).not.toHaveBeenCalled();
});

test('a wrong record or setting is listed, and the others are imported', async () => {
  const device = openDevice();
  await device.settings.set({ arabicSize: 40 });
  const file = JSON.parse(await exported(await usedDevice()));
  file.favourites[0].verseKey = '2:287';
  file.settings.arabicSize = 400;
  const { remarks } = await importFile(device, file);
  expect(remarks).toEqual([
    { kind: 'leftOut', subject: '{"arabicSize":400}' },
    { kind: 'leftOut', subject: expect.stringContaining('2:287') },
  ]);
  expect(await device.favourited()).toEqual(['1:1']);
  expect(device.settings.getState()).toMatchObject({ arabicSize: 40, theme: 'dark' });
});

test('whatever its parts hold, a file is read or refused with a reason', async () => {
  const part = fc.oneof(
    fc.jsonValue(),
    fc.array(
      fc.dictionary(
        fc.constantFrom('cn', 'fvn', 'dt', 'sura', 'ayah', 'page', 'timestamp', 'tags'),
        fc.oneof(fc.nat(7), fc.jsonValue()),
      ),
    ),
  );
  const names = fc.constantFrom('notes', 'favourites', 'bookmark', 'settings', 'bookmarks', 'tags', 'readingBookmark');
  const head = fc.constantFrom({}, { format: 'quran-translation-backup', version: 1 });
  const property = fc.asyncProperty(head, fc.dictionary(names, part), async (start, parts) => {
    const device = openDevice();
    await importFile(device, { ...start, ...parts }).catch((error) => expect(error).toBeInstanceOf(BackupError));
    expect(await device.allNotes()).not.toContain('damaged');
  });
  await fc.assert(property, { seed: 7, numRuns: 300 });
});

test('an export counts the notes that it could not read, and fails if the store cannot be read', async () => {
  const device = await usedDevice();
  device.storage.data.set(noteKey((await device.allNotes())[0]), 'damaged');
  expect(await exportBackup(device, NOW)).toMatchObject({ name: 'quran-backup-2027-02-01.json', unreadNotes: 1 });
  device.storage.failReads();
  await expect(exportBackup(device, NOW)).rejects.toThrow();
});
