import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bareMp3 } from '../../../../backend/import/audio/mp3';
import { mirrorFolder } from '../../../../dev/content';
import { createAudioSite } from './audio-site';

const decode = (mp3: Buffer) =>
  execFileSync('ffmpeg', '-v error -f mp3 -i - -ac 1 -ar 8000 -f u8 -'.split(' '), { input: mp3 });
const seconds = (mp3: Buffer) => decode(mp3).length / 8000;

let site: ReturnType<typeof createAudioSite>;
beforeEach(() => void (site = createAudioSite()));
afterEach(() => site.remove());

it('accepts every real recording, and loses none of its sound', () => {
  const folder = join(mirrorFolder(), 'everyayah.com');
  const names = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.mp3'));
  expect(names).toHaveLength(180);
  for (const name of names) {
    const file = readFileSync(join(folder, name));
    const bare = bareMp3(file);
    expect(file.length - bare.length).toBeLessThan(4096);
    if (name.endsWith('112001.mp3')) expect(seconds(bare)).toBeCloseTo(seconds(file), 1);
  }
});

it('drops a picture that ffmpeg embedded', () => {
  const file = join(site.root, 'art.mp3');
  const inputs = '-v error -f lavfi -i sine=d=1 -f lavfi -i mandelbrot,trim=end_frame=1 -map 0 -map 1 -c:v png';
  execFileSync('ffmpeg', [...inputs.split(' '), file]);
  const [withArt, bare] = [readFileSync(file), bareMp3(readFileSync(file))];
  expect(bare.length).toBeLessThan(withArt.length / 6);
  expect(decode(bare)).toEqual(decode(withArt));
});

it('narrates both Spanishes with espeak-ng, reading text as text', async () => {
  const trace = join(site.root, 'trace');
  const texts = { '108:1': 'Cinco.', '108:2': 'Cinco cerezas. '.repeat(5), '108:3': `-w ${trace} $(touch ${trace})` };
  await site.publishPack('es-a', 'es', { texts });
  await site.publishPack('es-419-a', 'es-419', { texts });
  const { sources } = await site.import({ audio: '108' });

  expect(Object.keys(sources)).toEqual(['es-419-synthetic', 'es-synthetic']);
  const [short, long, odd] = Object.keys(texts).map((key) => seconds(site.file('es-synthetic', key)));
  expect(short).toBeGreaterThan(0.3);
  expect(Math.min(long, odd)).toBeGreaterThan(4 * short);
  expect(existsSync(trace)).toBe(false);
  expect(site.file('es-synthetic', '108:2')).not.toEqual(site.file('es-419-synthetic', '108:2'));
});
