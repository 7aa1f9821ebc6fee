import type { Database } from '../db/database';
import type { Respelling } from '../db/respellings';
import type { Speaker } from '../speech/speaker';
import type { PlaybackProblem, PlayerStore } from '../stores/player';
import type { SettingsStore } from '../stores/settings';
import type { AudioOutput, ClipEncoder, SampleOutput } from '../types/audio';
import type { Place } from '../types/book';
import type { FileStore } from '../types/files';
import type { Clock, Condition, ReportError } from '../types/system';
import type { InstalledVoice } from '../types/voice';

/** What the listener's plan allows, and what it counts. */
export interface ListeningRules {
  /** Asked at every start, from the lock screen too, and on every tick. */
  refusalFor(voiceId: string): 'voiceLocked' | 'turboLimit' | null;
  /** A read-only book plays only the audio that is cached. */
  mayRender(bookId: string): boolean;
  recordListening(voiceId: string, clockMs: number): void;
  saveUsage(): Promise<void>;
}

export interface PlayerParts {
  db: Database;
  files: FileStore;
  clock: Clock;
  reportError: ReportError;
  speaker: Speaker;
  settings: SettingsStore;
  foreground: Condition;
  /** True on iOS, which kills an app that works too hard in the background. */
  limitsBackgroundCpu: boolean;
  output: AudioOutput;
  sampleOutput: SampleOutput;
  /** Without one, clips stay as WAV. */
  encoder: ClipEncoder | null;
  rules: ListeningRules;
  /** Null if the voice is not downloaded, or one of its files is missing. */
  locateVoice(voiceId: string): Promise<InstalledVoice | null>;
  rememberVoice(bookId: string, voiceId: string): Promise<void>;
  markOpened(bookId: string): Promise<void>;
  /** 2 GB unless given. */
  cacheLimitBytes?: number;
}

/** `charOffset` counts from the segment's start. */
export interface ShownWord extends Place {
  text: string;
  charOffset: number;
}

/** A number is minutes. */
export type SleepChoice = 'off' | 'endOfChapter' | number;

interface ChapterOverview {
  /** At 1x. */
  lengthMs: number;
  /** Of the segments that have really sounded. Jumping past one does not count. */
  heardFraction: number;
  /** Exactly 1 when every narrated segment is cached in the book's voice. */
  cachedFraction: number;
}

export interface BookOverview {
  /** The voice that would play. */
  voiceId: string | null;
  /** Null for a book that has not been started. */
  place: Place | null;
  fraction: number;
  /** At 1x. */
  leftMs: number;
  /** By chapter index. */
  chapters: ChapterOverview[];
}

/** Each list is largest first. */
export interface CacheUsage {
  bytes: number;
  limitBytes: number;
  byBook: { bookId: string; title: string; bytes: number }[];
  byVoice: { voiceId: string; bytes: number }[];
}

/** Each starts with the chapter that the listener is in. */
export type PreparationScope = 'chapter' | 'nextHours' | 'book';

/** Of the audio that is still to be made. */
export interface PreparationEstimate {
  chapterCount: number;
  audioMs: number;
  /** Null until the voice has been heard on this phone. */
  workMs: number | null;
  bytes: number;
  /** What it would run out of before the end. It can still be started, and stops there. */
  shortOf: 'cache' | 'disk' | null;
}

/**
 * Moves act on the open book, in the order they were asked for, and leave it playing or paused as
 * it was. They never reject: a failure becomes the status's `problem`.
 */
export interface Moves {
  /** 15 s, across sentences and chapters. */
  skipForward(): Promise<void>;
  skipBack(): Promise<void>;
  nextChapter(): Promise<void>;
  /** To this chapter's start, or from its first seconds to the chapter before. */
  previousChapter(): Promise<void>;
  nextSentence(): Promise<void>;
  previousSentence(): Promise<void>;
  scrubTo(chapterPositionMs: number): Promise<void>;
  /** `charOffset` counts from the segment's start. Skipped text is read to its paragraph's end. */
  seekToWord(place: Place, charOffset: number): Promise<void>;
  /** To the state's `wayBack`. */
  goBack(): Promise<void>;
}

export interface Player extends Moves {
  store: PlayerStore;

  /** Once at launch: reopens the last book, paused, and carries on preparing ahead. */
  restore(): Promise<void>;
  /** Makes it the open book, paused at its place. For the open book, only rereads its title. */
  open(bookId: string): Promise<void>;
  /** Readies a book's voice and resume point without opening it. Does nothing while one plays. */
  warmUp(bookId: string): Promise<void>;
  /** Before a book is deleted: closes it if it is open, and removes its audio. */
  release(bookId: string): Promise<void>;

  /** Also tries again after a problem, and starts a finished book over. */
  play(): Promise<void>;
  /** Also dismisses a problem. */
  pause(): void;
  /** Opens the book and plays from the chapter's first narrated segment. */
  playChapter(bookId: string, chapterIndex: number): Promise<void>;
  /** Opens the book and plays from a segment, such as a bookmark or a search result. */
  playFrom(bookId: string, place: Place): Promise<void>;
  /** Plays the sentence again, also when paused after it. */
  repeatSentence(): Promise<void>;
  /** The speed lives in the settings, which the player follows. */
  setSpeed(speed: number): void;
  setSleepTimer(choice: SleepChoice): void;
  /** For any book, open or not. The voice also becomes the default for new books. */
  changeVoice(bookId: string, voiceId: string): Promise<void>;

  /** Cheap enough for every frame. Returns the same object until the word changes. */
  shownWord(syncOffsetMs: number): ShownWord | null;

  /** From 0 to 1 by book id, for books that have been started. Only a finished book has 1. */
  progressByBook(): Promise<Record<string, number | undefined>>;
  overview(bookId: string): Promise<BookOverview>;

  /** Pauses the book. Resolves when the preview ends or is stopped. */
  previewVoice(voiceId: string): Promise<void>;
  stopSample(): void;

  cache: {
    usage(): Promise<CacheUsage>;
    /** Everything, or one book's or one voice's audio. A book that is playing goes on. */
    clear(only?: { bookId: string } | { voiceId: string }): Promise<void>;
  };

  /** One at a time, in the book's voice. The state's `preparation` follows it. */
  prepareAhead: {
    estimate(bookId: string, scope: PreparationScope): Promise<PreparationEstimate>;
    /** Resolves once it has begun, in place of any other. */
    start(bookId: string, scope: PreparationScope): Promise<void>;
    /** Keeps the audio made so far. Also dismisses one that is done or stopped. */
    stop(): Promise<void>;
  };

  /** They apply to every book. `word` is as printed. */
  respellings: {
    list(): Promise<Respelling[]>;
    /** Pauses the book and says it in the book's voice. Resolves to what prevented that, if any. */
    hear(sayAs: string): Promise<PlaybackProblem | null>;
    save(respelling: Respelling): Promise<void>;
    remove(word: string): Promise<void>;
  };
}
