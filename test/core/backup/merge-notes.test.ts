import { noteKey } from '../../../src/core/records/note';
import { openDevice } from '../records/open-device';
import { expectHarmlessAgain, exported, importFile } from './import-file';

async function twoPhones() {
  const here = openDevice();
  const there = openDevice({ clock: here.clock });
  const note = await here.write('3:8', 'First');
  await there.notes.add([note]);
  return { here, there, note };
}

test.each([
  ['only there', [['there', 'Theirs']], ['Theirs'], ['replaced']],
  ['only here', [['here', 'Mine']], ['Mine'], ['older']],
  [
    'here, then there',
    [
      ['here', 'Mine'],
      ['there', 'Theirs'],
    ],
    ['Mine', 'Theirs'],
    ['both'],
  ],
  [
    'here, and added to there',
    [
      ['here', 'Mine'],
      ['there', 'Mine and more'],
    ],
    ['Mine and more'],
    ['replaced'],
  ],
])('a note edited %s', async (_, edits, bodies, remarks) => {
  const phones = await twoPhones();
  for (const [phone, body] of edits) await phones[phone].edit(phones.note, body);
  const file = await exported(phones.there);
  expect((await importFile(phones.here, file)).remarks.map(({ kind }) => kind)).toEqual(remarks);
  expect((await phones.here.bodies()).sort()).toEqual(bodies);
  await expectHarmlessAgain(phones.here, file);
});

test('a backup brings back a damaged note without overwriting it', async () => {
  const { here, there, note } = await twoPhones();
  here.storage.data.set(noteKey(note), 'dam');
  await importFile(here, await exported(there));
  expect((await here.bodies()).sort()).toEqual(['First', 'damaged']);
  await expectHarmlessAgain(here, await exported(there));
});

test('entries copied in an editor are all kept, although they share an id', async () => {
  const { there, note } = await twoPhones();
  const file = {
    ...JSON.parse(await exported(there)),
    notes: [note, { ...note, body: 'Second' }, { ...note, verseKey: '3:9' }],
  };
  const device = openDevice();
  await importFile(device, file);
  const notes = await device.allNotes();
  expect(notes.map(({ verseKey, body }) => `${verseKey} ${body}`).sort()).toEqual([
    '3:8 First',
    '3:8 Second',
    '3:9 First',
  ]);
  await expectHarmlessAgain(device, file);
});

test('a note that replaces one is not counted as added', async () => {
  const { here, there, note } = await twoPhones();
  await there.edit(note, 'Theirs');
  await there.write('3:9', 'Another');
  expect(await importFile(here, await exported(there))).toMatchObject({
    notes: [{ body: 'Another' }],
    replacements: [{ body: 'Theirs' }],
    remarks: [{ kind: 'replaced', subject: '3:8' }],
  });
});

describe('a new note that was backed up as a draft', () => {
  async function backedUp() {
    const here = openDevice();
    const there = openDevice({ clock: here.clock });
    const draft = here.draft('3:8', 'Ask');
    await here.drafts.keep(draft);
    const file = await exported(here);
    await importFile(there, file);
    return { here, there, draft, file };
  }

  test('and then finished is not replaced by an edit of that draft', async () => {
    const { here, there, draft } = await backedUp();
    await here.notes.save({ ...draft, body: 'Ask the imam' });
    await there.edit((await there.allNotes())[0], 'Ask on Friday');
    await importFile(here, await exported(there));
    expect((await here.bodies()).sort()).toEqual(['Ask on Friday', 'Ask the imam']);
    await expectHarmlessAgain(here, await exported(there));
  });

  test('and then saved as it stood is doubled on neither device', async () => {
    const { here, there, draft, file } = await backedUp();
    await here.notes.save(draft);
    await here.drafts.discard(draft.id);
    await expectHarmlessAgain(here, file);
    await expectHarmlessAgain(there, await exported(here));
  });

  test("under the note's own id, as 1.0.0 wrote it, is not added beside the draft", async () => {
    const { here, draft, file } = await backedUp();
    await expectHarmlessAgain(here, { ...JSON.parse(file), notes: [{ ...draft, updatedAt: draft.createdAt }] });
  });
});
