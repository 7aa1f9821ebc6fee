import type { Book } from '../types/book';
import type { Sql } from '../types/sqlite';

export async function findBook(sql: Sql, bookId: string): Promise<Book | null> {
  const [book] = await sql.all<Book>('SELECT * FROM books WHERE id = ?', [bookId]);
  return book ?? null;
}
