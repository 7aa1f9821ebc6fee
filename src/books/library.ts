import { Mutex } from 'async-mutex';
import { customAlphabet } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteBook,
  type EditableField,
  findBook,
  findBookByChecksum,
  listBooks,
  updateBook,
} from '../db/books';
import { listChapters } from '../db/chapters';
import { deleteWithFiles } from '../db/deleteWithFiles';
import { listSegments } from '../db/segments';
import type { Book, Chapter, Segment } from '../types/book';
import type { IncomingFile } from '../types/files';
import type { ImportUnderWay, SearchResult } from '../types/library';
import type { ReportError } from '../types/system';
import { type AddResult, resultOfFailure } from './addResult';
import { type Bookmarks, createBookmarks } from './bookmarks';
import { bookFolder, BOOKS_FOLDER, CATALOG_FOLDER } from './bookPaths';
import { cleanText } from './cleanText';
import {
  type CatalogDetails,
  copyIntoLibrary,
  importBook,
  type ImportTools,
  workingTitle,
} from './importBook';
import { createImportJob } from './importJob';
import type { ImportJob } from './manuscript';
import { searchBook, type SearchOptions } from './search/searchBook';

// One case only, because ids name files.
const newBookId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

interface LibraryTools extends ImportTools {
  reportError: ReportError;
  hasRoom(bookCount: number): boolean;
  /** Resolves once nothing else holds the book: it is not playing, and its audio has gone. */
  releaseBook(bookId: string): Promise<void>;
}

interface LibraryState {
  /** In the order they were added. */
  books: Book[];
  importing: ImportUnderWay | null;
}

export interface Library {
  store: StoreApi<LibraryState>;
  /** Fills the store, and removes the files that a killed import or delete left. */
  load(): Promise<void>;
  /** Imports run one at a time. Every failure is a result, so it never rejects. */
  add(file: IncomingFile, details?: CatalogDetails): Promise<AddResult>;
  cancelImport(): void;
  /** A blank title changes nothing. */
  rename(bookId: string, title: string): Promise<void>;
  /** The book leaves the store at once, so nobody opens it meanwhile. A failure puts it back. */
  remove(bookId: string): Promise<void>;
  markOpened(bookId: string): Promise<void>;
  setVoice(bookId: string, voiceId: string): Promise<void>;
  chapters(bookId: string): Promise<Chapter[]>;
  segments(chapterId: string): Promise<Segment[]>;
  search(bookId: string, query: string, options?: SearchOptions): Promise<SearchResult[]>;
  bookmarks: Bookmarks;
}

export function createLibrary(tools: LibraryTools): Library {
  const { db, files, clock, reportError, hasRoom, releaseBook } = tools;
  const store = createStore<LibraryState>(() => ({ books: [], importing: null }));
  // The count, the import and the sweep must not overlap with another import.
  const turns = new Mutex();
  const removals = new Mutex();
  const waitingImports: AbortController[] = [];

  function changeBooks(change: (books: Book[]) => Book[]): void {
    store.setState(({ books }) => ({ books: change(books) }));
  }

  async function edit<Field extends EditableField>(
    bookId: string,
    field: Field,
    value: Book[Field],
  ): Promise<void> {
    await updateBook(db, bookId, field, value);
    changeBooks((books) =>
      books.map((book) => (book.id === bookId ? { ...book, [field]: value } : book)),
    );
  }

  /** A folder that will not go now is swept by the next `load`. */
  function removeFolder(bookId: string): Promise<void> {
    return files.remove(bookFolder(bookId)).catch(reportError);
  }

  async function forget(bookId: string): Promise<void> {
    await releaseBook(bookId);
    await deleteBook(db, bookId);
  }

  async function remove(bookId: string): Promise<void> {
    changeBooks((books) => books.filter((book) => book.id !== bookId));
    const deletion = { rows: () => forget(bookId), files: () => removeFolder(bookId) };
    try {
      await removals.runExclusive(() => deleteWithFiles(deletion));
    } catch (error) {
      const kept = await findBook(db, bookId);
      if (kept) changeBooks((books) => [...books, kept].sort((a, b) => a.addedAt - b.addedAt));
      throw error;
    }
  }

  async function load(): Promise<void> {
    const books = await listBooks(db);
    store.setState({ books });
    const ids = new Set(books.map((book) => book.id));
    for (const name of await files.list(BOOKS_FOLDER)) {
      if (!ids.has(name)) await removeFolder(name);
    }
    await files.remove(CATALOG_FOLDER).catch(reportError);
  }

  async function hasSizeOfAny(books: Book[], file: IncomingFile): Promise<boolean> {
    const sizes = await Promise.all(books.map((book) => files.size(book.filePath)));
    return sizes.includes(file.bytes);
  }

  async function admit(
    bookId: string,
    file: IncomingFile,
    details: CatalogDetails,
    job: ImportJob,
  ): Promise<AddResult> {
    await removals.waitForUnlock();
    const books = await listBooks(db);
    const sameTitle = books.find((book) => book.catalogId === details.catalogId);
    if (sameTitle) return { kind: 'alreadyThere', book: sameTitle };

    // A full library still recognises a file that it already holds.
    const isFull = !hasRoom(books.length);
    if (isFull && !(await hasSizeOfAny(books, file))) return { kind: 'libraryFull' };

    store.setState({ importing: { name: workingTitle(file.name, details), fraction: 0 } });
    const copy = await copyIntoLibrary(files, file, bookId);
    const sameFile = await findBookByChecksum(db, copy.checksum);
    await job.breathe();
    if (sameFile) return { kind: 'alreadyThere', book: sameFile };
    if (isFull) return { kind: 'libraryFull' };

    return { kind: 'added', book: await importBook(tools, copy, details, job) };
  }

  async function addInTurn(
    file: IncomingFile,
    details: CatalogDetails,
    signal: AbortSignal,
  ): Promise<AddResult> {
    const bookId = newBookId();
    const job = createImportJob(tools, signal, (fraction) =>
      store.setState(({ importing }) => ({ importing: importing && { ...importing, fraction } })),
    );
    const result = await admit(bookId, file, details, job).catch((error) =>
      resultOfFailure(error, reportError),
    );

    if (result.kind === 'added') changeBooks((books) => [...books, result.book]);
    else await removeFolder(bookId);
    waitingImports.shift();
    store.setState({ importing: null });
    return result;
  }

  return {
    store,
    load: () => turns.runExclusive(load),
    add(file, details = {}) {
      const controller = new AbortController();
      waitingImports.push(controller);
      return turns.runExclusive(() => addInTurn(file, details, controller.signal));
    },
    cancelImport: () => waitingImports[0]?.abort(),
    async rename(bookId, title) {
      const cleanTitle = cleanText(title);
      if (cleanTitle !== '') await edit(bookId, 'title', cleanTitle);
    },
    remove,
    markOpened: (bookId) => edit(bookId, 'lastOpenedAt', clock.now()),
    setVoice: (bookId, voiceId) => edit(bookId, 'voiceId', voiceId),
    chapters: (bookId) => listChapters(db, bookId),
    segments: (chapterId) => listSegments(db, chapterId),
    search: (bookId, query, options) => searchBook(db, bookId, query, options),
    bookmarks: createBookmarks(db, clock),
  };
}
