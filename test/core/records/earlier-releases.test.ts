import { readFileSync } from 'node:fs';
import { fakeStorage } from '../../fakes/storage';
import { importFile } from '../backup/import-file';
import { openDevice } from './open-device';

// Readers' devices hold what these fixtures hold. Never edit one: add a folder for the release that changes a format.
const fixture = (name) => readFileSync(`${__dirname}/../../fixtures/stored/1.0.0/${name}.json`);

const RECORDS = {
  favourites: [{ verseKey: '3:8', createdAt: '2027-01-01T00:00:00.000Z' }],
  notes: [
    {
      id: '00000000-0000-4000-8000-000000000001',
      verseKey: '3:8',
      target: 'translation',
      packId: 'kn-01',
      body: 'ತಾಳ್ಮೆಯ ಬಗ್ಗೆ\nAprès la prière',
      createdAt: '2027-01-01T00:00:01.000Z',
      updatedAt: '2027-01-01T00:00:02.000Z',
    },
  ],
};

const CHOICES = {
  bookmark: [{ reading: { verseKey: '36:1', view: 'mushaf' }, marked: { verseKey: '18:10', view: 'verse' } }],
  settings: [{ uiLanguage: 'kn', translationIds: ['kn-01'], arabicSize: 32, theme: 'dark', palette: 'mughal' }],
};

test('what 1.0.0 stored opens', async () => {
  const device = openDevice({ storage: fakeStorage(JSON.parse(fixture('storage').toString())) });
  const drafts = [{ verseKey: '2:255', body: 'Half a sen' }];
  expect(await device.everything()).toMatchObject({ ...RECORDS, ...CHOICES, drafts });
});

test("1.0.0's spare copy restores a wiped store", async () => {
  const device = openDevice({ android: true });
  device.files.contents.set('records/3.json', fixture('spare-copy'));
  expect(await device.everything()).toMatchObject(RECORDS);
});

test("1.0.0's backup imports whole", async () => {
  const device = openDevice();
  expect((await importFile(device, fixture('backup'))).remarks).toEqual([]);
  expect(await device.everything()).toMatchObject({ ...RECORDS, ...CHOICES });
});
