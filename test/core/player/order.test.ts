import { DEFAULT_OPTIONS, type Repeat } from '../../../src/core/player/options';
import { startOfVerse, stepAfter } from '../../../src/core/player/plan';
import { allVerses, FIRST_VERSE } from '../../../src/quran/verse-key';
import { BOTH, ENGLISH, key, listener, PLATFORMS, RECITER } from './listener';

const range = (from: string, to: string, count: number, eachVerse = 1): Repeat => ({
  mode: 'range',
  from: key(from),
  to: key(to),
  count,
  eachVerse,
});

test('the plan reads the whole Quran once, each verse before its meaning, with 112 basmalas', () => {
  const options = { ...DEFAULT_OPTIONS, voices: BOTH };
  const steps = [];
  for (let step = startOfVerse(options, FIRST_VERSE); step; step = stepAfter(options, step)!)
    steps.push(`${step.part} ${step.verse}`);

  expect(steps.filter((step) => !step.startsWith('basmala'))).toEqual(
    allVerses().flatMap((verse) => [`recitation ${verse}`, `meaning ${verse}`]),
  );
  expect(steps.filter((step) => step.startsWith('basmala'))).toHaveLength(112);
  expect(steps).not.toContain('basmala 1:1');
  expect(steps).not.toContain('basmala 9:1');
});

describe.each(PLATFORMS)('on %s, with no timer firing', (platform) => {
  test.each<[string, string, Repeat, string, string]>([
    [
      '112:1 × 3 gives one basmala and three verses',
      '112:1',
      { mode: 'verse', count: 3 },
      '1:1 112:1 112:1 112:1',
      'playing 112:2',
    ],
    [
      "13:43 × 3, a surah's last verse, gives three",
      '13:43',
      { mode: 'verse', count: 3 },
      '13:43 13:43 13:43 1:1 14:1 14:1 14:1',
      'playing 14:2',
    ],
    [
      '112:1-4 × 2 gives two passes',
      '112:1',
      range('112:1', '112:4', 2),
      '1:1 112:1 112:2 112:3 112:4 112:1 112:2 112:3 112:4',
      'paused 112:1',
    ],
    [
      'each verse repeats within a range',
      '2:2',
      range('2:2', '2:3', 2, 2),
      '2:2 2:2 2:3 2:3 2:2 2:2 2:3 2:3',
      'paused 2:2',
    ],
    [
      'a surah repeats from its first verse',
      '108:3',
      { mode: 'surah', count: 2, eachVerse: 1 },
      '108:3 108:1 108:2 108:3',
      'paused 108:1',
    ],
    [
      'a verse repeats for ever',
      '2:255',
      { mode: 'verse', count: 'forever' },
      Array(12).fill('2:255').join(' '),
      'playing 2:255',
    ],
    ['At-Tawbah has no basmala', '8:75', { mode: 'off' }, '8:75 9:1', 'playing 9:2'],
    ['114:6 ends cleanly', '114:5', { mode: 'off' }, '114:5 114:6', 'idle'],
  ])('%s', async (_, from, repeat, order, after) => {
    const { player, listen, heard, shown, audio, files } = await listener({ platform, locked: true });
    player.setRepeat(repeat);
    player.playFrom(key(from));
    await listen(order.split(' ').length * 3000 + 500);

    expect(heard().join(' ')).toBe(order);
    expect(shown()).toBe(after);
    const over = !after.startsWith('playing');
    expect(audio.playlists.map(({ closed }) => closed)).toEqual([over]);
    expect(files.openUris.size === 0).toBe(over);
  });

  test('a pause in proportion to the verse comes before its meaning', async () => {
    const { player, listen, audio } = await listener({ platform, locked: true, voices: BOTH });
    audio.recordingMs = (uri) => (uri.includes('ar-v1-002003') ? 8000 : 2000);
    player.setPause(1.5);
    player.playFrom(key('2:2'));
    await listen(2500);
    expect(player.getState()).toMatchObject({ status: 'playing', step: { verse: '2:2', part: 'pause' } });
    await listen(3000);
    expect(player.getState()).toMatchObject({ step: { verse: '2:2', part: 'meaning' }, source: ENGLISH });
    await listen(23_500);
    expect(audio.heard.map(({ toMs }) => toMs)).toEqual([2000, 3000, 2000, 8000, 12_000, 2000]);
  });
});

test('a source can opt out of the basmala', async () => {
  const { player, listen, heard } = await listener({
    voices: { mode: 'meaning', meaning: { ...ENGLISH, basmala: false } },
  });
  player.playFrom(key('112:1'));
  await listen(3000);
  expect(heard()).toEqual(['en 112:1']);
});

test('a verse whose meaning was not recorded is still recited', async () => {
  const { player, listen, heard } = await listener({
    voices: { ...BOTH, meaning: { ...ENGLISH, missing: [key('1:2')] } },
  });
  player.playFrom(key('1:1'));
  await listen(15_000);
  expect(heard()).toEqual(['1:1', 'en 1:1', '1:2', '1:3', 'en 1:3']);
});

test('playing stops at a verse that the source lacks, without asking for it', async () => {
  const voices = { mode: 'recitation', recitation: { ...RECITER, id: 'few', surahSizes: { 1: 7000 } } } as const;
  const { player, listen, heard, shown, requested } = await listener({ voices });
  player.playFrom(key('1:7'));
  await listen(4000);
  expect([shown(), player.getState().failure, requested()]).toEqual(['error 2:1', 'unavailable', ['few 1:7']]);

  player.setVoices({ mode: 'recitation', recitation: RECITER });
  await listen(6000);
  expect(heard()).toEqual(['few 1:7', '1:1', '2:1']);
});

test('a repeat set during a verse counts that play, and does not restart it', async () => {
  const { player, listen, heard, audio } = await listener();
  player.playFrom(key('2:2'));
  await listen(1000);
  player.setRepeat({ mode: 'verse', count: 2 });
  await listen(8000);
  expect(heard()).toEqual(['2:2', '2:2', '2:3']);
  expect(audio.heard).toHaveLength(3);
});

test('a range elsewhere is gone to, and playing from outside it ends it', async () => {
  const { player, listen, sounding } = await listener();
  player.playFrom(key('2:2'));
  player.setRepeat(range('2:10', '2:12', 2));
  await listen(500);
  expect(sounding()).toBe('2:10');
  player.playFrom(key('3:8'));
  await listen(500);
  expect([sounding(), player.getState().options.repeat]).toEqual(['3:8', { mode: 'off' }]);
});

test.each([range('2:5', '2:4', 1), range('1:7', '2:8', 1), range('2:4', '2:5', 11), range('2:4', '2:5', 0)])(
  'refuses the repeat %j',
  async (repeat) => {
    const { player } = await listener();
    expect(() => player.setRepeat(repeat)).toThrow();
    expect(player.getState().options.repeat).toEqual({ mode: 'off' });
  },
);
