import type { Database } from '../db/database';
import type { Book } from '../types/book';
import type { FileStore, IncomingFile } from '../types/files';
import type { PdfHost } from '../types/pdf';
import type { Clock } from '../types/system';
import { bookFolder } from './bookPaths';
import { cleanText } from './cleanText';
import { detectLanguage } from './detectLanguage';
import { checkFileSize, formatOf, SIGNATURE_BYTES } from './fileFormat';
import { ImportError } from './importError';
import { stageOf } from './importJob';
import type { ImportJob, Manuscript } from './manuscript';
import { narratedChapters } from './narratedChapters';
import { readEpub } from './epub/readEpub';
import { readPdf } from './pdf/readPdf';
import { storeBook } from './storeBook';

const READING_SHARE = { epub: 0.6, pdf: 0.85 };

export interface ImportTools {
  db: Database;
  files: FileStore;
  pdfHost: PdfHost;
  clock: Clock;
}

/** What the catalog knows of a book. It fills in whatever the file leaves out. */
export interface CatalogDetails {
  catalogId?: number;
  title?: string;
  author?: string;
  cover?: Manuscript['cover'];
}

/** A file that is in its book's folder, and not yet read. */
interface CopiedFile {
  bookId: string;
  path: string;
  name: string;
  checksum: string;
}

/** What to call a book until its own title is known, and after that if it has none. */
export function workingTitle(fileName: string, details: CatalogDetails): string {
  const fromName = fileName.replace(/(\.(k?epub|pdf|zip))+$/i, '').replace(/_/g, ' ');
  return cleanText(details.title ?? fromName) || 'Untitled';
}

export async function copyIntoLibrary(
  files: FileStore,
  file: IncomingFile,
  bookId: string,
): Promise<CopiedFile> {
  checkFileSize(file.bytes);
  const path = `${bookFolder(bookId)}/incoming`;
  await files.copyIn(file, path);
  // Some Android providers report a size of zero.
  checkFileSize((await files.size(path)) ?? 0);
  return { bookId, path, name: file.name, checksum: await files.md5(path) };
}

export async function importBook(
  tools: ImportTools,
  copy: CopiedFile,
  details: CatalogDetails,
  job: ImportJob,
): Promise<Book> {
  const { files, pdfHost, clock } = tools;
  const folder = bookFolder(copy.bookId);
  const format = formatOf(await files.readStart(copy.path, SIGNATURE_BYTES));
  const filePath = `${folder}/book.${format}`;
  if (copy.path !== filePath) await files.move(copy.path, filePath);

  const reading = stageOf(job, 0, READING_SHARE[format]);
  const manuscript =
    format === 'epub'
      ? await readEpub(await files.readBytes(filePath), reading)
      : await readPdf(pdfHost, files.uri(filePath), reading);
  const chapters = narratedChapters(manuscript.chapters);
  if (chapters.length === 0) {
    throw new ImportError('no-text', `This ${format.toUpperCase()} has no readable text`);
  }

  const book: Book = {
    id: copy.bookId,
    title: manuscript.title ?? workingTitle(copy.name, details),
    author: manuscript.author ?? details.author ?? '',
    format,
    source: details.catalogId === undefined ? 'import' : 'catalog',
    catalogId: details.catalogId ?? null,
    filePath,
    coverPath: await saveCover(files, folder, manuscript.cover ?? details.cover ?? null),
    language: await detectLanguage(manuscript, job),
    chapterCount: chapters.length,
    addedAt: clock.now(),
    lastOpenedAt: null,
    voiceId: null,
  };
  const storing = stageOf(job, READING_SHARE[format], 1);
  await storeBook(tools, { book, checksum: copy.checksum, chapters }, storing);
  return book;
}

async function saveCover(
  files: FileStore,
  folder: string,
  cover: Manuscript['cover'],
): Promise<string | null> {
  if (!cover) return null;
  const path = `${folder}/cover.${cover.extension}`;
  await files.write(path, cover.bytes);
  return path;
}
