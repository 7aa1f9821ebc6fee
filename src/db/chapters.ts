import type { Chapter } from '../types/book';
import type { Sql } from '../types/sqlite';

export function listChapters(sql: Sql, bookId: string): Promise<Chapter[]> {
  return sql.all<Chapter>('SELECT * FROM chapters WHERE bookId = ? ORDER BY "index"', [bookId]);
}
