import type { Unsubscribe } from './system';

export interface OutputClip {
  /** Never used twice, even for the same file. */
  id: string;
  uri: string;
  /** Where to begin, if this clip starts a queue. */
  startMs: number;
}

export interface LockScreenCard {
  bookTitle: string;
  chapterTitle: string;
  author: string;
  coverUri: string | null;
}

/** A button on the lock screen, a headset or a car. */
export type RemoteCommand = 'play' | 'pause' | 'toggle' | 'forward' | 'backward';

export type OutputEvent =
  /** About four a second between `play` and `pause`, with or without a clip, locked or not. */
  | { kind: 'tick' }
  | { kind: 'position'; clipId: string; positionMs: number; sounding: boolean }
  /** This clip has ended, and the output has not gone on to another. */
  | { kind: 'ranDry'; clipId: string }
  | { kind: 'clipFailed'; clipId: string }
  /** A call, an alarm, another player or lost headphones. */
  | { kind: 'interrupted' }
  | { kind: 'command'; command: RemoteCommand };

/** The book's sound and its lock-screen controls. It never starts or resumes by itself. */
export interface AudioOutput {
  /**
   * Says what should be heard, in order and without gaps. If the first clip is already queued the
   * sound carries on and only what is still to come changes. Otherwise it starts afresh.
   */
  setQueue(clips: OutputClip[]): void;
  play(): void;
  pause(): void;
  setSpeed(speed: number): void;
  setVolume(volume: number): void;
  showOnLockScreen(card: LockScreenCard | null): void;
  subscribe(listener: (event: OutputEvent) => void): Unsubscribe;
}

export type Sample = { kind: 'voicePreview'; voiceId: string } | { kind: 'file'; uri: string };

/** One-off sounds, one at a time. */
export interface SampleOutput {
  /** Resolves when the sound has ended, been stopped or been replaced by another. */
  play(sample: Sample): Promise<void>;
  stop(): void;
}

export interface EncodedClip {
  /** The length that a player sees, read back from the finished file. */
  durationMs: number;
  /** The silence that a player sounds before the WAV's first sample. */
  leadInMs: number;
}

/** Compresses a mono 16-bit WAV to AAC in an `.m4a` file, off the JS thread. */
export interface ClipEncoder {
  bitsPerSecond: number;
  /** Both are `FileStore.uri` addresses, in a folder that exists. The WAV is left alone. */
  encode(wavUri: string, encodedUri: string): Promise<EncodedClip>;
}
