import type { Sql } from '../types/sqlite';

/** Sends chapters to the back of the line for eviction. */
export function touchChapters(sql: Sql, chapterIds: string[], playedAt: number): Promise<void> {
  return sql.run(
    `INSERT INTO chapterPlays (chapterId, lastPlayedAt)
     SELECT id, ? FROM chapters WHERE id IN (SELECT value FROM json_each(?))
     ON CONFLICT (chapterId) DO UPDATE SET lastPlayedAt = excluded.lastPlayedAt`,
    [playedAt, JSON.stringify(chapterIds)],
  );
}
