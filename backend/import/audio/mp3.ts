import { Refusal } from '../errors';

const KILOBITS_MPEG1 = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const KILOBITS_MPEG2 = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const SAMPLE_RATES = [[11_025, 12_000, 8000], [], [22_050, 24_000, 16_000], [44_100, 48_000, 32_000]];
const LEAST_FRAMES = 4;
/** Tags, padding and a split frame leave a few stray bytes in sound files. More than this is damage. */
const MOST_STRAY_BYTES = 4096;

/** The length of the Layer III frame that starts at `at`, or 0. */
function frameLength(file: Buffer, at: number): number {
  if (file[at] !== 0xff || (file[at + 1] & 0xe6) !== 0xe2) return 0;
  const version = (file[at + 1] >> 3) & 3;
  const kilobits = (version === 3 ? KILOBITS_MPEG1 : KILOBITS_MPEG2)[file[at + 2] >> 4];
  const sampleRate = SAMPLE_RATES[version][(file[at + 2] >> 2) & 3];
  if (!kilobits || !sampleRate) return 0;
  return Math.floor(((version === 3 ? 144_000 : 72_000) * kilobits) / sampleRate) + ((file[at + 2] >> 1) & 1);
}

/** The length of the ID3v2 or APE tag that starts at `at`, or 0. Both can hold pictures. */
function tagLength(file: Buffer, at: number): number {
  if (at + 16 > file.length) return 0;
  const name = file.toString('latin1', at, at + 8);
  if (name === 'APETAGEX') return 32 + file.readUInt32LE(at + 12);
  return name.startsWith('ID3') ? 10 + file.subarray(at + 6, at + 10).reduce((size, byte) => size * 128 + byte, 0) : 0;
}

/** The file's sound, bit for bit, without tags or cover art. Refuses what is not MP3. */
export function bareMp3(file: Buffer): Buffer {
  const frames: Buffer[] = [];
  let lastFrameEnd = -1;
  let strayBytes = 0;
  for (let at = 0; at < file.length && strayBytes <= MOST_STRAY_BYTES;) {
    const length = frameLength(file, at);
    // Any bytes may look like one header, so a run of frames starts only where a second header follows.
    if (length && at + length <= file.length && (at === lastFrameEnd || frameLength(file, at + length))) {
      frames.push(file.subarray(at, at + length));
      lastFrameEnd = at += length;
    } else {
      const tag = tagLength(file, at);
      if (!tag) strayBytes++;
      at += tag || 1;
    }
  }
  if (frames.length < LEAST_FRAMES) throw new Refusal('not an MP3 file');
  if (strayBytes > MOST_STRAY_BYTES) throw new Refusal('a damaged MP3 file');
  return Buffer.concat(frames);
}
