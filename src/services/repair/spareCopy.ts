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

const STORAGE_KEY = 'spareCopy';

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

interface Parts {
  storage: KeyValueStore;
  reportError: ReportError;
}

export async function readSpareCopy({ storage, reportError }: Parts): Promise<SpareCopy> {
  const stored = await readStored(storage, STORAGE_KEY, spareCopySchema).catch(reportError);
  return stored ?? spareCopySchema.parse({});
}

/** A part that the database can no longer give stays as it was last copied. */
export async function saveSpareCopy(sql: Sql, parts: Parts): Promise<void> {
  if (await isAwaitingRefill(sql)) return;

  const lastCopied = (part: keyof SpareCopy) => async (error: unknown) => {
    parts.reportError(error);
    return (await readSpareCopy(parts))[part];
  };
  const copy: Record<keyof SpareCopy, unknown> = {
    books: await listBooks(sql).catch(lastCopied('books')),
    progress: await listQuotedPlaces(sql, 'progress').catch(lastCopied('progress')),
    bookmarks: await listQuotedPlaces(sql, 'bookmarks').catch(lastCopied('bookmarks')),
    respellings: await listRespellings(sql).catch(lastCopied('respellings')),
    voices: await listHeldVoices(sql).catch(lastCopied('voices')),
    usage: await listUsage(sql).catch(lastCopied('usage')),
  };
  await parts.storage.setItem(STORAGE_KEY, JSON.stringify(copy));
}
