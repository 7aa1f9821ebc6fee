import type { Api } from '../api/api';
import type { CatalogBook } from '../api/contract';
import type { FileStore } from '../types/files';
import { stopIfCancelled } from '../utils/errors';
import type { AddResult } from './addResult';
import { CATALOG_FOLDER } from './bookPaths';
import type { Library } from './library';

interface CatalogDownload {
  api: Api;
  files: FileStore;
  library: Library;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Rejects as `api.download` does. Whatever happens, the downloaded files are removed. */
export async function downloadFromCatalog(
  book: CatalogBook,
  { api, files, library, signal, onProgress }: CatalogDownload,
): Promise<AddResult> {
  const folder = `${CATALOG_FOLDER}/${book.id}`;
  const epubPath = `${folder}/book.epub`;
  const coverPath = `${folder}/cover.jpg`;

  let reportedPercent = 0;

  function reportWholePercents(bytes: number, totalBytes: number | null): void {
    const percent = totalBytes ? Math.floor((100 * bytes) / totalBytes) : 0;
    if (percent !== reportedPercent) onProgress(percent / 100);
    reportedPercent = percent;
  }

  async function fetchCover(): Promise<{ bytes: Uint8Array; extension: string } | undefined> {
    try {
      await api.download({ url: book.coverUrl, path: coverPath, signal, onProgress() {} });
      return { bytes: await files.readBytes(coverPath), extension: 'jpg' };
    } catch {
      stopIfCancelled(signal);
      // Not every book in the catalog has a cover, and none is worth losing the book for.
      return undefined;
    }
  }

  try {
    await api.download({
      url: api.epubUrl(book.id),
      path: epubPath,
      signal,
      onProgress: reportWholePercents,
    });
    onProgress(1);
    const cover = await fetchCover();
    const bytes = (await files.size(epubPath)) ?? 0;
    const { id: catalogId, title, author } = book;
    const file = { uri: files.uri(epubPath), name: `${catalogId}.epub`, bytes };
    return await library.add(file, { catalogId, title, author, cover });
  } finally {
    await files.remove(folder);
  }
}
