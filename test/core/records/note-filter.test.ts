import { createNoteFilter } from '../../../src/core/records/note-filter';
import { range } from '../../../src/quran/numbers';
import { verseAt } from '../../../src/quran/verse-key';
import { settle } from '../../fakes/clock';
import { openDevice } from './open-device';

async function filterOver(bodies) {
  const device = openDevice();
  for (const [index, body] of bodies.entries()) await device.write(verseAt(index), body);
  const entries = await device.notes.list();
  const filter = createNoteFilter(device.notes);
  const find = (query) =>
    new Promise((resolve) =>
      filter(entries, query, (found, isDone) => isDone && resolve(found.map((entry) => entries.indexOf(entry)))),
    );
  return { device, entries, filter, find };
}

test.each([
  ['PRIERE', [0]],
  [' matin  prière ', [0]],
  ['ತಾಳ್ಮೆ', [1]],
  ['ತಳ್ಮೆ', []],
  ['درس', [2]],
  ["teacher's", [3]],
  ['teachers', [3]],
  ['?', [3]],
  ['(.*)', []],
])('%j finds notes %j', async (query, expected) => {
  const { find } = await filterOver(['Prière du matin', 'ತಾಳ್ಮೆಯ ಬಗ್ಗೆ', 'دَرْسُ اليوم', 'The teacher’s question?']);
  expect(await find(query)).toEqual(expected);
});

test('notes are read once, however many queries follow', async () => {
  const { find, device } = await filterOver(range(0, 449).map((number) => `note ${number}.`));
  expect(await find('449')).toEqual([449]);
  const { reads } = device.storage.counts;
  expect(await find('note')).toHaveLength(450);
  expect(device.storage.counts.reads).toBe(reads);
});

test('a stopped filter reports nothing', async () => {
  const { filter, entries } = await filterOver(['One']);
  const report = jest.fn();
  filter(entries, 'one', report)();
  await settle();
  expect(report).not.toHaveBeenCalled();
});
