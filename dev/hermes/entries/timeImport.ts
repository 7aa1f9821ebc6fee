import { Parser } from 'htmlparser2';
import JSZip from 'jszip';
import { importBook, type ImportTools } from '../../../src/books/importBook';
import { createImportJob } from '../../../src/books/importJob';
import type { Database } from '../../../src/db/database';
import type { FileStore } from '../../../src/types/files';
import { systemClock } from '../../../src/utils/systemClock';
import { type HoldTiming, startHoldTimer } from '../holdTimer';

export interface ImportTiming extends HoldTiming {
  unzipAndParseMs: number;
}

export async function main({ epub }: { epub: Uint8Array }): Promise<ImportTiming> {
  return { ...(await timeImport(epub)), unzipAndParseMs: await timeUnzipAndParse(epub) };
}

async function timeImport(epub: Uint8Array): Promise<HoldTiming> {
  const { nativeCall, stop } = startHoldTimer();
  const done = (): Promise<void> => nativeCall(undefined);
  const db: Database = {
    exec: done,
    run: done,
    all: () => nativeCall([]),
    transaction: (work) => work(db),
  };
  const files: Partial<FileStore> = {
    readStart: async (_path, byteCount) => epub.subarray(0, byteCount),
    readBytes: () => nativeCall(epub),
    move: done,
    write: done,
  };
  const tools = { db, files, clock: systemClock } as ImportTools;
  const job = createImportJob(tools, new AbortController().signal, () => {});
  await importBook(tools, { bookId: 'book', path: '', name: '', checksum: '' }, {}, job);
  return stop();
}

async function timeUnzipAndParse(epub: Uint8Array): Promise<number> {
  const startMs = performance.now();
  const zip = await JSZip.loadAsync(epub);
  for (const entry of zip.file(/\.(x?html?|opf|ncx)$/)) {
    const texts: string[] = [];
    new Parser({ ontext: (text) => texts.push(text) }).end(await entry.async('string'));
  }
  return performance.now() - startMs;
}
