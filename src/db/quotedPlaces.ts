import type { Place } from '../types/book';
import type { Sql } from '../types/sqlite';

const QUOTE_CHARACTERS = 60;

/** A place with its first words, since another version may cut the same file up differently. */
export interface QuotedPlace extends Place {
  bookId: string;
  quote: string;
}

/** Each row of the table, with all its columns. */
export function listQuotedPlaces(
  sql: Sql,
  table: 'progress' | 'bookmarks',
): Promise<QuotedPlace[]> {
  return sql.all<QuotedPlace>(
    `SELECT place.*, substr(text, 1, ?) AS quote FROM ${table} AS place
     JOIN chapters ON chapters.bookId = place.bookId AND chapters."index" = chapterIndex
     JOIN segments ON segments.chapterId = chapters.id AND segments."index" = segmentIndex`,
    [QUOTE_CHARACTERS],
  );
}

/** The nearest segment with those words, or else the nearest of all. Null if the book has gone. */
export async function findQuotedPlace(sql: Sql, quoted: QuotedPlace): Promise<Place | null> {
  const [place] = await sql.all<Place>(
    `SELECT chapters."index" AS chapterIndex, segments."index" AS segmentIndex
     FROM chapters JOIN segments ON segments.chapterId = chapters.id
     WHERE bookId = ?
     ORDER BY instr(text, ?) = 0, abs(chapters."index" - ?), abs(segments."index" - ?)
     LIMIT 1`,
    [quoted.bookId, quoted.quote, quoted.chapterIndex, quoted.segmentIndex],
  );
  return place ?? null;
}
