import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { BackupSettings } from '../../../src/features/library/backup-settings';
import { exported } from '../../core/backup/import-file';
import { openDevice } from '../../core/records/open-device';
import { renderScreen } from '../../support/render';
import { press } from './helpers';

const OTHER_APP = readFileSync(`${__dirname}/../../fixtures/imports/quran_android.backup`, 'utf8');

async function pick({ documents }, file) {
  documents.toPick = file;
  await press(/^Import a backup/);
}

test('an import shows what it will add and what it will not, and adds it only when confirmed', async () => {
  const services = await renderScreen(<BackupSettings />);
  await pick(services, OTHER_APP);
  for (const text of ['3 favourites', '1 note', 'Al-Kahf 18:10', 'Not imported: tags with no verse', 'Empty']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(await services.records.favourites.list()).toEqual([]);
  services.storage.failWrite(2, 'full');
  await press('Import');
  expect(screen.getByText(/this device is full/)).toBeVisible();
  await press('Import');
  expect(await services.records.favourites.list()).toHaveLength(3);
  expect(services.device.toasts).toEqual(['Backup imported']);

  await pick(services, OTHER_APP);
  expect(await screen.findByText(/no new favourites or notes/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

test("a backup's settings replace the reader's only when they ask", async () => {
  const services = await renderScreen(<BackupSettings />, { settings: { arabicSize: 40 } });
  await press(/^Save a backup/);
  await waitFor(() => expect(services.documents.saved).toHaveLength(1));
  await pick(services, services.documents.saved[0].json.replace('"arabicSize": 40', '"arabicSize": 20'));
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  await press('Use its settings too', 'switch');
  await press('Import');
  expect(services.settings.getState().arabicSize).toBe(20);
});

test('a note that will be replaced is listed as such, and not as added', async () => {
  const services = await renderScreen(<BackupSettings />);
  const other = openDevice();
  const note = await other.write('3:8', 'First');
  await services.records.notes.add([note]);
  await other.edit(note, 'Second');
  await pick(services, await exported(other));
  expect(await screen.findByText(/so they replace yours/)).toBeVisible();
  expect(screen.getByText('3:8')).toBeVisible();
  expect(screen.queryByText(/1 note|will be added/)).toBeNull();
  await press('Import');
  const [{ key }] = await services.records.notes.list();
  expect(await services.records.notes.read([key])).toMatchObject([{ value: { body: 'Second' } }]);
});

test.each([
  [OTHER_APP.slice(0, 100), /incomplete or damaged/],
  ['{"name":"something else"}', /not a backup from this app/],
  ['{"format":"quran-translation-backup","version":2}', /Update the app/],
])('refused file %# gets its reason', async (file, message) => {
  await pick(await renderScreen(<BackupSettings />), file);
  expect(await screen.findByText(message)).toBeVisible();
});
