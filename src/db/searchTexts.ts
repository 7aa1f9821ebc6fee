import type { Sql } from '../types/sqlite';

/** `text` is the chapter without case or accents, a line for each segment. */
export interface SearchText {
  chapterId: string;
  chapterIndex: number;
  chapterTitle: string;
  text: string;
}

export function insertSearchText(sql: Sql, chapterId: string, text: string): Promise<void> {
  return sql.run('INSERT INTO searchTexts (chapterId, text) VALUES (?, ?)', [chapterId, text]);
}

/** The first chapter from `fromIndex` on that holds the phrase, even across two segments. */
export async function findSearchText(
  sql: Sql,
  bookId: string,
  fromIndex: number,
  phrase: string,
): Promise<SearchText | null> {
  const [found] = await sql.all<SearchText>(
    `SELECT chapterId, "index" AS chapterIndex, title AS chapterTitle, text
     FROM chapters JOIN searchTexts ON chapterId = id
     WHERE bookId = ? AND "index" >= ? AND instr(replace(text, char(10), ' '), ?) > 0
     ORDER BY "index" LIMIT 1`,
    [bookId, fromIndex, phrase],
  );
  return found ?? null;
}
