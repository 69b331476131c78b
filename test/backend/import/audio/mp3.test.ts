import fc from 'fast-check';
import { bareMp3 } from '../../../../backend/import/audio/mp3';
import { toneMp3 } from '../../../../dev/stand-in/tone';
import { withCoverArt } from './local-upstream';

const bytes = fc.uint8Array({ maxLength: 6000, size: 'max' }).map((array) => Buffer.from(array));
let tone: Buffer;
beforeAll(async () => {
  tone = await toneMp3(440, 1);
});

it('keeps the sound bit for bit, whatever the picture', () => {
  fc.assert(
    fc.property(bytes, (picture) => bareMp3(withCoverArt(tone, picture)).equals(tone)),
    { seed: 1 },
  );
});

it('takes nothing inside a tag for sound', async () => {
  expect(bareMp3(withCoverArt(tone, await toneMp3(880, 1)))).toEqual(tone);
});

it('drops padding, tags at the end and a split last frame', () => {
  const ape = Buffer.alloc(32 + 9000);
  ape.write('APETAGEX');
  ape.writeUInt32LE(9000, 12);
  const id3v1 = Buffer.from('TAG'.padEnd(128));
  expect(bareMp3(Buffer.concat([Buffer.alloc(200), tone, ape, id3v1]))).toEqual(tone);
  expect(bareMp3(Buffer.concat([tone, tone.subarray(0, 10)]))).toEqual(tone);
});

it('refuses what is not MP3', () => {
  const files = ['', '<!doctype html><title>Not found</title>', 'RIFF\0\0\0\0WAVEfmt '].map((text) =>
    Buffer.from(text),
  );
  for (const file of [...files, withCoverArt(Buffer.alloc(0)), withCoverArt(tone).subarray(0, 20_000)]) {
    expect(() => bareMp3(file)).toThrow('not an MP3 file');
  }
  fc.assert(
    fc.property(bytes, (noise) => void expect(() => bareMp3(noise)).toThrow('not an MP3 file')),
    { seed: 1 },
  );
});

it('refuses a file with a hole in its sound', () => {
  expect(() => bareMp3(Buffer.concat([tone, Buffer.alloc(8192), tone]))).toThrow('damaged');
});
