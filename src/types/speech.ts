/** A word as printed, with the punctuation that clings to it and its offset in the segment. */
export interface PrintedWord {
  text: string;
  offset: number;
}

export interface SpokenWord extends PrintedWord {
  /** What is said for it: none, one or several words, with the punctuation that shapes speech. */
  spoken: string;
}

export interface PronouncedWord extends SpokenWord {
  /** The sounds of `spoken`, with its spaces and punctuation in place. */
  phonemes: string;
}

/** When a printed word is heard in its clip. `charOffset` counts from the segment's start. */
export interface WordTiming {
  w: string;
  startMs: number;
  endMs: number;
  charOffset: number;
}

export interface AudioChunk {
  id: string;
  segmentId: string;
  voiceId: string;
  filePath: string;
  durationMs: number;
  wordTimings: WordTiming[];
  state: 'queued' | 'rendering' | 'ready' | 'failed';
  createdAt: number;
}
