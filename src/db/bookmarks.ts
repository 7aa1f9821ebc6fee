import type { Place } from '../types/book';
import type { Bookmark } from '../types/library';
import type { Sql } from '../types/sqlite';

export function insertBookmark(
  sql: Sql,
  bookId: string,
  place: Place,
  createdAt: number,
): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO bookmarks (bookId, chapterIndex, segmentIndex, createdAt)
     VALUES (?, ?, ?, ?)`,
    [bookId, place.chapterIndex, place.segmentIndex, createdAt],
  );
}

/** In reading order. */
export function listBookmarks(sql: Sql, bookId: string): Promise<Bookmark[]> {
  return sql.all<Bookmark>(
    `SELECT chapterIndex, segmentIndex, title AS chapterTitle, text AS sentence, createdAt
     FROM bookmarks
     JOIN chapters ON chapters.bookId = bookmarks.bookId AND chapters."index" = chapterIndex
     JOIN segments ON segments.chapterId = chapters.id AND segments."index" = segmentIndex
     WHERE bookmarks.bookId = ?
     ORDER BY chapterIndex, segmentIndex`,
    [bookId],
  );
}

export function deleteBookmark(sql: Sql, bookId: string, place: Place): Promise<void> {
  return sql.run(
    'DELETE FROM bookmarks WHERE bookId = ? AND chapterIndex = ? AND segmentIndex = ?',
    [bookId, place.chapterIndex, place.segmentIndex],
  );
}
