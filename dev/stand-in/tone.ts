import { createMp3Encoder } from 'wasm-media-encoders';

const SAMPLE_RATE = 16_000;
const FADE_SAMPLES = SAMPLE_RATE / 20;

/** A quiet sine wave as an MP3, at about a kilobyte a second. */
export async function toneMp3(hertz: number, seconds: number): Promise<Buffer> {
  const length = Math.round(seconds * SAMPLE_RATE);
  const samples = Float32Array.from({ length }, (_, at) => {
    const fade = Math.min(1, at / FADE_SAMPLES, (length - at) / FADE_SAMPLES);
    return 0.2 * fade * Math.sin((2 * Math.PI * hertz * at) / SAMPLE_RATE);
  });
  const encoder = await createMp3Encoder();
  encoder.configure({ channels: 1, sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, bitrate: 8 });
  // The encoder reuses its output, so the first part is copied before the last is asked for.
  return Buffer.concat([Buffer.from(encoder.encode([samples])), encoder.finalize()]);
}
