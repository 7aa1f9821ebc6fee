import type { Segment } from '../types/book';
import type { Sql } from '../types/sqlite';

type SegmentRow = Omit<Segment, 'skipped'> & { skipped: number };

export async function listSegments(sql: Sql, chapterId: string): Promise<Segment[]> {
  const rows = await sql.all<SegmentRow>(
    'SELECT * FROM segments WHERE chapterId = ? ORDER BY "index"',
    [chapterId],
  );
  return rows.map((row) => ({ ...row, skipped: row.skipped === 1 }));
}
