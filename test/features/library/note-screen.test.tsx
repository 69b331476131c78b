import { screen } from '@testing-library/react-native';
import { openNote } from '../../../src/core/records/note-editor';
import { NoteScreen } from '../../../src/features/library/note-screen';
import { openDevice } from '../../core/records/open-device';
import { fakeIds } from '../../fakes/ids';
import { renderApp, renderScreen } from '../../support/render';
import { expectRows, press, type, withTranslations } from './helpers';

const FIELD = 'Your note';

const openNew = (options = {}) => renderScreen(<NoteScreen />, { params: { verse: '3:8' }, ...options });

async function openSaved(rest = {}) {
  const earlier = openDevice();
  await earlier.write('3:8', 'First', rest);
  const services = await renderApp({ link: '/library', storage: earlier.storage.restart() });
  await press('Notes', 'tab');
  await press(/First/);
  await screen.findByLabelText(FIELD);
  return { ...services, stored: () => openDevice({ storage: services.storage.otherTab() }).allNotes() };
}

test('the editor shows the translation that the note is on', async () => {
  const { records } = await openNew(withTranslations('en-one', 'fr-two'));
  await type(FIELD, 'Typed');
  await press('By fr-two', 'radio');
  expect(screen.getByText(/Sample 3:8 of fr-two/)).toBeVisible();
  expect(records.drafts.getState()).toMatchObject([{ body: 'Typed', target: 'translation', packId: 'fr-two' }]);
});

test('a blank or over-long note is not saved, and its text is not cut', async () => {
  const { records } = await openNew();
  await type(FIELD, '  ');
  await press('Save');
  expect(screen.getByText('Write something first.')).toBeVisible();
  await type(FIELD, '🌙'.repeat(2000));
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  await type(FIELD, 'x'.repeat(2001));
  await press('Save');
  expect(screen.getByText('2001 of 2000')).toBeVisible();
  expect(screen.getByText(/Shorten it/)).toBeVisible();
  expect(await records.notes.list()).toEqual([]);
});

test('text typed before the app was killed is there when the verse is annotated again', async () => {
  const { storage } = await openNew();
  await type(FIELD, 'Half a sen');
  const restarted = storage.restart();
  screen.unmount();
  await openNew({ storage: restarted });
  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Half a sen');
});

test('going back keeps the text as a draft, and leaves the saved note as it was', async () => {
  const { device } = await openSaved();
  await type(FIELD, 'Second');
  await press('Back');
  expect(device.toasts).toEqual(['Your text is kept in the Library']);
  expectRows(/Not saved yet.*Second/, /First/);
  await press(/Second/);
  await press('Save');
  await screen.findByText(/Second/);
  expectRows(/Arabic text.*Second/);
});

test('a full store says so and keeps the text, which saves once there is room', async () => {
  const { storage, device, stored } = await openSaved();
  storage.failWrites('full');
  await type(FIELD, 'Second');
  await press('Save');
  expect(screen.getByText(/this device is full/)).toBeVisible();
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Second');
  expect(device.toasts).toEqual([]);
  storage.mend();
  await press('Save');
  expect(device.toasts).toEqual(['Note saved']);
  expect(await stored()).toMatchObject([{ body: 'Second' }]);
});

test('saving a note blank asks whether to delete it', async () => {
  const { stored } = await openSaved();
  await type(FIELD, '');
  await press('Save');
  await press('Cancel');
  expect(await stored()).toMatchObject([{ body: 'First' }]);
  await press('Save');
  await press('Delete');
  expect(screen.getByText('No notes yet')).toBeVisible();
  expect(await stored()).toEqual([]);
});

test('a note stays on its translation after the pack is gone', async () => {
  const { stored } = await openSaved({ target: 'translation', packId: 'gone' });
  expect(screen.getByRole('radio', { name: 'Translation' })).toBeChecked();
  await type(FIELD, 'Second');
  await press('Save');
  expect(await stored()).toMatchObject([{ body: 'Second', target: 'translation', packId: 'gone' }]);
});

test('each text that tabs left of one note opens from its own row, and is deleted alone', async () => {
  const earlier = openDevice();
  const note = await earlier.write('3:8', 'First');
  const open = () => openNote({ ...earlier, ids: fakeIds() }, { verse: '3:8', id: note.id });
  const tabs = [await open(), await open(), await open()];
  await tabs[0].keep({ ...note, body: 'Patience' });
  await tabs[1].keep({ ...note, body: 'Mercy' });
  await tabs[2].save({ ...note, body: 'Guidance' });
  await renderApp({ link: '/library', storage: earlier.storage.restart() });
  await press('Notes', 'tab');
  await press(/Guidance/);
  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Guidance');
  await press('Back');
  await press(/Patience/);
  expect(await screen.findByLabelText(FIELD)).toHaveDisplayValue('Patience');
  await press('Delete');
  await press('Delete');
  expectRows(/Not saved yet.*Mercy/, /Guidance/);
});
