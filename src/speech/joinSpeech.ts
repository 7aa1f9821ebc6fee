import type { WordTiming } from '../types/speech';
import type { Speech } from './speaker';

/** Puts parts of one voice end to end. Needs at least one. */
export function joinSpeech(parts: Speech[]): Speech {
  if (parts.length === 1) return parts[0];

  const { sampleRate } = parts[0];
  const samples = new Float32Array(parts.reduce((count, part) => count + part.samples.length, 0));
  const wordTimings: WordTiming[] = [];
  let filled = 0;
  let durationMs = 0;
  for (const part of parts) {
    samples.set(part.samples, filled);
    for (const timing of part.wordTimings) {
      wordTimings.push({
        ...timing,
        startMs: timing.startMs + durationMs,
        endMs: timing.endMs + durationMs,
      });
    }
    filled += part.samples.length;
    durationMs += part.durationMs;
  }
  return { samples, sampleRate, durationMs, wordTimings };
}
