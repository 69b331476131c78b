import { noteKey } from '../../../src/core/records/note';
import { settle } from '../../fakes/clock';
import { FAULTS } from '../../fakes/storage';
import { openDevice } from './open-device';

async function androidWithRecords() {
  const device = openDevice({ android: true });
  await device.write('2:1', 'One');
  await device.write('12:1', 'Two');
  await device.notes.remove(noteKey(await device.write('2:2', 'Deleted')));
  await device.favourites.toggle('2:255');
  await settle();
  return device;
}

function wiped(device) {
  device.storage.data.clear();
  return device.restart();
}

test('notes and favourites come back after Android deletes the database', async () => {
  const device = await androidWithRecords();
  const before = await device.everything();
  expect(await wiped(device).everything()).toEqual(before);
});

test('a database wiped while the app runs does not empty the copy', async () => {
  const device = await androidWithRecords();
  device.storage.data.clear();
  await device.write('2:3', 'Three');
  await settle();
  expect(await wiped(device).bodies()).toEqual(['One', 'Two', 'Three']);
});

test.each(FAULTS)('putting records back finishes on the next start after a write meets "%s"', async (fault) => {
  for (let nth = 1; nth <= 4; nth++) {
    const device = wiped(await androidWithRecords());
    device.storage.failWrite(nth, fault);
    void device.notes.load();
    await settle();
    expect(await device.restart().bodies()).toEqual(['One', 'Two']);
  }
});

test('a disk too full for the copy fails no save, and the next change catches up', async () => {
  const device = await androidWithRecords();
  device.files.capacity = device.files.usedBytes() + 10;
  await device.write('2:3', 'Three');
  await settle();
  device.files.capacity = Infinity;
  await device.favourites.toggle('1:1');
  await settle();
  expect(await wiped(device).bodies()).toEqual(['One', 'Two', 'Three']);
});

test('a damaged file costs only its own surah', async () => {
  const device = await androidWithRecords();
  device.files.contents.set('records/2.json', Buffer.from('[["bulk'));
  expect(await wiped(device).bodies()).toEqual(['Two']);
});

test('other platforms write no copy', async () => {
  const device = openDevice();
  await device.write('2:1', 'One');
  await settle();
  expect(device.files.contents.size).toBe(0);
});
