import type { Segment } from '../types/book';
import type { PrintedWord, WordTiming } from '../types/speech';
import type { InstalledVoice } from '../types/voice';

/** A second thread saves a quarter of the time for half as much CPU again, which iOS rations. */
export const RENDER_THREADS = 1;

export interface SpeechRequest extends Pick<Segment, 'text' | 'kind' | 'ending'> {
  /** How the listener wants words said, keyed by `wordKey`. */
  respellings: ReadonlyMap<string, string>;
}

/** Mono audio. Its words tile it: the first starts at 0 and each ends where the next begins. */
export interface Speech {
  samples: Float32Array;
  sampleRate: number;
  durationMs: number;
  wordTimings: WordTiming[];
}

/** A segment whose sounds are known, ready to be rendered whole or a run of words at a time. */
export interface Utterance {
  /** Never empty. A render gives one timing for each word it covers. */
  words: PrintedWord[];
  /** Where a first part from `fromWord` should end to be heard soon and still sound natural. */
  openingEnd(fromWord: number): number;
  /**
   * Renders `fromWord` up to, but not including, `toWord`. The part that ends the segment carries
   * its pause. Rejects with `UnspeakableError` if even smaller parts will not render.
   */
  render(fromWord: number, toWord: number): Promise<Speech>;
}

/** Keeps one model loaded and runs one inference at a time. */
export interface Speaker {
  /** Rejects with `VoiceUnavailableError`, as `prepare` and `render` do when they must load. */
  load(voice: InstalledVoice): Promise<void>;
  prepare(voice: InstalledVoice, request: SpeechRequest): Promise<Utterance>;
  release(): Promise<void>;
}

/** The voice's files are missing or corrupt, or its model will not load. */
export class VoiceUnavailableError extends Error {}

/** The voice works, but not on this text. */
export class UnspeakableError extends Error {}
