import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { createNodePdfHost } from '../../dev/standIns/pdfNode';
import { createFolderFiles } from '../../scripts/node/folderFiles';
import { createLibrary } from '../../src/books/library';
import { openDatabase } from '../../src/db/database';
import { systemClock } from '../../src/utils/systemClock';
import { incomingFile } from './epubs';
import { scratchFolder } from './scratch';

/** A real library on SQLite and a scratch folder. `add` takes a file's bytes. */
export async function openLibrary(changes = {}) {
  const tools = {
    db: await openDatabase(await openMemorySqlite()),
    files: createFolderFiles(scratchFolder()),
    pdfHost: createNodePdfHost(),
    clock: systemClock,
    reportError: jest.fn(),
    hasRoom: () => true,
    releaseBook: async () => {},
    ...changes,
  };
  const library = createLibrary(tools);
  return {
    ...tools,
    library,
    add: async (bytes, name = undefined, details = undefined) =>
      library.add(await incomingFile(bytes, name), details),
    folders: () => tools.files.list('documents/books'),
    async restart() {
      const restarted = createLibrary(tools);
      await restarted.load();
      return restarted;
    },
  };
}
