import { nativeClipEncoder } from '../../modules/clip-encoder';
import type { ClipEncoder } from '../types/audio';

/** A seventh of the WAV, and ample for one voice. */
const BITS_PER_SECOND = 48_000;

export const phoneClipEncoder: ClipEncoder = {
  bitsPerSecond: BITS_PER_SECOND,
  encode: (wavUri, encodedUri) => nativeClipEncoder.encode(wavUri, encodedUri, BITS_PER_SECOND),
};
