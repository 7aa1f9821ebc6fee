export type BookFormat = 'epub' | 'pdf';

/** Times are milliseconds since the Unix epoch, here and in the rest of the data model. */
export interface Book {
  id: string;
  title: string;
  /** Empty when the file names none. */
  author: string;
  format: BookFormat;
  source: 'import' | 'catalog';
  catalogId: number | null;
  filePath: string;
  coverPath: string | null;
  /** The primary subtag of the language the text is in, such as `en`. */
  language: string;
  chapterCount: number;
  addedAt: number;
  lastOpenedAt: number | null;
  /** The book's own voice, once it has one. */
  voiceId: string | null;
}

export interface Chapter {
  id: string;
  bookId: string;
  index: number;
  title: string;
  textPath: string;
  /** Narrated words only. */
  wordCount: number;
  segmentCount: number;
  /** How many of the segments are not skipped. Always at least one. */
  narratedCount: number;
}

export type SegmentKind = 'heading' | 'body';

/** What ends a segment. It sets the pause after it, and where the page breaks lines. */
export type SegmentEnding = 'clause' | 'sentence' | 'line' | 'paragraph' | 'heading' | 'scene';

/** The unit of synthesis: about one sentence, with its offsets in the chapter's text. */
export interface Segment {
  id: string;
  chapterId: string;
  index: number;
  text: string;
  charStart: number;
  charEnd: number;
  kind: SegmentKind;
  ending: SegmentEnding;
  /** Notes and boilerplate: on the page, but narrated only when tapped. */
  skipped: boolean;
}

export interface Place {
  chapterIndex: number;
  segmentIndex: number;
}

export interface Progress extends Place {
  bookId: string;
  offsetMs: number;
  listenedMs: number;
  /** The last segment has ended. */
  finished: boolean;
  updatedAt: number;
}
