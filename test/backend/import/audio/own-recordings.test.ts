import { truncateSync } from 'node:fs';
import { toneMp3 } from '../../../../dev/stand-in/tone';
import { createAudioSite } from './audio-site';
import { withCoverArt } from './local-upstream';

let site: ReturnType<typeof createAudioSite>;
let tone: Buffer;
beforeEach(async () => {
  site = createAudioSite();
  tone = await toneMp3(440, 0.5);
});
afterEach(() => site.remove());

const described = (fields = {}) => JSON.stringify({ id: 'studio', language: 'es', label: 'Studio', ...fields });
const importFolder = (files, run = {}, folder = 'own') =>
  site.import(
    { recordings: [site.write(folder, { 'source.json': described(), ...files })] },
    { only: ['studio'], ...run },
  );

it('publishes a folder as people hand it over', async () => {
  const { sources } = await importFolder({
    'source.json': `\ufeff${described()}\r\n`,
    '108000.mp3': tone,
    '108001.MP3': withCoverArt(tone),
    '108003.mp3': tone,
    '._108003.mp3': 'left by macOS',
    'Thumbs.db': '',
  });
  expect(sources.studio).toMatchObject({
    kind: 'translation',
    language: 'es',
    surahSizes: { 108: 2 * tone.length },
    missing: ['108:2'],
    basmala: false,
    credit: { terms: 'own' },
  });
  expect(site.file('studio', '108:1')).toEqual(tone);
});

it('takes Arabic for a recitation', async () => {
  const { sources } = await importFolder({ 'source.json': described({ language: 'ar' }), '001001.mp3': tone });
  expect(sources.studio).toMatchObject({ kind: 'recitation', language: null });
});

it('adds a later batch under the same version', async () => {
  await importFolder({ '108001.mp3': tone });
  const { sources } = await importFolder({ '108002.mp3': tone }, {}, 'later');
  expect(sources.studio).toMatchObject({ version: 1, missing: ['108:3'] });
});

it('gives a corrected file a new version, even if that run was interrupted', async () => {
  await importFolder({ '001001.mp3': tone });
  expect((await importFolder({})).outcomes.studio.status).toBe('unchanged');

  const corrected = await toneMp3(660, 0.5);
  await importFolder({ '001001.mp3': corrected }, { interrupted: true });
  expect((await importFolder({})).sources.studio.version).toBe(2);
  expect(site.file('studio', '1:1')).toEqual(corrected);
});

it('refuses a folder with bad files, naming each', async () => {
  const { sources, outcomes } = await importFolder({
    '001001.mp3': tone,
    '001002.mp3': 'RIFF',
    '001008.mp3': tone,
    '1_3.mp3': tone,
  });
  expect([sources, outcomes.studio.status]).toEqual([{}, 'refused']);
  expect(outcomes.studio.notes[0]).toMatch(
    /001002.mp3 is not an MP3.*001008.mp3 names no verse.*1_3.mp3 names no verse/,
  );
});

it('refuses a file past the limit', async () => {
  truncateSync(`${site.write('own', { '001001.mp3': tone })}/001001.mp3`, 65 * 2 ** 20);
  expect((await importFolder({})).outcomes.studio.notes[0]).toContain('001001.mp3 is over 64 MB');
});

it.each([
  [described({ id: '../up' }), 'at id'],
  [described({ label: ' ' }), 'at label'],
  [described({ basmalah: false }), 'basmalah'],
  [described({ id: 'Husary' }), 'id of another source'],
  ['{"id":', 'source.json must be'],
])('refuses the description %s', (text, message) =>
  expect(importFolder({ 'source.json': text })).rejects.toThrow(message),
);
