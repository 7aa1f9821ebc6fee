import type { Place } from './book';

/** A place in a book, with the words that let a listener recognise it. */
interface Passage extends Place {
  chapterTitle: string;
  sentence: string;
}

export interface Bookmark extends Passage {
  createdAt: number;
}

export interface SearchResult extends Passage {
  /** Offsets in `sentence`. A match that runs on into the next segment ends with this one. */
  matchStart: number;
  matchEnd: number;
}

export interface ImportUnderWay {
  name: string;
  /** From 0 to 1. */
  fraction: number;
}
