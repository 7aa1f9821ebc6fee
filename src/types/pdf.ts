/** Text set in one font along one baseline. Lengths are points, from the page's top left corner. */
export interface TextRun {
  /** In the order it is read, also in right-to-left scripts. */
  text: string;
  /** Where the baseline starts. */
  x: number;
  y: number;
  /** Measured along the baseline. */
  width: number;
  size: number;
  /** Tells the fonts of one file apart, and says nothing else about them. */
  font: string;
  /** Where the baseline heads, in whole degrees clockwise. Vertical writing has 90. */
  angle: number;
}

export interface PdfPage {
  width: number;
  height: number;
  /** In the order the file draws them. */
  runs: TextRun[];
}

export interface OutlineEntry {
  title: string;
  /** Null for a web link or a broken one. `x` and `y` are null where the file leaves them open. */
  target: { pageIndex: number; x: number | null; y: number | null } | null;
  children: OutlineEntry[];
}

/** What a PDF says of itself. */
export interface PdfFacts {
  pageCount: number;
  title: string | null;
  author: string | null;
  language: string | null;
  allowsCopying: boolean;
  allowsAccessibility: boolean;
  outline: OutlineEntry[];
}

export interface OpenPdf {
  facts: PdfFacts;
  /** Null when that page is damaged. */
  page(pageIndex: number): Promise<PdfPage | null>;
  /** The first page as a small JPEG. Null when it cannot be drawn. */
  cover(): Promise<Uint8Array | null>;
  close(): void;
}

export type PdfRefusal = 'needs-password' | 'damaged';

/** Runs pdf.js, which Hermes cannot. Calls reject with `PdfHostStoppedError` if its process dies. */
export interface PdfHost {
  open(uri: string): Promise<OpenPdf | PdfRefusal>;
}

export class PdfHostStoppedError extends Error {}
