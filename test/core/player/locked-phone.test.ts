import { CACHE_LIMITS } from '../../../src/core/audio-files/sound-files';
import { MAX_PLAYED_TRACKS } from '../../../src/core/player/queue';
import { versesBetween } from '../../../src/quran/verse-key';
import { BOTH, key, listener, nameOf, PLATFORMS } from './listener';

describe.each(PLATFORMS)('on %s, with no timer firing', (platform) => {
  const locked = (options = {}) => listener({ platform, locked: true, ...options });

  test('three verses are fetched ahead, and carry playing through a tunnel', async () => {
    const { player, listen, network, requested, heard, audio } = await locked();
    player.playFrom(key('2:2'));
    await listen(500);
    expect(requested()).toEqual(['2:2', '2:3', '2:4', '2:5']);
    network.setOnline(false);
    await listen(7000);
    network.setOnline(true);
    await listen(10_500);
    expect(heard()).toEqual(versesBetween(key('2:2'), key('2:7')));
    expect(audio.heard).toHaveLength(6);
  });

  test('silence keeps the playlist alive while a verse is late', async () => {
    const { player, listen, network, sounding, shown, heard, audio } = await locked();
    const release = network.hold('audio/ar/002003');
    player.playFrom(key('2:2'));
    await listen(12_000);
    expect([shown(), sounding()]).toEqual(['loading 2:3', 'silence']);
    release();
    await listen(3000);
    expect(heard()).toEqual(['2:2', '2:3']);
    expect(audio.playlists).toHaveLength(1);
  });

  test('a stalled fetch is tried again, and ends in an error', async () => {
    const { player, listen, network, shown, requested } = await locked();
    network.hold('audio/');
    player.playFrom(key('2:2'));
    await listen(70_000);
    expect([shown(), player.getState().failure]).toEqual(['error 2:2', 'unreachable']);
    expect(requested().filter((name) => name === '2:2')).toHaveLength(4);
  });

  test('the sleep timer fades over five seconds, pauses, and gives the volume back', async () => {
    const { player, listen, audio } = await locked();
    player.playFrom(key('2:1'));
    player.setSleepTimer(15);
    await listen(15 * 60_000, 1000);
    const volumes = [];
    for (let second = 0; second < 5; second++) {
      expect(player.getState().status).toBe('playing');
      volumes.push(Math.round(audio.playlist.levels.volume * 100));
      await listen(1000);
    }
    expect(volumes).toEqual([100, 80, 60, 40, 20]);
    expect(player.getState()).toMatchObject({ status: 'paused', options: { timer: null } });
    expect(audio.playlist).toMatchObject({ playing: false, levels: { volume: 1 } });
  });

  test('"end of surah" stops after the last meaning, ready for the next surah', async () => {
    const { player, listen, audio, shown } = await locked({ voices: BOTH });
    player.playFrom(key('112:4'));
    await listen(1000);
    player.setSleepTimer('end-of-surah');
    await listen(10_000);
    expect(audio.heard.map(({ uri }) => nameOf(uri))).toEqual(['112:4', 'en 112:4']);
    expect([shown(), player.getState().options.timer]).toEqual(['paused 113:1', null]);
  });

  test("the lock screen's buttons move by verse, whatever the next track is", async () => {
    const { player, listen, audio, sounding } = await locked({ voices: BOTH });
    player.setRepeat({ mode: 'verse', count: 3 });
    player.playFrom(key('2:5'));
    await listen(500);
    audio.playlist.skipTo(audio.playlist.index + 1);
    await listen(500);
    expect([sounding(), audio.playlist.nowPlaying]).toEqual(['2:6', { title: 'Al-Baqarah 2:6', artist: 'A reciter' }]);
    for (const verse of ['2:5', '2:4']) {
      audio.playlist.skipTo(audio.playlist.index - 1);
      await listen(500);
      expect(sounding()).toBe(verse);
    }
  });

  test('unplugging the headphones pauses, even while a verse is on its way', async () => {
    const { player, listen, audio, network, sounding, shown } = await locked();
    const release = network.hold('audio/');
    player.playFrom(key('2:5'));
    await listen(500);
    audio.playlist.pause();
    release();
    await listen(5000);
    expect([shown(), sounding()]).toEqual(['paused 2:5', undefined]);
    audio.playlist.play();
    await listen(250);
    expect([shown(), sounding()]).toEqual(['playing 2:5', '2:5']);
  });

  test('1,000 verses play whole and in order, with the playlist, the cache and open files bounded', async () => {
    const { player, listen, audio, files, heard } = await locked();
    audio.recordingMs = () => 1100;
    player.playFrom(key('2:2'));
    const verses = versesBetween(key('2:2'), key('7:54'));
    while (heard().length < verses.length + 5) {
      await listen(5000, 500);
      expect(audio.playlist.tracks.length).toBeLessThanOrEqual(MAX_PLAYED_TRACKS + 2);
      expect(files.contents.size).toBeLessThanOrEqual(CACHE_LIMITS.files);
      expect(files.openUris.size).toBeLessThanOrEqual(6);
    }
    const begun = audio.heard.flatMap(({ uri }) => nameOf(uri) ?? []).filter((name) => name !== '1:1');
    expect(begun.slice(0, 1000)).toEqual(verses);
    expect(audio.playlists).toHaveLength(1);
  });
});
