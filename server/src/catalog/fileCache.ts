import { randomUUID } from 'node:crypto';
import fs, { type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import { HttpError } from '../http/httpError';
import type { BookFileKind, CatalogSource } from './source';
import { requireWholeFile } from './wholeFile';

// A sweep looks at every file, so it frees this share of the limit and rests until that is used.
const SWEPT_SHARE = 0.1;
const ABANDONED_AFTER_MS = 60 * 60_000;
const OUR_FILE_NAME = /^\d+\.(epub|cover)\.cached/;

/** The caller closes the file. It stays readable even if the cache drops it meanwhile. */
export type OpenBookFile = (id: number, kind: BookFileKind) => Promise<FileHandle>;

/** Keeps the source's files on disk, dropping the least recently served to stay in the limit. */
export function createFileCache(
  source: CatalogSource,
  { folder, limitBytes }: { folder: string; limitBytes: number },
): OpenBookFile {
  const fetching = new Map<string, Promise<void>>();
  const admissions = new Mutex();
  const headroomBytes = limitBytes * SWEPT_SHARE;
  let bytesUntilSweep = 0;

  async function admit(partPath: string, path: string, bytes: number): Promise<void> {
    bytesUntilSweep -= bytes;
    if (bytesUntilSweep < 0) {
      await sweep(folder, limitBytes - headroomBytes - bytes);
      bytesUntilSweep = headroomBytes;
    }
    await fs.rename(partPath, path);
  }

  async function fetchInto(path: string, id: number, kind: BookFileKind): Promise<void> {
    await fs.mkdir(folder, { recursive: true });
    const partPath = `${path}.${randomUUID()}.part`;
    try {
      const chunks = await source.file(id, kind);
      if (!chunks) throw new HttpError(404, 'The mirror does not have this file');
      await fs.writeFile(partPath, requireWholeFile(chunks, kind), { flush: true });
      const { size } = await fs.stat(partPath);
      await admissions.runExclusive(() => admit(partPath, path, size));
    } catch (error) {
      await fs.rm(partPath, { force: true });
      if (error instanceof HttpError) throw error;
      throw new HttpError(502, 'This file could not be fetched from the mirror', error);
    }
  }

  return async (id, kind) => {
    const path = join(folder, `${id}.${kind}.cached`);
    const cached = await fs.open(path).catch(nullIfMissing);
    if (cached) {
      await cached.utimes(new Date(), new Date());
      return cached;
    }
    if (!fetching.has(path)) {
      fetching.set(
        path,
        fetchInto(path, id, kind).finally(() => fetching.delete(path)),
      );
    }
    await fetching.get(path);
    return fs.open(path);
  };
}

/** Removes the least recently served files until `targetBytes` at most remain. */
async function sweep(folder: string, targetBytes: number): Promise<void> {
  const files = [];
  for (const name of await fs.readdir(folder)) {
    if (!OUR_FILE_NAME.test(name)) continue;
    const stats = await fs.stat(join(folder, name)).catch(nullIfMissing);
    if (!stats) continue;
    const isBeingWritten =
      name.endsWith('.part') && Date.now() - stats.mtimeMs < ABANDONED_AFTER_MS;
    if (!isBeingWritten) files.push({ name, bytes: stats.size, usedAtMs: stats.mtimeMs });
  }

  let keptBytes = files.reduce((sum, file) => sum + file.bytes, 0);
  for (const file of files.sort((a, b) => a.usedAtMs - b.usedAtMs)) {
    if (keptBytes <= targetBytes) break;
    await fs.rm(join(folder, file.name), { force: true });
    keptBytes -= file.bytes;
  }
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
