import type { Progress } from '../types/book';
import type { Sql } from '../types/sqlite';

type ProgressRow = Omit<Progress, 'finished'> & { finished: number };

/** So that a book never shows 100% before its last segment ends. */
const MOST_BEFORE_THE_END = 0.99;

export async function findProgress(sql: Sql, bookId: string): Promise<Progress | null> {
  const [row] = await sql.all<ProgressRow>('SELECT * FROM progress WHERE bookId = ?', [bookId]);
  return row ? { ...row, finished: row.finished === 1 } : null;
}

export async function findLastHeardBookId(sql: Sql): Promise<string | null> {
  const [row] = await sql.all<Pick<Progress, 'bookId'>>(
    'SELECT bookId FROM progress ORDER BY updatedAt DESC LIMIT 1',
  );
  return row?.bookId ?? null;
}

/** `listenedMs` is added to what is stored. */
export function saveProgress(sql: Sql, progress: Progress): Promise<void> {
  return sql.run(
    `INSERT INTO progress
       (bookId, chapterIndex, segmentIndex, offsetMs, listenedMs, finished, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (bookId) DO UPDATE SET
       chapterIndex = excluded.chapterIndex,
       segmentIndex = excluded.segmentIndex,
       offsetMs = excluded.offsetMs,
       listenedMs = listenedMs + excluded.listenedMs,
       finished = excluded.finished,
       updatedAt = excluded.updatedAt`,
    [
      progress.bookId,
      progress.chapterIndex,
      progress.segmentIndex,
      Math.round(progress.offsetMs),
      Math.round(progress.listenedMs),
      Number(progress.finished),
      progress.updatedAt,
    ],
  );
}

export function rewindToSegmentStart(sql: Sql, bookId: string): Promise<void> {
  return sql.run('UPDATE progress SET offsetMs = 0 WHERE bookId = ?', [bookId]);
}

/** The share of each started book's words that lies before its place. */
export async function readFractionsByBook(
  sql: Sql,
  onlyBookId: string | null = null,
): Promise<Record<string, number | undefined>> {
  const rows = await sql.all<{ bookId: string; finished: number; fraction: number }>(
    `SELECT bookId, finished,
       TOTAL(CASE
         WHEN "index" < chapterIndex THEN wordCount
         WHEN "index" = chapterIndex THEN 1.0 * wordCount * segmentIndex / segmentCount
       END) / MAX(1, TOTAL(wordCount)) AS fraction
     FROM progress JOIN chapters USING (bookId)
     WHERE progress.bookId = COALESCE(?, progress.bookId)
     GROUP BY progress.bookId`,
    [onlyBookId],
  );
  return Object.fromEntries(
    rows.map((row) => [row.bookId, row.finished ? 1 : Math.min(row.fraction, MOST_BEFORE_THE_END)]),
  );
}
