import type { Segment } from '../types/book';
import type { Sql } from '../types/sqlite';

type SegmentRow = Omit<Segment, 'skipped'> & { skipped: number };

export async function listSegments(sql: Sql, chapterId: string): Promise<Segment[]> {
  const rows = await sql.all<SegmentRow>(
    'SELECT * FROM segments WHERE chapterId = ? ORDER BY "index"',
    [chapterId],
  );
  // Field by field, because spreading each row of a long chapter is slow on Hermes.
  return rows.map(({ id, index, text, charStart, charEnd, kind, ending, skipped }) => {
    return { id, chapterId, index, text, charStart, charEnd, kind, ending, skipped: skipped === 1 };
  });
}

/** The text of some of a chapter's segments, by their index. */
export async function findSegmentTexts(
  sql: Sql,
  chapterId: string,
  indexes: number[],
): Promise<Map<number, string>> {
  const rows = await sql.all<Pick<Segment, 'index' | 'text'>>(
    `SELECT "index", text FROM segments
     WHERE chapterId = ? AND "index" IN (SELECT value FROM json_each(?))`,
    [chapterId, JSON.stringify(indexes)],
  );
  return new Map(rows.map((row) => [row.index, row.text]));
}

/** A chapter's rows cross to SQLite as one JSON text: a call for each row would take minutes. */
export function packSegments(segments: Omit<Segment, 'id' | 'chapterId'>[]): string {
  return JSON.stringify(
    segments.map(({ index, text, charStart, charEnd, kind, ending, skipped }) => [
      index,
      text,
      charStart,
      charEnd,
      kind,
      ending,
      skipped,
    ]),
  );
}

export function insertPackedSegments(sql: Sql, chapterId: string, packed: string): Promise<void> {
  return sql.run(
    `INSERT INTO segments (id, chapterId, "index", text, charStart, charEnd, kind, ending, skipped)
     SELECT ? || '-' || (value ->> 0), ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
            value ->> 4, value ->> 5, value ->> 6
     FROM json_each(?)`,
    [chapterId, chapterId, packed],
  );
}
