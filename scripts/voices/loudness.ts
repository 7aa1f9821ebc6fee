import { level, samplesIn, type Sound } from '../../src/speech/samples';

/** -22 dBFS: as loud as an audiobook, with room for the peaks of speech. */
export const SHARED_LOUDNESS = 0.08;

const BLOCK_MS = 50;
/** A block this far under the whole clip's level is a pause. */
const PAUSE_SHARE = 0.2;

/** The root mean square of a clip, its pauses left out. */
export function loudnessOf({ samples, sampleRate }: Sound): number {
  const length = samplesIn(BLOCK_MS, sampleRate);
  const pauseLevel = level(samples, 0, samples.length) * PAUSE_SHARE;
  const spoken: number[] = [];
  for (let start = 0; start + length <= samples.length; start += length) {
    const block = level(samples, start, length);
    if (block > pauseLevel) spoken.push(block);
  }
  return spoken.length === 0 ? 0 : level(Float32Array.from(spoken), 0, spoken.length);
}
