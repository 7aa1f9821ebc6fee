export const CATALOG_FOLDER = 'cache/catalog';
export const BOOKS_FOLDER = 'documents/books';

/** Named by id, so that no path in a crash report gives away what someone reads. */
export function bookFolder(bookId: string): string {
  return `${BOOKS_FOLDER}/${bookId}`;
}
