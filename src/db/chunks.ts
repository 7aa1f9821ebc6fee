import type { AudioChunk } from '../types/speech';
import type { Sql } from '../types/sqlite';
import { wordKey } from '../utils/words';

/**
 * A row comes before its files and goes after them, so a crash leaves no file that is not known.
 * It is `rendering` until its file is whole, and `queued` when it is due to be made again.
 */
export interface Chunk extends AudioChunk {
  chapterId: string;
  narrated: boolean;
  /** `both`: it is compressed, but its WAV has not been removed yet. */
  format: 'wav' | 'both' | 'aac';
  bytes: number;
  /** An encoder's silence at the start of the file. The other times count from its end. */
  leadInMs: number;
}

type ChunkRow = Omit<Chunk, 'narrated' | 'wordTimings'> & { narrated: number; wordTimings: string };

export type ChunkFile = Pick<Chunk, 'id' | 'segmentId' | 'filePath' | 'format' | 'durationMs'>;

const SELECT_WAV_OWNERS = `SELECT id, segmentId, filePath, format, durationMs FROM chunks
  WHERE format != 'aac'`;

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

export function markChunkReady(sql: Sql, id: string): Promise<void> {
  return sql.run(`UPDATE chunks SET state = 'ready' WHERE id = ?`, [id]);
}

export function listUnfinishedChunks(sql: Sql): Promise<ChunkFile[]> {
  return sql.all<ChunkFile>(`${SELECT_WAV_OWNERS} AND state = 'rendering'`);
}

export function deleteChunk(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM chunks WHERE id = ?', [id]);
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

export function listNarratedFiles(
  sql: Sql,
  chapterId: string,
  voiceId: string,
): Promise<Pick<Chunk, 'segmentId' | 'filePath'>[]> {
  return sql.all(
    `SELECT segmentId, filePath FROM chunks
     WHERE chapterId = ? AND voiceId = ? AND state = 'ready' AND narrated`,
    [chapterId, voiceId],
  );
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

export async function findOldestWithWav(
  sql: Sql,
  exceptSegmentIds: string[],
): Promise<ChunkFile | null> {
  const [row] = await sql.all<ChunkFile>(
    `${SELECT_WAV_OWNERS} AND state != 'rendering'
       AND segmentId NOT IN (SELECT value FROM json_each(?))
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
    `UPDATE chunks SET format = 'both', filePath = ?, bytes = ?, leadInMs = ?
     WHERE id = ? RETURNING id`,
    [filePath, bytes, leadInMs, id],
  );
  return changed.length > 0;
}

export function markWavRemoved(sql: Sql, id: string): Promise<void> {
  return sql.run(`UPDATE chunks SET format = 'aac' WHERE id = ?`, [id]);
}
