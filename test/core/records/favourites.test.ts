import { StorageFullError } from '../../../src/core/ports/errors';
import { sortEntries } from '../../../src/core/records/entry';
import { allVerses } from '../../../src/quran/verse-key';
import { settle } from '../../fakes/clock';
import { expectOldOrNew, openDevice } from './open-device';

test('favouriting a favourite removes it, also on a double tap', async () => {
  const { favourites } = openDevice();
  expect(await Promise.all([favourites.toggle('2:255'), favourites.toggle('2:255')])).toEqual(['added', 'removed']);
  expect(favourites.getState().verses.size).toBe(0);
});

test('nothing is read until a screen asks', async () => {
  const { storage } = openDevice();
  await settle();
  expect(storage.counts).toEqual({ reads: 0, writes: 0 });
});

test('the first record asks the browser to keep the store', async () => {
  const { favourites, storage } = openDevice();
  await favourites.load();
  expect(storage.isProtected).toBe(false);
  await favourites.toggle('1:1');
  expect(storage.isProtected).toBe(true);
});

test('lists sort newest first, or in the order of the Quran', async () => {
  const device = openDevice();
  for (const key of ['2:100', '2:9', '10:1']) {
    device.clock.skip(1);
    await device.favourites.toggle(key);
  }
  const entries = await device.restart().favourites.list();
  const sorted = (order) => sortEntries(entries, order).map(({ verseKey }) => verseKey);
  expect(sorted('date')).toEqual(['10:1', '2:9', '2:100']);
  expect(sorted('quran')).toEqual(['2:9', '2:100', '10:1']);
});

test('every verse can be a favourite, and those of one date stand in their own order', async () => {
  const device = openDevice();
  await device.favourites.add(allVerses().map((verseKey) => ({ verseKey, createdAt: '2027-01-01T00:00:00.000Z' })));
  const entries = await device.restart().favourites.list();
  for (const order of ['quran', 'date'] as const) {
    expect(sortEntries(entries, order).map(({ verseKey }) => verseKey)).toEqual(allVerses());
  }
});

test('undoing a removal brings back the date', async () => {
  const { favourites, clock } = openDevice();
  await favourites.toggle('1:1');
  const before = await favourites.list();
  clock.skip(5000);
  const undo = await favourites.remove('1:1');
  expect(await favourites.list()).toEqual([]);
  await undo();
  expect(await favourites.list()).toEqual(before);
});

test('a favourite that a full store refused is not shown', async () => {
  const { favourites, favourited, storage } = openDevice();
  storage.failWrite(1, 'full');
  await expect(favourites.toggle('1:1')).rejects.toThrow(StorageFullError);
  expect(await favourited()).toEqual([]);
});

test('a failed read says so, writes nothing and can be tried again', async () => {
  const earlier = openDevice();
  await earlier.favourites.toggle('1:1');
  const { favourites, storage } = earlier.restart();
  storage.failReads();
  await favourites.load();
  expect(favourites.getState().status).toBe('failed');
  await expect(favourites.toggle('1:1')).rejects.toThrow();
  expect(storage.counts.writes).toBe(0);
  storage.mend();
  await favourites.load();
  expect(favourites.getState()).toMatchObject({ status: 'ready', verses: new Set(['1:1']) });
});

test('a key that names no verse hides no other, and is left alone', async () => {
  const device = openDevice();
  device.storage.data.set('bulk/favourite/2027-01-01T00:00:00.000Z/1:8', '');
  await device.favourites.toggle('1:7');
  expect(await device.restart().favourited()).toEqual(['1:7']);
  expect(device.storage.data.size).toBe(2);
});

test("two tabs see each other's favourites", async () => {
  const first = openDevice();
  const second = first.otherTab();
  await Promise.all([first.favourites.toggle('1:1'), second.favourites.toggle('1:2')]);
  await settle();
  for (const tab of [first, second]) expect(tab.favourites.getState().verses).toEqual(new Set(['1:1', '1:2']));
});

test('a failed or interrupted write leaves each favourite old or new', async () => {
  const device = openDevice();
  await device.favourites.toggle('1:1');
  await device.favourites.toggle('1:2');
  await expectOldOrNew(device, async ({ favourites }) => {
    await favourites.toggle('1:3');
    await favourites.toggle('1:1');
  });
});
