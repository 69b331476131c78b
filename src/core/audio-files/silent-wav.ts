const SAMPLES_PER_SECOND = 8000;
const HEADER_BYTES = 44;
/** 8-bit samples are unsigned, so silence is their midpoint. */
const SILENT_SAMPLE = 128;

/** A mono, 8-bit PCM WAV file. */
export function silentWav(lengthMs: number): Uint8Array {
  const samples = Math.round((lengthMs * SAMPLES_PER_SECOND) / 1000);
  const bytes = new Uint8Array(HEADER_BYTES + samples).fill(SILENT_SAMPLE);
  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  const header = new DataView(bytes.buffer);
  header.setUint32(4, bytes.length - 8, true);
  header.setUint32(16, 16, true); // The format's length
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channels
  header.setUint32(24, SAMPLES_PER_SECOND, true);
  header.setUint32(28, SAMPLES_PER_SECOND, true); // Bytes a second
  header.setUint16(32, 1, true); // Bytes a sample
  header.setUint16(34, 8, true); // Bits a sample
  header.setUint32(40, samples, true);
  return bytes;
}
