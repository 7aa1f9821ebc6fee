import { z } from 'zod';
import { builtVoiceSchema } from '../../api/contract';
import { listBooks } from '../../db/books';
import { listQuotedPlaces } from '../../db/quotedPlaces';
import { isAwaitingRefill } from '../../db/refillMark';
import { listRespellings } from '../../db/respellings';
import { listUsage } from '../../db/usage';
import { listHeldVoices } from '../../db/voices';
import { readStored } from '../../stores/readStored';
import type { Sql } from '../../types/sqlite';
import type { KeyValueStore, ReportError } from '../../types/system';

const quotedPlace = z.object({
  bookId: z.string(),
  chapterIndex: z.number(),
  segmentIndex: z.number(),
  quote: z.string(),
});
const book = z.object({
  id: z.string(),
  title: z.string(),
  author: z.string(),
  source: z.enum(['import', 'catalog']),
  catalogId: z.number().nullable(),
  coverPath: z.string().nullable(),
  addedAt: z.number(),
  lastOpenedAt: z.number().nullable(),
  voiceId: z.string().nullable(),
});
const progress = quotedPlace.extend({
  listenedMs: z.number(),
  finished: z.coerce.boolean(),
  updatedAt: z.number(),
});
const bookmark = quotedPlace.extend({ createdAt: z.number() });
const respelling = z.object({ wordKey: z.string(), word: z.string(), sayAs: z.string() });
const voice = z.object({
  id: z.string(),
  state: z.enum(['downloading', 'ready']),
  files: builtVoiceSchema.shape.files,
});
const usage = z.object({
  date: z.string(),
  turboMs: z.number(),
  readAlongMs: z.number(),
  totalListenedMs: z.number(),
});

/** A part is null if it could never be read. */
const spareCopySchema = z.object({
  books: book.array().nullable().catch(null),
  progress: progress.array().nullable().catch(null),
  bookmarks: bookmark.array().nullable().catch(null),
  respellings: respelling.array().nullable().catch(null),
  voices: voice.array().nullable().catch(null),
  usage: usage.array().nullable().catch(null),
});

/** What reading the books again would not give back, kept outside the database. */
export type SpareCopy = z.infer<typeof spareCopySchema>;
export type SparePart = keyof SpareCopy;

const LIST_ROWS: Record<SparePart, (sql: Sql) => Promise<unknown[]>> = {
  books: listBooks,
  progress: (sql) => listQuotedPlaces(sql, 'progress'),
  bookmarks: (sql) => listQuotedPlaces(sql, 'bookmarks'),
  respellings: listRespellings,
  voices: listHeldVoices,
  usage: listUsage,
};
const ALL_PARTS = spareCopySchema.keyof().options;

export interface SpareStorage {
  storage: KeyValueStore;
  reportError: ReportError;
}

/** A key for each, because Android cannot read back a value of over 2 MB. */
const keyOf = (part: SparePart): string => `spareCopy.${part}`;

export async function readSpareCopy({ storage, reportError }: SpareStorage): Promise<SpareCopy> {
  const stored: Partial<Record<SparePart, unknown>> = {};
  for (const part of ALL_PARTS) {
    stored[part] = await readStored(storage, keyOf(part), z.unknown()).catch(reportError);
  }
  return spareCopySchema.parse(stored);
}

export function saveSparePart(
  storage: KeyValueStore,
  part: SparePart,
  rows: unknown[],
): Promise<void> {
  return storage.setItem(keyOf(part), JSON.stringify(rows));
}

/** A part that cannot be read or written stays as it was last copied. */
export async function saveSpareCopy(
  sql: Sql,
  { storage, reportError }: SpareStorage,
  parts = ALL_PARTS,
): Promise<void> {
  if (await isAwaitingRefill(sql)) return;
  for (const part of parts) {
    try {
      await saveSparePart(storage, part, await LIST_ROWS[part](sql));
    } catch (error) {
      reportError(error);
    }
  }
}
