import { createBookmark } from '../../../src/core/bookmark/bookmark';
import { timeText } from '../../../src/core/records/entry';
import { createRecords } from '../../../src/core/records/records';
import { createSettings } from '../../../src/core/settings/settings';
import { fakeClock, settle } from '../../fakes/clock';
import { fakeFiles } from '../../fakes/files';
import { fakeIds } from '../../fakes/ids';
import { fakeStorage, FAULTS } from '../../fakes/storage';

/** All that keeps the reader's records, over fakes. */
export function openDevice({
  storage = fakeStorage(),
  files = fakeFiles(),
  clock = fakeClock(),
  android = false,
} = {}) {
  const ids = fakeIds();
  storage.needsSpareCopy = android;
  const records = createRecords({ storage, files, clock, ids });
  const settings = createSettings({ storage });
  const bookmark = createBookmark({ storage, clock });

  function draft(verseKey, body, rest = {}) {
    clock.skip(1000);
    const createdAt = timeText(clock.now());
    return { id: ids.next(), verseKey, target: 'arabic', packId: null, body, createdAt, updatedAt: null, ...rest };
  }

  async function allNotes() {
    const readings = await records.notes.read((await records.notes.list()).map(({ key }) => key));
    return readings.map((reading) => reading.value ?? reading.status);
  }

  return {
    ...records,
    ...{ records, settings, bookmark, storage, files, clock, draft, allNotes },
    write: (verseKey, body, rest = {}) => records.notes.save(draft(verseKey, body, rest)),
    edit(note, body) {
      clock.skip(1000);
      return records.notes.save({ ...note, body });
    },
    bodies: async () => (await allNotes()).map((note) => note.body ?? note),
    favourited: async () => (await records.favourites.list()).map(({ verseKey }) => verseKey),
    async everything() {
      await Promise.all([settings.load(), bookmark.load(), records.drafts.load()]);
      return {
        favourites: await records.favourites.list(),
        notes: await allNotes(),
        drafts: records.drafts.getState(),
        settings: [settings.getState()],
        bookmark: [bookmark.getState()],
      };
    },
    restart: () => openDevice({ storage: storage.restart(), files, clock, android }),
    otherTab: () => openDevice({ storage: storage.otherTab(), files, clock }),
  };
}

const identity = (record) => record.id ?? record.verseKey;

/** Spoils each write of `action` in each way, restarts, and expects every record to be as before or as after. */
export async function expectOldOrNew(device, action, afterRestart = async (_restarted, _after) => {}) {
  const stored = Object.fromEntries(device.storage.data);
  const copy = () => openDevice({ storage: fakeStorage(stored), clock: fakeClock(device.clock.now()) });
  const clean = copy();
  const before = await clean.everything();
  await action(clean);
  const after = await clean.everything();
  expect(after).not.toEqual(before);

  for (let nth = 1; nth <= clean.storage.counts.writes; nth++) {
    for (const fault of FAULTS) {
      const spoilt = copy();
      spoilt.storage.failWrite(nth, fault);
      action(spoilt).catch(() => {});
      await settle();
      const restarted = spoilt.restart();
      for (const [kind, records] of Object.entries(await restarted.everything())) {
        for (const id of [...before[kind], ...after[kind], ...records].map(identity)) {
          const [old, fresh, found] = [before[kind], after[kind], records].map((all) =>
            all.filter((record) => identity(record) === id),
          );
          expect([old, fresh]).toContainEqual(found);
        }
      }
      await afterRestart(restarted, after);
    }
  }
}
