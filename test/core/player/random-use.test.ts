import fc from 'fast-check';
import { PAUSES, SPEEDS, type Repeat } from '../../../src/core/player/options';
import { nextVerse, previousVerse } from '../../../src/quran/verse-key';
import { settle } from '../../fakes/clock';
import { BOTH, key, listener, nameOf, PLATFORMS, RECITER } from './listener';

type World = Awaited<ReturnType<typeof listener>> & { releases: (() => void)[] };

const action = <T>(name: string, values: fc.Arbitrary<T>, run: (world: World, value: T) => unknown) =>
  values.map((value) => ({
    run: (world: World) => run(world, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
const nothing = fc.constant(null);
const count = fc.integer({ min: 1, max: 2 });
const wait = action('listen', fc.constantFrom(0, 250, 750, 2000, 7000), ({ listen }, ms) => listen(ms));

/** Whatever may happen that should change nothing in the order of play. */
const MISHAPS = [
  wait,
  wait,
  wait,
  wait,
  action('play', nothing, ({ player }) => player.play()),
  action('toggle', nothing, ({ player }) => player.toggle()),
  action('speed', fc.constantFrom(...SPEEDS), ({ player }, speed) => player.setSpeed(speed)),
  action('pause after', fc.constantFrom(...PAUSES), ({ player }, pause) => player.setPause(pause)),
  action('sleep', fc.constantFrom(0.05, 'end-of-surah' as const, null), ({ player }, timer) =>
    player.setSleepTimer(timer),
  ),
  action('clip', nothing, ({ player }) => void player.playClip({ ...RECITER, id: 'clip' }, key('2:255'), 0, 500)),
  action('unplug', nothing, ({ audio }) => audio.playlist?.pause()),
  action('online', fc.boolean(), ({ network }, online) => network.setOnline(online)),
  action('stall', fc.constantFrom('audio/', 'audio/en'), (world, prefix) =>
    world.releases.push(world.network.hold(prefix)),
  ),
  action('flow', nothing, ({ releases }) => releases.pop()?.()),
  action('late', fc.boolean(), ({ audio }, late) => (audio.eventsAreLate = late)),
  action('call', fc.boolean(), ({ audio }, refuses) => (audio.refusesFocus = refuses)),
  action(
    'break',
    fc.constantFrom('1.mp3', '2.mp3', 'none'),
    ({ audio }, end) => (audio.isBroken = (uri) => uri.endsWith(end)),
  ),
];

const REPEATS = fc.constantFrom<Repeat>(
  { mode: 'off' },
  { mode: 'verse', count: 2 },
  { mode: 'surah', count: 'forever', eachVerse: 2 },
  { mode: 'range', from: key('2:4'), to: key('2:6'), count: 2, eachVerse: 1 },
);

/** A skip is from the verse in the ear, even when the player has not yet been told of it. */
const skip = (name: 'next' | 'previous', expected: typeof nextVerse) =>
  action(name, nothing, ({ player, sounding }) => {
    const from = /^(?:en )?(2:\d\d+)$/.exec(sounding() ?? '')?.[1];
    player[name]();
    if (from) expect(player.getState().step?.verse).toBe(expected(key(from)));
  });

const TAPS = [
  skip('next', nextVerse),
  skip('previous', previousVerse),
  action('from', fc.constantFrom('2:5', '2:50', '113:1', '114:6'), ({ player }, verse) => player.playFrom(key(verse))),
  action('stop', nothing, ({ player }) => player.stop()),
  action('seek', fc.constantFrom(-1, 500, 1400, 9000), ({ player }, ms) => player.seek(ms)),
  action('repeat', REPEATS, ({ player }, repeat) => player.setRepeat(repeat)),
  action('mode', fc.constantFrom('recitation', 'meaning', 'both'), ({ player }, mode) =>
    player.setVoices({ ...BOTH, mode }),
  ),
];

async function live(world: World, actions: { run(world: World): unknown }[]) {
  world.audio.recordingMs = () => 1500;
  for (const { run } of actions) {
    await run(world);
    expect(world.audio.playlists.filter(({ playing }) => playing).length).toBeLessThanOrEqual(1);
  }
  world.releases.forEach((release) => release());
  world.audio.eventsAreLate = false;
  let waitedMs = 0;
  do await world.listen(250);
  while (world.player.getState().status === 'loading' && (waitedMs += 250) < 12_000);
  expect(world.player.getState().status).not.toBe('loading');
  world.network.setOnline(true);
  Object.assign(world.audio, { refusesFocus: false, isBroken: () => false });
  world.player.setSleepTimer(null);
}

const platforms = fc.constantFrom(...PLATFORMS);
const some = <T>(choices: fc.Arbitrary<T>[]) => fc.array(fc.oneof(...choices), { maxLength: 40, size: 'max' });
const RUNS = { seed: 4, numRuns: 200 };

test('failures, interruptions and late events never skip a verse, add one, or leave it loading', () =>
  fc.assert(
    fc.asyncProperty(platforms, fc.boolean(), count, some(MISHAPS), async (platform, both, plays, actions) => {
      const world = await listener({ platform, voices: { ...BOTH, mode: both ? 'both' : 'recitation' } });
      const { player, listen, heard, files } = world;
      player.setRepeat({ mode: 'verse', count: plays });
      player.playFrom(key('113:4'));
      await live({ ...world, releases: [] }, actions);
      for (let taps = 0; taps < 30 && player.getState().status !== 'idle'; taps++) {
        player.play();
        await listen(7000, 500);
      }

      const times = (verse: string) =>
        Array(plays)
          .fill(both ? [verse, `en ${verse}`] : [verse])
          .flat();
      const lastSurah = [1, 2, 3, 4, 5, 6].map((verse) => `114:${verse}`);
      expect(heard()).toEqual([...['113:4', '113:5'].flatMap(times), '1:1', ...lastSurah.flatMap(times)]);
      await listen(6000, 3000);
      expect(files.openUris.size).toBe(0);
    }),
    RUNS,
  ));

test('after any taps, what sounds is what is shown, and stopping leaves nothing open', () =>
  fc.assert(
    fc.asyncProperty(platforms, some([...MISHAPS, ...TAPS, ...TAPS]), async (platform, actions) => {
      const world = await listener({ platform, voices: BOTH });
      const { player, listen, audio, files } = world;
      player.playFrom(key('2:50'));
      await live({ ...world, releases: [] }, actions);
      player.pause();
      player.play();
      await listen(1000);

      const { status, step } = player.getState();
      const names = {
        basmala: expect.stringMatching(/\b1:1$/),
        recitation: step?.verse,
        meaning: `en ${step?.verse}`,
        pause: undefined,
      };
      const sounding = audio.playlists.filter(({ playing }) => playing).map(({ uri }) => nameOf(uri));
      expect(sounding).toEqual(status === 'playing' ? [names[step!.part]] : []);
      player.stop();
      await settle();
      expect([files.openUris.size, audio.playlists.filter(({ closed }) => !closed)]).toEqual([0, []]);
    }),
    RUNS,
  ));
