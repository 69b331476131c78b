import fc from 'fast-check';
import { findEnglishPlaces as findPlaces, searchBundled } from '../../../dev/inspect/bundled-search';
import { quranJsonVerses } from '../../../dev/stand-in/packs';
import { createIndexes } from '../../../src/core/search/indexes';
import { createSearch } from '../../../src/core/search/search';
import { readGeneratedPiece } from '../../../tools/step';
import { sampleTranslation, siteOf } from '../../fakes/site';
import { newPhone, startDownloads } from '../downloads/start-downloads';
import { keysOf } from './helpers';

const first = sampleTranslation(
  { id: 'en-one' },
  { verses: { '2:2': 'A green[1] lantern', '3:3': 'A cow' }, footnotes: { '2:2': '[1] A note' } },
);
const second = sampleTranslation({ id: 'en-one', version: 2 }, { verses: { '4:4': 'A blue lantern' } });
const INDEX_FILE = 'search/en-one/v1.bin';

const pieces = {};
beforeAll(async () => {
  for (const name of ['search-arabic', 'search-sound']) pieces[name] = await readGeneratedPiece(name);
});

async function start({
  phone = newPhone(siteOf(first, second)),
  readPiece = async (name) => pieces[name],
  clock = phone.clock,
} = {}) {
  const { packs } = startDownloads(phone);
  await packs.loaded;
  await packs.download(first.entry);
  const read = jest.fn(packs.read);
  const search = createSearch(
    createIndexes({ files: phone.files, clock, readPiece, packs: { ...packs, read } }),
    clock,
  );
  search.start();
  const submit = (query, scope = 'all') => search.submit({ query, scope, findPlaces });
  const settled = () => phone.clock.advance(0).then(() => search.getState());
  const ask = (query, scope?) => (submit(query, scope), settled());
  const type = (query) => search.type({ query, scope: 'all', findPlaces });
  return { phone, packs, read, search, submit, settled, ask, type };
}

const translated = (results) => results.translations.flatMap(({ found }) => keysOf(found));

test('searches 250 ms after the last key, and clears at once', async () => {
  const { phone, search, type } = await start();
  type('lan');
  await phone.clock.advance(200);
  type('green lantern');
  await phone.clock.advance(249);
  expect(search.getState()).toBeNull();
  await phone.clock.advance(1);
  expect(search.getState().translations[0].found.first(5)).toEqual([
    { key: '2:2', text: 'A green lantern', spans: [[2, 15]] },
  ]);
  type(' ');
  expect(search.getState()).toBeNull();
});

test('each scope keeps to its kind, and all take a reference', async () => {
  const { ask } = await start();
  const kinds = async (query, scope) => {
    const results = await ask(query, scope);
    return [results.surahs.length, results.arabic.count + results.sound.count, translated(results).length].map(Boolean);
  };
  expect(await kinds('cow', 'all')).toEqual([true, false, true]);
  expect(await kinds('cow', 'translation')).toEqual([false, false, true]);
  expect(await kinds('cow', 'surahs')).toEqual([true, false, false]);
  expect(await kinds('مريم', 'arabic')).toEqual([false, true, false]);
  expect(await kinds('maryam', 'arabic')).toEqual([false, true, false]);
  expect(await kinds('maryam', 'surahs')).toEqual([true, false, false]);
  expect((await ask('2:255', 'translation')).jump.key).toBe('2:255');
  expect(await kinds('2:300', 'all')).toEqual([false, false, false]);
});

test('an index that arrives late does not bring back an old query', async () => {
  let arrive;
  const { ask, settled } = await start({
    readPiece: (name) => new Promise((resolve) => (arrive = () => resolve(pieces[name]))),
  });
  expect(await ask('مريم')).toMatchObject({ pending: true });
  await ask('cow');
  arrive();
  expect(await settled()).toMatchObject({ query: 'cow', pending: false, arabic: { count: 0 } });
});

