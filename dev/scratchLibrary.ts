import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createLibrary, type Library } from '../src/books/library';
import { type Database, openDatabase } from '../src/db/database';
import type { IncomingFile } from '../src/types/files';
import { systemClock } from '../src/utils/systemClock';
import { createFolderFiles } from '../scripts/node/folderFiles';
import { openMemorySqlite } from './standIns/memorySqlite';
import { createNodePdfHost } from './standIns/pdfNode';

/** The app's own library under Node, in a folder that goes when `work` ends. */
export async function withScratchLibrary<Result>(
  work: (library: Library, db: Database) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'inkhum-library-'));
  try {
    const db = await openDatabase(await openMemorySqlite());
    const library = createLibrary({
      db,
      files: createFolderFiles(folder),
      pdfHost: createNodePdfHost(),
      clock: systemClock,
      reportError: console.error,
      hasRoom: () => true,
      releaseBook: async () => {},
    });
    return await work(library, db);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

export async function fileAt(path: string): Promise<IncomingFile> {
  return { uri: pathToFileURL(path).href, name: basename(path), bytes: (await stat(path)).size };
}
