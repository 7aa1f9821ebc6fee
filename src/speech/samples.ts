const WINDOW_MS = 5;
const FADE_MS = 3;
const PEAK_LIMIT = 0.99;

export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

export function samplesIn(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

export function millisecondsIn(sampleCount: number, sampleRate: number): number {
  return Math.round((sampleCount * 1000) / sampleRate);
}

/** The root mean square of `length` samples from `start`. */
export function level(samples: Float32Array, start: number, length: number): number {
  let energy = 0;
  for (let index = start; index < start + length; index++) {
    energy += samples[index] * samples[index];
  }
  return Math.sqrt(energy / length);
}

/** The largest magnitude, or infinity if a sample is not a number. */
export function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    if (sample <= peak && sample >= -peak) continue;
    if (Number.isNaN(sample)) return Infinity;
    peak = Math.abs(sample);
  }
  return peak;
}

/** From the first moment louder than `threshold` to the last. Empty if there is none. */
export function audibleSpan(
  { samples, sampleRate }: Sound,
  threshold: number,
): { start: number; end: number } {
  const step = samplesIn(WINDOW_MS, sampleRate);
  let start = 0;
  let end = samples.length - (samples.length % step);
  while (start < end && level(samples, start, step) < threshold) start += step;
  while (start < end && level(samples, end - step, step) < threshold) end -= step;
  return { start, end };
}

/** The middle of the quietest moment between two samples. */
export function quietestPoint({ samples, sampleRate }: Sound, from: number, to: number): number {
  const length = samplesIn(WINDOW_MS, sampleRate);
  const half = Math.floor(length / 2);
  const last = Math.min(to, samples.length - length);
  let quietest = { point: Math.max(0, Math.min(from, samples.length)), level: Infinity };
  for (let point = Math.max(from, half); point <= last; point += half) {
    const here = level(samples, point - half, length);
    if (here < quietest.level) quietest = { point, level: here };
  }
  return quietest.point;
}

/** Scales in place, by less than `gain` if that would clip, and fades both ends against clicks. */
export function amplify({ samples, sampleRate }: Sound, gain: number, peak: number): void {
  const count = samples.length;
  const factor = Math.min(gain, PEAK_LIMIT / peak);
  for (let index = 0; index < count; index++) samples[index] *= factor;

  const fade = Math.min(samplesIn(FADE_MS, sampleRate), count);
  for (let index = 0; index < fade; index++) {
    samples[index] *= index / fade;
    samples[count - 1 - index] *= index / fade;
  }
}