test('on a slow phone, long work is done in slices and an overtaken query is dropped', async () => {
  const phone = newPhone(siteOf(first));
  let time = 0;
  const after = jest.fn(phone.clock.after);
  const { search, ask, submit } = await start({ phone, clock: { ...phone.clock, after, now: () => (time += 20) } });
  expect(translated(await ask('lantern'))).toEqual(['2:2']);
  expect(after.mock.calls.length).toBeGreaterThan(200);

  const shown = [];
  search.subscribe(({ query }) => shown.push(query));
  submit('kun fayakun');
  await ask('cow');
  expect(shown).toEqual(['cow']);
});

test('an index that cannot be read is reported, and tried again', async () => {
  let online = false;
  const { ask, search, settled } = await start({
    readPiece: async (name) => (online ? pieces[name] : Promise.reject(new Error('Offline'))),
  });
  expect(await ask('مريم')).toMatchObject({ failed: true, pending: false, surahs: [{ number: 19 }] });
  online = true;
  search.retry();
  expect(await settled()).toMatchObject({ failed: false });
  expect(keysOf(search.getState().arabic)).toContain('19:16');
});

test('results follow a translation as it is updated and deleted, and so does its index file', async () => {
  const { ask, packs, phone, settled } = await start();
  expect(translated(await ask('lantern'))).toEqual(['2:2']);
  await packs.download(second.entry);
  expect(translated(await settled())).toEqual(['4:4']);
  expect(await phone.files.list('search/en-one')).toEqual(['v2.bin']);
  await packs.remove(second.entry);
  expect((await settled()).translations).toEqual([]);
  expect(await phone.files.list('search')).toEqual([]);
});

test('after a restart the stored index is used, and the pack is not parsed', async () => {
  const { phone, ask } = await start();
  await ask('lantern');
  const again = await start({ phone });
  expect(translated(await again.ask('lantern'))).toEqual(['2:2']);
  expect(again.read).not.toHaveBeenCalled();
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, bytes.length - 9)],
  ['empty', () => Buffer.alloc(0)],
  ['of another format', (bytes) => Buffer.concat([Buffer.from([99]), bytes.subarray(1)])],
])('a stored index that is %s is built again', async (_, damage) => {
  const { phone, ask } = await start();
  await ask('lantern');
  const whole = phone.files.contents.get(INDEX_FILE);
  phone.files.contents.set(INDEX_FILE, damage(whole));
  expect(translated(await (await start({ phone })).ask('lantern'))).toEqual(['2:2']);
  expect(whole.equals(phone.files.contents.get(INDEX_FILE))).toBe(true);
});

test('a full disk does not stop a search, or keep part of an index', async () => {
  const phone = newPhone(siteOf(first));
  await startDownloads(phone).packs.download(first.entry);
  phone.files.capacity = phone.files.usedBytes() + 100;
  expect(translated(await (await start({ phone })).ask('lantern'))).toEqual(['2:2']);
  expect(phone.files.contents.has(INDEX_FILE)).toBe(false);
});

describe('odd queries', () => {
  const english = quranJsonVerses('en');
  const ask = searchBundled(english);

  test.each(
    [
      '.*',
      '(',
      '[',
      '\\',
      '$^',
      '|',
      '😀🕌',
      '\ud83d',
      '\u200f',
      'ـــ',
      '\u064e',
      '?'.repeat(100_000),
      'zx'.repeat(500_000),
    ].map((query) => [query.slice(0, 8), query]),
  )('%j finds nothing', async (_, query) => {
    const { places, surahs, arabic, sound, translations } = await ask(query);
    expect([places.length, surahs.length, arabic.count, sound.count, translated({ translations }).length]).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });

  test('a pasted page finds the verse that it starts with', async () => {
    const page = Object.values(english).slice(288).join('\n');
    expect(translated(await ask(page))[0]).toBe('2:282');
  });

  test('any text gets as many rows as its counts say', async () => {
    const query = fc
      .oneof(fc.string({ minLength: 1 }), fc.string({ unit: 'binary', minLength: 1 }))
      .filter((text) => !!text.trim());
    await fc.assert(
      fc.asyncProperty(query, async (text) => {
        const { arabic, sound, translations } = await ask(text);
        return [arabic, sound, ...translations.map(({ found }) => found)].every(
          (found) => found.first(20).length === Math.min(20, found.count),
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
