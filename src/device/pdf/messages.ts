import type { PdfFacts, PdfPage, PdfRefusal } from '../../types/pdf';

/** What the app asks of pdf.js, as JSON. */
export type PdfRequest =
  { ask: 'open'; uri: string } | { ask: 'page'; pageIndex: number } | { ask: 'cover' };

export interface PdfAnswers {
  open: PdfFacts | PdfRefusal;
  page: PdfPage | null;
  /** Base64. */
  cover: string | null;
}

/** pdf.js says `ready` once it listens, and then replies once to each request. */
export type PdfReply = { answer: 'ready' | PdfAnswers[keyof PdfAnswers] } | { error: string };
