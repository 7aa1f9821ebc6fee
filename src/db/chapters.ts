import type { Chapter } from '../types/book';
import type { Sql } from '../types/sqlite';

export function listChapters(sql: Sql, bookId: string): Promise<Chapter[]> {
  return sql.all<Chapter>('SELECT * FROM chapters WHERE bookId = ? ORDER BY "index"', [bookId]);
}

export function insertChapter(sql: Sql, chapter: Chapter): Promise<void> {
  const { id, bookId, index, title, textPath, wordCount, segmentCount, narratedCount } = chapter;
  return sql.run(
    `INSERT INTO chapters (id, bookId, "index", title, textPath, wordCount, segmentCount, narratedCount)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, bookId, index, title, textPath, wordCount, segmentCount, narratedCount],
  );
}
