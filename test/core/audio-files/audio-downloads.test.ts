import { pendingVerses } from '../../../src/core/audio-files/audio-download';
import { createAudioDownloads } from '../../../src/core/audio-files/audio-downloads';
import { downloadedPath } from '../../../src/core/audio-files/paths';
import { surahSet, union, versesOf } from '../../../src/core/audio-files/verse-set';
import { createTransfer } from '../../../src/core/downloads/transfer';
import { versesOfSurah } from '../../../src/quran/verse-key';
import { settle } from '../../fakes/clock';
import { fakeStorage } from '../../fakes/storage';
import { key, listener, RECITER } from '../player/listener';

async function start(options = {}) {
  const world = await listener(options);
  const downloads = createAudioDownloads({ ...world, transfer: createTransfer(world) });
  await downloads.load();
  const held = () => downloads.getState()[RECITER.id];
  return { ...world, downloads, held, have: () => versesOf(held().have) };
}

test('a whole source is all that it has, and nothing else is asked for', async () => {
  const { downloads, held, have, requested } = await start();
  await downloads.download({ ...RECITER, surahSizes: { 1: 7000, 108: 2000 }, missing: [key('108:2')] });
  expect(have()).toEqual([...versesOfSurah(1), '108:1', '108:3']);
  expect(requested()).toEqual(have());
  expect([held().bytes, pendingVerses(held()), held().failure]).toEqual([9000, [], undefined]);
});

test('a surah comes with its basmala, which stays while any surah needs it', async () => {
  const { downloads, have, held, files } = await start();
  await downloads.download(RECITER, surahSet(108));
  expect(have()).toEqual(['1:1', ...versesOfSurah(108)]);
  await downloads.download(RECITER, surahSet(1));
  await downloads.remove(RECITER.id, surahSet(1));
  expect([have(), held().bytes, files.usedBytes()]).toEqual([['1:1', ...versesOfSurah(108)], 4000, 4000]);
  await downloads.remove(RECITER.id, surahSet(108));
  expect([held(), files.usedBytes()]).toEqual([undefined, 0]);
});

test('one missing file fails alone, and can be tried again', async () => {
  const { downloads, held, have, network } = await start();
  network.served.set('audio/ar/001002.mp3', 404);
  await downloads.download(RECITER, surahSet(1));
  expect([have().length, versesOf(held().lacking), held().failure]).toEqual([6, ['1:2'], undefined]);
  network.served.clear();
  await downloads.resume(RECITER.id);
  expect(have()).toEqual(versesOfSurah(1));
});

test('it waits while offline, and goes on by itself', async () => {
  const { downloads, held, have, network } = await start();
  network.setOnline(false);
  await downloads.download(RECITER, surahSet(1));
  expect(held().failure).toBe('offline');
  network.setOnline(true);
  await settle();
  expect(have()).toEqual(versesOfSurah(1));
});

test('a paused download stays paused, and resumes within the file that it was in', async () => {
  const { downloads, have, network } = await start();
  const release = network.hold('audio/ar/001007', 400);
  void downloads.download(RECITER, surahSet(1));
  await settle();
  downloads.pause(RECITER.id);
  release();
  network.setOnline(true);
  await settle();
  expect(have()).toHaveLength(6);

  network.requests.length = 0;
  await downloads.resume(RECITER.id);
  expect(network.requests).toMatchObject([{ path: 'audio/ar/001007.mp3', headers: { Range: 'bytes=400-' } }]);
  expect(have()).toHaveLength(7);
});

test('after a restart it fetches only what is left', async () => {
  const before = await start();
  before.network.hold('audio/ar/001007');
  void before.downloads.download(RECITER, surahSet(1));
  await settle();
  const { have, requested } = await start({ storage: before.storage, files: before.files });
  await settle();
  expect([have(), requested()]).toEqual([versesOfSurah(1), ['1:7']]);
});

