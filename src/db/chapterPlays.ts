import type { Sql } from '../types/sqlite';

export function saveChapterPlay(
  sql: Sql,
  chapterId: string,
  heardFraction: number,
  playedAt: number,
): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO chapterPlays (chapterId, heardFraction, lastPlayedAt) VALUES (?, ?, ?)',
    [chapterId, heardFraction, playedAt],
  );
}

/** Sends chapters to the back of the line for eviction, without marking any of them as heard. */
export function touchChapters(sql: Sql, chapterIds: string[], playedAt: number): Promise<void> {
  return sql.run(
    `INSERT INTO chapterPlays (chapterId, lastPlayedAt)
     SELECT id, ? FROM chapters WHERE id IN (SELECT value FROM json_each(?))
     ON CONFLICT (chapterId) DO UPDATE SET lastPlayedAt = excluded.lastPlayedAt`,
    [playedAt, JSON.stringify(chapterIds)],
  );
}

/** By chapter index. */
export async function listHeardFractions(sql: Sql, bookId: string): Promise<number[]> {
  const rows = await sql.all<{ heardFraction: number | null }>(
    `SELECT heardFraction FROM chapters LEFT JOIN chapterPlays ON chapterId = id
     WHERE bookId = ? ORDER BY "index"`,
    [bookId],
  );
  return rows.map((row) => row.heardFraction ?? 0);
}
