import fc from 'fast-check';
import * as v from 'valibot';
import { createStoredValue } from '../../../src/core/records/stored-value';
import { settle } from '../../fakes/clock';
import { fakeStorage } from '../../fakes/storage';

const schema = v.array(v.number());
const open = (storage, options = {}) =>
  createStoredValue({ storage, key: 'list', version: 2, schema, initial: [], ...options });
const stored = (value, version = 2) => JSON.stringify({ version, value });
const add = (number) => (list) => [...list, number];

test('a change shows at once and is there after a restart', async () => {
  const storage = fakeStorage();
  const list = open(storage);
  const saving = list.update(add(1));
  expect(list.getState()).toEqual([1]);
  expect(await saving).toBe('saved');
  const reopened = open(storage.restart());
  expect(await reopened.load()).toBe(true);
  expect(reopened.getState()).toEqual([1]);
});

test('a change made before loading builds on the stored value', async () => {
  const list = open(fakeStorage({ list: stored([1]) }));
  await list.update(add(2));
  expect(list.getState()).toEqual([1, 2]);
});

test('nothing is written while reading fails, and the change is kept for later', async () => {
  const storage = fakeStorage({ list: stored([1]) });
  const list = open(storage);
  storage.failReads();
  expect(await list.load()).toBe(false);
  expect(await list.update(add(2))).toBe('failed');
  expect(storage.counts.writes).toBe(0);
  storage.mend();
  await list.update(add(3));
  expect(storage.data.get('list')).toBe(stored([1, 2, 3]));
});

test.each(['{"version":2,"val', '', 'null', stored('words')])('the unreadable value %j is set aside', async (text) => {
  const storage = fakeStorage({ list: text });
  await open(storage).update(add(1));
  expect(Object.fromEntries(storage.data)).toEqual({ list: stored([1]), 'bulk/set-aside/list/1': text });
});

test('an unreadable value stays in place when it cannot be set aside', async () => {
  const storage = fakeStorage({ list: 'damaged' });
  storage.failWrite(1, 'full');
  expect(await open(storage).update(add(1))).toBe('full');
  expect(storage.data.get('list')).toBe('damaged');
});

test('a second unreadable value does not replace the first', async () => {
  const storage = fakeStorage({ list: 'second', 'bulk/set-aside/list/1': 'first' });
  await open(storage).update(add(1));
  expect([...storage.data.values()]).toEqual(expect.arrayContaining(['first', 'second']));
});

test('a newer format is left untouched, and the app still works', async () => {
  const storage = fakeStorage({ list: stored({ items: [1] }, 3) });
  const onSaveFailure = jest.fn();
  const list = open(storage, { onSaveFailure });
  expect(await list.update(add(2))).toBe('newer');
  expect(onSaveFailure).toHaveBeenCalledWith('newer');
  expect(list.getState()).toEqual([2]);
  expect(storage.counts.writes).toBe(0);
});

test('an older format is upgraded', async () => {
  const list = open(fakeStorage({ list: stored(7, 1) }), { upgrade: (number) => [number] });
  await list.load();
  expect(list.getState()).toEqual([7]);
});

test('a burst of changes is one write', async () => {
  const storage = fakeStorage();
  const list = open(storage);
  expect(await Promise.all([1, 2, 3].map((number) => list.update(add(number))))).toEqual(['saved', 'saved', 'saved']);
  expect(storage.counts.writes).toBe(1);
});

test("another tab's change is taken in", async () => {
  const storage = fakeStorage();
  const list = open(storage);
  await open(storage.otherTab()).update(add(1));
  await settle();
  expect(list.getState()).toEqual([1]);
});

test('two tabs with failing reads and writes lose no change and repeat none', async () => {
  const step = fc.record({ tab: fc.nat(1), fault: fc.constantFrom('none', 'failRead', 'failWrite') });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const first = fakeStorage();
    const storages = [first, first.otherTab()];
    const lists = storages.map((storage) => open(storage));
    for (const [index, { tab, fault }] of steps.entries()) {
      storages[tab][fault]?.();
      await lists[tab].update(add(index));
    }
    storages.forEach((storage) => storage.mend());
    for (const list of lists) await list.update((same) => same);
    expect(JSON.parse(first.data.get('list')).value.sort((a, b) => a - b)).toEqual([...steps.keys()]);
  });
  await fc.assert(property, { seed: 7 });
});
