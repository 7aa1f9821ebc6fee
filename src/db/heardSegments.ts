import type { Segment } from '../types/book';
import type { Sql } from '../types/sqlite';

export function markSegmentsHeard(sql: Sql, segments: Segment[]): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO heardSegments (chapterId, segmentIndex)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(segments.map(({ chapterId, index }) => [chapterId, index]))],
  );
}

/** By chapter id, for the chapters that have any. */
export async function countHeardSegments(sql: Sql, bookId: string): Promise<Map<string, number>> {
  const rows = await sql.all<{ chapterId: string; count: number }>(
    `SELECT chapterId, COUNT(*) AS count FROM heardSegments
     WHERE chapterId IN (SELECT id FROM chapters WHERE bookId = ?) GROUP BY chapterId`,
    [bookId],
  );
  return new Map(rows.map((row) => [row.chapterId, row.count]));
}
