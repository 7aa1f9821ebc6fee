import { createImportJob } from '../../../src/books/importJob';
import { readPdf } from '../../../src/books/pdf/readPdf';
import type { OpenPdf, PdfFacts, PdfPage } from '../../../src/types/pdf';
import type { Sql } from '../../../src/types/sqlite';
import { systemClock } from '../../../src/utils/systemClock';
import { type HoldTiming, startHoldTimer } from '../holdTimer';

/** What pdf.js would hand over from its WebView. */
export interface ExtractedPdf {
  facts: PdfFacts;
  pages: PdfPage[];
}

export async function main({ facts, pages }: ExtractedPdf): Promise<HoldTiming> {
  const { nativeCall, stop } = startHoldTimer();
  const pdf: OpenPdf = {
    facts,
    page: (pageIndex) => nativeCall(pages[pageIndex]),
    cover: () => nativeCall(null),
    close() {},
  };
  const done = (): Promise<void> => nativeCall(undefined);
  const db: Sql = { exec: done, run: done, all: () => nativeCall([]) };
  const job = createImportJob({ db, clock: systemClock }, new AbortController().signal, () => {});
  await readPdf({ open: () => nativeCall(pdf) }, '', job);
  return stop();
}
