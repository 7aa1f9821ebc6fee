import type { Sql } from '../types/sqlite';

/** One chapter's chunks in one voice. They share a folder, and are removed together. */
export interface Recording {
  bookId: string;
  bookTitle: string;
  chapterId: string;
  chapterIndex: number;
  voiceId: string;
  bytes: number;
}

/** Least recently played first. */
export function listRecordings(sql: Sql): Promise<Recording[]> {
  return sql.all<Recording>(
    `SELECT bookId, books.title AS bookTitle, chapterId, "index" AS chapterIndex,
       sizes.voiceId, bytes
     FROM (SELECT chapterId, voiceId, SUM(bytes) AS bytes FROM chunks GROUP BY 1, 2) AS sizes
     JOIN chapters ON chapters.id = chapterId
     JOIN books ON books.id = bookId
     LEFT JOIN chapterPlays USING (chapterId)
     ORDER BY lastPlayedAt NULLS FIRST, chapterIndex DESC`,
  );
}

export function deleteRecordings(sql: Sql, recordings: Recording[]): Promise<void> {
  return sql.run(
    `DELETE FROM chunks
     WHERE (chapterId, voiceId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(recordings.map(({ chapterId, voiceId }) => [chapterId, voiceId]))],
  );
}

interface CachedNarration {
  segmentCount: number;
  durationMs: number;
}

/** Gives how much of any chapter of the book is cached in that voice. */
export async function readCachedNarration(
  sql: Sql,
  bookId: string,
  voiceId: string | null,
): Promise<(chapterId: string) => CachedNarration> {
  const rows = await sql.all<CachedNarration & { chapterId: string }>(
    `SELECT chapterId, COUNT(*) AS segmentCount, TOTAL(durationMs) AS durationMs FROM chunks
     WHERE chapterId IN (SELECT id FROM chapters WHERE bookId = ?)
       AND voiceId = ? AND state = 'ready' AND narrated
     GROUP BY chapterId`,
    [bookId, voiceId],
  );
  const byChapter = new Map(rows.map((row) => [row.chapterId, row]));
  return (chapterId) => byChapter.get(chapterId) ?? { segmentCount: 0, durationMs: 0 };
}
