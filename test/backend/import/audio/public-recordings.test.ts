import { hasVerse } from '../../../../src/catalog/audio-source';
import { range } from '../../../../src/quran/numbers';
import { allVerses } from '../../../../src/quran/verse-key';
import { createAudioSite } from './audio-site';
import { startLocalUpstream } from './local-upstream';

const HUSARY = '/everyayah.com/data/Husary_64kbps/';
let site: ReturnType<typeof createAudioSite>;
let upstream: Awaited<ReturnType<typeof startLocalUpstream>>;

beforeEach(async () => {
  site = createAudioSite();
  upstream = await startLocalUpstream();
});
afterEach(async () => {
  site.remove();
  await upstream.close();
});

const importOne = (audio?: string, id = 'husary') => site.import({ audio }, { fetch: upstream.fetch, only: [id] });

it('imports every listed source from the upstreams’ paths, without cover art', async () => {
  const sources = Object.values((await site.import({ audio: '1' }, { fetch: upstream.fetch })).sources);

  const reciters = sources.filter(({ kind }) => kind === 'recitation');
  expect(reciters).toHaveLength(17);
  for (const { labelArabic } of reciters) expect(labelArabic).toMatch(/^\p{sc=Arabic}/u);
  const languages = sources.flatMap(({ language }) => language ?? []);
  expect(languages.join(' ')).toBe('as bs en fa fil fr nl pt si so ta ur vi zh-Hans');
  for (const source of sources) {
    const size = 7 * upstream.tone.length;
    expect(source).toMatchObject({ version: 1, sizeBytes: size, surahSizes: { 1: size } });
    expect(source.credit.url).toMatch(/^https:/);
    expect(site.file(source.id, '1:7')).toEqual(upstream.tone);
  }
});

it('takes surahs 1 and 103 to 114 by default, and asks for nothing the second time', async () => {
  const first = await importOne();
  expect(Object.keys(first.sources.husary.surahSizes).map(Number)).toEqual([1, ...range(103, 114)]);

  upstream.requests.length = 0;
  const second = await importOne('112');
  expect(upstream.requests).toEqual([]);
  expect(second.outcomes.husary.status).toBe('unchanged');
  expect(second.sources).toEqual(first.sources);
});

it('lists absent and false files as missing, and takes them once they are there', async () => {
  upstream.answers.set(`${HUSARY}001001.mp3`, 404).set(`${HUSARY}001004.mp3`, Buffer.from('<html>Sign in</html>'));
  const { sources, outcomes } = await importOne('1');
  expect(sources.husary).toMatchObject({
    missing: ['1:1', '1:4'],
    basmala: false,
    sizeBytes: 5 * upstream.tone.length,
  });
  expect(outcomes.husary.notes).toEqual(['The upstream lacks: 1:1', 'Left out: 1:4 is not an MP3 file']);

  upstream.answers.clear();
  expect((await importOne('1')).sources.husary).toMatchObject({ missing: undefined, basmala: undefined, version: 1 });
});

it('keeps what arrived before a failure, and carries on from there', async () => {
  upstream.answers.set(`${HUSARY}001006.mp3`, 500);
  const { sources, outcomes } = await importOne('1');
  expect(outcomes.husary.status).toBe('failed');
  expect(sources.husary.missing).toEqual(['1:6', '1:7']);

  upstream.answers.clear();
  upstream.requests.length = 0;
  expect((await importOne('1')).outcomes.husary.status).toBe('published');
  expect(upstream.requests).toEqual([`${HUSARY}001006.mp3`, `${HUSARY}001007.mp3`]);
});

it.each([
  ['absent', 404],
  ['refused', Buffer.from('<html></html>')],
])('soon gives up on a folder that is %s', async (status, answer) => {
  upstream.answers.set(HUSARY, answer);
  const { sources, outcomes } = await importOne('all');
  expect([sources, outcomes.husary.status, upstream.requests.length]).toEqual([{}, status, 10]);
});

it('leaves out a verse whose text is wrong in the narrated edition', async () => {
  const { sources } = await importOne('89', 'vi-rwwad-audio');
  expect(['1:1', '89:3', '89:4'].map((key) => hasVerse(sources['vi-rwwad-audio'], key))).toEqual([true, true, false]);
});

it('takes just what a mirror holds', async () => {
  site.write(`mirror${HUSARY}`, {
    '001001.mp3': upstream.tone,
    '002255.mp3': upstream.tone,
    '002000.mp3': upstream.tone,
  });
  const { sources, outcomes } = await site.import({ audio: 'all' });
  expect(Object.keys(sources)).toEqual(['husary']);
  expect(allVerses().filter((key) => hasVerse(sources.husary, key))).toEqual(['1:1', '2:255']);
  expect(outcomes.alafasy.status).toBe('absent');
});

it.each(['0', '115', '5-2', '1,,2', '2:255', 'some'])('refuses --audio %s', (audio) =>
  expect(site.import({ audio })).rejects.toThrow('--audio takes all, none, or surahs'),
);
