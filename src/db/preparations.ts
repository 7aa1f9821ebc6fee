import type { Sql } from '../types/sqlite';

/** Chapters to render ahead. Past the book's last chapter, the count goes on from its first. */
export interface PreparationOrder {
  bookId: string;
  voiceId: string;
  firstChapterIndex: number;
  chapterCount: number;
}

export async function findPreparation(sql: Sql): Promise<PreparationOrder | null> {
  const [order] = await sql.all<PreparationOrder>('SELECT * FROM preparations');
  return order ?? null;
}

export function insertPreparation(sql: Sql, order: PreparationOrder): Promise<void> {
  return sql.run(
    'INSERT INTO preparations (bookId, voiceId, firstChapterIndex, chapterCount) VALUES (?, ?, ?, ?)',
    [order.bookId, order.voiceId, order.firstChapterIndex, order.chapterCount],
  );
}

export function deletePreparation(sql: Sql): Promise<void> {
  return sql.run('DELETE FROM preparations');
}
