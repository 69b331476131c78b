import { recording } from '../../../src/core/audio-files/sound';
import { CACHE_LIMITS, createSoundFiles } from '../../../src/core/audio-files/sound-files';
import { versesOfSurah } from '../../../src/quran/verse-key';
import { settle } from '../../fakes/clock';
import { key, listener, nameOf, RECITER } from '../player/listener';

const { signal } = new AbortController();

test("the cache keeps within its bytes, counting earlier runs' files and sparing those in use", async () => {
  const world = await listener();
  const quarter = new Uint8Array(CACHE_LIMITS.bytes / 4);
  world.network.fallback = () => quarter;
  await world.files.append('audio-cache/earlier.mp3', quarter);
  const cache = createSoundFiles(world);
  await cache.open(recording(RECITER, key('2:255')), signal);
  for (const verse of versesOfSurah(112)) (await cache.open(recording(RECITER, verse), signal)).release();
  await settle();
  expect([...world.files.contents.keys()].map(nameOf)).toEqual(['2:255', '112:2', '112:3', '112:4']);
});

test('a fetch that is given up leaves no file', async () => {
  const world = await listener();
  world.network.hold('audio/', 400);
  const fetching = new AbortController();
  const opening = createSoundFiles(world).open(recording(RECITER, key('2:255')), fetching.signal);
  await settle();
  fetching.abort();
  await expect(opening).rejects.toMatchObject({ failure: 'cancelled' });
  expect(world.files.contents.size).toBe(0);
});
