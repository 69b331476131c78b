import { StorageFullError } from '../../../src/core/ports/errors';
import { noteKey } from '../../../src/core/records/note';
import { settle } from '../../fakes/clock';
import { expectOldOrNew, openDevice } from './open-device';

test('a verse holds several notes, on the Arabic or on a translation', async () => {
  const device = openDevice();
  const notes = [
    await device.write('3:8', 'One'),
    await device.write('3:8', 'Two', { target: 'translation', packId: 'kn-01' }),
  ];
  expect(await device.restart().allNotes()).toEqual(notes);
});

test('an edit keeps the first date and is later than it, even if the clock was put back', async () => {
  const device = openDevice();
  const note = await device.write('3:8', 'One');
  device.clock.skip(-60_000);
  const edited = await device.edit(note, 'Two');
  expect(await device.allNotes()).toEqual([{ ...note, body: 'Two', updatedAt: edited.updatedAt }]);
  expect(edited.updatedAt > note.updatedAt).toBe(true);
});

test('which verses have notes is known without reading a note', async () => {
  const earlier = openDevice();
  await earlier.write('3:8', 'One');
  const { notes, storage } = earlier.restart();
  await notes.load();
  expect(notes.getState().verses).toEqual(new Set(['3:8']));
  expect(storage.keysRead).toEqual([]);
});

test.each(['', ' \n\t', '\u200c\u200f\u00a0', 'x'.repeat(2001)])('blank or long body %# is refused', async (body) => {
  await expect(openDevice().write('1:1', body)).rejects.toThrow(RangeError);
});

test('the limit counts code points', async () => {
  expect((await openDevice().write('1:1', '🌙'.repeat(2000))).body).toHaveLength(4000);
});

test('undoing a deletion brings back the same note', async () => {
  const device = openDevice();
  const note = await device.write('3:8', 'One');
  const undo = await device.notes.remove(noteKey(note));
  expect(await device.allNotes()).toEqual([]);
  await undo();
  expect(await device.allNotes()).toEqual([note]);
});

test('undoing a deletion does not replace a later edit', async () => {
  const device = openDevice();
  const note = await device.write('3:8', 'One');
  const undo = await device.notes.remove(noteKey(note));
  await device.edit(note, 'Two');
  await undo();
  expect(await device.bodies()).toEqual(['Two']);
});

describe.each([
  ['damaged', '{"version":1,"value":{"body":"half a no'],
  ['newer', '{"version":2,"value":{}}'],
])('a %s note', (status, text) => {
  async function spoilt() {
    const device = openDevice();
    const [, note] = [await device.write('1:1', 'One'), await device.write('1:2', 'Two')];
    await device.write('1:3', 'Three');
    device.storage.data.set(noteKey(note), text);
    return { device: device.restart(), note };
  }

  test('hides no other and is not overwritten', async () => {
    const { device, note } = await spoilt();
    await device.edit(note, 'Edited');
    expect(await device.bodies()).toEqual(['One', status, 'Three', 'Edited']);
  });

  test('is set aside when deleted', async () => {
    const { device, note } = await spoilt();
    await device.notes.remove(noteKey(note));
    expect(await device.bodies()).toEqual(['One', 'Three']);
    expect([...device.storage.data.values()]).toContain(text);
  });
});

test('a note that the store cannot read hides no other', async () => {
  const device = openDevice();
  for (const body of ['One', 'Two', 'Three']) await device.write('1:1', body);
  device.storage.failRead(1);
  device.storage.failRead(3);
  expect(await device.bodies()).toEqual(['One', 'failed', 'Three']);
});

test('a save whose read fails writes nothing', async () => {
  const device = openDevice();
  const note = await device.write('1:1', 'One');
  device.storage.failRead();
  await expect(device.edit(note, 'Two')).rejects.toThrow();
  expect(await device.allNotes()).toEqual([note]);
});

test('a full store says so, and the draft keeps the text until there is room', async () => {
  const device = openDevice();
  const draft = device.draft('3:8', 'Typed');
  device.storage.failWrites('full');
  expect(await device.drafts.keep(draft)).toBe('full');
  await expect(device.notes.save(draft)).rejects.toThrow(StorageFullError);
  device.storage.mend();
  await device.notes.save(device.drafts.getState()[0]);
  expect(await device.bodies()).toEqual(['Typed']);
});

test('a draft survives the app being killed', async () => {
  const device = openDevice();
  const draft = device.draft('3:8', 'Typ');
  await device.drafts.keep(draft);
  await device.drafts.keep({ ...draft, body: 'Typed' });
  expect((await device.restart().everything()).drafts).toEqual([{ ...draft, body: 'Typed' }]);
});

test('saving a draft twice makes one note', async () => {
  const device = openDevice();
  const draft = device.draft('3:8', 'Typed');
  await Promise.all([device.notes.save(draft), device.notes.save(draft)]);
  expect(await device.bodies()).toEqual(['Typed']);
});

describe('two tabs', () => {
  test("keep each other's notes and drafts", async () => {
    const first = openDevice();
    const second = first.otherTab();
    await Promise.all([first.write('1:1', 'One'), second.write('1:2', 'Two')]);
    await first.drafts.keep(first.draft('1:1', 'A'));
    await second.drafts.keep(second.draft('1:1', 'B'));
    await settle();
    for (const tab of [first, second]) {
      expect(tab.notes.getState().verses).toEqual(new Set(['1:1', '1:2']));
      expect(tab.drafts.getState().map(({ body }) => body)).toEqual(['B', 'A']);
    }
  });

  test('that edit one note keep both texts', async () => {
    const first = openDevice();
    const note = await first.write('1:1', 'One');
    await first.otherTab().edit(note, 'Theirs');
    await first.edit(note, 'Mine');
    expect(await first.bodies()).toEqual(['Theirs', 'Mine']);
  });

  test('keep an edit of a note that the other deleted', async () => {
    const first = openDevice();
    const note = await first.write('1:1', 'One');
    await first.otherTab().notes.remove(noteKey(note));
    await first.edit(note, 'Mine');
    expect(await first.bodies()).toEqual(['Mine']);
  });
});

test('a failed or interrupted write leaves each note and draft old or new', async () => {
  const device = openDevice();
  const [edited, deleted] = [await device.write('1:1', 'One'), await device.write('1:2', 'Two')];
  const added = device.draft('1:3', 'Three');
  await device.drafts.keep(added);
  await expectOldOrNew(
    device,
    async ({ notes, drafts, edit }) => {
      await notes.save(added);
      await drafts.discard(added.id);
      await edit(edited, 'Edited');
      await notes.remove(noteKey(deleted));
    },
    async (restarted) => {
      const { notes, drafts } = await restarted.everything();
      expect([...notes, ...drafts].map(({ body }) => body)).toContain('Three');
    },
  );
});