test.each([
  ['is known beforehand', 7000, false],
  ['comes on the way', 10, true],
])('a full disk that %s stops it and leaves no partial file', async (_, claimed, keepsSome) => {
  const { downloads, held, have, files } = await start();
  files.capacity = 2500;
  await downloads.download({ ...RECITER, surahSizes: { 1: claimed } });
  expect(held().failure).toBe('storage-full');
  expect(have().length > 0).toBe(keepsSome);
  expect(files.usedBytes()).toBe(have().length * 1000);
});

test('removing a source in mid-download leaves nothing behind', async () => {
  const { downloads, held, files, network } = await start();
  network.hold('audio/ar/108', 400);
  void downloads.download(RECITER, union(surahSet(1), surahSet(108)));
  await settle();
  await downloads.remove(RECITER.id);
  await settle();
  expect([held(), files.usedBytes()]).toEqual([undefined, 0]);
});

test('after the whole source did not fit, one surah still does', async () => {
  const { downloads, held, have, files } = await start();
  files.capacity = 50_000;
  await downloads.download(RECITER, surahSet(1));
  await downloads.download(RECITER);
  expect(held().failure).toBe('storage-full');
  await downloads.download(RECITER, surahSet(108));
  expect([have(), held().failure]).toEqual([[...versesOfSurah(1), ...versesOfSurah(108)], undefined]);
});

test('a surah asked for after Cancel comes alone, and the parts of what was cancelled go', async () => {
  const { downloads, have, files, network } = await start();
  const release = network.hold('audio/ar/002', 400);
  void downloads.download(RECITER, union(surahSet(1), surahSet(2)));
  await settle();
  downloads.pause(RECITER.id);
  release();
  await downloads.download(RECITER, surahSet(108));
  expect([have(), files.usedBytes()]).toEqual([[...versesOfSurah(1), ...versesOfSurah(108)], 10_000]);
});

test('a surah asked for while another waits for the network joins it', async () => {
  const { downloads, have, network } = await start();
  network.setOnline(false);
  await downloads.download(RECITER, surahSet(1));
  await downloads.download(RECITER, surahSet(108));
  network.setOnline(true);
  await settle();
  expect(have()).toHaveLength(10);
});

describe('a download that runs in another tab', () => {
  async function twoTabs() {
    const busy = await start();
    const release = busy.network.hold('audio/ar/108', 400);
    void busy.downloads.download(RECITER, union(surahSet(1), surahSet(108), surahSet(112)));
    await settle();
    // Its own network stalls for good, so whatever arrives is the busy tab's.
    const world = await listener({ storage: busy.storage.otherTab(), files: busy.files });
    world.network.hold();
    const here = createAudioDownloads({ ...world, transfer: createTransfer(world) });
    await here.load();
    async function goOn() {
      await settle();
      release();
      await settle();
    }
    return { busy, here, goOn };
  }

  test('stops when it is deleted, and leaves no file', async () => {
    const { busy, here, goOn } = await twoTabs();
    await here.remove(RECITER.id);
    await goOn();
    expect(busy.requested()).not.toContain('112:1');
    expect([busy.held(), busy.files.usedBytes()]).toEqual([undefined, 0]);
  });

  test('stops when it is cancelled', async () => {
    const { busy, here, goOn } = await twoTabs();
    here.pause(RECITER.id);
    await goOn();
    expect([busy.have(), busy.held().failure]).toEqual([versesOfSurah(1), 'cancelled']);
  });

  test('goes on without a surah that is deleted', async () => {
    const { busy, here, goOn } = await twoTabs();
    await here.remove(RECITER.id, surahSet(108));
    await goOn();
    expect(busy.have()).toEqual([...versesOfSurah(1), ...versesOfSurah(112)]);
    expect([busy.held().bytes, busy.files.usedBytes()]).toEqual([11_000, 11_000]);
  });

  test('removes what it wrote before it heard of the deletion', async () => {
    const { downloads, held, files, network, storage } = await start();
    const release = network.hold('audio/ar/001007');
    const done = downloads.download(RECITER, surahSet(1));
    await settle();
    storage.data.set('audio-downloads', JSON.stringify({ version: 1, value: {} }));
    files.contents.clear();
    release();
    await done;
    expect([held(), files.usedBytes()]).toEqual([undefined, 0]);
  });
});

