import type { Book } from '../types/book';
import type { Sql } from '../types/sqlite';

const FIELDS: (keyof Book)[] = [
  'id',
  'title',
  'author',
  'format',
  'source',
  'catalogId',
  'filePath',
  'coverPath',
  'language',
  'chapterCount',
  'addedAt',
  'lastOpenedAt',
  'voiceId',
];
const SELECT_BOOKS = `SELECT ${FIELDS.join(', ')} FROM books`;

export type EditableField = 'title' | 'lastOpenedAt' | 'voiceId';

export async function findBook(sql: Sql, bookId: string): Promise<Book | null> {
  const [book] = await sql.all<Book>(`${SELECT_BOOKS} WHERE id = ?`, [bookId]);
  return book ?? null;
}

export async function findBookByChecksum(sql: Sql, checksum: string): Promise<Book | null> {
  const [book] = await sql.all<Book>(`${SELECT_BOOKS} WHERE checksum = ?`, [checksum]);
  return book ?? null;
}

/** In the order they were added. */
export function listBooks(sql: Sql): Promise<Book[]> {
  return sql.all<Book>(`${SELECT_BOOKS} ORDER BY addedAt, rowid`);
}

export async function listBookIds(sql: Sql): Promise<Set<string>> {
  const rows = await sql.all<Pick<Book, 'id'>>('SELECT id FROM books');
  return new Set(rows.map(({ id }) => id));
}

export function insertBook(sql: Sql, book: Book, checksum: string): Promise<void> {
  return sql.run(
    `INSERT INTO books (checksum, ${FIELDS.join(', ')}) VALUES (?${', ?'.repeat(FIELDS.length)})`,
    [checksum, ...FIELDS.map((field) => book[field])],
  );
}

export function updateBook<Field extends EditableField>(
  sql: Sql,
  bookId: string,
  field: Field,
  value: Book[Field],
): Promise<void> {
  return sql.run(`UPDATE books SET ${field} = ? WHERE id = ?`, [value, bookId]);
}

/** Sets all that does not follow from the book's file alone. */
export function restoreBookDetails(
  sql: Sql,
  book: Omit<Book, 'format' | 'filePath' | 'language' | 'chapterCount'>,
): Promise<void> {
  const { id, title, author, source, catalogId, coverPath, addedAt, lastOpenedAt, voiceId } = book;
  return sql.run(
    `UPDATE books SET title = ?, author = ?, source = ?, catalogId = ?,
       coverPath = COALESCE(coverPath, ?), addedAt = ?, lastOpenedAt = ?, voiceId = ?
     WHERE id = ?`,
    [title, author, source, catalogId, coverPath, addedAt, lastOpenedAt, voiceId, id],
  );
}

/** Everything else that is stored about the book goes with its row. */
export function deleteBook(sql: Sql, bookId: string): Promise<void> {
  return sql.run('DELETE FROM books WHERE id = ?', [bookId]);
}
