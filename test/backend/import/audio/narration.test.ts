import { openSite } from '../../../../backend/import/site/site';
import { toneMp3 } from '../../../../dev/stand-in/tone';
import { createAudioSite } from './audio-site';

const SPANISHES = ['es-synthetic', 'es-419-synthetic'];
let site: ReturnType<typeof createAudioSite>;
/** Each file that the speech program made, by "voice: text". */
let spoken: Map<string, Buffer>;
let hertz = 200;

const speech = {
  command: 'tones',
  async read(texts, voice) {
    const files = await Promise.all(texts.map(() => toneMp3((hertz += 10), 0.2)));
    texts.forEach((text, index) => spoken.set(`${voice}: ${text}`, files[index]));
    return files;
  },
};

function importWith(options = {}, only = SPANISHES) {
  spoken = new Map();
  return site.import({ audio: '108', ...options }, { speech, only });
}

beforeEach(async () => {
  site = createAudioSite();
  await site.publishPack('es-b', 'es');
});
afterEach(() => site.remove());

it('narrates each Spanish from its preferred pack, each verse into its own file', async () => {
  await site.publishPack('es-a', 'es', { preferred: false });
  await site.publishPack('es-419-a', 'es-419');
  const { sources } = await importWith({ audio: '89' });

  expect(sources['es-synthetic']).toMatchObject({ kind: 'translation', language: 'es', synthetic: true });
  expect(sources['es-419-synthetic']).toMatchObject({ language: 'es-419', synthetic: true });
  for (const key of ['1:1', '89:1', '89:24', '89:25', '89:30']) {
    expect(site.file('es-synthetic', key)).toEqual(spoken.get(`es: Text of es-b ${key}`));
    expect(site.file('es-419-synthetic', key)).toEqual(spoken.get(`es-419: Text of es-419-a ${key}`));
  }
});

it('narrates only the verses that a mirror has recited', async () => {
  site.write('mirror/everyayah.com/data/Husary_64kbps', { '002255.mp3': '' });
  await importWith({ audio: 'all' });
  expect([...spoken.keys()]).toEqual(['es: Text of es-b 2:255']);
});

it('reads again only what changed, and takes back a verse that is now withheld', async () => {
  await importWith();
  expect((await importWith()).outcomes['es-synthetic'].status).toBe('unchanged');
  expect(spoken.size).toBe(0);

  await site.publishPack('es-b', 'es', { texts: { '108:1': 'Corrected' }, withheld: ['108:2'] });
  const { sources } = await importWith();
  expect([...spoken]).toEqual([['es: Corrected', site.file('es-synthetic', '108:1')]]);
  expect(sources['es-synthetic']).toMatchObject({ version: 2, missing: expect.arrayContaining(['108:2']) });
  expect(() => site.file('es-synthetic', '108:2')).toThrow('ENOENT');
});

it('passes on no Arabic word or speech command', async () => {
  await site.publishPack('es-b', 'es', { texts: { '108:1': 'uno [[dos]]\u000150S\nكِتَاب tres' } });
  await importWith();
  expect([...spoken.keys()]).toContain('es: uno ((dos)) 50S tres');
});

it('gives way to a recording in that Spanish alone', async () => {
  await site.publishPack('es-419-a', 'es-419');
  await importWith();
  const folder = site.write('own', {
    'source.json': JSON.stringify({ id: 'studio', language: 'es-ES', label: 'Studio' }),
    '001001.mp3': await toneMp3(440, 0.5),
  });
  await importWith({ recordings: [folder] }, ['audio']);
  expect(Object.keys((await importWith()).sources)).toEqual(['es-419-synthetic', 'studio']);
});

it('does not replace a chosen voice with the default one', async () => {
  await importWith({ narrate: ['es-b=better'] });
  const chosen = spoken.get('better: Text of es-b 108:1');
  expect((await importWith()).outcomes['es-synthetic'].status).toBe('unchanged');
  expect(site.file('es-synthetic', '108:1')).toEqual(chosen);
});

it('takes back withheld verses and withdrawn packs without being asked to narrate', async () => {
  await site.publishPack('de-a', 'de');
  await importWith({ narrate: ['de-a=de'] }, ['de-synthetic']);

  await site.publishPack('de-a', 'de', { withheld: ['108:2'] });
  expect((await importWith({}, ['de-synthetic'])).sources['de-synthetic'].missing).toContain('108:2');

  const published = await openSite(site.dir);
  published.withdraw('de-a');
  await published.writeCatalog();
  expect((await importWith({}, ['de-synthetic'])).sources).toEqual({});
});

it.each(['ar', 'ar-EG', 'arb'])('never narrates Arabic (%s)', async (language) => {
  await site.publishPack('plain', language);
  const { outcomes } = await importWith({ narrate: ['plain=ar'] }, [`${language.toLowerCase()}-synthetic`]);
  expect(Object.values(outcomes)).toMatchObject([{ status: 'refused' }]);
  expect(spoken.size).toBe(0);
});

it.each([
  [{ narrate: ['es-b=es'], speech: 'no-such-speech-program {wav}' }, 'no-such-speech-program is not installed'],
  [{ narrate: ['es=es'] }, '--narrate names es, which is not a published pack.'],
])('fails for %j', async (options, note) => {
  const { sources, outcomes } = await site.import({ audio: '108', ...options }, { only: ['es-synthetic'] });
  expect(sources).toEqual({});
  expect(outcomes['es-synthetic']).toMatchObject({ status: 'failed', notes: [note] });
});

it.each([
  [{ narrate: ['es-b'] }, 'PACK=VOICE'],
  [{ narrate: ['es-b=es'], speech: 'speak' }, '{wav}'],
  [{ speech: 'speak {wav}' }, 'needs a --narrate'],
])('refuses the options %j', (options, message) => expect(importWith(options)).rejects.toThrow(message));
