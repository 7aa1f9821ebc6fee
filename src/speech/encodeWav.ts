import type { Speech } from './speaker';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNELS = 1;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

/** A mono 16-bit WAV file. */
export function encodeWav({
  samples,
  sampleRate,
}: Pick<Speech, 'samples' | 'sampleRate'>): Uint8Array {
  const count = samples.length;
  const file = new Uint8Array(HEADER_BYTES + count * BYTES_PER_SAMPLE);
  const header = new DataView(file.buffer);
  const ascii = new TextEncoder();

  file.set(ascii.encode('RIFF'), 0);
  header.setUint32(4, file.length - 8, true);
  file.set(ascii.encode('WAVEfmt '), 8);
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNELS, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  file.set(ascii.encode('data'), 36);
  header.setUint32(40, count * BYTES_PER_SAMPLE, true);

  // Every phone is little-endian, as WAV is. The loop calls nothing, since Hermes has no JIT.
  const pcm = new Int16Array(file.buffer, HEADER_BYTES);
  for (let index = 0; index < count; index++) {
    const sample = samples[index];
    if (sample >= 1) pcm[index] = FULL_SCALE;
    else if (sample <= -1) pcm[index] = -FULL_SCALE;
    else pcm[index] = sample * FULL_SCALE;
  }
  return file;
}
