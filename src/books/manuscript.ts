/**
 * One stretch of printed text, with its white space collapsed. In `verse`, a newline ends each
 * line, and in a table's `row` each cell. A `sceneBreak` has no text.
 */
export interface Block {
  kind: 'heading' | 'paragraph' | 'verse' | 'row' | 'sceneBreak';
  text: string;
  /** Notes and boilerplate: kept, but not narrated. */
  skipped: boolean;
}

export interface ManuscriptChapter {
  title: string;
  blocks: Block[];
}

/** What a reader of one file format makes of a file. */
export interface Manuscript {
  title: string | null;
  author: string | null;
  /** What the file says of itself, which is often wrong. */
  claimedLanguage: string | null;
  cover: { bytes: Uint8Array; extension: string } | null;
  chapters: ManuscriptChapter[];
}

/** How long work tells of its progress, lets the JS thread breathe and learns of a cancel. */
export interface ImportJob {
  /** `fraction` runs from 0 to 1. */
  report(fraction: number): void;
  /** Cheap to call often. Rejects with `CancelledError` once the import is cancelled. */
  breathe(): Promise<void>;
}