describe('an update', () => {
  const NEWER = { ...RECITER, version: 2 };
  const sizes = ({ files }) => versesOfSurah(1).map((verse) => files.contents.get(downloadedPath('ar', verse))?.length);
  const serveNewer = ({ network }) => void (network.fallback = () => new Uint8Array(1100));

  async function withOldFiles() {
    const world = await start();
    await world.downloads.download(RECITER, surahSet(1));
    world.network.requests.length = 0;
    serveNewer(world);
    return world;
  }

  async function inMidUpdate() {
    const world = await withOldFiles();
    const release = world.network.hold('audio/ar/001007', 400);
    void world.downloads.renew(NEWER);
    await settle();
    return { ...world, release };
  }

  test('keeps the old files while offline, then fetches each past HTTP caches', async () => {
    const world = await withOldFiles();
    const { downloads, network, held, have } = world;
    network.setOnline(false);
    await downloads.renew(NEWER);
    expect([sizes(world), have()]).toEqual([Array(7).fill(1000), versesOfSurah(1)]);
    network.setOnline(true);
    await settle();
    expect([sizes(world), pendingVerses(held())]).toEqual([Array(7).fill(1100), []]);
    expect(held()).toMatchObject({ version: 2, bytes: 7700 });
    expect(network.requests.map(({ headers }) => headers['Cache-Control'])).toEqual(Array(7).fill('no-cache'));
  });

  test('replaces only what is left after a restart', async () => {
    const before = await inMidUpdate();
    expect(sizes(before)).toEqual([...Array(6).fill(1100), 1000]);
    const after = await start({ storage: before.storage.restart(), files: before.files });
    serveNewer(after);
    await settle();
    expect([sizes(after), after.requested(), after.held().bytes]).toEqual([Array(7).fill(1100), ['1:7'], 7700]);
  });

  test('needs no room for a second copy', async () => {
    const world = await withOldFiles();
    world.files.capacity = 11_000;
    await world.downloads.renew({ ...NEWER, surahSizes: { 1: 7700 } });
    expect(sizes(world)).toEqual(Array(7).fill(1100));
  });

  test('keeps an old file whose new one is missing, until Retry gets it', async () => {
    const world = await withOldFiles();
    world.network.served.set('audio/ar/001002.mp3', 404);
    await world.downloads.renew(NEWER);
    expect([sizes(world)[1], versesOf(world.held().lacking)]).toEqual([1000, ['1:2']]);
    world.network.served.clear();
    await world.downloads.resume(RECITER.id);
    expect(sizes(world)).toEqual(Array(7).fill(1100));
  });

  test('removes a verse that the new version withdraws', async () => {
    const { downloads, held, have, files } = await withOldFiles();
    await downloads.renew({ ...NEWER, missing: [key('1:7')] });
    expect([have().length, held().bytes, files.usedBytes()]).toEqual([6, 6600, 6600]);
  });

  test('that was cancelled is not restarted by another surah, and is offered again', async () => {
    const world = await inMidUpdate();
    world.downloads.pause(RECITER.id);
    world.release();
    await world.downloads.download(NEWER, surahSet(108));
    expect([sizes(world)[6], world.have().length, world.held().version]).toEqual([1000, 10, 1]);
  });
});

test('a download as 1.0.0 stored it goes on', async () => {
  const value = { ar: { source: RECITER, version: 1, wanted: [[0, 7]], have: [[0, 6]], lacking: [], bytes: 6000 } };
  const { have, requested } = await start({
    storage: fakeStorage({ 'audio-downloads': JSON.stringify({ version: 1, value }) }),
  });
  await settle();
  expect([have(), requested()]).toEqual([versesOfSurah(1), ['1:7']]);
});
