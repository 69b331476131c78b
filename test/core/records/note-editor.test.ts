import { noteKey } from '../../../src/core/records/note';
import { openNote } from '../../../src/core/records/note-editor';
import { fakeIds } from '../../fakes/ids';
import { exported } from '../backup/import-file';
import { openDevice } from './open-device';

async function sit(tab, id) {
  const editor = await openNote({ ...tab, ids: fakeIds() }, { verse: '3:8', id });
  const type = (body) => editor.keep({ ...editor.initial, body });
  return { ...editor, type, save: (body) => type(body).then(() => editor.save({ ...editor.initial, body })) };
}

async function twoTabs() {
  const first = openDevice();
  const note = await first.write('3:8', 'Saved');
  async function stored() {
    const { notes, drafts } = await first.otherTab().everything();
    return { notes: notes.map(({ body }) => body), drafts: drafts.map(({ body }) => body) };
  }
  return { first, second: first.otherTab(), note, stored };
}

test.each([
  ['saving', (editor) => editor.save('Mine'), ['Mine']],
  ['typing and undoing it', (editor) => editor.type('Mine').then(() => editor.type('Saved')), ['Saved']],
  ['deleting the note', (editor) => editor.remove(), []],
])("%s in one tab keeps the other's draft", async (_, act, notes) => {
  const { first, second, note, stored } = await twoTabs();
  const [mine, theirs] = [await sit(first, note.id), await sit(second, note.id)];
  await theirs.type('Theirs');
  await act(mine);
  expect(await stored()).toEqual({ notes, drafts: ['Theirs'] });
});

test('a draft that is taken up is replaced, then discarded', async () => {
  const { first, second, note, stored } = await twoTabs();
  await (await sit(second, note.id)).type('Begun');
  const mine = await sit(first, note.id);
  expect(mine.initial.body).toBe('Begun');
  await mine.type('Begun, and more');
  expect(await stored()).toEqual({ notes: ['Saved'], drafts: ['Begun, and more'] });
  await mine.save('Finished');
  expect(await stored()).toEqual({ notes: ['Finished'], drafts: [] });
});

test('what its own tab types after a draft was taken up is kept', async () => {
  const { first, second, note, stored } = await twoTabs();
  const theirs = await sit(second, note.id);
  await theirs.type('Begun');
  const mine = await sit(first, note.id);
  await theirs.type('Begun, and theirs');
  await mine.save('Begun, and mine');
  expect(await stored()).toEqual({ notes: ['Begun, and mine'], drafts: ['Begun, and theirs'] });
});

test('a draft that names no sitting, as 1.0.0 stored it, is taken up', async () => {
  const { first, note, stored } = await twoTabs();
  first.storage.data.set('drafts', JSON.stringify({ version: 1, value: [{ ...note, body: 'Begun' }] }));
  const editor = await sit(first, note.id);
  await editor.save(editor.initial.body);
  expect(await stored()).toEqual({ notes: ['Begun'], drafts: [] });
});

test('neither a note nor a backup names a sitting', async () => {
  const { first, note } = await twoTabs();
  await (await sit(first, note.id)).type('Begun');
  expect(await exported(first)).not.toContain('sitting');
  await (await sit(first, note.id)).save('Finished');
  expect(first.storage.data.get(noteKey(note))).not.toContain('sitting');
});
