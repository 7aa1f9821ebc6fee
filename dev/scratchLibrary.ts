import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createFolderFiles } from '../scripts/node/folderFiles';
import { withScratchFolder } from '../scripts/node/withScratchFolder';
import { createLibrary, type Library } from '../src/books/library';
import { type Database, openDatabase } from '../src/db/database';
import type { IncomingFile } from '../src/types/files';
import { systemClock } from '../src/utils/systemClock';
import { openMemorySqlite } from './standIns/memorySqlite';
import { createNodePdfHost } from './standIns/pdfNode';

/** The app's own library under Node, in a folder that goes when `work` ends. */
export function withScratchLibrary<Result>(
  work: (library: Library, db: Database) => Promise<Result>,
): Promise<Result> {
  return withScratchFolder(async (folder) => {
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
    return work(library, db);
  });
}

export async function fileAt(path: string): Promise<IncomingFile> {
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${path} is a folder, not an EPUB or a PDF`);
  return { uri: pathToFileURL(path).href, name: basename(path), bytes: stats.size };
}
