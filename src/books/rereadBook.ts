import { bookFolder } from './bookPaths';
import { importBook, type ImportTools } from './importBook';
import { ImportError } from './importError';
import { createImportJob } from './importJob';

/** Stores a book that the database has lost, from the file that is still in its folder. */
export async function rereadBook(
  tools: ImportTools,
  bookId: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { files } = tools;
  const folder = bookFolder(bookId);
  const names = await files.list(folder);
  const fileName = names.find((name) => name.startsWith('book.'));
  if (!fileName) throw new ImportError('unreadable', "This book's file has gone");

  // This version may find fewer chapters than the one that imported it.
  for (const name of names) if (name.endsWith('.txt')) await files.remove(`${folder}/${name}`);

  const path = `${folder}/${fileName}`;
  const copy = { bookId, path, name: '', checksum: await files.md5(path) };
  await importBook(
    tools,
    copy,
    {},
    createImportJob(tools, new AbortController().signal, onProgress),
  );
}
