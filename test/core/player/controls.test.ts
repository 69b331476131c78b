import { createAudioDownloads } from '../../../src/core/audio-files/audio-downloads';
import { surahSet } from '../../../src/core/audio-files/verse-set';
import { createTransfer } from '../../../src/core/downloads/transfer';
import { settle } from '../../fakes/clock';
import { BOTH, key, listener, PLATFORMS, RECITER } from './listener';

describe.each(PLATFORMS)('on %s', (platform) => {
  async function playing(verse: string, options = {}) {
    const world = await listener({ platform, ...options });
    world.player.playFrom(key(verse));
    await world.listen(1000);
    return world;
  }

  test('a tap leads from idle through loading to playing, and a pause keeps the place', async () => {
    const { player, listen, audio } = await listener({ platform });
    const statuses = [player.getState().status];
    player.subscribe(({ status }) => status === statuses.at(-1) || statuses.push(status));
    player.playFrom(key('2:255'));
    for (let taps = 0; taps < 2; taps++) {
      await listen(1000);
      player.toggle();
    }
    await listen(1000);
    expect(statuses).toEqual(['idle', 'loading', 'playing', 'paused', 'playing']);
    expect(audio.heard).toMatchObject([{ fromMs: 0, toMs: 2000 }]);
  });

  test('next and previous move by verse, and stay paused when paused', async () => {
    const { player, listen, sounding, shown } = await playing('2:5', { voices: BOTH });
    player.next();
    expect(sounding()).toBe('2:6');
    player.pause();
    player.previous();
    player.previous();
    await listen(1000);
    expect([shown(), sounding()]).toEqual(['paused 2:4', undefined]);
  });

  test('a seek shows at once, and the speed holds for the following verses', async () => {
    const { player, listen, clock, audio } = await playing('2:5');
    player.setSpeed(1.5);
    player.seek(2250);
    expect(player.position.getState()).toEqual({ positionMs: 2250, durationMs: 3000, readAt: clock.now(), speed: 1.5 });
    await listen(1500);
    expect(audio.heard.at(-1)).toMatchObject({ uri: expect.stringContaining('002006'), toMs: 1500 });
  });

  test('a speed chosen earlier holds from the first verse', async () => {
    const { player, listen, audio } = await listener({ platform });
    player.setSpeed(1.5);
    player.playFrom(key('2:5'));
    await listen(1000);
    expect(audio.heard).toMatchObject([{ toMs: 1500 }]);
  });

  test('ticks move the position and leave the state alone', async () => {
    const { player, listen } = await playing('2:5');
    const state = player.getState();
    await listen(1000);
    expect(player.getState()).toBe(state);
    expect(player.position.getState().positionMs).toBe(2000);
  });

  test('offline, a downloaded surah plays even on a full disk, and what follows says why it cannot', async () => {
    const world = await listener({ platform });
    const { player, listen, network, files, heard, shown } = world;
    await createAudioDownloads({ ...world, transfer: createTransfer(world) }).download(RECITER, surahSet(108));
    files.capacity = files.usedBytes();
    network.setOnline(false);
    player.playFrom(key('108:1'));
    await listen(16_000);
    expect(heard().slice(0, 4)).toEqual(['1:1', '108:1', '108:2', '108:3']);
    expect([shown(), player.getState().failure]).toEqual(['error 109:1', 'offline']);
  });

  test('a file that will not play is an error, and Retry fetches it anew', async () => {
    const { player, listen, audio, shown, heard, requested } = await playing('2:5');
    audio.isBroken = (uri) => uri.includes('002006');
    await listen(10_000);
    expect([shown(), player.getState().failure]).toEqual(['error 2:6', 'unplayable']);
    audio.isBroken = () => false;
    player.play();
    await listen(3000);
    expect(heard()).toEqual(['2:5', '2:6']);
    expect(requested().filter((name) => name === '2:6')).toHaveLength(2);
  });

  test('Retry replaces a damaged download, and keeps it while offline', async () => {
    const { player, listen, audio, files, network, shown, heard } = await listener({ platform });
    const path = 'audio/ar/2/002006.mp3';
    await files.append(path, new Uint8Array(7));
    audio.isBroken = (uri) => uri.endsWith(path) && files.contents.get(path)?.length === 7;
    player.playFrom(key('2:6'));
    await listen(7000);
    expect(shown()).toBe('error 2:6');

    network.setOnline(false);
    player.play();
    await listen(7000);
    expect([shown(), await files.size(path)]).toEqual(['error 2:6', 7]);

    network.setOnline(true);
    player.play();
    await listen(3500);
    expect([heard(), await files.size(path)]).toEqual([['2:6'], 1000]);
    const asked = network.requests.findLast((request) => request.path.endsWith('002006.mp3'));
    expect(asked?.headers).toMatchObject({ 'Cache-Control': 'no-cache' });
  });

  test('when the system refuses to play, loading gives way to paused', async () => {
    const { player, listen, audio, shown } = await listener({ platform });
    audio.refusesFocus = true;
    player.playFrom(key('2:5'));
    await listen(7000);
    expect(shown()).toBe('paused 2:5');
  });

  test('a restart finds it paused at the same moment, without loading the audio library', async () => {
    const before = await playing('2:5');
    before.player.setRepeat({ mode: 'verse', count: 2 });
    await before.listen(3500);
    before.device.setActive(false);
    await settle();

    const { player, listen, audio, shown, network, heard } = await listener({
      platform,
      storage: before.storage,
      choose: false,
    });
    expect([shown(), audio.prepared, network.requests]).toEqual(['paused 2:5', false, []]);
    player.play();
    await listen(5000);
    expect(audio.heard[0].fromMs).toBe(1500);
    expect(heard()).toEqual(['2:5', '2:6']);
  });

  test('a timer that ran out during a pause does not stop the next listening', async () => {
    const { player, listen, clock, audio } = await playing('2:5');
    player.setSleepTimer(15);
    player.pause();
    clock.skip(15 * 60_000 + 2000);
    player.play();
    await listen(6000);
    expect(audio.playlist).toMatchObject({ playing: true, levels: { volume: 1 } });
  });

  test('a clip pauses listening, sounds its part alone, and leaves the place as it was', async () => {
    const { player, listen, audio, shown } = await playing('2:5');
    const clip = player.playClip(RECITER, key('2:255'), 1000, 1600);
    await listen(1000, 10);
    expect(await clip).toBeUndefined();
    expect(audio.heard[1]).toMatchObject({
      uri: expect.stringContaining('002255'),
      fromMs: 1000,
      toMs: expect.closeTo(1600, -1.5),
    });
    expect([shown(), player.position.getState().positionMs]).toEqual(['paused 2:5', 1000]);
  });

  test('playing again cuts a clip short, and a clip that cannot be had says why', async () => {
    const { player, listen, audio, network } = await playing('2:5');
    void player.playClip(RECITER, key('2:255'), 0, 2500);
    await listen(500);
    player.play();
    expect(audio.playlists.map(({ playing }) => playing)).toEqual([true, false]);
    network.setOnline(false);
    expect(await player.playClip(RECITER, key('3:8'), 0, 500)).toBe('offline');
  });
});

test('the chosen source follows the catalog', async () => {
  const { player, network, catalog } = await listener();
  network.served.set('catalog.json', JSON.stringify({ packs: [], audioSources: [{ ...RECITER, version: 2 }] }));
  await catalog.refresh();
  await settle();
  expect(player.getState().options.voices.recitation?.version).toBe(2);
});
