import type { AudioChunk } from '../types/speech';
import type { Sql } from '../types/sqlite';
import { wordKey } from '../utils/words';

/** A row is written only once its file is whole. One that is `queued` is due to be made again. */
export interface Chunk extends AudioChunk {
  chapterId: string;
  narrated: boolean;
  format: 'wav' | 'aac';
  bytes: number;
  /** An encoder's silence at the start of the file. The other times count from its end. */
  leadInMs: number;
}

type ChunkRow = Omit<Chunk, 'narrated' | 'wordTimings'> & { narrated: number; wordTimings: string };

export type ChunkFile = Pick<Chunk, 'id' | 'segmentId' | 'filePath' | 'durationMs'>;

/** Spaces part the words, at apostrophes too, so that a name is found in its possessive. */
function searchable(words: string[]): string {
  return ` ${words.map(wordKey).join(' ').replaceAll("'", ' ')} `;
}

export async function findChunk(
  sql: Sql,
  segmentId: string,
  voiceId: string,
): Promise<Chunk | null> {
  const [row] = await sql.all<ChunkRow>(
    'SELECT * FROM chunks WHERE segmentId = ? AND voiceId = ?',
    [segmentId, voiceId],
  );
  if (!row) return null;
  return { ...row, narrated: row.narrated === 1, wordTimings: JSON.parse(row.wordTimings) };
}

export function saveChunk(sql: Sql, chunk: Chunk): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO chunks (id, segmentId, chapterId, voiceId, state, narrated, filePath,
       format, bytes, durationMs, leadInMs, createdAt, wordKeys, wordTimings)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      chunk.id,
      chunk.segmentId,
      chunk.chapterId,
      chunk.voiceId,
      chunk.state,
      Number(chunk.narrated),
      chunk.filePath,
      chunk.format,
      chunk.bytes,
      chunk.durationMs,
      chunk.leadInMs,
      chunk.createdAt,
      searchable(chunk.wordTimings.map(({ w }) => w)),
      JSON.stringify(chunk.wordTimings),
    ],
  );
}

export async function readDurationsBySegment(
  sql: Sql,
  chapterId: string,
  voiceId: string | null,
): Promise<Map<string, number>> {
  const rows = await sql.all<Pick<Chunk, 'segmentId' | 'durationMs'>>(
    `SELECT segmentId, durationMs FROM chunks
     WHERE chapterId = ? AND voiceId = ? AND state = 'ready'`,
    [chapterId, voiceId],
  );
  return new Map(rows.map((row) => [row.segmentId, row.durationMs]));
}

export function requeueChunksSaying(sql: Sql, word: string): Promise<void> {
  return sql.run(`UPDATE chunks SET state = 'queued' WHERE instr(wordKeys, ?) > 0`, [
    searchable([word]),
  ]);
}

export function requeueChunk(sql: Sql, segmentId: string, voiceId: string): Promise<void> {
  return sql.run(`UPDATE chunks SET state = 'queued' WHERE segmentId = ? AND voiceId = ?`, [
    segmentId,
    voiceId,
  ]);
}

export async function findOldestWav(
  sql: Sql,
  exceptSegmentIds: string[],
): Promise<ChunkFile | null> {
  const [row] = await sql.all<ChunkFile>(
    `SELECT id, segmentId, filePath, durationMs FROM chunks
     WHERE format = 'wav' AND segmentId NOT IN (SELECT value FROM json_each(?))
     ORDER BY createdAt LIMIT 1`,
    [JSON.stringify(exceptSegmentIds)],
  );
  return row ?? null;
}

/** False if the chunk has gone meanwhile. */
export async function switchChunkToAac(
  sql: Sql,
  { id, filePath, bytes, leadInMs }: Pick<Chunk, 'id' | 'filePath' | 'bytes' | 'leadInMs'>,
): Promise<boolean> {
  const changed = await sql.all(
    `UPDATE chunks SET format = 'aac', filePath = ?, bytes = ?, leadInMs = ?
     WHERE id = ? RETURNING id`,
    [filePath, bytes, leadInMs, id],
  );
  return changed.length > 0;
}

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

export function deleteRecording(sql: Sql, { chapterId, voiceId }: Recording): Promise<void> {
  return sql.run('DELETE FROM chunks WHERE chapterId = ? AND voiceId = ?', [chapterId, voiceId]);
}

export interface CachedNarration {
  segmentCount: number;
  durationMs: number;
}

/** By chapter index. */
export function listCachedNarration(
  sql: Sql,
  bookId: string,
  voiceId: string | null,
): Promise<CachedNarration[]> {
  return sql.all<CachedNarration>(
    `SELECT COUNT(chapterId) AS segmentCount, TOTAL(durationMs) AS durationMs
     FROM chapters
     LEFT JOIN chunks ON chapterId = chapters.id AND voiceId = ? AND state = 'ready' AND narrated
     WHERE bookId = ? GROUP BY "index" ORDER BY "index"`,
    [voiceId, bookId],
  );
}
