import { listRecordings } from '../../db/recordings';
import type { Sql } from '../../types/sqlite';
import type { CacheUsage } from '../player';
import { totalBytes } from './clipCache';

function largestFirst<Entry extends { bytes: number }>(entries: Map<string, Entry>): Entry[] {
  return [...entries.values()].sort((a, b) => b.bytes - a.bytes);
}

export async function readCacheUsage(sql: Sql, limitBytes: number): Promise<CacheUsage> {
  const recordings = await listRecordings(sql);
  const books = new Map<string, CacheUsage['byBook'][number]>();
  const voices = new Map<string, CacheUsage['byVoice'][number]>();
  for (const { bookId, bookTitle: title, voiceId, bytes } of recordings) {
    books.set(bookId, { bookId, title, bytes: bytes + (books.get(bookId)?.bytes ?? 0) });
    voices.set(voiceId, { voiceId, bytes: bytes + (voices.get(voiceId)?.bytes ?? 0) });
  }
  return {
    bytes: totalBytes(recordings),
    limitBytes,
    byBook: largestFirst(books),
    byVoice: largestFirst(voices),
  };
}
